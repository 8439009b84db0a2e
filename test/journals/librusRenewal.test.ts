import { advanceMinutes, createServer, installFakeClock, openAccount } from './librusSetup';

installFakeClock();

async function openSyncedAccount(loginName) {
  const account = await openAccount(loginName);
  await account.syncAll();
  account.librus.counters.passwordSubmissions = 0;
  account.network.requests = [];
  return account;
}

describe('Synergia sessions', () => {
  it('shares one token refresh between concurrent requests', async () => {
    const account = await openSyncedAccount('parent');
    account.librus.expireSessions('gateway');
    expect((await account.syncAll()).failures).toEqual({});
    expect(account.countRequests(/refreshToken/)).toBe(1);
    expect(account.librus.counters.passwordSubmissions).toBe(0);
  });

  it('repeats only the handoff when the messages session expires', async () => {
    const account = await openSyncedAccount('parent');
    account.librus.expireSessions('messages');
    expect((await account.syncAll()).failures).toEqual({});
    expect(account.countRequests(/wiadomosci3|refreshToken/)).toBe(1);
  });

  it.each([[['gateway', 'web', 'messages']], [['web', 'messages']], [['gateway', 'web']]])(
    'logs in once when the sessions %j expire',
    async (sessionKinds) => {
      const account = await openSyncedAccount('parent');
      account.librus.expireSessions(...sessionKinds);
      expect((await account.syncAll()).failures).toEqual({});
      expect(account.librus.counters.passwordSubmissions).toBe(1);
    },
  );

  it('sends the device cookie in a later login', async () => {
    const account = await openSyncedAccount('parent');
    advanceMinutes(120);
    account.restartApp();
    await account.syncAll();
    const submission = account.network.requests.find(({ method }) => method === 'POST');
    expect(submission.headers.cookie).toContain('DeviceCookie=');
  });

  it('logs in again when the stored cookie jar is unreadable', async () => {
    const account = await openSyncedAccount('parent');
    account.secrets.cookies = '{"cookies":';
    account.restartApp();
    expect((await account.syncAll()).failures).toEqual({});
  });

  it('submits the password once in a sync whose login is interrupted, and recovers', async () => {
    const account = await openSyncedAccount('parent');
    account.librus.expireSessions('gateway', 'web', 'messages');
    account.addFault(/Grant/, { kind: 'droppedConnection' });
    expect(new Set(Object.values((await account.syncAll()).failures))).toEqual(
      new Set(['unreachable']),
    );
    expect(account.librus.counters.passwordSubmissions).toBe(1);

    account.network.faultRules = [];
    expect((await account.syncAll()).failures).toEqual({});
  });

  it('does not renew for missing scopes', async () => {
    const account = await openSyncedAccount('parent');
    account.librus.switches.resourceFaults.Notes = 'insufficientScopes';
    expect((await account.syncAll()).failures).toEqual({ 'notes:2026': 'notOffered' });
    expect(account.countRequests(/refreshToken/)).toBe(0);
  });

  it('reports a missing messages module without a login', async () => {
    const account = await openAccount('parent');
    account.librus.switches.isMessagesModuleOff = true;
    expect((await account.syncAll()).failures).toEqual({
      'inbox:page1': 'notOffered',
      'sent:page1': 'notOffered',
    });
    expect(account.librus.counters.passwordSubmissions).toBe(1);
  });

  it('keeps the cookies of two accounts apart', async () => {
    const server = createServer();
    const [zofia, kuba] = await Promise.all([
      openAccount('parent', server),
      openAccount('classmate', server),
    ]);
    server.librus.getStudent('kuba').addNote({ text: 'Tylko Kuba', isPositive: true });
    await Promise.all([zofia.syncAll(), kuba.syncAll()]);
    const hasNote = (account) =>
      account.getRecords('notes').some(({ text }) => text === 'Tylko Kuba');
    expect([hasNote(zofia), hasNote(kuba)]).toEqual([false, true]);
  });

  it('ends the session on sign-out', async () => {
    const account = await openSyncedAccount('parent');
    await account.session.signOut();
    expect(account.countRequests(/wyloguj/)).toBe(1);
  });
});

