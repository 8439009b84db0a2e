import { range } from 'es-toolkit';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { createFakeCloudServer } from '../../../test/fakes/fakeCloud';
import { installSchoolDayClock, setClock } from '../../../test/support/clock';
import { JOURNAL_SYSTEMS } from '../../../test/support/journalSystems';
import {
  changeSettings,
  createSyncedPhone,
  getNotificationTitles,
} from '../../../test/support/syncedPhone';
import { parseDeepLink } from '../../domain/deepLink';
import { changesSeen } from '../../store/changes/changesSlice';

const GRADE = { subject: 'Matematyka', value: '5' };
const TOMORROW = '2027-01-14';

const CHANGES = {
  grade: (student) => student.addGrade(GRADE),
  message: (student) => student.addMessage({ subject: 'Wycieczka', html: 'Zbiórka o 8:00' }),
  event: (student) => student.addTest({ subject: 'Matematyka', date: TOMORROW, topic: 'Ułamki' }),
  note: (student) => student.addNote({ text: 'Pomoc w bibliotece', isPositive: true }),
  lesson: (student) => student.cancelLesson({ date: TOMORROW, slot: 2 }),
  absence: (student) => student.setAttendance({ date: '2027-01-12', slot: 2 }, 'absent'),
};
const KINDS = Object.keys(CHANGES);

const getTypes = (phone) => phone.device.notifications.scheduled.map(({ type }) => type).sort();

installSchoolDayClock();

describe.each(JOURNAL_SYSTEMS)('$name', ({ login, getStudent }) => {
  it('notifies nothing for the first sync, or for a sync without changes', async () => {
    const { phone } = await createSyncedPhone({ login });
    await phone.syncProfiles();
    expect(getNotificationTitles(phone)).toEqual([]);
  });

  it('notifies a change of each kind once', async () => {
    const { phone } = await createSyncedPhone({ login });
    Object.values(CHANGES).forEach((applyChange) => applyChange(getStudent(phone.journals)));
    await phone.syncProfiles();
    await phone.syncProfiles();
    await (await phone.restart()).syncProfiles();
    expect(getTypes(phone)).toEqual([...KINDS].sort());
  });

  it('notifies no change when the class moves to the next school year', async () => {
    const { phone } = await createSyncedPhone({ login });
    changeSettings(phone, { luckyPopup: false });
    setClock('2027-09-01 10:00');
    getStudent(phone.journals).startNextSchoolYear();
    await phone.syncProfiles();
    expect(getNotificationTitles(phone)).toEqual([]);
  });
});

it('names the child of an inactive profile and links to the grade', async () => {
  const { phone, profileIds } = await createSyncedPhone({ login: LIBRUS_LOGINS.konto });
  phone.journals.librus.getStudent('jan').addGrade(GRADE);
  await phone.syncProfiles();

  const [notification] = phone.device.notifications.scheduled;
  const link = parseDeepLink(notification.deepLinkUrl);
  expect(notification).toMatchObject({ title: 'Jan · New grade', body: 'Matematyka: 5' });
  expect(link).toMatchObject({ target: 'grade', profileId: profileIds[1] });
  expect(phone.getRecords(profileIds[1], 'grades')).toContainEqual(
    expect.objectContaining({ ...GRADE, id: link.recordId }),
  );
});

it('notifies a grade that changed from 2 to 6 once, in place of the earlier notification', async () => {
  const { phone, zofia } = await createSyncedPhone();
  const gradeId = zofia.addGrade({ ...GRADE, value: '2' });
  await phone.syncProfiles();
  zofia.changeGrade(gradeId, '6');
  await phone.syncProfiles();

  const [first, ...others] = phone.device.notifications.scheduled;
  expect(others).toMatchObject([
    { title: 'Zofia · Grade changed', body: 'Matematyka: 6', identifier: first.identifier },
  ]);
});

