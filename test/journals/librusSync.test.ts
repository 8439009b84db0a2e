import { advanceMinutes, installFakeClock, openAccount } from './librusSetup';

installFakeClock();

const WEDNESDAY_SLOT_2 = { date: '2026-11-18', slot: 2 };

async function openSyncedAccount(loginName = 'parent', studentName = 'zofia') {
  const account = await openAccount(loginName);
  await account.syncAll();
  account.network.requests = [];
  return Object.assign(account, { school: account.librus.getStudent(studentName) });
}

function findLessons(account, { date, slot }) {
  return account
    .getRecords('lessons')
    .filter((lesson) => lesson.date === date && lesson.slot === slot);
}

describe('a first sync', () => {
  it.each(['parent', 'student', 'classmate', 'yearOne', 'preschool', 'empty', 'longName', 'konto'])(
    'reads every record of the %s login',
    async (loginName) => {
      const account = await openAccount(loginName);
      expect(await account.syncAll()).toEqual({ failures: {}, unreadableRecords: [] });
    },
  );

  it('returns the same records through both flows', async () => {
    const [synergia, konto] = await Promise.all([
      openSyncedAccount('parent'),
      openSyncedAccount('konto'),
    ]);
    for (const resource of synergia.student.features.filter((name) => name !== 'recipients')) {
      expect(synergia.getRecords(resource)).not.toEqual([]);
      expect(new Set(konto.getRecords(resource))).toEqual(new Set(synergia.getRecords(resource)));
    }
  });

  it('reads the weights of marks from their categories', async () => {
    const account = await openSyncedAccount();
    const marks = account.getRecords('grades').filter(({ subject }) => subject === 'Matematyka');
    expect(marks.map(({ value, weight }) => [value, weight]).sort()).toEqual([
      ['3', 1],
      ['5', 2],
    ]);
  });

  it('reads point grades with their maximum', async () => {
    const account = await openSyncedAccount('noLuckyNumbers');
    expect(account.getRecords('grades').find(({ scale }) => scale === 'points')).toMatchObject({
      numeric: null,
      points: { earned: expect.any(Number), maximum: expect.any(Number) },
    });
  });

  it('reads the descriptive grades of year 1', async () => {
    const account = await openSyncedAccount('yearOne');
    const grades = account.getRecords('grades').filter(({ id }) => id.startsWith('partial-'));
    expect(grades[0]).toMatchObject({
      scale: 'descriptive',
      weight: 0,
      teacher: expect.any(String),
    });
  });
});

describe('a later sync', () => {
  it('leaves the lookup cache and the secrets untouched when nothing changed', async () => {
    const account = await openSyncedAccount();
    const [lookups, secrets] = [new Map(account.lookups), { ...account.secrets }];
    await account.syncRoutine();
    expect([...account.lookups].filter(([name, value]) => value !== lookups.get(name))).toEqual([]);
    expect(account.secrets).toEqual(secrets);
  });

  it('reloads the categories for a grade with a new weight', async () => {
    const account = await openSyncedAccount();
    const gradeId = account.school.addGrade({ subject: 'Matematyka', value: '4+', weight: 9 });
    await account.syncRoutine();
    const grade = account.getRecords('grades').find(({ id }) => id === `mark-${gradeId}`);
    expect(grade).toMatchObject({ numeric: 4.5, weight: 9, term: 1, schoolYear: 2026 });
  });

  it('deletes a removed grade and no other record', async () => {
    const account = await openSyncedAccount('noLuckyNumbers', 'maja');
    const grades = new Set(account.getRecords('grades'));
    const gradeId = account.school.addGrade({ subject: 'Matematyka', value: '2' });
    await account.syncRoutine();
    account.school.removeGrade(gradeId);
    await account.syncRoutine();
    expect(new Set(account.getRecords('grades'))).toEqual(grades);
  });

  it('keeps the id of a lesson through a substitution', async () => {
    const account = await openSyncedAccount();
    const [{ id, teacher }] = findLessons(account, WEDNESDAY_SLOT_2);
    account.school.substituteLesson(WEDNESDAY_SLOT_2, { teacher: 'Ewa Zastępcza' });
    await account.syncRoutine();
    expect(findLessons(account, WEDNESDAY_SLOT_2)[0]).toMatchObject({
      id,
      state: 'substitute',
      teacher: 'Ewa Zastępcza',
      original: { teacher },
    });
  });

  it('links both ends of a moved lesson', async () => {
    const account = await openSyncedAccount();
    const destination = { date: '2026-11-20', slot: 8 };
    account.school.moveLesson(WEDNESDAY_SLOT_2, destination);
    await account.syncRoutine();
    expect(findLessons(account, WEDNESDAY_SLOT_2)[0]).toMatchObject({
      state: 'cancelled',
      movedTo: destination,
    });
    expect(findLessons(account, destination)[0]).toMatchObject({
      state: 'shifted',
      movedFrom: WEDNESDAY_SLOT_2,
    });
  });

  it('keeps the extra classes when it reloads only regular lessons', async () => {
    const account = await openSyncedAccount();
    await account.syncRoutine();
    expect(account.getRecords('lessons').some(({ isExtraClass }) => isExtraClass)).toBe(true);
  });

  it("keeps last year's grades and messages while the stored class is last year's", async () => {
    const account = await openSyncedAccount();
    const records = ['grades', 'inbox'].flatMap(account.getRecords);
    jest.setSystemTime(new Date('2027-09-01T09:00:00+02:00'));
    account.school.startNextSchoolYear();
    await account.syncAll();
    expect(['grades', 'inbox'].flatMap(account.getRecords)).toEqual(
      expect.arrayContaining(records),
    );
  });

  it('keeps grades and messages when the school empties its lists in August', async () => {
    const account = await openSyncedAccount();
    const records = ['grades', 'inbox'].flatMap(account.getRecords);
    jest.setSystemTime(new Date('2027-08-26T09:00:00+02:00'));
    account.addFault(/Grades$|inbox/, {
      kind: 'status',
      status: 200,
      body: '{"Grades":[],"data":[],"total":0}',
    });
    await account.syncAll();
    expect(['grades', 'inbox'].flatMap(account.getRecords)).toEqual(records);
  });
});

