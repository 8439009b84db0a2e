import { isEqual } from 'es-toolkit';

import type { JournalFailure, Student } from '../../domain/model';
import {
  findWeekAfterBreak,
  getRoutineWeekStarts,
  isScopeDue,
} from '../../domain/sync/syncSchedule';
import { toJournalFailure } from '../../journals/journalError';
import type { SyncTask } from '../../journals/syncTask';
import { selectIsEnrolled, selectProfileAccount } from '../../store/accounts/accountSelectors';
import { selectCollection, selectScope } from '../../store/journal/journalSelectors';
import type { ProfileConnection } from '../accounts/sessionPool';
import type { ServiceContext } from '../serviceContext';
import { recordScope } from './recordScope';
import { runTask } from './runTask';
import { updateStudent } from './updateStudent';

const IDENTITY_SCOPE_KEY = 'identity';

/** One entry per attempted task: its failure, or null for a success. */
export type TaskOutcomes = (JournalFailure | null)[];

function getTaskInputs({ journalReference, className, features, schoolYear }: Student) {
  return { journalReference, className, features, schoolYear };
}

/** Runs one full sync of a profile. It rejects only when the account's session cannot be opened. */
export async function syncJournal(
  { store, sessions }: ServiceContext,
  profileId: string,
  isManual: boolean,
): Promise<TaskOutcomes> {
  function isDue(scopeKey: string, refresh: SyncTask['refresh']): boolean {
    const scope = selectScope(store.getState(), profileId, scopeKey);
    return isScopeDue(scope, { refresh, isManual, now: Date.now() });
  }

  function runDueTasks(connection: ProfileConnection, tasks: SyncTask[]): Promise<TaskOutcomes> {
    const dueTasks = tasks.filter(({ scopeKey, refresh }) => isDue(scopeKey, refresh));
    return Promise.all(dueTasks.map((task) => runTask(store, connection, task)));
  }

  async function syncResources(connection: ProfileConnection): Promise<TaskOutcomes> {
    const { session, context } = connection;
    const tasks = session.createSyncTasks(context, getRoutineWeekStarts(context.today));
    const outcomes = await runDueTasks(connection, tasks);
    // After a failed login, another request would submit the password again.
    if (!outcomes.includes(null)) return outcomes;

    // Home and the widget show the first school day after a long break.
    const freeDays = selectCollection(store.getState(), profileId, 'freeDays');
    const weekStart = findWeekAfterBreak(context.today, freeDays);
    if (weekStart !== null && weekStart <= context.student.schoolYear.endDate) {
      await runDueTasks(connection, session.createWeekTasks(context, weekStart));
    }
    return outcomes;
  }

  async function fetchIdentity({ session, context, runRequest }: ProfileConnection) {
    return runRequest(() => session.fetchStudent(context)).then(
      (student) => ({ student, failure: null }),
      (error: unknown) => ({ student: null, failure: toJournalFailure(error) }),
    );
  }

  const connection = await sessions.connectProfile(profileId);
  const { student: storedStudent, today } = connection.context;
  const systemType = selectProfileAccount(store.getState(), profileId)?.systemType ?? '';
  // After the year's end, the journal can switch to the next one at any time. Its lists would then
  // replace last year's records, so the identity must be confirmed before any of them is stored.
  const isAfterSchoolYear = today > storedStudent.schoolYear.endDate;
  const pendingOutcomes = isAfterSchoolYear ? null : syncResources(connection);
  const { identityRefresh } = sessions.getAdapter(systemType);
  if (pendingOutcomes && !isDue(IDENTITY_SCOPE_KEY, identityRefresh)) {
    const outcomes = await pendingOutcomes;
    // A journal stops serving a student when the enrolment ends, which only the identity confirms.
    if (!outcomes.some((failure) => failure?.kind === 'unsupportedAccount')) return outcomes;
  }

  const [{ student, failure }, earlyOutcomes] = await Promise.all([
    fetchIdentity(connection),
    pendingOutcomes,
  ]);
  if (student) store.dispatch(updateStudent(profileId, student));
  store.dispatch(recordScope(profileId, { id: IDENTITY_SCOPE_KEY, resource: 'identity', failure }));

  if (!student) return earlyOutcomes ?? [failure];
  if (!selectIsEnrolled(store.getState(), profileId)) return [null];
  if (earlyOutcomes && isEqual(getTaskInputs(student), getTaskInputs(storedStudent))) {
    return earlyOutcomes;
  }
  return syncResources(await sessions.connectProfile(profileId));
}
