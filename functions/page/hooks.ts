import { useEffect, useState } from 'preact/hooks';

import type { FirebaseProject } from '../../src/platform/cloud/firebaseProject';
import { createBrowserIdentity } from './browserIdentity';
import { startLinkSession } from './linkSession';
import type { LinkState, ReceivedNotification } from './pageState';

const POLL_INTERVAL_MS = 500;

/** Follows a value that has no change event in every browser. */
export function usePolledValue<Value>(getValue: () => Value): Value {
  const [value, setValue] = useState(getValue);
  useEffect(() => {
    const timer = setInterval(() => setValue(getValue()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getValue]);
  return value;
}

const getIsOnline = () => navigator.onLine;

export function useLinkSession(project: FirebaseProject) {
  const [state, setState] = useState<LinkState>({ status: 'connecting' });
  const [notifications, setNotifications] = useState<ReceivedNotification[]>([]);
  const [isConnected, setIsConnected] = useState(true);
  const [session, setSession] = useState<ReturnType<typeof startLinkSession>>();
  const isOnline = usePolledValue(getIsOnline);

  useEffect(() => {
    const listener = {
      onStateChange: setState,
      onNotificationsChange: setNotifications,
      onConnectionChange: setIsConnected,
    };
    createBrowserIdentity(project).then(
      (identity) => setSession(startLinkSession(identity, listener)),
      () => setState({ status: 'failed' }),
    );
  }, [project]);

  const isActive = ['connecting', 'waiting', 'linked'].includes(state.status);
  return {
    state,
    notifications,
    isOffline: isActive && !(isOnline && isConnected),
    unlink: () => session?.unlink(),
  };
}
