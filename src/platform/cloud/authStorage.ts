import type { SecureStorage } from '../storage/secureStorage';

const USER_KEY = 'firebase.user';
const REJECTION_TIME_KEY = 'firebase.userRejectedAt';

/** A user that the server has rejected for this long was deleted or disabled. */
export const REJECTION_GRACE_PERIOD_MS = 24 * 3_600_000;

/** Auth's key for the user contains the API key, and a change of that must not lose the user. */
function toStorageKey(key: string): string {
  return key.startsWith('firebase:authUser:') ? USER_KEY : key.replace(/[^\w.-]/g, '_');
}

/**
 * Keeps the Firebase user, which includes a refresh token, in encrypted storage.
 *
 * Auth removes the user when its check at start-up gets any error response, even a temporary one.
 * An anonymous user cannot sign in again, and owns the shared events, so the removal is deferred.
 */
export function createAuthStorage(storage: SecureStorage) {
  const hasUser = async () => (await storage.getItem(USER_KEY)) !== null;

  async function removeUserAfterGracePeriod(): Promise<void> {
    if (!(await hasUser())) return;
    const rejectedAt = await storage.getItem(REJECTION_TIME_KEY);
    if (rejectedAt === null) {
      await storage.setItem(REJECTION_TIME_KEY, String(Date.now()));
    } else if (Date.now() - Number(rejectedAt) >= REJECTION_GRACE_PERIOD_MS) {
      await storage.removeItem(USER_KEY);
    }
  }

  return {
    hasUser,
    getItem: (key: string) => storage.getItem(toStorageKey(key)),

    async setItem(key: string, value: string): Promise<void> {
      await storage.setItem(toStorageKey(key), value);
      if (toStorageKey(key) === USER_KEY) await storage.removeItem(REJECTION_TIME_KEY);
    },

    removeItem(key: string): Promise<void> {
      const storageKey = toStorageKey(key);
      return storageKey === USER_KEY
        ? removeUserAfterGracePeriod()
        : storage.removeItem(storageKey);
    },
  };
}