describe('Konto LIBRUS sessions', () => {
  it('renews an expired bearer token once, without a login', async () => {
    const account = await openSyncedAccount('konto');
    account.librus.expireSessions('bearer');
    account.restartApp();
    expect((await account.syncAll()).failures).toEqual({});
    expect(account.countRequests(/SynergiaAccounts\/fresh/)).toBe(1);
    expect(account.librus.counters.passwordSubmissions).toBe(0);
  });

  it('logs in once for both children after a day', async () => {
    const account = await openSyncedAccount('konto');
    advanceMinutes(24 * 60);
    account.restartApp();
    const results = await Promise.all(account.profiles.map((profile) => profile.syncAll()));
    expect(results.map(({ failures }) => failures)).toEqual([{}, {}]);
    expect(account.librus.counters.passwordSubmissions).toBe(1);
  });

  it('gives each child their own mailbox', async () => {
    const account = await openAccount('konto');
    account.librus.getStudent('jan').addMessage({ subject: 'Tylko Jan', html: 'Treść' });
    await Promise.all(account.profiles.map((profile) => profile.syncAll()));
    const hasMessage = (profile) =>
      profile.getRecords('inbox').some(({ subject }) => subject === 'Tylko Jan');
    expect(account.profiles.map(hasMessage)).toEqual([false, true]);
  });

  it('keeps syncing a child whose sibling was unlinked', async () => {
    const account = await openSyncedAccount('konto');
    account.librus.getStudent('zofia').endEnrolment();
    await account.syncAll();
    expect((await account.profiles[1].syncAll()).failures).toEqual({});
  });

  it('asks for an action when every link is broken', async () => {
    const account = await openSyncedAccount('konto');
    account.librus.expireSessions('bearer');
    account.librus.switches.isActionRequired = true;
    expect((await account.syncAll()).failures['grades:2026']).toBe('actionRequired');
  });
});

describe.each(['parent', 'konto'])('any session of the %s login', (loginName) => {
  it('sends no request after a refused password', async () => {
    const account = await openSyncedAccount(loginName);
    account.librus.getStudent('zofia').revokeAccess();
    await account.syncAll();
    account.network.requests = [];

    const { failures } = await account.syncAll();
    expect(new Set(Object.values(failures))).toEqual(new Set(['invalidLogin']));
    expect(account.network.requests).toEqual([]);
    expect(account.librus.counters.passwordSubmissions).toBe(1);
  });

  it('fails only the resource that always answers 401, without a login', async () => {
    const account = await openSyncedAccount(loginName);
    account.addFault(/\/Notes$/, { kind: 'status', status: 401 });
    for (let syncIndex = 0; syncIndex < 3; syncIndex += 1) {
      expect((await account.syncAll()).failures).toEqual({ 'notes:2026': 'serverError' });
    }
    expect(account.librus.counters.passwordSubmissions).toBe(0);
  });

  it('asks for a login when the stored password is missing', async () => {
    const account = await openSyncedAccount(loginName);
    delete account.secrets.password;
    advanceMinutes(24 * 60);
    account.restartApp();
    expect((await account.syncAll()).failures['grades:2026']).toBe('invalidLogin');
    expect(account.librus.counters.passwordSubmissions).toBe(0);
  });
});

describe.each(['parent', 'noLuckyNumbers', 'yearOne'])(
  'request budget of the %s login',
  (loginName) => {
    it('syncs in 17 requests and 3 round trips with a live session', async () => {
      const account = await openSyncedAccount(loginName);
      account.restartApp();
      const { requestCount, roundTripCount } = await account.measureRoutineSync();
      expect(requestCount).toBeLessThanOrEqual(17);
      expect(account.countRequests(/\/gateway\//)).toBeLessThanOrEqual(15);
      expect(roundTripCount).toBeLessThanOrEqual(3);
    });

    it('syncs in 4 round trips in a new process after 30 idle minutes', async () => {
      const account = await openSyncedAccount(loginName);
      advanceMinutes(30);
      account.restartApp();
      const { failures, roundTripCount } = await account.measureRoutineSync();
      expect(Object.values(failures).filter((kind) => kind !== 'notOffered')).toEqual([]);
      expect(roundTripCount).toBeLessThanOrEqual(4);
    });
  },
);

it('renews and syncs in 4 round trips at a school with every grade kind', async () => {
  const account = await openSyncedAccount('yearOne');
  Object.assign(account.student.journalReference, {
    hasPointGrades: true,
    hasDescriptiveGrades: true,
  });
  advanceMinutes(30);
  account.restartApp();
  expect((await account.measureRoutineSync()).roundTripCount).toBeLessThanOrEqual(4);
});
