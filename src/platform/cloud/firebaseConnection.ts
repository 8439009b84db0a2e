import { once } from 'es-toolkit';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { createSignIn } from './anonymousSignIn';
import { EMULATOR_PORTS } from './firebaseProject';
import { createFirebaseServices, type FirebaseServicesOptions } from './firebaseServices';
import { createRequestRunner } from './requestRunner';

export interface FirebaseConnectionOptions extends FirebaseServicesOptions {
  /** While this is true, a user that Auth failed to restore is not replaced by a new one. */
  hasStoredUser?: () => Promise<boolean>;
}

/** Starts the SDK and signs in at the first request. */
export function createFirebaseConnection(options: FirebaseConnectionOptions) {
  const getServices = once(() => {
    const services = createFirebaseServices(options);
    // The full SDK keeps an offline write and sends it later, even after the user has deleted the
    // event. Firestore Lite sends one request and fails, which leaves retries to the app's queue.
    const liteFirestore = getFirestore(services.app);
    // A failed request would otherwise be logged whole, with the class key and the event's text.
    setLogLevel('silent');
    if (options.emulatorHost) {
      connectFirestoreEmulator(liteFirestore, options.emulatorHost, EMULATOR_PORTS.firestore);
    }
    return { ...services, liteFirestore };
  });

  const signIn = createSignIn(() => getServices().auth, options.hasStoredUser);

  async function callFunction(functionName: string, data: object = {}): Promise<unknown> {
    const response = await httpsCallable(getServices().functions, functionName)(data);
    return response.data;
  }

  return { getServices, callFunction, ...createRequestRunner(signIn) };
}

export type FirebaseConnection = ReturnType<typeof createFirebaseConnection>;
