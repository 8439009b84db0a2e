import { Linking } from 'react-native';

import type { Links } from './links';

export const deviceLinks: Links = {
  async openUrl(url) {
    // URLs come from journal messages, and another scheme could start any installed app.
    const { protocol } = new URL(url);
    if (protocol !== 'https:') throw new Error(`The URL protocol is ${protocol}, expected https:`);
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
