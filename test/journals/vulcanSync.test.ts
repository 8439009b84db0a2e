import { RESOURCES } from '../../src/domain/model';
import { createVulcan, isRoutine, openAccount, TODAY } from './vulcanSetup';

const getPath = ({ url }) => new URL(url).pathname.split('/mobile/')[1];

async function syncWithSwitches(switches) {
  const vulcan = createVulcan();
  Object.assign(vulcan.server.switches, switches);
  const { profile, lena } = await openAccount('paidParent', vulcan);
  lena.moveLesson({ date: '2026-12-10', slot: 3 }, { date: '2026-12-15', slot: 8 });
  lena.substituteLesson({ date: TODAY, slot: 2 }, { room: '101' });
  lena.cancelLesson({ date: TODAY, slot: 4 });
  await profile.runTasks();
  expect(profile.unreadableRecords).toEqual([]);
  return profile;
}

describe('a full sync', () => {
  it('stores records of every resource but the address book', async () => {
    const profile = await syncWithSwitches({});
    const emptyResources = RESOURCES.filter((name) => profile.getRecords(name).length === 0);
    expect(emptyResources).toEqual(['recipients']);
  });

  it.each([
    { dateShape: 'object' },
    { dateShape: 'both' },
    { dateTimeFormat: 'iso' },
    { dateTimeFormat: 'isoFraction' },
    { dateTimeFormat: 'isoOffset' },
    { dateTimeFormat: 'isoUtc' },
    { hasTimeInDates: true },
    { hasSecondsInTimes: true },
    { changeLocation: 'row' },
    { changeLocation: 'substitution' },
    { isSubstitutionEmbedded: false },
    { hasVisibleField: false },
    { hasNullLists: true },
    { hasModifierInGradeValue: true },
    { hasApiInRestUrl: false },
    { hasCapsAsString: true },
    { hasReadFormat: 'boolean' },
    { messageOrder: 'oldestFirst' },
  ])('stores the same records with %j', async (switches) => {
    const [profile, expectedProfile] = [
      await syncWithSwitches(switches),
      await syncWithSwitches({}),
    ];
    expect(profile.student).toEqual(expectedProfile.student);
    expect(profile.getSnapshot()).toEqual(expectedProfile.getSnapshot());
  });

  it('keeps every lesson when timetable ids repeat weekly', async () => {
    const profile = await syncWithSwitches({ hasWeeklyTimetableIds: true });
    const expectedLessons = (await syncWithSwitches({})).getRecords('lessons');
    expect(profile.getRecords('lessons')).toHaveLength(expectedLessons.length);
  });

  it('has tasks with distinct keys, whose scopes exclude the records of the others', async () => {
    const { profile } = await openAccount();
    const tasks = profile.getTasks();
    const batches = await profile.runTasks();
    expect(new Set(tasks.map(({ scopeKey }) => scopeKey)).size).toBe(tasks.length);
    batches.forEach(({ isInScope }, index) => {
      const otherRecords = batches
        .filter(
          (_batch, otherIndex) =>
            otherIndex !== index && tasks[otherIndex].resource === tasks[index].resource,
        )
        .flatMap(({ records }) => records);
      expect(otherRecords.filter(isInScope)).toEqual([]);
    });
  });

  it('pages through a long list', async () => {
    const vulcan = createVulcan({ scale: 10 });
    const { profile, network } = await openAccount('student', vulcan);
    const { records } = await profile.getTask('grades').load();
    expect(network.requests.length).toBeGreaterThan(1);
    expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
    expect(records.length).toBeGreaterThan(500);
  });
});

