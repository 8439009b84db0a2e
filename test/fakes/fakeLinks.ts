import type { Links } from '../../src/platform/system/links';
import { createListenerSet } from './listenerSet';

export interface FakeLinks extends Links {
  openedUrls: string[];
  settingsOpenCount: number;
  shouldFailOpening: boolean;
  /** Delivers a `kajet://` URL to the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const listeners = createListenerSet<string>();

  const links: FakeLinks = {
    openedUrls: [],
    settingsOpenCount: 0,
    shouldFailOpening: false,
    receiveUrl: listeners.emitValue,
    async openUrl(url) {
      if (links.shouldFailOpening) throw new Error(`No application opens ${url}`);
      links.openedUrls.push(url);
    },
    async openSystemSettings() {
      links.settingsOpenCount += 1;
    },
    getInitialUrl: async () => null,
    subscribe: listeners.subscribe,
  };
  return links;
}
