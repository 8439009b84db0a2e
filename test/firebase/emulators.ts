import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { randomBytes, randomUUID } from 'node:crypto';

import type { CloudBackend } from '../../src/platform/cloud/cloudBackend';
import { createFirebaseBackend } from '../../src/platform/cloud/firebaseBackend';
import { createFirebaseServices } from '../../src/platform/cloud/firebaseServices';
import { createRelayKeyPair } from '../../src/platform/cloud/relayEncryption';

export const EMULATOR_PROJECT = {
  config: { apiKey: 'demo-api-key', projectId: 'demo-kajet' },
  emulatorHost: '127.0.0.1',
};

export const getRandomBytes = (byteCount: number) => new Uint8Array(randomBytes(byteCount));

const createAppOptions = () => ({
  ...EMULATOR_PROJECT,
  persistence: inMemoryPersistence,
  appName: randomUUID(),
});

/** Returns the real backend of a new phone. */
export function createEmulatorBackend(): CloudBackend {
  return createFirebaseBackend({ ...createAppOptions(), getRandomBytes });
}

/** Calls functions without the checks of the app or the page. It starts signed out. */
export function createFunctionCaller() {
  const { auth, functions } = createFirebaseServices(createAppOptions());
  return {
    signIn: async () => (await signInAnonymously(auth)).user.uid,
    callFunction: async <Result>(functionName: string, data?: object) =>
      (await httpsCallable<unknown, Result>(functions, functionName)(data)).data,
  };
}

/** Requests a link code as the page does. */
export async function createWaitingBrowser() {
  const { signIn, callFunction } = createFunctionCaller();
  const uid = await signIn();
  const keyPair = createRelayKeyPair(getRandomBytes);
  const { code } = await callFunction<{ code: string }>('createLinkCode', {
    publicKey: keyPair.publicKey,
  });
  return { uid, code, keyPair, callFunction };
}

/** Closes the connections that would keep Jest running. */
export async function deleteFirebaseApps(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
