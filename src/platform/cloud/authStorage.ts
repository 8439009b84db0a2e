import type { SecureStorage } from '../storage/secureStorage';

/** Firebase Auth uses keys such as `firebase:authUser:<apiKey>:[DEFAULT]`. */
const toStorageKey = (key: string) => key.replace(/[^\w.-]/g, '_');

/** Keeps the Firebase user, which includes a refresh token, in encrypted storage. */
export function createAuthStorage(storage: SecureStorage): SecureStorage {
  return {
    getItem: (key) => storage.getItem(toStorageKey(key)),
    setItem: (key, value) => storage.setItem(toStorageKey(key), value),
    removeItem: (key) => storage.removeItem(toStorageKey(key)),
  };
}
