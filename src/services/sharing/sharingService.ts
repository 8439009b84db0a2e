import { millisecondsInMinute } from 'date-fns/constants';
import { noop } from 'es-toolkit';

import type { CloudBackend } from '../../platform/cloud/cloudBackend';
import { CloudError } from '../../platform/cloud/cloudError';
import { selectActiveProfileId } from '../../store/accounts/accountSelectors';
import { profileEventsUnshared } from '../../store/agenda/ownEventsSlice';
import { selectIsSignInRefused, selectSharingClassKey } from '../../store/agenda/sharingSelectors';
import type { NotificationService } from '../notifications/notificationService';
import type { ServiceContext } from '../serviceContext';
import { createClassListener } from './classListener';
import { createClassSnapshots } from './classSnapshots';
import { createShareQueue } from './shareQueue';

export interface SharingService {
  /** Sends the queue and fetches the shares of the profile's class. It never rejects. */
  syncShares(profileId: string): Promise<void>;
  /** Resolves when the queue is empty or blocked. It never rejects. */
  sendQueue(): Promise<void>;
  /** Listens to the active profile's class and retries the queue. Returns a function that stops. */
  startListening(): () => void;
  /**
   * Queues the deletion of everything that the profile shared; call it before removing one.
   * Rejects with `StorageWriteError`.
   */
  unshareProfileEvents(profileId: string): Promise<void>;
  /** Returns the number of deleted events. Rejects with `CloudError`. */
  deleteMySharedData(): Promise<number>;
}

/** How long a slow cloud may delay the end of a refresh, and so the journal's notifications. */
export const SYNC_WAIT_TIMEOUT_MS = 5000;

const RETRY_INTERVAL_MS = millisecondsInMinute;

const UNCONFIGURED_SHARING: SharingService = {
  syncShares: () => Promise.resolve(),
  sendQueue: () => Promise.resolve(),
  startListening: () => noop,
  unshareProfileEvents: () => Promise.resolve(),
  deleteMySharedData: () =>
    Promise.reject(new CloudError('signInRefused', 'Firebase is not configured')),
};

function createCloudSharing(
  context: ServiceContext,
  cloud: CloudBackend,
  notifications: NotificationService,
): SharingService {
  const { device, store, persistence } = context;
  const { sendQueue, deleteMySharedData } = createShareQueue(context, cloud);
  const { fetchSnapshot, storeSnapshot } = createClassSnapshots(context, cloud);
  const listener = createClassListener(store, cloud, (snapshot) => {
    storeSnapshot(snapshot).then(() => notifications.deliverPending(), noop);
  });

  async function sendAndFetch(profileId: string): Promise<void> {
    if (!(await device.connectivity.checkIsOnline())) return;
    listener.restartIfFailed();
    await sendQueue();
    const classKey = selectSharingClassKey(store.getState(), profileId);
    if (classKey === null) return;
    // Also for the listener's class: it reports no error while its connection is suspended.
    await storeSnapshot(await fetchSnapshot(classKey, listener.getLiveSnapshot));
  }

  /** The caller delivers the notifications, unless the sync exceeds `SYNC_WAIT_TIMEOUT_MS`. */
  function syncShares(profileId: string): Promise<void> {
    return new Promise((resolve) => {
      const pendingSync = sendAndFetch(profileId).catch(noop);
      const timer = setTimeout(() => {
        resolve();
        void pendingSync.then(() => notifications.deliverPending());
      }, SYNC_WAIT_TIMEOUT_MS);
      void pendingSync.then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  function subscribeToActiveClass(): void {
    const profileId = selectActiveProfileId(store.getState());
    listener.setClassKey(profileId && selectSharingClassKey(store.getState(), profileId));
  }

  function retryRequests(): void {
    listener.restartIfFailed();
    void sendQueue();
  }

  function startListening(): () => void {
    const unsubscribeFromStore = store.subscribe(subscribeToActiveClass);
    const unsubscribeFromConnectivity = device.connectivity.subscribe((isOnline) => {
      if (isOnline) retryRequests();
    });
    const timer = setInterval(() => {
      const state = store.getState();
      if (state.status.isOnline && !selectIsSignInRefused(state)) retryRequests();
    }, RETRY_INTERVAL_MS);
    subscribeToActiveClass();
    void sendQueue();

    return () => {
      unsubscribeFromStore();
      unsubscribeFromConnectivity();
      clearInterval(timer);
      listener.setClassKey(null);
    };
  }

  async function unshareProfileEvents(profileId: string): Promise<void> {
    store.dispatch(profileEventsUnshared(profileId));
    await persistence.saveUserData();
    void sendQueue();
  }

  return { syncShares, sendQueue, startListening, unshareProfileEvents, deleteMySharedData };
}

export function createSharingService(
  context: ServiceContext,
  notifications: NotificationService,
): SharingService {
  const { cloud } = context.device;
  return cloud ? createCloudSharing(context, cloud, notifications) : UNCONFIGURED_SHARING;
}
