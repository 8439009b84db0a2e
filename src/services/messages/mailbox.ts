import { millisecondsInDay } from 'date-fns/constants';

import type { MessageFolder, ScopeState } from '../../domain/model';
import { hasElapsed } from '../../domain/sync/syncSchedule';
import { toJournalFailure } from '../../journals/journalError';
import type { SyncTask } from '../../journals/syncTask';
import { selectIsEnrolled } from '../../store/accounts/accountSelectors';
import { changesSeen } from '../../store/changes/changesSlice';
import { selectCollection, selectScope } from '../../store/journal/journalSelectors';
import { mergeCollection } from '../../store/journal/journalThunks';
import { selectMessage, selectMessageBody } from '../../store/messages/messageSelectors';
import type { ProfileConnection } from '../accounts/sessionPool';
import type { ServiceContext } from '../serviceContext';
import type { JournalSyncService } from '../sync/journalSyncService';
import type { RequestFailure } from './requestFailure';

function isFresh(scope: ScopeState | undefined): scope is ScopeState {
  return scope !== undefined && !hasElapsed(scope.loadedAt, millisecondsInDay, Date.now());
}

/** The reads that a sync leaves to the user: message bodies, older pages and the address book. */
export function createMailbox(
  { store, persistence, sessions, queryClient }: ServiceContext,
  journalSync: JournalSyncService,
) {
  /** A call with the `queryKey` of a running one joins it. It never rejects. */
  function runDeduplicated(queryKey: string[], request: () => Promise<RequestFailure | null>) {
    return queryClient.fetchQuery({
      queryKey,
      queryFn: () => request().catch((error: unknown) => toJournalFailure(error).kind),
    });
  }

  async function markAsRead(profileId: string, messageId: string): Promise<void> {
    const message = selectMessage(store.getState(), profileId, messageId);
    if (message) {
      store.dispatch(mergeCollection(profileId, message.folder, [{ ...message, isRead: true }]));
    }
    await persistence.saveAll();
  }

  async function fetchMessage(profileId: string, messageId: string) {
    await persistence.loadJournal(profileId);
    store.dispatch(changesSeen({ profileId, kind: 'message', recordIds: [messageId] }));
    const message = selectMessage(store.getState(), profileId, messageId);
    const storedBody = selectMessageBody(store.getState(), profileId, messageId) ?? null;
    if (!message || (storedBody && message.isRead)) return null;
    if (!(await journalSync.checkIsOnline())) return 'offline';

    const { session, context, runRequest } = await sessions.connectProfile(profileId);
    const body = await runRequest(() => session.openMessage(context, message, storedBody));
    store.dispatch(mergeCollection(profileId, 'messageBodies', [body]));
    await markAsRead(profileId, messageId);
    return null;
  }

  /** The only call that requests a body or marks a message as read. */
  function openMessage(profileId: string, messageId: string): Promise<RequestFailure | null> {
    return runDeduplicated(['message', profileId, messageId], () =>
      fetchMessage(profileId, messageId),
    );
  }

  /** Page offsets shift as messages arrive and are deleted, so a loaded page expires after a day. */
  function findNextPageTask(
    { profileId, session, context }: ProfileConnection,
    folder: MessageFolder,
  ): SyncTask | null {
    for (let pageNumber = 1; ; pageNumber += 1) {
      const task = session.createMessagePageTask(context, folder, pageNumber);
      const scope = selectScope(store.getState(), profileId, task.scopeKey);
      if (pageNumber > 1 && !isFresh(scope)) return { ...task, isSupplementary: true };
      if (!scope?.hasMorePages) return null;
    }
  }

  function deleteScope(profileId: string, scopeKey: string): void {
    const isRemovable = ({ id }: ScopeState) => id === scopeKey;
    store.dispatch(mergeCollection(profileId, 'scopes', [], { isRemovable }));
  }

  async function fetchOlderPage(profileId: string, task: SyncTask) {
    // A load without an earlier scope reports no changes, and old messages must report none.
    deleteScope(profileId, task.scopeKey);
    await journalSync.loadOnDemand(profileId, task.scopeKey, () => [task]);
    const scope = selectScope(store.getState(), profileId, task.scopeKey);
    if (scope?.failure === null) return null;

    // No sync repeats this task, so its stored failure would leave the folder marked as outdated.
    deleteScope(profileId, task.scopeKey);
    await persistence.saveAll();
    return scope?.failure.kind ?? 'invalidLogin';
  }

  async function fetchOlderMessages(profileId: string, folder: MessageFolder) {
    if (!selectIsEnrolled(store.getState(), profileId)) return null;
    const connection = await sessions.connectProfile(profileId);
    const countMessages = () => selectCollection(store.getState(), profileId, folder).length;
    const initialCount = countMessages();

    while (countMessages() <= initialCount) {
      const task = findNextPageTask(connection, folder);
      if (!task) break;
      if (!(await journalSync.checkIsOnline())) return 'offline';
      const failure = await fetchOlderPage(profileId, task);
      if (failure) return failure;
    }
    return null;
  }

  /** Loads pages until one adds a message or none is left. */
  function loadOlderMessages(profileId: string, folder: MessageFolder) {
    return runDeduplicated(['olderMessages', profileId, folder], () =>
      fetchOlderMessages(profileId, folder),
    );
  }

  /** Loads the address book at most once a day, unless `isManual`. Its scope records a failure. */
  async function loadAddressBook(profileId: string, isManual = false): Promise<void> {
    await persistence.loadJournal(profileId);
    const scopes = selectCollection(store.getState(), profileId, 'scopes');
    const scope = scopes.find(({ resource }) => resource === 'recipients');
    if ((isFresh(scope) && !isManual) || !(await journalSync.checkIsOnline())) return;
    await journalSync.loadOnDemand(profileId, 'recipients', ({ session, context }) => [
      session.createRecipientsTask(context),
    ]);
  }

  return { openMessage, loadOlderMessages, loadAddressBook };
}
