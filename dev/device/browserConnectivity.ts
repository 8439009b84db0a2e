import type { Connectivity } from '../../src/platform/network/connectivity';

export const browserConnectivity: Connectivity = {
  checkIsOnline: async () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};
