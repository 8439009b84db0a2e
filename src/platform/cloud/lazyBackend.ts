import { once } from 'es-toolkit';

import type { CloudBackend } from './cloudBackend';

/** Calls `loadBackend` at the first use, which keeps the SDK's modules out of start-up. */
export function createLazyBackend(
  browserPageUrl: string,
  loadBackend: () => Promise<CloudBackend>,
): CloudBackend {
  const getBackend = once(loadBackend);
  return {
    browserPageUrl,
    signIn: async () => (await getBackend()).signIn(),
    publishEvent: async (event) => (await getBackend()).publishEvent(event),
    deleteEvent: async (classKey, eventId) => (await getBackend()).deleteEvent(classKey, eventId),
    fetchClassEvents: async (classKey) => (await getBackend()).fetchClassEvents(classKey),
    subscribeToClass(classKey, listener) {
      let isSubscribed = true;
      let unsubscribe: (() => void) | undefined;
      void getBackend().then((backend) => {
        if (isSubscribed) unsubscribe = backend.subscribeToClass(classKey, listener);
      });
      return () => {
        isSubscribed = false;
        unsubscribe?.();
      };
    },
    deleteMySharedData: async () => (await getBackend()).deleteMySharedData(),
    linkBrowser: async (code) => (await getBackend()).linkBrowser(code),
    listBrowserLinks: async () => (await getBackend()).listBrowserLinks(),
    setOwnComputer: async (linkId, isOwnComputer) =>
      (await getBackend()).setOwnComputer(linkId, isOwnComputer),
    unlinkBrowser: async (linkId) => (await getBackend()).unlinkBrowser(linkId),
    unlinkAllBrowsers: async () => (await getBackend()).unlinkAllBrowsers(),
    relayNotifications: async (notifications) =>
      (await getBackend()).relayNotifications(notifications),
  };
}
