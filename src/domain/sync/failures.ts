import type { JournalErrorKind } from '../model';

export type UnavailabilityReason = 'notOffered' | 'notPublished' | 'paidTier';

/** The journal answered, and does not serve this resource to this profile. */
export function isUnavailability(kind: JournalErrorKind): kind is UnavailabilityReason {
  return kind === 'notOffered' || kind === 'notPublished' || kind === 'paidTier';
}

/** Another attempt would be refused too, and could lock the account. */
export function isLoginRefusal(kind: JournalErrorKind): boolean {
  return kind === 'invalidLogin' || kind === 'actionRequired';
}

/** After this many failed syncs in a row, the banner shows an error. */
export const MAX_CONSECUTIVE_FAILURES = 3;
