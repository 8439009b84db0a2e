import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS } from '../../src/platform/cloud/firebaseProject';
import { EMULATOR_PROJECT } from './emulators';

/** Registers the hooks of a rules test file. The emulator has `firestore.rules` loaded. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs each refusal, and these tests expect many.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: EMULATOR_PROJECT.config.projectId,
      firestore: { host: EMULATOR_PROJECT.emulatorHost, port: EMULATOR_PORTS.firestore },
    });
  });

  afterAll(() => environment.cleanup());

  return {
    /** A null `uid` is signed out. */
    getDatabase: (uid: string | null) =>
      (uid
        ? environment.authenticatedContext(uid)
        : environment.unauthenticatedContext()
      ).firestore(),
    seedDocument: (path: string, data: object) =>
      environment.withSecurityRulesDisabled((context) =>
        setDoc(doc(context.firestore(), path), data),
      ),
  };
}
