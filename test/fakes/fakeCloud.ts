import type { SharedEvent } from '../../src/domain/model';
import type { EventPublication } from '../../src/platform/cloud/cloudBackend';
import { createFakeCloudBackend, type FakeCloudBackend } from './fakeCloudBackend';
import { createFakeCloudEvents } from './fakeCloudEvents';
import { createFakeCloudLinks, type FakeBrowser } from './fakeCloudLinks';

export type { FakeBrowser, FakeCloudBackend };

export interface FakeCloudServer {
  /** Returns the backend of a new device, with its own anonymous user. */
  createBackend(): FakeCloudBackend;
  /** Stands for a computer that opens the page and shows a code. */
  openBrowser(browserName?: string): FakeBrowser;
  getEvents(classKey: string): SharedEvent[];
  /** Publishes or edits an event as a classmate who has no backend. */
  publishEvent(authorUid: string, event: EventPublication): void;
  deleteEvent(authorUid: string, classKey: string, eventId: string): void;
}

/** An in-memory stand-in for the Firebase project. It passes the emulators' contract test. */
export function createFakeCloudServer(): FakeCloudServer {
  const events = createFakeCloudEvents();
  const links = createFakeCloudLinks();
  let deviceCount = 0;

  return {
    createBackend() {
      deviceCount += 1;
      return createFakeCloudBackend(`uid-${deviceCount}`, events, links);
    },
    openBrowser: links.openBrowser,
    getEvents: events.getEvents,
    publishEvent: events.publishEvent,
    deleteEvent: events.deleteEvent,
  };
}
