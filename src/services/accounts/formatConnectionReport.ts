import type { Timestamp } from '../../domain/model';
import { selectProfile, selectProfileAccount } from '../../store/accounts/accountSelectors';
import { selectReportEntries, type ReportEntry } from '../../store/accounts/connectionReport';
import type { RootState } from '../../store/rootReducer';

function formatTime(timestamp: Timestamp | null): string {
  return timestamp === null ? 'never' : new Date(timestamp).toISOString();
}

function formatEntry({ resource, outcome, attemptedAt, failures, fieldPaths }: ReportEntry) {
  return [
    `${resource}: ${outcome} at ${formatTime(attemptedAt)}`,
    ...failures.map(({ kind, statusCode }) =>
      statusCode === null ? kind : `${kind} ${statusCode}`,
    ),
    ...fieldPaths.map((fieldPath) => `field ${fieldPath}`),
  ].join('; ');
}

/** English text for a bug report. It holds no name, id, record or secret. */
export function formatConnectionReport(state: RootState, profileId: string, appVersion: string) {
  const profile = selectProfile(state, profileId);
  const account = selectProfileAccount(state, profileId);
  if (!profile || !account) throw new Error('profileId does not identify a stored profile');
  return [
    `Kajet ${appVersion} connection report`,
    `Login method: ${account.loginMethodId}`,
    `Account status: ${account.status}`,
    `Role: ${profile.role}`,
    `Enrolled: ${profile.isEnrolled}`,
    `Last successful sync: ${formatTime(profile.lastSyncAt)}`,
    `Consecutive failures: ${profile.consecutiveFailureCount}`,
    `Last failure: ${profile.lastFailureKind ?? 'none'}`,
    '',
    ...selectReportEntries(state, profileId).map(formatEntry),
  ].join('\n');
}