describe('faults', () => {
  it.each([
    [{ kind: 'droppedConnection' }, 'unreachable'],
    [{ kind: 'status', status: 403 }, 'notOffered'],
    [{ kind: 'status', status: 429 }, 'serverError'],
    [{ kind: 'status', status: 500 }, 'serverError'],
    [{ kind: 'status', status: 503 }, 'maintenance'],
    [{ kind: 'status', status: 200, body: '{"Status":"Disabled"}' }, 'notOffered'],
    [{ kind: 'status', status: 200, body: '{"Grades":null}' }, 'malformedResponse'],
    [{ kind: 'htmlPage' }, 'malformedResponse'],
    [{ kind: 'truncatedBody' }, 'malformedResponse'],
  ])('fails only the grades for %j, as %s', async (fault, kind) => {
    const account = await openSyncedAccount();
    account.addFault(/2\.0\/Grades$/, fault);
    expect((await account.syncRoutine()).failures).toEqual({ 'grades:2026': kind });
  });

  it('reports a refused timetable as not published', async () => {
    const account = await openAccount('parent');
    account.librus.switches.resourceFaults.Timetables = 'forbidden';
    expect(Object.values((await account.syncAll()).failures)).toEqual([
      'notPublished',
      'notPublished',
    ]);
  });

  it('reports disabled lucky numbers as not offered', async () => {
    const account = await openAccount('noLuckyNumbers');
    expect((await account.syncAll()).failures).toEqual({ 'luckyNumbers:2026': 'notOffered' });
  });

  it('reports the homework of a free Konto LIBRUS as paid', async () => {
    const account = await openAccount('konto');
    account.librus.switches.isPremium = false;
    expect((await account.syncAll()).failures).toEqual({ 'homework:2026': 'paidTier' });
  });

  it.each(['Categories', 'Comments'])(
    'stores no mark while Grades/%s has never loaded',
    async (tableName) => {
      const account = await openAccount('parent');
      account.librus.switches.resourceFaults[`Grades/${tableName}`] = 'htmlError';
      expect((await account.syncAll()).failures).toEqual({ 'grades:2026': 'serverError' });
    },
  );

  it("uses yesterday's lookups when their refresh fails", async () => {
    const account = await openSyncedAccount();
    const grades = new Set(account.getRecords('grades'));
    advanceMinutes(24 * 60);
    account.addFault(/(Categories|Comments|Subjects|Users)$/, { kind: 'status', status: 500 });
    expect((await account.syncRoutine()).failures).toEqual({});
    expect(new Set(account.getRecords('grades'))).toEqual(grades);
  });
});
