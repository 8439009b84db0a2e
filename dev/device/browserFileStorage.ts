import { sumBy } from 'es-toolkit';
import { fromUint8Array, toUint8Array } from 'js-base64';

import type { FileStorage } from '../../src/platform/files/fileStorage';
import { listLocalStorageKeys, STORAGE_PREFIXES } from './browserStorage';

const prefix = STORAGE_PREFIXES.files;

function readBytes(key: string) {
  const base64 = localStorage.getItem(key);
  if (base64 === null) throw new Error(`No file is stored under ${key}`);
  return new Uint8Array(toUint8Array(base64));
}

function downloadBlob(blob: Blob, fileName: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** The browser's download stands in for the system viewer and the share sheet. */
export const browserFileStorage: FileStorage = {
  writeFile: async (path, bytes) => localStorage.setItem(prefix + path, fromUint8Array(bytes)),
  checkFileExists: async (path) => localStorage.getItem(prefix + path) !== null,
  async openFile(path, mimeType) {
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    downloadBlob(new Blob([readBytes(prefix + path)], { type: mimeType }), fileName);
  },
  async shareTextFile({ fileName, text, mimeType }) {
    downloadBlob(new Blob([text], { type: mimeType }), fileName);
  },
  getDirectorySize: async (path) =>
    sumBy(listLocalStorageKeys(`${prefix}${path}/`), (key) => readBytes(key).length),
  deleteDirectory: async (path) =>
    listLocalStorageKeys(`${prefix}${path}/`).forEach((key) => localStorage.removeItem(key)),
};
