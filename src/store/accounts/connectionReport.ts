import { createSelector } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';
import { isEqual, uniq, uniqWith } from 'es-toolkit';

import {
  RESOURCES,
  type JournalFailure,
  type ScopeState,
  type Timestamp,
} from '../../domain/model';
import { isUnavailability } from '../../domain/sync/failures';
import { createCollectionSelector } from '../journal/journalSelectors';

type ReportOutcome = 'loaded' | 'partial' | 'unavailable' | 'failed';

export interface ReportEntry {
  resource: ScopeState['resource'];
  outcome: ReportOutcome;
  attemptedAt: Timestamp;
  failures: Omit<JournalFailure, 'fieldPath'>[];
  fieldPaths: string[];
}

/** The tasks of one sync end within this time of each other. */
const SYNC_DURATION_MS = 5 * millisecondsInMinute;

/** A segment with a digit is an index, a date or a record's id. */
export function maskFieldPath(fieldPath: string): string {
  return fieldPath.replace(/[^./[\]]+/g, (segment) => (/\d/.test(segment) ? '*' : segment));
}

function getOutcome(scopes: ScopeState[]): ReportOutcome {
  const offeredScopes = scopes.filter(({ failure }) => !failure || !isUnavailability(failure.kind));
  const primaryScopes = scopes.filter(({ isSupplementary }) => !isSupplementary);
  const decidingScopes = primaryScopes.length > 0 ? primaryScopes : scopes;
  if (!decidingScopes.some((scope) => offeredScopes.includes(scope))) return 'unavailable';
  if (decidingScopes.every(({ failure }) => failure)) return 'failed';
  const isComplete = offeredScopes.every(
    ({ failure, unreadableFieldPaths }) => !failure && unreadableFieldPaths.length === 0,
  );
  return isComplete ? 'loaded' : 'partial';
}

function createEntry(resource: ReportEntry['resource'], allScopes: ScopeState[]): ReportEntry {
  const attemptedAt = Math.max(...allScopes.map((scope) => scope.attemptedAt));
  const scopes = allScopes.filter((scope) => attemptedAt - scope.attemptedAt < SYNC_DURATION_MS);
  const outcome = getOutcome(scopes);
  const failures = outcome === 'loaded' ? [] : scopes.flatMap(({ failure }) => failure ?? []);
  const fieldPaths = [
    ...failures.flatMap(({ fieldPath }) => fieldPath ?? []),
    ...scopes.flatMap(({ unreadableFieldPaths }) => unreadableFieldPaths),
  ];
  return {
    resource,
    outcome,
    attemptedAt,
    failures: uniqWith(
      failures.map(({ kind, statusCode }) => ({ kind, statusCode })),
      isEqual,
    ),
    fieldPaths: uniq(fieldPaths.map(maskFieldPath)),
  };
}

/** The last sync of each resource that has had one. */
export const selectReportEntries = createSelector(
  [createCollectionSelector('scopes')],
  (scopes): ReportEntry[] =>
    (['identity', ...RESOURCES] as const).flatMap((resource) => {
      const resourceScopes = scopes.filter((scope) => scope.resource === resource);
      return resourceScopes.length > 0 ? createEntry(resource, resourceScopes) : [];
    }),
);
