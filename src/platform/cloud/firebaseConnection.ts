import { once } from 'es-toolkit';
import { signInAnonymously } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { EMULATOR_PORTS } from './firebaseProject';
import { createFirebaseServices, type FirebaseServicesOptions } from './firebaseServices';
import { createRequestRunner } from './requestRunner';

/** Starts the SDK and signs in at the first request. */
export function createFirebaseConnection(options: FirebaseServicesOptions) {
  const getServices = once(() => {
    const services = createFirebaseServices(options);
    // The full SDK keeps an offline write and sends it later, even after the user has deleted the
    // event. Firestore Lite sends one request and fails, which leaves retries to the app's queue.
    const liteFirestore = getFirestore(services.app);
    if (options.emulatorHost) {
      connectFirestoreEmulator(liteFirestore, options.emulatorHost, EMULATOR_PORTS.firestore);
    }
    return { ...services, liteFirestore };
  });

  let pendingSignIn: Promise<string> | null = null;

  async function restoreOrCreateUser(): Promise<string> {
    // Returns the persisted anonymous user when there is one.
    const { user } = await signInAnonymously(getServices().auth);
    return user.uid;
  }

  /** Concurrent calls share one sign-in; separate ones would each create a user. */
  function signIn(): Promise<string> {
    pendingSignIn ??= restoreOrCreateUser().finally(() => {
      pendingSignIn = null;
    });
    return pendingSignIn;
  }

  async function callFunction(functionName: string, data: object = {}): Promise<unknown> {
    const response = await httpsCallable(getServices().functions, functionName)(data);
    return response.data;
  }

  return { getServices, callFunction, ...createRequestRunner(signIn) };
}

export type FirebaseConnection = ReturnType<typeof createFirebaseConnection>;
