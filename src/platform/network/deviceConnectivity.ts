import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity';

/** An unknown state counts as online, so that a request is at least attempted. */
function isStateOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createDeviceConnectivity(): Connectivity {
  // The reachability check would poll a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    checkIsOnline: async () => isStateOnline(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isStateOnline(state))),
  };
}
