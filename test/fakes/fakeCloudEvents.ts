import { orderBy } from 'es-toolkit';

import type { SharedEvent } from '../../src/domain/model';
import type { EventPublication } from '../../src/platform/cloud/cloudBackend';
import { CloudError } from '../../src/platform/cloud/cloudError';
import {
  authoredFieldsSchema,
  MAX_CLASS_EVENT_COUNT,
} from '../../src/platform/cloud/eventDocument';

/** The shared events of the fake cloud server, with the ownership rule of `firestore.rules`. */
export function createFakeCloudEvents() {
  const eventsByPath = new Map<string, SharedEvent>();
  const changeListeners = new Set<(classKey: string) => void>();

  function writeEvent(uid: string, classKey: string, id: string, event: SharedEvent | null): void {
    const path = `${classKey}/${id}`;
    const storedEvent = eventsByPath.get(path);
    if (storedEvent && storedEvent.authorUid !== uid) {
      throw new CloudError('permissionDenied', `Event ${id} belongs to another user`);
    }
    if (event) eventsByPath.set(path, event);
    else eventsByPath.delete(path);
    changeListeners.forEach((listener) => listener(classKey));
  }

  return {
    getEvents(classKey: string): SharedEvent[] {
      const events = [...eventsByPath.values()].filter((event) => event.classKey === classKey);
      return orderBy(events, ['date'], ['desc']).slice(0, MAX_CLASS_EVENT_COUNT);
    },

    publishEvent(authorUid: string, { id, classKey, ...fields }: EventPublication): void {
      const { data } = authoredFieldsSchema.safeParse(fields);
      if (!data) throw new CloudError('permissionDenied', `Event ${id} has an invalid field`);
      const event = { ...data, id, classKey, authorUid, updatedAt: Date.now() };
      writeEvent(authorUid, classKey, id, event);
    },

    deleteEvent: (uid: string, classKey: string, id: string) => writeEvent(uid, classKey, id, null),

    deleteEventsByAuthor(uid: string): number {
      const events = [...eventsByPath.values()].filter(({ authorUid }) => authorUid === uid);
      events.forEach(({ classKey, id }) => writeEvent(uid, classKey, id, null));
      return events.length;
    },

    addChangeListener(listener: (classKey: string) => void): void {
      changeListeners.add(listener);
    },
  };
}

export type FakeCloudEvents = ReturnType<typeof createFakeCloudEvents>;
