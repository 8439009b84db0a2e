import { isEqual, noop, uniqBy } from 'es-toolkit';

import type { Account, Student } from '../../domain/model';
import type { Secrets, SignInResult } from '../../journals/journalAdapter';
import {
  selectAccount,
  selectAccountByKey,
  selectAccountProfiles,
  selectAccounts,
  selectStudentProfile,
} from '../../store/accounts/accountSelectors';
import { StorageWriteError } from '../../store/persistence/storageFormat';
import type { RootState } from '../../store/rootReducer';
import type { ServiceContext } from '../serviceContext';
import type { CredentialVault } from './credentialVault';
import { waitForSyncs } from './runningSyncs';
import { saveProfiles } from './saveProfiles';
import { signOut } from './signOut';

/** A successful sign-in whose students the user has not chosen yet. It is never stored. */
export interface PendingAccount extends SignInResult {
  systemType: string;
}

const getStudentId = ({ studentKey, role }: Student) => `${studentKey} ${role}`;

/** The account's stored students as `pending` describes them. One that it omits has left. */
function getStoredStudents(state: RootState, accountId: string, pending: PendingAccount) {
  return selectAccountProfiles(state, accountId).map(
    (profile): Student =>
      pending.students.find((student) => getStudentId(student) === getStudentId(profile)) ?? {
        ...profile,
        isEnrolled: false,
      },
  );
}

/**
 * Stores the account with a profile for each of `chosenStudents`, and returns the ids of all its
 * profiles, the chosen ones first. After a `StorageWriteError` accounts and secrets are as before.
 */
export async function saveAccount(
  context: ServiceContext,
  vault: CredentialVault,
  pending: PendingAccount,
  chosenStudents: Student[],
): Promise<string[]> {
  const { device, store, sessions, queryClient } = context;
  const { systemType, accountKey, loginMethodId } = pending;
  const adapter = sessions.getAdapter(systemType);

  /** Returns the secrets that it replaced; null when they were missing or unreadable. */
  async function replaceSecrets(accountId: string, secrets: Secrets | null) {
    const previousSecrets = await vault.loadSecrets(accountId).catch(() => null);
    sessions.closeSession(accountId);
    await (secrets ? vault.saveSecrets(accountId, secrets) : vault.deleteSecrets(accountId));
    return previousSecrets;
  }

  const previousAccounts = selectAccounts(store.getState());
  const storedAccount = selectAccountByKey(store.getState(), pending);
  const account: Account = {
    id: storedAccount?.id ?? device.cryptography.createUuid(),
    createdAt: storedAccount?.createdAt ?? Date.now(),
    status: 'active',
    systemType,
    accountKey,
    loginMethodId,
  };
  const students = uniqBy(
    [...chosenStudents, ...getStoredStudents(store.getState(), account.id, pending)],
    getStudentId,
  );

  // A sync of the old session would overwrite the profile with that session's journal ids.
  const storedProfileIds = students.flatMap(
    (student) => selectStudentProfile(store.getState(), systemType, student)?.id ?? [],
  );
  await waitForSyncs(queryClient, storedProfileIds);

  const previousSecrets = await replaceSecrets(account.id, pending.secrets).catch((error) => {
    throw new StorageWriteError(error);
  });
  const profileIds = await saveProfiles(context, account, students).catch(async (error) => {
    await replaceSecrets(account.id, previousSecrets).catch(noop);
    throw error;
  });

  if (!isEqual(previousSecrets, pending.secrets)) void signOut(adapter, previousSecrets);
  const emptiedAccounts = previousAccounts.filter(({ id }) => !selectAccount(store.getState(), id));
  for (const { id } of emptiedAccounts) {
    void signOut(adapter, await replaceSecrets(id, null).catch(() => null));
  }
  return profileIds;
}
