import { noop } from 'es-toolkit';

import type { Account, Profile, Student } from '../../domain/model';
import { selectStudentProfile } from '../../store/accounts/accountSelectors';
import {
  accountSaved,
  profileRemoved,
  type AccountsState,
} from '../../store/accounts/accountsSlice';
import type { AppThunk } from '../../store/openStore';
import type { ServiceContext } from '../serviceContext';
import { updateStudent } from '../sync/updateStudent';

function createProfile(id: string, student: Student): Omit<Profile, 'accountId'> {
  return {
    ...student,
    id,
    manualRegisterNumber: null,
    createdAt: Date.now(),
    lastSyncAt: null,
    consecutiveFailureCount: 0,
    lastFailureKind: null,
  };
}

function revertProfiles(previousState: AccountsState, savedProfiles: Profile[]): AppThunk {
  return (dispatch) => {
    for (const { id } of savedProfiles) {
      const profile = previousState.profiles.find((candidate) => candidate.id === id);
      const account = previousState.accounts.find(
        (candidate) => candidate.id === profile?.accountId,
      );
      dispatch(
        profile && account ? accountSaved({ account, profiles: [profile] }) : profileRemoved(id),
      );
    }
  };
}

/**
 * Gives each student a profile on `account`, and returns the profile ids in the same order. An
 * existing profile keeps its id and data. After a `StorageWriteError` the accounts are as before.
 */
export async function saveProfiles(
  { device, store, persistence }: ServiceContext,
  account: Account,
  students: Student[],
): Promise<string[]> {
  const findProfile = (student: Student) =>
    selectStudentProfile(store.getState(), account.systemType, student);
  // A change of class clears part of the cache, which must be loaded for that.
  const storedProfiles = students.flatMap((student) => findProfile(student) ?? []);
  await Promise.all(storedProfiles.map(({ id }) => persistence.loadJournal(id)));

  const previousState = store.getState().accounts;
  const entries = students.map((student) => {
    const profile: Profile = {
      ...(findProfile(student) ?? createProfile(device.cryptography.createUuid(), student)),
      accountId: account.id,
      consecutiveFailureCount: 0,
      lastFailureKind: null,
    };
    return { student, profile };
  });
  const profiles = entries.map(({ profile }) => profile);
  store.dispatch(accountSaved({ account, profiles }));
  entries.forEach(({ student, profile }) => store.dispatch(updateStudent(profile.id, student)));

  try {
    await persistence.saveUserData();
  } catch (error) {
    store.dispatch(revertProfiles(previousState, profiles));
    // Replaces the failed write, which would otherwise be repeated later.
    await persistence.saveUserData().catch(noop);
    throw error;
  }
  await Promise.all(profiles.map(({ id }) => persistence.loadJournal(id)));
  return profiles.map(({ id }) => id);
}
