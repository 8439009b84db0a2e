import { createServer, installFakeClock, openAccount } from './librusSetup';

installFakeClock();

describe('Synergia login', () => {
  it('describes the student of a parent login', async () => {
    const { students } = await createServer().signIn('parent');
    expect(students).toMatchObject([
      {
        studentName: 'Zofia Kowalska',
        accountHolderName: 'Marta Kowalska',
        role: 'parent',
        className: '7B',
        classLevel: 7,
        schoolName: 'SP nr 12 w Krakowie',
        registerNumber: 17,
        formTutorName: expect.any(String),
        schoolYear: { startYear: 2026 },
      },
    ]);
  });

  it('treats a login with spaces and capitals as the same account', async () => {
    const server = createServer();
    const typed = await server.signIn('student', { login: ' 1234567U ' });
    expect(typed.accountKey).toBe((await server.signIn('student')).accountKey);
  });

  it('submits a password with reserved characters unchanged', async () => {
    const server = createServer();
    const password = ' Żółć&a=b+%20 ';
    server.librus.setPassword('1234567', password);
    expect((await server.signIn('parent', { password })).students).toHaveLength(1);
  });

  it('refuses a wrong password after one submission', async () => {
    const server = createServer();
    await expect(server.signIn('parent', { password: 'wrong' })).rejects.toMatchObject({
      kind: 'invalidLogin',
    });
    expect(server.librus.counters.passwordSubmissions).toBe(1);
  });

  it('refuses a staff account', async () => {
    await expect(createServer().signIn('staff')).rejects.toMatchObject({
      kind: 'unsupportedAccount',
    });
  });

  it('passes on the text of an unknown refusal', async () => {
    const server = createServer();
    const body = JSON.stringify({
      status: 'error',
      errors: [{ code: 7, message: 'Konto wstrzymane.' }],
    });
    server.addFault(/client_id=46$/, {
      kind: 'rewrittenBody',
      rewriteBody: (original) => (original.startsWith('{') ? body : original),
    });
    await expect(server.signIn('parent')).rejects.toMatchObject({
      kind: 'actionRequired',
      details: { userMessage: { pl: 'Konto wstrzymane.' } },
    });
  });

  it('does not submit the password when a proxy page replaces the login form', async () => {
    const server = createServer();
    server.addFault(/portalRodzina/, { kind: 'htmlPage' });
    await expect(server.signIn('parent')).rejects.toMatchObject({ kind: 'malformedResponse' });
    expect(server.librus.counters.passwordSubmissions).toBe(0);
  });

  it('gives a preschool login only the message features', async () => {
    const { students } = await createServer().signIn('preschool');
    expect(students[0].features).toEqual(['inbox', 'sent', 'recipients']);
  });

  it('keeps the grades of a school that refuses only attendance', async () => {
    const server = createServer();
    server.librus.switches.resourceFaults['Attendances/Types'] = 'forbidden';
    expect((await server.signIn('parent')).students[0].features).toContain('grades');
  });

  it("reads the school's own plus and minus values", async () => {
    const { students } = await createServer().signIn('noLuckyNumbers');
    expect(students[0].schoolGradeModifiers).toEqual({
      plus: expect.any(Number),
      minus: expect.any(Number),
    });
    expect(students[0].schoolGradeModifiers).not.toEqual({ plus: 0.5, minus: 0.25 });
  });
});

describe('Konto LIBRUS login', () => {
  it('lists every linked child', async () => {
    const { students } = await createServer().signIn('konto');
    expect(students.map(({ studentName }) => studentName)).toEqual([
      'Zofia Kowalska',
      'Jan Kowalski',
    ]);
  });

  it('accepts an e-mail address in the Synergia login field', async () => {
    const result = await createServer().signIn('parent', { login: 'Kowalscy@example.com ' });
    expect(result).toMatchObject({
      loginMethodId: 'librusKonto',
      secrets: { email: 'kowalscy@example.com' },
    });
  });

  it('refuses a wrong password after one submission', async () => {
    const server = createServer();
    await expect(server.signIn('konto', { password: 'wrong' })).rejects.toMatchObject({
      kind: 'invalidLogin',
    });
    expect(server.librus.counters.passwordSubmissions).toBe(1);
  });

  it('does not treat a stale form token as a refused login', async () => {
    const server = createServer();
    server.addFault(/login\/action/, { kind: 'status', status: 419 });
    await expect(server.signIn('konto')).rejects.toMatchObject({ kind: 'serverError' });
  });

  it('leaves out a linked login that the journal refuses', async () => {
    const server = createServer();
    let responseCount = 0;
    const rewriteBody = (body) => (responseCount++ === 0 ? '{"Status":"Disabled"}' : body);
    server.addFault(/2\.0\/Me$/, { kind: 'rewrittenBody', rewriteBody });
    expect((await server.signIn('konto')).students).toMatchObject([
      { studentName: 'Jan Kowalski' },
    ]);
  });

  it('refuses an account without linked children', async () => {
    const server = createServer();
    server.librus.getStudent('zofia').endEnrolment();
    server.librus.getStudent('jan').endEnrolment();
    await expect(server.signIn('konto')).rejects.toMatchObject({ kind: 'unsupportedAccount' });
  });

  it('names its secrets as secure storage requires', async () => {
    const account = await openAccount('konto');
    await account.syncAll();
    expect(Object.keys(account.secrets).filter((name) => !/^\w+$/.test(name))).toEqual([]);
  });
});

