import { collection, limit, onSnapshot, orderBy, query } from 'firebase/firestore';

import type { ClassListener } from './cloudBackend';
import type { CloudError } from './cloudError';
import { MAX_CLASS_EVENT_COUNT, parseEventDocuments } from './eventDocument';
import type { FirebaseConnection } from './firebaseConnection';
import { toCloudError } from './firebaseErrors';

export function subscribeToClass(
  { getServices, runRequest }: FirebaseConnection,
  classKey: string,
  listener: ClassListener,
): () => void {
  let isSubscribed = true;
  let stopListening: (() => void) | undefined;

  function startListening(): void {
    if (!isSubscribed) return;
    const events = collection(getServices().firestore, 'classes', classKey, 'events');
    stopListening = onSnapshot(
      query(events, orderBy('date', 'desc'), limit(MAX_CLASS_EVENT_COUNT)),
      // Without this, the server's confirmation of an unchanged cached result is not reported.
      { includeMetadataChanges: true },
      // This SDK instance never writes, so no snapshot contains a pending write.
      ({ docs, metadata }) => {
        if (!metadata.fromCache) listener.onEvents(parseEventDocuments(classKey, docs));
      },
      (error) => listener.onError(toCloudError(error)),
    );
  }

  runRequest(async (uid) => uid).then(startListening, (error: CloudError) => {
    if (isSubscribed) listener.onError(error);
  });

  return () => {
    isSubscribed = false;
    stopListening?.();
  };
}
