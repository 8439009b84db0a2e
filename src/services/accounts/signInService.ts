import { pick, sortBy, uniqBy } from 'es-toolkit';
import type PQueue from 'p-queue';

import type { Student } from '../../domain/model';
import type { LoginField, LoginMethod, LoginValues } from '../../journals/loginMethod';
import { selectStudentProfile } from '../../store/accounts/accountSelectors';
import type { ServiceContext } from '../serviceContext';
import type { CredentialVault } from './credentialVault';
import { saveAccount, type PendingAccount } from './saveAccount';
import { signOut } from './signOut';

export function isMaskedField({ inputKind }: LoginField): boolean {
  return inputKind === 'password' || inputKind === 'pin';
}

/** `changeQueue` runs one change to the stored accounts at a time. */
export function createSignInService(
  context: ServiceContext,
  vault: CredentialVault,
  changeQueue: PQueue,
) {
  const { store, sessions } = context;
  const savedSignIns = new WeakSet<PendingAccount>();

  function findLogin(loginMethodId: string) {
    for (const adapter of sessions.adapters) {
      const method = adapter.loginMethods.find(({ id }) => id === loginMethodId);
      if (method) return { adapter, method };
    }
    throw new Error(`No adapter has loginMethodId ${loginMethodId}`);
  }

  function getLoginMethod(loginMethodId: string): LoginMethod {
    return findLogin(loginMethodId).method;
  }

  /** The stored values of the fields that are not masked, which prefill a re-login. */
  async function loadUnmaskedValues(accountId: string, fields: LoginField[]): Promise<LoginValues> {
    const secrets = await vault.loadSecrets(accountId).catch(() => null);
    const fieldNames = fields.filter((field) => !isMaskedField(field)).map(({ name }) => name);
    return pick(secrets ?? {}, fieldNames);
  }

  /** Stores nothing. Pass the result to `addProfiles` or `discardSignIn`. */
  async function signIn(loginMethodId: string, values: LoginValues): Promise<PendingAccount> {
    const { adapter } = findLogin(loginMethodId);
    const result = await adapter.signIn(loginMethodId, values);
    // A journal can list a student once per enrolment, of which the current one counts.
    const enrolledFirst = sortBy(result.students, [({ isEnrolled }) => Number(!isEnrolled)]);
    const students = uniqBy(enrolledFirst, ({ studentKey }) => studentKey);
    return { ...result, students, systemType: adapter.systemType };
  }

  /** The students of `pending` that the account already has in the same role. */
  function findAccountStudents(pending: PendingAccount, accountId: string): Student[] {
    return pending.students.filter(
      (student) =>
        selectStudentProfile(store.getState(), pending.systemType, student)?.accountId ===
        accountId,
    );
  }

  /** Stores the account as `saveAccount` describes, without a sync. */
  function addProfiles(pending: PendingAccount, students: Student[]): Promise<string[]> {
    async function savePendingAccount() {
      if (students.length === 0) throw new Error('students must not be empty');
      const profileIds = await saveAccount(context, vault, pending, students);
      savedSignIns.add(pending);
      return profileIds;
    }
    return changeQueue.add(savePendingAccount, { throwOnTimeout: true });
  }

  /** Signs `pending` out, unless `addProfiles` has stored it or is storing it. It never rejects. */
  async function discardSignIn(pending: PendingAccount): Promise<void> {
    await changeQueue.onIdle();
    if (savedSignIns.has(pending)) return;
    await signOut(sessions.getAdapter(pending.systemType), pending.secrets);
  }

  return {
    getLoginMethod,
    loadUnmaskedValues,
    signIn,
    findAccountStudents,
    addProfiles,
    discardSignIn,
  };
}
