import PQueue from 'p-queue';

import type { Profile, Student } from '../../domain/model';
import {
  selectAccount,
  selectAccountProfiles,
  selectStudentProfile,
} from '../../store/accounts/accountSelectors';
import { profileActivated, profileUpdated } from '../../store/accounts/accountsSlice';
import type { ComputerLinkService } from '../notifications/computerLinkService';
import type { ServiceContext } from '../serviceContext';
import type { SharingService } from '../sharing/sharingService';
import type { RefreshService } from '../sync/refreshService';
import type { CredentialVault } from './credentialVault';
import { removeProfile } from './removeProfile';
import { waitForSyncs } from './runningSyncs';
import { saveProfiles } from './saveProfiles';
import { createSignInService } from './signInService';

interface AccountDependencies {
  vault: CredentialVault;
  refresh: RefreshService;
  sharing: SharingService;
  computerLinks: ComputerLinkService;
}

export function createAccountService(context: ServiceContext, dependencies: AccountDependencies) {
  const { store, persistence, sessions, queryClient } = context;
  const { vault, refresh, sharing } = dependencies;
  const changeQueue = new PQueue({ concurrency: 1 });

  async function activateProfile(profileId: string): Promise<void> {
    await persistence.loadJournal(profileId);
    store.dispatch(profileActivated(profileId));
  }

  /** Activates the first of the profiles, and syncs all of them in the background. */
  async function activateAndSyncProfiles(profileIds: string[]): Promise<void> {
    if (profileIds[0]) await activateProfile(profileIds[0]);
    void refresh.refreshProfiles(profileIds, true);
  }

  /** The enrolled students of the account that have no profile. Rejects with `JournalError`. */
  async function fetchSiblings(accountId: string): Promise<Student[]> {
    const account = selectAccount(store.getState(), accountId);
    const [profile] = selectAccountProfiles(store.getState(), accountId);
    if (!account || !profile) return [];
    const { session, runRequest } = await sessions.connectProfile(profile.id);
    const students = await runRequest(() => session.fetchStudents());
    return students.filter(
      (student) =>
        student.isEnrolled && !selectStudentProfile(store.getState(), account.systemType, student),
    );
  }

  /** Returns the new profile ids, without a sync. Rejects with `StorageWriteError`. */
  function addSiblings(accountId: string, students: Student[]): Promise<string[]> {
    async function saveSiblings() {
      const account = selectAccount(store.getState(), accountId);
      if (!account) throw new Error(`No account has accountId ${accountId}`);
      return saveProfiles(context, account, students);
    }
    return changeQueue.add(saveSiblings, { throwOnTimeout: true });
  }

  function saveProfileFields(profileId: string, fields: Partial<Profile>): Promise<void> {
    store.dispatch(profileUpdated({ profileId, fields }));
    return persistence.saveUserData();
  }

  /** For a child who has left the school, which a journal may report only as an expired login. */
  async function stopSyncing(profileId: string): Promise<void> {
    // A running sync would mark the student as enrolled again.
    await waitForSyncs(queryClient, [profileId]);
    await saveProfileFields(profileId, { isEnrolled: false });
  }

  /** The sync stops the profile again if the journal no longer lists its student. */
  async function resumeSyncing(profileId: string): Promise<void> {
    await saveProfileFields(profileId, { isEnrolled: true });
    await refresh.refreshProfiles([profileId], true);
  }

  return {
    ...createSignInService(context, vault, changeQueue),
    activateProfile,
    activateAndSyncProfiles,
    fetchSiblings,
    addSiblings,
    stopSyncing,
    resumeSyncing,
    saveRegisterNumber: (profileId: string, manualRegisterNumber: number | null) =>
      saveProfileFields(profileId, { manualRegisterNumber }),
    removeProfile: (profileId: string, { shouldDeleteShares = false } = {}): Promise<void> =>
      changeQueue.add(async () => {
        if (shouldDeleteShares) await sharing.unshareProfileEvents(profileId);
        await removeProfile(context, dependencies, profileId);
      }),
  };
}
