import { isEqual, noop } from 'es-toolkit';
import PQueue from 'p-queue';

import type {
  BrowserLink,
  CloudBackend,
  RelayedNotification,
} from '../../platform/cloud/cloudBackend';
import { CloudError, type CloudErrorKind } from '../../platform/cloud/cloudError';
import {
  browserLinksReplaced,
  unlinkAllConfirmed,
  unlinkAllRequested,
} from '../../store/notifications/notificationLogSlice';
import { selectBrowserLinks } from '../../store/notifications/notificationSelectors';
import type { ServiceContext } from '../serviceContext';

export type { BrowserLink };

export type ComputerLinkService = ReturnType<typeof createComputerLinkService>;

export function getLinkErrorKind(error: unknown): CloudErrorKind {
  return error instanceof CloudError ? error.kind : 'unreachable';
}

/** Keeps a copy of the server's links in the store. Unless noted, calls reject with `CloudError`. */
export function createComputerLinkService({ device, store, persistence }: ServiceContext) {
  const relayQueue = new PQueue({ concurrency: 1 });
  const getLinks = () => selectBrowserLinks(store.getState());
  const isUnlinkPending = () => store.getState().notificationLog.isUnlinkPending;

  /** A failed write is retried by the next save, and the server stays the source of the links. */
  const saveLinkState = () => persistence.saveUserData().catch(noop);

  async function replaceLinks(links: BrowserLink[]): Promise<void> {
    if (isEqual(links, getLinks())) return;
    store.dispatch(browserLinksReplaced(links));
    await saveLinkState();
  }

  /** Completes a pending unlink first, so that those browsers never receive anything again. */
  async function connectCloud(): Promise<CloudBackend> {
    const { cloud } = device;
    if (!cloud) throw new CloudError('signInRefused', 'Firebase is not configured');
    if (isUnlinkPending()) {
      await cloud.unlinkAllBrowsers();
      store.dispatch(unlinkAllConfirmed());
      await saveLinkState();
    }
    return cloud;
  }

  async function refreshLinks(): Promise<void> {
    const cloud = await connectCloud();
    const previousLinks = getLinks();
    const links = await cloud.listBrowserLinks();
    // A change that was made during the request is newer than its response.
    if (getLinks() === previousLinks) await replaceLinks(links);
  }

  async function linkBrowser(code: string): Promise<void> {
    const link = await (await connectCloud()).linkBrowser(code);
    await replaceLinks([...getLinks().filter(({ id }) => id !== link.id), link]);
  }

  async function setOwnComputer(linkId: string, isOwnComputer: boolean): Promise<void> {
    await (await connectCloud()).setOwnComputer(linkId, isOwnComputer);
    await replaceLinks(
      getLinks().map((link) => (link.id === linkId ? { ...link, isOwnComputer } : link)),
    );
  }

  async function unlinkBrowser(linkId: string): Promise<void> {
    await (await connectCloud()).unlinkBrowser(linkId);
    await replaceLinks(getLinks().filter(({ id }) => id !== linkId));
  }

  async function unlinkAllBrowsers(): Promise<void> {
    if (getLinks().length === 0) return;
    store.dispatch(unlinkAllRequested());
    await saveLinkState();
    await connectCloud().catch(noop);
  }

  async function relayNotifications(notifications: RelayedNotification[]): Promise<void> {
    if (getLinks().length === 0 && !isUnlinkPending()) return;
    const cloud = await connectCloud();
    if (getLinks().length > 0 && notifications.length > 0) {
      const linkCount = await cloud.relayNotifications(notifications);
      if (linkCount !== getLinks().length) await refreshLinks();
    } else if (getLinks().some(({ isOwnComputer }) => !isOwnComputer)) {
      // Such a link ends by itself, and Settings should stop counting it.
      await refreshLinks();
    }
  }

  function retryPendingUnlink(): void {
    if (isUnlinkPending()) relayQueue.add(connectCloud).catch(noop);
  }

  return {
    refreshLinks,
    linkBrowser,
    setOwnComputer,
    unlinkBrowser,
    /** For the removal of the last profile. It never rejects; offline, it completes later. */
    unlinkAllBrowsers,
    /** Without a profile, no sync completes a pending unlink. Returns a function that stops. */
    startUnlinkRetries(): () => void {
      retryPendingUnlink();
      return device.connectivity.subscribe((isOnline) => {
        if (isOnline) retryPendingUnlink();
      });
    },
    /** Sends to the linked browsers in the background. A failed relay is not repeated. */
    startRelay(notifications: RelayedNotification[]): void {
      relayQueue.add(() => relayNotifications(notifications)).catch(noop);
    },
    waitForRelays: (): Promise<void> => relayQueue.onIdle(),
  };
}
