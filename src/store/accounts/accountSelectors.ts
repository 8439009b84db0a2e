import { getRegisterNumber } from '../../domain/luckyNumber';
import type { Account, DateString, Profile, Student } from '../../domain/model';
import { MAX_CONSECUTIVE_FAILURES } from '../../domain/sync/failures';
import type { RootState } from '../rootReducer';

export const selectAccounts = (state: RootState) => state.accounts.accounts;

export const selectProfiles = (state: RootState) => state.accounts.profiles;

export const selectActiveProfileId = (state: RootState) => state.accounts.activeProfileId;

export function selectProfile(state: RootState, profileId: string): Profile | undefined {
  return selectProfiles(state).find(({ id }) => id === profileId);
}

export function selectAccount(state: RootState, accountId: string): Account | undefined {
  return selectAccounts(state).find(({ id }) => id === accountId);
}

export function selectProfileAccount(state: RootState, profileId: string): Account | undefined {
  const profile = selectProfile(state, profileId);
  return profile && selectAccount(state, profile.accountId);
}

export function selectSchoolYear(state: RootState, profileId: string) {
  return selectProfile(state, profileId)?.schoolYear;
}

/** Empty for a profile that has been removed. */
export function selectYearStartDate(state: RootState, profileId: string): DateString {
  return selectSchoolYear(state, profileId)?.startDate ?? '';
}

export function selectIsEnrolled(state: RootState, profileId: string): boolean {
  return selectProfile(state, profileId)?.isEnrolled ?? false;
}

export function selectRegisterNumber(state: RootState, profileId: string): number | null {
  const profile = selectProfile(state, profileId);
  return profile ? getRegisterNumber(profile) : null;
}

type SyncProblem = 'needsRelogin' | 'offline' | 'error' | 'maintenance' | 'unreachable';

/** What the profile's banner reports, if anything. */
export function selectSyncProblem(state: RootState, profileId: string): SyncProblem | null {
  const profile = selectProfile(state, profileId);
  if (!profile?.isEnrolled) return null;
  if (selectAccount(state, profile.accountId)?.status === 'needsRelogin') return 'needsRelogin';
  if (!state.status.isOnline) return 'offline';
  if (profile.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) return 'error';
  if (profile.lastFailureKind === 'maintenance') return 'maintenance';
  return profile.lastFailureKind === null ? null : 'unreachable';
}

export function selectAccountProfiles(state: RootState, accountId: string): Profile[] {
  return selectProfiles(state).filter((profile) => profile.accountId === accountId);
}

export function selectAccountByKey(
  state: RootState,
  { systemType, accountKey }: Pick<Account, 'systemType' | 'accountKey'>,
): Account | undefined {
  return selectAccounts(state).find(
    (account) => account.systemType === systemType && account.accountKey === accountKey,
  );
}

/** The profile with the same student and role, on any account of the system. */
export function selectStudentProfile(
  state: RootState,
  systemType: string,
  student: Student,
): Profile | undefined {
  return selectProfiles(state).find(
    ({ studentKey, role, accountId }) =>
      studentKey === student.studentKey &&
      role === student.role &&
      selectAccount(state, accountId)?.systemType === systemType,
  );
}
