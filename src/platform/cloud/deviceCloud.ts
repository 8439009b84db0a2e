import type { Cryptography } from '../crypto/cryptography';
import type { SecureStorage } from '../storage/secureStorage';
import { createAuthStorage } from './authStorage';
import type { CloudBackend } from './cloudBackend';
import { getBrowserPageUrl } from './firebaseProject';
import { createLazyBackend } from './lazyBackend';

/** Returns null when Firebase is not configured. `secureStorage` must accept values of any size. */
export function createDeviceCloud(
  cryptography: Cryptography,
  secureStorage: SecureStorage,
): CloudBackend | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return null;
  const config = { apiKey, projectId };

  return createLazyBackend(getBrowserPageUrl({ config }), async () => {
    const { getReactNativePersistence } = await import('firebase/auth');
    const { createFirebaseBackend } = await import('./firebaseBackend');
    const authStorage = createAuthStorage(secureStorage);
    return createFirebaseBackend({
      config,
      persistence: getReactNativePersistence(authStorage),
      hasStoredUser: authStorage.hasUser,
      getRandomBytes: (byteCount) => cryptography.getRandomBytes(byteCount),
    });
  });
}