describe('login failures', () => {
  it.each([
    ['parent', 'isCaptchaRequired', /not a robot/],
    ['parent', 'isAccountExpired', /has expired/],
    ['parent', 'isActionRequired', /one more step/],
    ['konto', 'isCaptchaRequired', /not a robot/],
    ['konto', 'isAccountExpired', /blocked/],
    ['konto', 'isActionRequired', /needs renewing/],
  ])('asks the %s login for an action when %s', async (loginName, switchName, messagePattern) => {
    const server = createServer();
    server.librus.switches[switchName] = true;
    await expect(server.signIn(loginName)).rejects.toMatchObject({
      kind: 'actionRequired',
      details: {
        userMessage: { en: expect.stringMatching(messagePattern) },
        helpUrl: expect.any(String),
      },
    });
  });

  it.each(['parent', 'konto'])('reports maintenance to the %s login', async (loginName) => {
    const server = createServer();
    server.librus.switches.isUnderMaintenance = true;
    await expect(server.signIn(loginName)).rejects.toMatchObject({ kind: 'maintenance' });
  });

  it.each(['parent', 'konto'])(
    'reports a dropped connection to the %s login',
    async (loginName) => {
      const server = createServer();
      server.addFault(/./, { kind: 'droppedConnection' });
      await expect(server.signIn(loginName)).rejects.toMatchObject({ kind: 'unreachable' });
    },
  );
});

describe('identity', () => {
  async function fetchFirstStudents(loginNames) {
    const server = createServer();
    const results = await Promise.all(loginNames.map((loginName) => server.signIn(loginName)));
    return results.map(({ students }) => students[0]);
  }

  it('gives a student one studentKey in every role and flow', async () => {
    const [parent, student, konto, classmate] = await fetchFirstStudents([
      'parent',
      'student',
      'konto',
      'classmate',
    ]);
    expect([student.studentKey, konto.studentKey]).toEqual([parent.studentKey, parent.studentKey]);
    expect(classmate.studentKey).not.toBe(parent.studentKey);
  });

  it('gives one classKey to a whole class and to no other class', async () => {
    const [otherClass, ...sameClass] = await fetchFirstStudents([
      'yearOne',
      'parent',
      'student',
      'konto',
      'classmate',
    ]);
    expect(new Set(sameClass.map(({ classKey }) => classKey)).size).toBe(1);
    expect(otherClass.classKey).not.toBe(sameClass[0].classKey);
  });

  it('keeps the optional details when their requests fail', async () => {
    const account = await openAccount('noLuckyNumbers');
    account.addFault(/Units|GradingSystem|Users\//, { kind: 'status', status: 500 });
    expect(await account.session.fetchStudent(account.getContext())).toEqual(account.student);
  });

  it('moves to the next class with the same studentKey and a new classKey', async () => {
    const account = await openAccount('parent');
    jest.setSystemTime(new Date('2027-09-01T09:00:00+02:00'));
    account.librus.getStudent('zofia').startNextSchoolYear();
    const student = await account.session.fetchStudent(account.getContext());
    expect(student).toMatchObject({ className: '8B', studentKey: account.student.studentKey });
    expect(student.classKey).not.toBe(account.student.classKey);
  });

  it('ends the enrolment of a child that the Konto LIBRUS no longer lists', async () => {
    const account = await openAccount('konto');
    account.librus.getStudent('zofia').endEnrolment();
    expect(await account.session.fetchStudent(account.getContext())).toMatchObject({
      isEnrolled: false,
    });
  });
});