it('notifies only the last value of a grade that changed twice before a delivery', async () => {
  const { phone, zofia, profileIds } = await createSyncedPhone();
  const gradeId = zofia.addGrade({ ...GRADE, value: '2' });
  await phone.services.journalSync.syncProfile(profileIds[0], false);
  zofia.changeGrade(gradeId, '6');
  await phone.syncProfiles();
  await phone.syncProfiles();
  expect(phone.device.notifications.scheduled).toMatchObject([{ body: 'Matematyka: 6' }]);
});

it.each(KINDS)('never notifies a %s that arrived while its switch was off', async (kind) => {
  const { phone, zofia } = await createSyncedPhone();
  const { notifyTypes } = phone.store.getState().settings;
  changeSettings(phone, { notifyTypes: { ...notifyTypes, [kind]: false } });
  Object.values(CHANGES).forEach((applyChange) => applyChange(zofia));
  await phone.syncProfiles();
  changeSettings(phone, { notifyTypes });
  await phone.syncProfiles();
  expect(getTypes(phone)).toEqual(KINDS.filter((otherKind) => otherKind !== kind).sort());
});

it('does not notify a change that the user has already seen', async () => {
  const { phone, zofia, profileIds } = await createSyncedPhone();
  zofia.addGrade(GRADE);
  await phone.services.journalSync.syncProfile(profileIds[0], false);
  phone.store.dispatch(changesSeen({ profileId: profileIds[0] }));
  await phone.services.notifications.deliverPending();
  expect(getNotificationTitles(phone)).toEqual([]);
});

it('notifies three grades separately', async () => {
  const { phone, zofia } = await createSyncedPhone();
  range(3).forEach(() => zofia.addGrade(GRADE));
  await phone.syncProfiles();
  expect(getNotificationTitles(phone)).toEqual(Array(3).fill('Zofia · New grade'));
});

it('joins four grades in one summary that opens Grades', async () => {
  const { phone, zofia, profileIds } = await createSyncedPhone();
  range(4).forEach(() => zofia.addGrade(GRADE));
  await phone.syncProfiles();
  await phone.syncProfiles();
  expect(phone.device.notifications.scheduled).toMatchObject([
    {
      title: 'Zofia · 4 grade updates',
      body: 'Matematyka: 5\nMatematyka: 5\nMatematyka: 5\nand 1 more',
      deepLinkUrl: `kajet://grades?profileId=${profileIds[0]}`,
    },
  ]);
});

it('counts the changes of each child apart', async () => {
  const { phone, zofia } = await createSyncedPhone({
    login: LIBRUS_LOGINS.konto,
    languageCodes: ['pl'],
  });
  range(5).forEach(() => zofia.addGrade(GRADE));
  phone.journals.librus.getStudent('jan').addGrade(GRADE);
  await phone.syncProfiles();
  expect(getNotificationTitles(phone).sort()).toEqual([
    'Jan · Nowa ocena',
    'Zofia · 5 zmian w ocenach',
  ]);
});

it('notifies a grade once for the parent and student profiles of one child', async () => {
  const { phone, zofia } = await createSyncedPhone();
  await phone.signIn(LIBRUS_LOGINS.student);
  zofia.addGrade(GRADE);
  await phone.syncProfiles();
  expect(getNotificationTitles(phone)).toEqual(['Zofia · New grade']);
});

it('notifies twins once of a quiz that a classmate shared', async () => {
  const server = createFakeCloudServer();
  const cloud = server.createBackend();
  const { phone, profileIds } = await createSyncedPhone({ login: VULCAN_LOGINS.twins, cloud });
  server.publishEvent('classmate-uid', {
    id: '7c0e6f0e-5a53-4a44-9d0b-0d3f7c1a2b10',
    classKey: phone.getProfile(profileIds[0]).classKey,
    authorName: 'Lena N.',
    type: 'quiz',
    date: TOMORROW,
    slot: null,
    subject: 'Biologia',
    topic: 'Tkanki',
    notes: null,
  });
  await phone.syncProfiles();
  await phone.syncProfiles();
  expect(phone.device.notifications.scheduled).toMatchObject([
    { title: 'Ada, Ewa · New quiz', body: 'Biologia: Tkanki · Thu, 14 January' },
  ]);
});
