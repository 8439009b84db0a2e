import type { Links } from '../../src/platform/system/links';

/** `/?link=kajet://…` starts the app from a deep link. */
export const LINK_PARAMETER = 'link';

export const browserLinks: Links = {
  async openUrl(url) {
    // The demo data links to the journals' real hosts, which the dev entry must not contact.
    window.alert(`A phone would open ${url}`);
  },
  openSystemSettings: async () => window.alert('A phone would open its settings for Kajet.'),
  getInitialUrl: async () => new URLSearchParams(location.search).get(LINK_PARAMETER),
  subscribe: () => () => undefined,
};
