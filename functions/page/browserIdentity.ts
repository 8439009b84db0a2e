import {
  browserLocalPersistence,
  inMemoryPersistence,
  onIdTokenChanged,
  setPersistence,
  signInAnonymously,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { getFunctionUrl, type FirebaseProject } from '../../src/platform/cloud/firebaseProject';
import { createFirebaseServices } from '../../src/platform/cloud/firebaseServices';
import { createRelayKeyPair } from '../../src/platform/cloud/relayEncryption';
import { deleteKeyPair, loadKeyPair, saveKeyPair } from './storedKeyPair';

const getRandomBytes = (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount));

/** Signs this browser in. Its uid is the id of its link. */
export async function createBrowserIdentity(project: FirebaseProject) {
  const storedKeyPair = loadKeyPair();
  const keyPair = storedKeyPair ?? createRelayKeyPair(getRandomBytes);
  const persistence = storedKeyPair ? browserLocalPersistence : inMemoryPersistence;
  const { auth, firestore, functions } = createFirebaseServices({ ...project, persistence });
  const linkId = (await signInAnonymously(auth)).user.uid;
  let isStored = storedKeyPair !== null;

  // A closing page cannot wait for a token.
  let idToken: string | undefined;
  onIdTokenChanged(auth, async (user) => {
    idToken = (await user?.getIdToken()) ?? idToken;
  });

  return {
    firestore,
    linkId,
    keyPair,
    isRestored: storedKeyPair !== null,

    async fetchLinkCode(): Promise<string> {
      const createLinkCode = httpsCallable<object, { code: string }>(functions, 'createLinkCode');
      return (await createLinkCode({ publicKey: keyPair.publicKey })).data.code;
    },

    /** Whether the key and the sign-in outlast this page. */
    async setStored(shouldStore: boolean): Promise<void> {
      if (shouldStore === isStored) return;
      isStored = shouldStore;
      if (shouldStore) saveKeyPair(keyPair);
      else deleteKeyPair();
      await setPersistence(auth, shouldStore ? browserLocalPersistence : inMemoryPersistence);
    },

    /** Uses the callable protocol directly, because `httpsCallable` has no `keepalive`. */
    async sendUnlink(): Promise<void> {
      await fetch(getFunctionUrl(project, 'unlinkBrowser'), {
        method: 'POST',
        keepalive: true,
        headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: { linkId } }),
      });
    },
  };
}

export type BrowserIdentity = Awaited<ReturnType<typeof createBrowserIdentity>>;
