import type { KeyValueStorage } from '../../src/platform/storage/keyValueStorage';
import type { SecureStorage } from '../../src/platform/storage/secureStorage';

/** The three kinds of storage share `localStorage`. */
export const STORAGE_PREFIXES = { keyValue: 'data:', secure: 'secure:', files: 'file:' };

/** Returns the keys that start with `prefix`, with the prefix included. */
export function listLocalStorageKeys(prefix: string): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(prefix));
}

const { keyValue: keyValuePrefix, secure: securePrefix } = STORAGE_PREFIXES;

export const browserKeyValueStorage: KeyValueStorage = {
  getAllKeys: async () =>
    listLocalStorageKeys(keyValuePrefix).map((key) => key.slice(keyValuePrefix.length)),
  multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(keyValuePrefix + key)]),
  multiSet: async (entries) =>
    entries.forEach(([key, value]) => localStorage.setItem(keyValuePrefix + key, value)),
  multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(keyValuePrefix + key)),
};

/** Not encrypted: the dev entry reaches only the fake journals, so it holds only test logins. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(securePrefix + key),
  setItem: async (key, value) => localStorage.setItem(securePrefix + key, value),
  removeItem: async (key) => localStorage.removeItem(securePrefix + key),
};
