import { noop } from 'es-toolkit';

import type { Account } from '../../domain/model';
import { isLoginRefusal } from '../../domain/sync/failures';
import type { JournalAdapter, JournalSession, StudentContext } from '../../journals/journalAdapter';
import { JournalError } from '../../journals/journalError';
import { selectProfile, selectProfileAccount } from '../../store/accounts/accountSelectors';
import { loginRefused } from '../../store/accounts/accountsSlice';
import type { AppStore, Persistence } from '../../store/openStore';
import type { CredentialVault } from './credentialVault';
import { createStudentContext } from './studentContext';

export interface ProfileConnection {
  profileId: string;
  session: JournalSession;
  context: StudentContext;
  /** Runs `request`, and marks the account `needsRelogin` when the journal refuses its login. */
  runRequest<Result>(request: () => Promise<Result>): Promise<Result>;
}

export interface SessionPool {
  adapters: JournalAdapter[];
  getAdapter(systemType: string): JournalAdapter;
  /** Sends no request. Rejects with `invalidLogin` when the account needs a login. */
  connectProfile(profileId: string): Promise<ProfileConnection>;
  /** Stops the account's session from storing secrets or changing the account's status. */
  closeSession(accountId: string): void;
}

interface SessionPoolDependencies {
  adapters: JournalAdapter[];
  vault: CredentialVault;
  store: AppStore;
  persistence: Persistence;
}

/** Holds one journal session per account, which all its profiles share. */
export function createSessionPool(dependencies: SessionPoolDependencies): SessionPool {
  const { adapters, vault, store, persistence } = dependencies;
  const sessions = new Map<string, Promise<JournalSession>>();

  function getAdapter(systemType: string): JournalAdapter {
    const adapter = adapters.find((candidate) => candidate.systemType === systemType);
    if (!adapter) throw new Error(`No adapter has systemType ${systemType}`);
    return adapter;
  }

  async function openSession(account: Account, isOpen: () => boolean): Promise<JournalSession> {
    const storedSecrets = await vault.loadSecrets(account.id);
    if (storedSecrets === null) {
      throw new JournalError('invalidLogin', 'The account has no stored credentials');
    }
    const secrets = { ...storedSecrets };
    return getAdapter(account.systemType).openSession({
      secrets: storedSecrets,
      async saveSecret(name, value) {
        if (!isOpen() || secrets[name] === value) return;
        secrets[name] = value;
        // The cost of a lost cookie is one more session renewal.
        await vault.saveSecrets(account.id, secrets).catch(noop);
      },
    });
  }

  function getSession(account: Account): Promise<JournalSession> {
    const session: Promise<JournalSession> =
      sessions.get(account.id) ?? openSession(account, () => sessions.get(account.id) === session);
    sessions.set(account.id, session);
    return session;
  }

  async function connectProfile(profileId: string): Promise<ProfileConnection> {
    await persistence.loadJournal(profileId);
    const profile = selectProfile(store.getState(), profileId);
    const account = selectProfileAccount(store.getState(), profileId);
    if (!profile || !account || account.status === 'needsRelogin') {
      throw new JournalError('invalidLogin', 'The profile has no account with a valid login');
    }
    const pendingSession = getSession(account);
    const isCurrentSession = () => sessions.get(account.id) === pendingSession;

    const runRequest: ProfileConnection['runRequest'] = (request) =>
      request().catch((error: unknown) => {
        const isRefused = error instanceof JournalError && isLoginRefusal(error.kind);
        if (isRefused && isCurrentSession()) {
          store.dispatch(loginRefused(account.id));
        }
        throw error;
      });

    const session = await runRequest(() => pendingSession).catch((error: unknown) => {
      // Secure storage can be unreadable for a while, so the next call opens the session again.
      if (isCurrentSession()) sessions.delete(account.id);
      throw error;
    });
    return { profileId, session, context: createStudentContext(store, profile), runRequest };
  }

  return {
    adapters,
    getAdapter,
    connectProfile,
    closeSession: (accountId) => void sessions.delete(accountId),
  };
}
