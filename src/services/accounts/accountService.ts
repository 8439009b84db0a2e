import type { Account, Profile, Student } from '../../domain/model';
import type { SignInResult } from '../../journals/journalAdapter';
import type { LoginValues } from '../../journals/loginMethod';
import { selectAccounts, selectProfiles } from '../../store/accounts/accountSelectors';
import { accountSaved, profileActivated } from '../../store/accounts/accountsSlice';
import type { ComputerLinkService } from '../notifications/computerLinkService';
import type { ServiceContext } from '../serviceContext';
import type { SharingService } from '../sharing/sharingService';
import type { RefreshService } from '../sync/refreshService';
import type { CredentialVault } from './credentialVault';

export type AccountService = ReturnType<typeof createAccountService>;

/** A successful sign-in whose students the user has not chosen yet. It is never stored. */
export interface PendingAccount extends SignInResult {
  systemType: string;
}

interface AccountDependencies {
  vault: CredentialVault;
  refresh: RefreshService;
  sharing: SharingService;
  computerLinks: ComputerLinkService;
}

export function createAccountService(
  { device, store, persistence, sessions }: ServiceContext,
  { vault }: AccountDependencies,
) {
  async function signIn(loginMethodId: string, values: LoginValues): Promise<PendingAccount> {
    const adapter = sessions.adapters.find(({ loginMethods }) =>
      loginMethods.some(({ id }) => id === loginMethodId),
    );
    if (!adapter) throw new Error(`No adapter has loginMethodId ${loginMethodId}`);
    return { ...(await adapter.signIn(loginMethodId, values)), systemType: adapter.systemType };
  }

  /** Stores the account with a profile for each of `students`, and returns the profile ids. */
  async function addProfiles(pending: PendingAccount, students: Student[]): Promise<string[]> {
    const { systemType, accountKey, loginMethodId } = pending;
    const storedAccount = selectAccounts(store.getState()).find(
      (account) => account.systemType === systemType && account.accountKey === accountKey,
    );
    const account: Account = {
      id: storedAccount?.id ?? device.cryptography.createUuid(),
      createdAt: storedAccount?.createdAt ?? Date.now(),
      status: 'active',
      systemType,
      accountKey,
      loginMethodId,
    };
    const profiles = students.map((student): Profile => ({
      id: device.cryptography.createUuid(),
      manualRegisterNumber: null,
      createdAt: Date.now(),
      lastSyncAt: null,
      ...selectProfiles(store.getState()).find(
        ({ studentKey, role }) => studentKey === student.studentKey && role === student.role,
      ),
      ...student,
      accountId: account.id,
      consecutiveFailureCount: 0,
      lastFailureKind: null,
    }));

    sessions.closeSession(account.id);
    await vault.saveSecrets(account.id, pending.secrets);
    store.dispatch(accountSaved({ account, profiles }));
    await persistence.saveUserData();
    const profileIds = profiles.map(({ id }) => id);
    await Promise.all(profileIds.map(persistence.loadJournal));
    return profileIds;
  }

  async function activateProfile(profileId: string): Promise<void> {
    await persistence.loadJournal(profileId);
    store.dispatch(profileActivated(profileId));
  }

  return { signIn, addProfiles, activateProfile };
}
