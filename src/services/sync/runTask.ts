import { difference, uniq } from 'es-toolkit';

import type { JournalFailure, Message, MessageBody, Resource } from '../../domain/model';
import { toJournalFailure } from '../../journals/journalError';
import type { RecordBatch, ResourceTask, SyncTask } from '../../journals/syncTask';
import { profileUpdated } from '../../store/accounts/accountsSlice';
import { changesSeen } from '../../store/changes/changesSlice';
import { selectCollection, selectScope } from '../../store/journal/journalSelectors';
import { mergeCollection } from '../../store/journal/journalThunks';
import type { AppStore, AppThunk } from '../../store/openStore';
import type { ProfileConnection } from '../accounts/sessionPool';
import { recordScope } from './recordScope';

const MAX_REPORTED_FIELD_PATHS = 5;

/** Deletes the bodies of deleted messages, and clears the mark of messages read elsewhere. */
function reconcileMessages(profileId: string, bodies: MessageBody[]): AppThunk {
  return (dispatch, getState) => {
    const inbox = selectCollection(getState(), profileId, 'inbox');
    const sent = selectCollection(getState(), profileId, 'sent');
    const messageIds = new Set([...inbox, ...sent].map(({ id }) => id));
    dispatch(
      mergeCollection(profileId, 'messageBodies', bodies, {
        isRemovable: (body) => !messageIds.has(body.id),
      }),
    );
    const readIds = inbox.filter(({ isRead }) => isRead).map(({ id }) => id);
    dispatch(changesSeen({ profileId, kind: 'message', recordIds: readIds }));
  };
}

/** The journal can have listed a message as unread just before the user opened it. */
function preserveReadFlags(
  batch: RecordBatch<Resource>,
  previousInbox: readonly Message[],
  inbox: readonly Message[],
): RecordBatch<Resource> {
  if (inbox === previousInbox) return batch;
  const getReadIds = (messages: readonly Message[]) =>
    messages.filter(({ isRead }) => isRead).map(({ id }) => id);
  const openedIds = new Set(difference(getReadIds(inbox), getReadIds(previousInbox)));
  const records = batch.records.map((record) =>
    'isRead' in record && openedIds.has(record.id) ? { ...record, isRead: true } : record,
  );
  return { ...batch, records };
}

function storeBatch(
  profileId: string,
  task: ResourceTask<Resource>,
  batch: RecordBatch<Resource>,
): AppThunk {
  return (dispatch, getState) => {
    const isFirstLoad = !selectScope(getState(), profileId, task.scopeKey)?.loadedAt;
    const unreadableIds = new Set(batch.unreadableRecords.map(({ id }) => id));
    dispatch(
      mergeCollection(profileId, task.resource, batch.records, {
        // An unreadable record without an id could be any of the stored ones.
        isRemovable: (record) =>
          !unreadableIds.has(null) && !unreadableIds.has(record.id) && batch.isInScope(record),
        isReportable: () => !isFirstLoad,
      }),
    );
    if (task.resource === 'inbox' || task.resource === 'sent') {
      dispatch(reconcileMessages(profileId, batch.messageBodies ?? []));
    }
    if (batch.classKey) {
      dispatch(profileUpdated({ profileId, fields: { classKey: batch.classKey } }));
    }
  };
}

/** Loads and stores one task, and returns its failure, if any. It never rejects. */
export async function runTask(
  store: AppStore,
  { profileId, runRequest }: ProfileConnection,
  syncTask: SyncTask,
): Promise<JournalFailure | null> {
  const task = syncTask as ResourceTask<Resource>;
  const scope = {
    id: task.scopeKey,
    resource: task.resource,
    weekStart: task.weekStart ?? null,
    isSupplementary: task.isSupplementary ?? false,
  };

  const getInbox = () => selectCollection(store.getState(), profileId, 'inbox');
  const previousInbox = getInbox();

  try {
    const loadedBatch = await runRequest(task.load);
    const batch =
      task.resource === 'inbox'
        ? preserveReadFlags(loadedBatch, previousInbox, getInbox())
        : loadedBatch;
    store.dispatch(storeBatch(profileId, task, batch));
    const fieldPaths = uniq(batch.unreadableRecords.map(({ fieldPath }) => fieldPath));
    store.dispatch(
      recordScope(profileId, {
        ...scope,
        failure: null,
        unreadableFieldPaths: fieldPaths.slice(0, MAX_REPORTED_FIELD_PATHS),
        hasMorePages: batch.hasMorePages ?? false,
      }),
    );
    return null;
  } catch (error) {
    const failure = toJournalFailure(error);
    store.dispatch(recordScope(profileId, { ...scope, failure }));
    return failure;
  }
}
