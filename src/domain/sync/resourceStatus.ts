import type { JournalErrorKind, ScopeState } from '../model';
import { isUnavailability, type UnavailabilityReason } from './failures';

export type ResourceStatus =
  /** No attempt has finished yet. */
  | { state: 'pending' }
  | { state: 'unavailable'; reason: UnavailabilityReason }
  /** Every attempt so far has failed. */
  | { state: 'failed'; failureKind: JournalErrorKind }
  | {
      state: 'loaded';
      /** Set when the last attempt failed, so that some stored records may be out of date. */
      failureKind: JournalErrorKind | null;
      hasUnreadableRecords: boolean;
    };

function getUnavailabilityReason(scope: ScopeState): UnavailabilityReason | null {
  return scope.failure && isUnavailability(scope.failure.kind) ? scope.failure.kind : null;
}

/** Combines the scopes of one resource, or of one timetable week. */
export function getResourceStatus(scopes: readonly ScopeState[]): ResourceStatus {
  const primaryScopes = scopes.filter((scope) => !scope.isSupplementary);
  const reasons = primaryScopes.map(getUnavailabilityReason);
  const [firstReason] = reasons;
  if (firstReason === undefined) return { state: 'pending' };
  if (firstReason !== null && !reasons.includes(null)) {
    return { state: 'unavailable', reason: firstReason };
  }

  const availableScopes = scopes.filter((scope) => getUnavailabilityReason(scope) === null);
  const failureKind = availableScopes.find((scope) => scope.failure)?.failure?.kind ?? null;
  const isLoaded = primaryScopes.some((scope) => scope.loadedAt !== null);
  if (!isLoaded && failureKind !== null) return { state: 'failed', failureKind };

  const hasUnreadableRecords = scopes.some((scope) => scope.unreadableFieldPaths.length > 0);
  return { state: 'loaded', failureKind, hasUnreadableRecords };
}
