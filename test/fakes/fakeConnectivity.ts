import type { Connectivity } from '../../src/platform/network/connectivity';
import { createListenerSet } from './listenerSet';

export interface FakeConnectivity extends Connectivity {
  setIsOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = createListenerSet<boolean>();
  let isCurrentlyOnline = true;

  return {
    checkIsOnline: async () => isCurrentlyOnline,
    subscribe: listeners.subscribe,
    setIsOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.emitValue(isOnline);
    },
  };
}
