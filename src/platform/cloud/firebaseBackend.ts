import type { CloudBackend } from './cloudBackend';
import { subscribeToClass } from './firebaseClassListener';
import { createFirebaseConnection, type FirebaseConnectionOptions } from './firebaseConnection';
import { createFirebaseEvents } from './firebaseEvents';
import { createFirebaseLinks } from './firebaseLinks';
import { getBrowserPageUrl } from './firebaseProject';
import type { GetRandomBytes } from './relayEncryption';

interface FirebaseBackendOptions extends FirebaseConnectionOptions {
  getRandomBytes: GetRandomBytes;
}

/** Does no work until the first call. */
export function createFirebaseBackend(options: FirebaseBackendOptions): CloudBackend {
  const connection = createFirebaseConnection(options);
  return {
    browserPageUrl: getBrowserPageUrl(options),
    signIn: () => connection.runRequest(async (uid) => uid),
    subscribeToClass: (classKey, listener) => subscribeToClass(connection, classKey, listener),
    ...createFirebaseEvents(connection),
    ...createFirebaseLinks(connection, options.getRandomBytes),
  };
}
