import { orderBy } from 'es-toolkit';

import type { SharedEvent } from '../../src/domain/model';
import type { EventPublication } from '../../src/platform/cloud/cloudBackend';
import { CloudError } from '../../src/platform/cloud/cloudError';
import { parseAuthoredFields, MAX_CLASS_EVENT_COUNT } from '../../src/platform/cloud/eventDocument';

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

    publishEvent(authorUid: string, publication: EventPublication): void {
      const { id, classKey } = publication;
      const fields = parseAuthoredFields(publication);
      const event = { ...fields, id, classKey, authorUid, updatedAt: Date.now() };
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
