import { browserLocalPersistence } from 'firebase/auth';

import type { CloudBackend } from '../../src/platform/cloud/cloudBackend';
import { createFirebaseBackend } from '../../src/platform/cloud/firebaseBackend';
import { FIREBASE_PROJECT_ID, LOOPBACK_HOST } from '../addresses';
import { browserCryptography } from './browserCryptography';

export function createEmulatorCloud(): CloudBackend {
  return createFirebaseBackend({
    // The emulators accept any API key.
    config: { apiKey: 'emulator', projectId: FIREBASE_PROJECT_ID },
    emulatorHost: LOOPBACK_HOST,
    persistence: browserLocalPersistence,
    getRandomBytes: browserCryptography.getRandomBytes,
  });
}
