import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileStorage } from './fileStorage';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const TEMPORARY_FILE_NAME = 'download.partial';

function splitPath(path: string): string[] {
  const segments = path.split('/');
  if (segments.some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`The path "${path}" has an empty, "." or ".." segment`);
  }
  return segments;
}

function getFile(path: string): File {
  return new File(Paths.document, ...splitPath(path));
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, ...splitPath(path));
}

async function openInAndroidViewer(file: File, mimeType: string): Promise<void> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    // A second tap arrived while the viewer was opening.
    if ((error as { code?: string }).code === 'E_ACTIVITY_ALREADY_STARTED') return;
    // No installed app views this type. The share sheet can still save or forward the file.
    await shareAsync(file.uri, { mimeType });
  }
}

export const deviceFileStorage: FileStorage = {
  // Every step is synchronous, so two writes never use the temporary file at once.
  async writeFile(path, bytes) {
    const destination = getFile(path);
    const temporaryFile = new File(Paths.cache, TEMPORARY_FILE_NAME);
    try {
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      temporaryFile.moveSync(destination, { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
  },
  checkFileExists: async (path) => getFile(path).exists,
  async openFile(path, mimeType) {
    const file = getFile(path);
    if (Platform.OS === 'android') await openInAndroidViewer(file, mimeType);
    else await shareAsync(file.uri, { mimeType });
  },
  async shareTextFile({ fileName, text, mimeType }) {
    const file = new File(Paths.cache, ...splitPath(fileName));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async getDirectorySize(path) {
    const directory = getDirectory(path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) directory.delete();
  },
};
