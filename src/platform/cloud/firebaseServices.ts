import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { EMULATOR_PORTS, FUNCTIONS_REGION, type FirebaseProject } from './firebaseProject';

export interface FirebaseServicesOptions extends FirebaseProject {
  persistence: Persistence;
  /** Tells several Firebase apps in one process apart. */
  appName?: string;
}

/** Used by the phone and by the computer notification page. */
export function createFirebaseServices(options: FirebaseServicesOptions) {
  const { config, persistence, emulatorHost, appName } = options;
  const app = initializeApp(config, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulatorHost) {
    const authUrl = `http://${emulatorHost}:${EMULATOR_PORTS.auth}`;
    connectAuthEmulator(auth, authUrl, { disableWarnings: true });
    connectFirestoreEmulator(firestore, emulatorHost, EMULATOR_PORTS.firestore);
    connectFunctionsEmulator(functions, emulatorHost, EMULATOR_PORTS.functions);
  }
  return { app, auth, firestore, functions };
}
