import type {
  ClassListener,
  CloudBackend,
  RelayedNotification,
} from '../../src/platform/cloud/cloudBackend';
import { CloudError } from '../../src/platform/cloud/cloudError';
import type { FakeCloudEvents } from './fakeCloudEvents';
import type { FakeCloudLinks } from './fakeCloudLinks';

/** One device's backend. Reuse the object to simulate a restart: it keeps its uid. */
export interface FakeCloudBackend extends CloudBackend {
  readonly uid: string;
  /** Everything that this device sent to `relayNotifications` while it was online. */
  readonly relayedNotifications: RelayedNotification[];
  /** Offline, calls reject with `unreachable` and subscriptions pause. */
  setOnline(isOnline: boolean): void;
  setSignInRefused(isSignInRefused: boolean): void;
  /** While set, `publishEvent` and `deleteEvent` reject with `permissionDenied`. */
  setWriteRefused(isWriteRefused: boolean): void;
  /** While set, the server applies each call and the call rejects with `unreachable`. */
  setResponseLost(isResponseLost: boolean): void;
  /** While set, calls stay pending; clearing it runs them in order. */
  setSlow(isSlow: boolean): void;
}

interface Subscription {
  classKey: string;
  listener: ClassListener;
  isSignedIn: boolean;
}

export function createFakeCloudBackend(
  uid: string,
  events: FakeCloudEvents,
  links: FakeCloudLinks,
): FakeCloudBackend {
  const faults = { isOffline: false, isSignInRefused: false, isWriteRefused: false };
  const subscriptions = new Set<Subscription>();
  const relayedNotifications: RelayedNotification[] = [];
  let isResponseLost = false;
  let delayedCalls: (() => void)[] | null = null;

  async function callServer<Result>(handleCall: () => Result): Promise<Result> {
    await new Promise<void>((resolve) => (delayedCalls ? delayedCalls.push(resolve) : resolve()));
    if (faults.isOffline) throw new CloudError('unreachable', 'The device is offline');
    if (faults.isSignInRefused) throw new CloudError('signInRefused', 'Sign-in is disabled');
    const result = handleCall();
    if (isResponseLost) throw new CloudError('unreachable', 'The response was lost');
    return result;
  }

  function writeToServer(write: () => void): Promise<void> {
    return callServer(() => {
      if (faults.isWriteRefused) throw new CloudError('permissionDenied', 'Writes are refused');
      write();
    });
  }

  async function deliverSnapshot(subscription: Subscription): Promise<void> {
    // A real snapshot never arrives inside the call that caused it.
    await Promise.resolve();
    if (!subscriptions.has(subscription) || !subscription.isSignedIn || faults.isOffline) return;
    subscription.listener.onEvents(events.getEvents(subscription.classKey));
  }

  events.addChangeListener((classKey) =>
    [...subscriptions]
      .filter((subscription) => subscription.classKey === classKey)
      .forEach(deliverSnapshot),
  );

  return {
    uid,
    relayedNotifications,
    browserPageUrl: 'https://europe-central2-demo-kajet.cloudfunctions.net/computer',

    signIn: () => callServer(() => uid),
    publishEvent: (event) => writeToServer(() => events.publishEvent(uid, event)),
    deleteEvent: (classKey, id) => writeToServer(() => events.deleteEvent(uid, classKey, id)),
    fetchClassEvents: (classKey) => callServer(() => events.getEvents(classKey)),
    subscribeToClass(classKey, listener) {
      const subscription = { classKey, listener, isSignedIn: false };
      subscriptions.add(subscription);
      callServer(() => (subscription.isSignedIn = true)).then(
        () => deliverSnapshot(subscription),
        (error: CloudError) => subscriptions.delete(subscription) && listener.onError(error),
      );
      return () => void subscriptions.delete(subscription);
    },
    deleteMySharedData: () =>
      callServer(() => {
        links.unlinkAllBrowsers(uid);
        return events.deleteEventsByAuthor(uid);
      }),

    linkBrowser: (code) => callServer(() => links.linkBrowser(uid, code)),
    listBrowserLinks: () => callServer(() => links.listLinks(uid)),
    setOwnComputer: (linkId, isOwnComputer) =>
      callServer(() => links.setOwnComputer(uid, linkId, isOwnComputer)),
    unlinkBrowser: (linkId) => callServer(() => links.unlinkBrowser(uid, linkId)),
    unlinkAllBrowsers: () => callServer(() => links.unlinkAllBrowsers(uid)),
    relayNotifications: (notifications) =>
      callServer(() => {
        relayedNotifications.push(...notifications);
        return links.relayNotifications(uid, notifications);
      }),

    setOnline(isOnline) {
      const isReconnecting = isOnline && faults.isOffline;
      faults.isOffline = !isOnline;
      if (isReconnecting) subscriptions.forEach(deliverSnapshot);
    },
    setSignInRefused(isSignInRefused) {
      faults.isSignInRefused = isSignInRefused;
    },
    setWriteRefused(isWriteRefused) {
      faults.isWriteRefused = isWriteRefused;
    },
    setResponseLost(isLost) {
      isResponseLost = isLost;
    },
    setSlow(isSlow) {
      if (!isSlow) delayedCalls?.forEach((resume) => resume());
      delayedCalls = isSlow ? (delayedCalls ?? []) : null;
    },
  };
}
