import { noop } from 'es-toolkit';
import PQueue from 'p-queue';

import { getEventContent } from '../../domain/events/agendaEvent';
import type { CloudBackend } from '../../platform/cloud/cloudBackend';
import { removeClassEvents } from '../../store/agenda/classEventThunks';
import {
  sharedDataDeleted,
  shareOperationRefused,
  shareOperationSucceeded,
  type ShareOperation,
} from '../../store/agenda/ownEventsSlice';
import { selectOwnEvent, selectShareQueue } from '../../store/agenda/sharingSelectors';
import type { ServiceContext } from '../serviceContext';
import { isCloudError, trackSignIn } from './signInStatus';

/** Sends this phone's writes to the cloud, one at a time and in the order of the stored queue. */
export function createShareQueue(
  { device, store, persistence }: ServiceContext,
  cloud: CloudBackend,
) {
  const writeLock = new PQueue({ concurrency: 1 });
  const getNextOperation = () => selectShareQueue(store.getState())[0];

  async function writeToCloud({ kind, eventId, classKey }: ShareOperation): Promise<void> {
    const event = selectOwnEvent(store.getState(), eventId);
    if (kind === 'publish' && event?.share) {
      const { authorName } = event.share;
      await cloud.publishEvent({ ...getEventContent(event), id: eventId, classKey, authorName });
    } else {
      await cloud.deleteEvent(classKey, eventId);
      store.dispatch(removeClassEvents(({ id }) => id === eventId));
    }
  }

  /** Rejects, and leaves `operation` queued, when a later attempt may succeed. */
  async function sendOperation(operation: ShareOperation): Promise<void> {
    try {
      await trackSignIn(store, writeToCloud(operation));
      store.dispatch(shareOperationSucceeded(operation));
    } catch (error) {
      if (!isCloudError(error, 'permissionDenied')) throw error;
      store.dispatch(shareOperationRefused(operation));
    }
    await persistence.saveAll();
  }

  async function sendOperations(): Promise<void> {
    for (let operation = getNextOperation(); operation; operation = getNextOperation()) {
      if (!(await device.connectivity.checkIsOnline())) return;
      // A publication that is not stored first could outlive the only record of its author.
      await persistence.saveUserData();
      if (getNextOperation()?.id === operation.id) await sendOperation(operation);
    }
  }

  /** Resolves when the queue is empty or blocked. It never rejects. */
  async function sendQueue(): Promise<void> {
    if (!getNextOperation()) return;
    // A run that has not started yet will send everything, so a second one is not needed.
    if (writeLock.sizeBy({ priority: 0 }) > 0) return writeLock.onIdle();
    await writeLock.add(sendOperations).catch(noop);
  }

  async function deleteSharedData(): Promise<number> {
    const ownUid = await trackSignIn(store, cloud.signIn());
    const eventCount = await cloud.deleteMySharedData();
    store.dispatch(removeClassEvents(({ authorUid }) => authorUid === ownUid));
    store.dispatch(sharedDataDeleted());
    await persistence.saveAll();
    return eventCount;
  }

  return {
    sendQueue,
    /** Goes ahead of waiting runs, which would publish what the user is deleting. */
    deleteMySharedData: () =>
      writeLock.add(deleteSharedData, { priority: 1, throwOnTimeout: true }),
  };
}
