import { millisecondsInHour } from 'date-fns/constants';

import type { DateString, JournalFailure } from '../../domain/model';
import { getToday } from '../../domain/schoolTime';
import { isLoginRefusal, isUnavailability } from '../../domain/sync/failures';
import { hasElapsed } from '../../domain/sync/syncSchedule';
import { toJournalFailure } from '../../journals/journalError';
import type { SyncTask } from '../../journals/syncTask';
import { selectIsEnrolled, selectProfileAccount } from '../../store/accounts/accountSelectors';
import { syncFailed, syncSucceeded } from '../../store/accounts/accountsSlice';
import { expireLessonChanges } from '../../store/changes/changeThunks';
import { selectCollection } from '../../store/journal/journalSelectors';
import { connectivityChanged } from '../../store/status/statusSlice';
import type { ProfileConnection } from '../accounts/sessionPool';
import type { ServiceContext } from '../serviceContext';
import { runTask } from './runTask';
import { syncJournal, type TaskOutcomes } from './syncJournal';

export type JournalSyncService = ReturnType<typeof createJournalSyncService>;

/** The prefix of the query keys of all the profile's syncs and on-demand loads. */
export function getSyncQueryKey(profileId: string, ...details: string[]) {
  return ['sync', profileId, ...details];
}

/** A sync has failed when it stored nothing, and not only because modules are unavailable. */
function findSyncFailure(outcomes: TaskOutcomes): JournalFailure | null {
  if (outcomes.includes(null)) return null;
  return outcomes.find((failure) => failure && !isUnavailability(failure.kind)) ?? null;
}

export function createJournalSyncService(serviceContext: ServiceContext) {
  const { device, store, persistence, sessions, queryClient } = serviceContext;

  async function checkIsOnline(): Promise<boolean> {
    const isOnline = await device.connectivity.checkIsOnline();
    store.dispatch(connectivityChanged(isOnline));
    return isOnline;
  }

  function canSync(profileId: string): boolean {
    const state = store.getState();
    const isEnrolled = selectIsEnrolled(state, profileId);
    return isEnrolled && selectProfileAccount(state, profileId)?.status !== 'needsRelogin';
  }

  async function runSync(profileId: string, isManual: boolean): Promise<void> {
    store.dispatch(expireLessonChanges(profileId, getToday()));
    if (!canSync(profileId) || !(await checkIsOnline())) return;
    const outcomes = await syncJournal(serviceContext, profileId, isManual).catch(
      (error: unknown) => [toJournalFailure(error)],
    );
    const failure = findSyncFailure(outcomes);
    if (failure === null) {
      store.dispatch(syncSucceeded({ profileId, finishedAt: Date.now() }));
    } else if (!isLoginRefusal(failure.kind) && (await checkIsOnline())) {
      store.dispatch(syncFailed({ profileId, failureKind: failure.kind }));
    }
    await persistence.saveAll();
  }

  /** A call during the profile's sync joins that sync. It never rejects. */
  async function syncProfile(profileId: string, isManual: boolean): Promise<void> {
    await queryClient.fetchQuery({
      queryKey: getSyncQueryKey(profileId, 'full'),
      queryFn: () => runSync(profileId, isManual).then(() => null),
    });
  }

  /** Runs tasks outside a full sync, and returns the failure of the first required one, if any. */
  function loadOnDemand(
    profileId: string,
    requestName: string,
    createTasks: (connection: ProfileConnection) => SyncTask[],
  ): Promise<JournalFailure | null> {
    async function runTasks(): Promise<JournalFailure | null> {
      const connection = await sessions.connectProfile(profileId);
      const tasks = createTasks(connection);
      const outcomes = await Promise.all(tasks.map((task) => runTask(store, connection, task)));
      await persistence.saveAll();
      return outcomes.find((failure, index) => failure && !tasks[index]?.isSupplementary) ?? null;
    }

    return queryClient.fetchQuery({
      queryKey: getSyncQueryKey(profileId, requestName),
      queryFn: () => runTasks().catch(toJournalFailure),
    });
  }

  function loadWeek(profileId: string, weekStart: DateString): Promise<JournalFailure | null> {
    return loadOnDemand(profileId, `week ${weekStart}`, ({ session, context }) =>
      session.createWeekTasks(context, weekStart),
    );
  }

  /** Loads a week that the user opens, unless a sync stored it within the last hour. */
  async function loadWeekIfStale(profileId: string, weekStart: DateString): Promise<void> {
    await persistence.loadJournal(profileId);
    const isFresh = selectCollection(store.getState(), profileId, 'scopes').some(
      (scope) =>
        scope.weekStart === weekStart &&
        !scope.isSupplementary &&
        !hasElapsed(scope.loadedAt, millisecondsInHour, Date.now()),
    );
    if (!isFresh && canSync(profileId) && (await checkIsOnline())) {
      await loadWeek(profileId, weekStart);
    }
  }

  return { checkIsOnline, syncProfile, loadOnDemand, loadWeek, loadWeekIfStale };
}