describe('a routine sync', () => {
  const syncRoutine = (session, profile) =>
    Promise.all([session.fetchStudent(profile.getContext()), profile.runTasks(isRoutine)]);

  it('sends 14 requests, with the timetable, grades and inbox among the first five', async () => {
    const { session, profile, network } = await openAccount();
    await syncRoutine(session, profile);
    expect(network.requests).toHaveLength(14);
    expect(network.requests.slice(0, 4).map(getPath)).toEqual([
      'register/hebe',
      'schedule/withchanges/byPupil',
      'grade/byPupil',
      'messages/received/byBox',
    ]);
  });

  it('shares the pupil list between siblings', async () => {
    const { session, profiles, network } = await openAccount('twins');
    await Promise.all(profiles.map((profile) => syncRoutine(session, profile)));
    expect(network.requests).toHaveLength(27);
  });

  it('returns an unchanged student', async () => {
    const { session, profile } = await openAccount();
    expect(await session.fetchStudent(profile.getContext())).toEqual(profile.student);
  });

  it('changes nothing after a full sync', async () => {
    const profile = await syncWithSwitches({});
    await profile.runTasks(isRoutine);
    expect(profile.getSnapshot()).toEqual((await syncWithSwitches({})).getSnapshot());
  });

  it('follows a grade that is changed and then removed', async () => {
    const { profile, lena } = await openAccount();
    const gradeId = lena.addGrade({ subject: 'Matematyka', value: '2', weight: 9 });
    const syncValues = async () => {
      await profile.runTasks(isRoutine);
      return profile
        .getRecords('grades')
        .flatMap(({ weight, value }) => (weight === 9 ? value : []));
    };
    expect(await syncValues()).toEqual(['2']);
    lena.changeGrade(gradeId, '6');
    expect(await syncValues()).toEqual(['6']);
    lena.removeGrade(gradeId);
    expect(await syncValues()).toEqual([]);
  });

  it("keeps a grade out of the sibling's records", async () => {
    const { profiles, lena } = await openAccount();
    lena.addGrade({ subject: 'Matematyka', value: '2', weight: 9 });
    await Promise.all(profiles.map((profile) => profile.runTasks(isRoutine)));
    const hasGrade = (profile) => profile.getRecords('grades').some(({ weight }) => weight === 9);
    expect(profiles.map(hasGrade)).toEqual([true, false]);
  });

  it('notices an absence that is excused four weeks later', async () => {
    const { profile, lena } = await openAccount();
    const position = { date: '2026-11-10', slot: 2 };
    lena.setAttendance(position, 'absent');
    await profile.runTasks();
    lena.setAttendance(position, 'excused');
    await profile.runTasks(isRoutine);
    expect(profile.getRecords('attendance')).toContainEqual(
      expect.objectContaining({ ...position, type: 'excused' }),
    );
  });

  it('finds a lesson that was moved in from the previous week', async () => {
    const { profile, lena } = await openAccount();
    lena.moveLesson({ date: '2026-12-03', slot: 2 }, { date: TODAY, slot: 8 });
    expect((await profile.getTask('lessons').load()).records).toContainEqual(
      expect.objectContaining({ date: TODAY, slot: 8, state: 'shifted' }),
    );
  });

  it("finds Monday's lucky number on Sunday", async () => {
    const { profile, lena, clock } = await openAccount();
    clock.now = Date.parse('2026-12-13T15:00:00Z');
    lena.setLuckyNumber({ date: '2026-12-14', number: 7 });
    expect((await profile.getTask('luckyNumbers').load()).records).toMatchObject([
      { date: '2026-12-14', number: 7 },
    ]);
  });
});

describe('classKey', () => {
  const fetchClassKey = async (profile) => (await profile.getTask('lessons').load()).classKey;

  it("is equal for a parent and a classmate's login, and differs between classes", async () => {
    const [lenaKey, filipKey] = await Promise.all(
      (await openAccount()).profiles.map(fetchClassKey),
    );
    expect(lenaKey).toMatch(/^[0-9a-f]{64}$/);
    expect(await fetchClassKey((await openAccount('twins')).profile)).toBe(lenaKey);
    expect(await fetchClassKey((await openAccount('student')).profile)).toBe(lenaKey);
    expect(filipKey).not.toBe(lenaKey);
  });

  it('does not come from a distant week', async () => {
    const { session, profile } = await openAccount();
    const [task] = session.createWeekTasks(profile.getContext(), '2026-09-14');
    expect((await task.load()).classKey).toBeUndefined();
  });
});

describe('the student', () => {
  it("has term 2's grades as routine once it starts, under the same scope key", async () => {
    const { session, profile, clock } = await openAccount();
    const getGradeTasks = () =>
      profile.getTasks().filter((task) => task.resource === 'grades' && !task.isSupplementary);
    const [firstKey, secondKey] = getGradeTasks().map(({ scopeKey }) => scopeKey);
    clock.now = Date.parse('2027-03-10T12:00:00Z');
    profile.student = await session.fetchStudent(profile.getContext());
    expect(getGradeTasks()).toMatchObject([
      { scopeKey: secondKey, refresh: 'routine' },
      { scopeKey: firstKey, refresh: 'daily' },
    ]);
  });

  it("keeps last year's grades and messages in the next school year", async () => {
    const { session, profile, lena, clock } = await openAccount();
    clock.now = Date.parse('2027-08-30T12:00:00Z');
    lena.addMessage({ subject: 'Wakacje', html: 'Do zobaczenia' });
    await profile.runTasks();
    const getRecords = () => [...profile.getRecords('grades'), ...profile.getRecords('inbox')];
    const lastYearRecords = getRecords();

    clock.now = Date.parse('2027-09-02T12:00:00Z');
    lena.startNextSchoolYear();
    await Promise.allSettled(profile.getTasks().map(profile.runTask));
    const { studentKey } = profile.student;
    profile.student = await session.fetchStudent(profile.getContext());
    await profile.runTasks();
    expect(profile.student).toMatchObject({
      studentKey,
      classLevel: 7,
      schoolYear: { startYear: 2027 },
    });
    expect(getRecords()).toEqual(expect.arrayContaining(lastYearRecords));
  });

  it('keeps their class and year when the enrolment ends', async () => {
    const { session, profile, lena } = await openAccount();
    lena.endEnrolment();
    expect(await session.fetchStudent(profile.getContext())).toEqual({
      ...profile.student,
      isEnrolled: false,
    });
  });
});
