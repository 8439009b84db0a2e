import type { FileStorage, TextFile } from '../../src/platform/files/fileStorage';

export interface FakeFileStorage extends FileStorage {
  bytesByPath: Map<string, Uint8Array>;
  openedFiles: { path: string; mimeType: string }[];
  sharedFiles: TextFile[];
  shouldFailWrites: boolean;
  shouldFailOpening: boolean;
}

export function createFakeFileStorage(): FakeFileStorage {
  function listDirectory(directoryPath: string) {
    return [...files.bytesByPath].filter(([path]) => path.startsWith(`${directoryPath}/`));
  }

  const files: FakeFileStorage = {
    bytesByPath: new Map(),
    openedFiles: [],
    sharedFiles: [],
    shouldFailWrites: false,
    shouldFailOpening: false,
    async writeFile(path, bytes) {
      if (files.shouldFailWrites) throw new Error(`No space is left to write ${path}`);
      files.bytesByPath.set(path, bytes);
    },
    checkFileExists: async (path) => files.bytesByPath.has(path),
    async openFile(path, mimeType) {
      if (files.shouldFailOpening) throw new Error(`The viewer failed to open ${path}`);
      if (!files.bytesByPath.has(path)) throw new Error(`The file ${path} does not exist`);
      files.openedFiles.push({ path, mimeType });
    },
    async shareTextFile(file) {
      if (files.shouldFailWrites) throw new Error(`No space is left to write ${file.fileName}`);
      files.sharedFiles.push(file);
    },
    getDirectorySize: async (path) =>
      listDirectory(path).reduce((sum, [, bytes]) => sum + bytes.length, 0),
    async deleteDirectory(path) {
      listDirectory(path).forEach(([filePath]) => files.bytesByPath.delete(filePath));
    },
  };
  return files;
}
