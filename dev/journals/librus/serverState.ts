import { mapValues } from 'es-toolkit';

import type { DemoFile, DemoMessage } from '../demo/demoSchool';
import { createDemoStudent } from '../demo/demoStudent';
import type { FakeJournalOptions } from '../fakeJournal';
import { ACCOUNTS, KONTO, STUDENTS, type Account, type LibrusStudentName } from './accounts';
import { createCounters, createSwitches } from './switches';
import { CHANGED_PASSWORD, PASSWORD } from './testLogins';
import { createTokenStore } from './tokenStore';

export type ServerState = ReturnType<typeof createServerState>;

interface Authorization {
  oauthState: string;
  account: Account | null;
  grantCount: number;
}

export interface Download {
  file: DemoFile;
  remainingNotReadyCount: number;
}

export function createServerState(options: FakeJournalOptions) {
  const { getNow } = options;
  const createSessions = <Value>(lifetimeMinutes: number, prefix?: string) =>
    createTokenStore<Value>({ getNow, lifetimeMinutes, prefix, isSliding: true });
  const createCodes = <Value>(lifetimeMinutes: number) =>
    createTokenStore<Value>({ getNow, lifetimeMinutes });

  const sessions = {
    gateway: createSessions<Account>(10),
    web: createSessions<Account>(45, 'L05~'),
    messages: createSessions<Account>(25, 'L05~'),
    bearer: createCodes<Account>(6 * 60),
  };
  const portalSessions = createSessions<{ csrfToken: string; isLoggedIn: boolean; error: string }>(
    120,
  );
  const passwords = new Map(
    [KONTO.email, ...ACCOUNTS.map(({ login }) => login)].map((login) => [login, PASSWORD]),
  );

  function endSessions(name: LibrusStudentName) {
    for (const store of Object.values(sessions)) {
      store.revokeTokens(({ studentName }) => studentName === name);
    }
  }

  function revokeAccess(name: LibrusStudentName) {
    const accounts = ACCOUNTS.filter(({ studentName }) => studentName === name);
    for (const { login } of accounts) passwords.set(login, CHANGED_PASSWORD);
    endSessions(name);
    if (accounts.some((account) => KONTO.accounts.includes(account))) {
      passwords.set(KONTO.email, CHANGED_PASSWORD);
      portalSessions.revokeTokens();
      sessions.bearer.revokeTokens();
    }
  }

  const students = mapValues(STUDENTS, (description, name) =>
    createDemoStudent(description, options, () => revokeAccess(name)),
  );

  return {
    getNow,
    switches: createSwitches(),
    counters: createCounters(),
    students,
    passwords,
    sessions,
    portalSessions,
    endSessions,
    isEnrolled: ({ studentName }: Account) =>
      !studentName || !students[studentName].getYear().enrolmentEndDate,
    authorizations: createSessions<Authorization>(15, 'L05~'),
    authorizationCodes: createCodes<Authorization>(1),
    autoLoginTokens: createCodes<Account>(1),
    handoffTokens: createCodes<Account>(1),
    downloads: createCodes<Download>(5),
    /** Parent and student have separate mailboxes. The key is `<account id>:<message id>`. */
    messageReadTimes: new Map<string, string>(),
    messageAuthors: new Map<DemoMessage, Account>(),
    /** The key is `<account id>:<notice id>`. */
    readNoticeKeys: new Set<string>(),
  };
}
