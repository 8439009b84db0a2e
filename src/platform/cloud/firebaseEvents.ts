import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import type { EventPublication } from './cloudBackend';
import { MAX_CLASS_EVENT_COUNT, parseAuthoredFields, parseEventDocuments } from './eventDocument';
import type { FirebaseConnection } from './firebaseConnection';

const deletionResultSchema = z.object({ eventCount: z.int() });

export function createFirebaseEvents(connection: FirebaseConnection) {
  const { getServices, callFunction, runRequest, runWrite } = connection;

  const getEventCollection = (classKey: string) =>
    collection(getServices().liteFirestore, 'classes', classKey, 'events');

  return {
    publishEvent: (event: EventPublication) =>
      runWrite((authorUid) =>
        setDoc(doc(getEventCollection(event.classKey), event.id), {
          ...parseAuthoredFields(event),
          authorUid,
          updatedAt: serverTimestamp(),
        }),
      ),

    deleteEvent: (classKey: string, eventId: string) =>
      runWrite(() => deleteDoc(doc(getEventCollection(classKey), eventId))),

    fetchClassEvents: (classKey: string) =>
      runRequest(async () => {
        const { docs } = await getDocs(
          query(
            getEventCollection(classKey),
            orderBy('date', 'desc'),
            limit(MAX_CLASS_EVENT_COUNT),
          ),
        );
        return parseEventDocuments(classKey, docs);
      }),

    deleteMySharedData: () =>
      runWrite(async () => {
        const result = await callFunction('deleteMySharedData');
        return deletionResultSchema.parse(result).eventCount;
      }),
  };
}
