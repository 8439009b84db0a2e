import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { createVulcan, openAccount } from './vulcanSetup';

const TOKEN_VALUES = VULCAN_LOGINS.token.values;

describe('eduVULCAN', () => {
  it('lists siblings from two tenants, whose pupil ids are equal, as two students', async () => {
    const { students } = await createVulcan().signIn('paidParent');
    expect(students).toMatchObject([
      {
        studentName: 'Lena Nowak',
        role: 'parent',
        accountHolderName: 'Anna Nowak',
        registerNumber: 14,
        classLevel: 6,
      },
      { studentName: 'Filip Nowak', isEnrolled: true, schoolYear: { startYear: 2026 } },
    ]);
    expect(students[0].studentKey).not.toBe(students[1].studentKey);
  });

  it('registers the device as Kajet in each tenant', async () => {
    const { server } = await openAccount();
    expect(server.getDevices()).toMatchObject([{ name: 'Kajet' }, { name: 'Kajet' }]);
  });

  it('unregisters the device in each tenant', async () => {
    const { server, session } = await openAccount();
    await session.signOut();
    expect(server.getDevices()).toEqual([]);
  });

  it('registers the tokens of twins in one call', async () => {
    const { signIn, network } = createVulcan();
    expect((await signIn('twins')).students).toHaveLength(2);
    expect(network.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  });

  it("gives a student's own login the parent's studentKey and another accountKey", async () => {
    const { signIn } = createVulcan();
    const [parent, student] = [await signIn('paidParent'), await signIn('student')];
    expect(student.students[0]).toMatchObject({
      role: 'student',
      studentKey: parent.students[0].studentKey,
    });
    expect(student.accountKey).not.toBe(parent.accountKey);
  });

  it('marks a graduate as not enrolled', async () => {
    const { students } = await createVulcan().signIn('freeParent');
    expect(students.map(({ isEnrolled }) => isEnrolled)).toEqual([true, false]);
  });

  it.each([
    ['noConsent', 'actionRequired'],
    ['noPupils', 'unsupportedAccount'],
  ])('rejects the login %s as %s without a request', async (loginName, kind) => {
    const { signIn, network } = createVulcan();
    await expect(signIn(loginName)).rejects.toMatchObject({ kind });
    expect(network.requests).toEqual([]);
  });

  it('rejects a tenant that would change the URL', async () => {
    const { adapter, network } = createVulcan();
    const token = `a.${Buffer.from('{"tenant":"../x"}').toString('base64url')}.c`;
    const pageMessage = JSON.stringify({ Success: true, Alias: 'a', Tokens: [token] });
    await expect(adapter.signIn('eduVulcan', { pageMessage })).rejects.toMatchObject({
      kind: 'malformedResponse',
    });
    expect(network.requests).toEqual([]);
  });

  it('asks for a new sign-in when the tokens have expired', async () => {
    const { adapter, server, clock } = createVulcan();
    const pageMessage = server.createPageMessage(VULCAN_LOGINS.student);
    clock.now += 2 * 3_600_000;
    await expect(adapter.signIn('eduVulcan', { pageMessage })).rejects.toMatchObject({
      kind: 'invalidLogin',
    });
  });

  it('continues after code 205', async () => {
    const { signIn, network } = createVulcan();
    const rewriteBody = () => '{"Status":{"Code":205}}';
    network.faultRules.push({ urlPattern: /jwt/, fault: { kind: 'rewrittenBody', rewriteBody } });
    expect((await signIn('student')).students).toHaveLength(1);
  });

  it('has the same accountKey after another sign-in', async () => {
    const { signIn } = createVulcan();
    const { accountKey } = await signIn('student');
    expect((await signIn('student')).accountKey).toBe(accountKey);
  });

  it('leaves no device when one tenant fails', async () => {
    const { signIn, server, network } = createVulcan();
    network.faultRules.push({ urlPattern: /warszawa/, fault: { kind: 'droppedConnection' } });
    await expect(signIn('paidParent')).rejects.toMatchObject({ kind: 'unreachable' });
    expect(server.getDevices()).toEqual([]);
  });
});

describe('Dziennik VULCAN', () => {
  it('accepts the values with spaces, diacritics and in any letter case', async () => {
    const values = { token: ' 3s1 kajet ', symbol: 'Powiat Leśny ', pin: '123 456' };
    expect(await createVulcan().adapter.signIn('vulcanToken', values)).toMatchObject({
      students: [
        { studentName: 'Tymon Wrona', accountHolderName: 'Joanna Wrona', registerNumber: null },
      ],
      secrets: { symbol: 'powiatlesny' },
    });
  });

  it('stores neither the token nor the PIN', async () => {
    const { secrets } = await createVulcan().signIn('token');
    expect(Object.values(secrets)).not.toContain(TOKEN_VALUES.token);
    expect(Object.values(secrets)).not.toContain(TOKEN_VALUES.pin);
  });

  it('submits a wrong PIN once and reports the remaining attempts', async () => {
    const { adapter, network } = createVulcan();
    await expect(
      adapter.signIn('vulcanToken', { ...TOKEN_VALUES, pin: '1' }),
    ).rejects.toMatchObject({
      kind: 'invalidLogin',
      details: { userMessage: { pl: 'Nieprawidłowy PIN. Pozostały 2 próby.' } },
    });
    expect(network.requests).toHaveLength(1);
  });

  it.each([{ token: 'FK1AAAA' }, { token: '3S1' }, { symbol: 'a/b' }, { pin: 'abc' }])(
    'rejects %j without a request',
    async (values) => {
      const { adapter, network } = createVulcan();
      await expect(
        adapter.signIn('vulcanToken', { ...TOKEN_VALUES, ...values }),
      ).rejects.toMatchObject({
        kind: 'invalidLogin',
      });
      expect(network.requests).toEqual([]);
    },
  );

  it('has the same accountKey after a login with a new token', async () => {
    const { signIn, server } = createVulcan();
    const { accountKey } = await signIn('token');
    server.renewSecurityToken();
    expect((await signIn('token')).accountKey).toBe(accountKey);
  });
});

it('asks for a login when the stored key is missing', () => {
  expect(() => createVulcan().adapter.openSession({ secrets: {} })).toThrow(
    expect.objectContaining({ kind: 'invalidLogin' }),
  );
});
