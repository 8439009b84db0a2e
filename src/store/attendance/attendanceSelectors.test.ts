import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { installSchoolDayClock, setClock } from '../../../test/support/clock';
import { JOURNAL_SYSTEMS } from '../../../test/support/journalSystems';
import { createTestPhone } from '../../../test/support/testPhone';
import { selectAnnouncements, selectNotes } from '../school/schoolSelectors';
import {
  selectAttendanceDays,
  selectAttendancePercentage,
  selectAttendanceTotals,
  selectCanRequestExcuse,
  selectUnexcusedAbsences,
} from './attendanceSelectors';

installSchoolDayClock();

async function signIn(login) {
  const phone = await createTestPhone();
  const [profileId] = await phone.signIn(login);
  const select = (selector, ...parameters) =>
    selector(phone.store.getState(), profileId, ...parameters);
  return { phone, profileId, select };
}

describe.each(JOURNAL_SYSTEMS)('on $name', ({ login, getStudent }) => {
  it('changes an absence that is excused three weeks later, but not the percentage', async () => {
    const { phone, select } = await signIn(login);
    const [entry] = select(selectUnexcusedAbsences, 'year')[0].entries;
    const findEntry = () =>
      select(selectAttendanceDays, 'year')
        .flatMap(({ entries }) => entries)
        .filter(({ date, slot }) => date === entry.date && slot === entry.slot);
    setClock('2027-02-03 18:00');
    await phone.syncProfiles();
    const percentage = select(selectAttendancePercentage);

    getStudent(phone.journals).setAttendance(entry, 'excused');
    await phone.syncProfiles();

    expect(findEntry()).toMatchObject([{ id: entry.id, type: 'excused' }]);
    expect(select(selectAttendancePercentage)).toBe(percentage);
  });

  it('leaves last year out of the totals and the comments, and keeps it stored', async () => {
    const { phone, profileId, select } = await signIn(login);
    const [lastYearEntry] = phone.getRecords(profileId, 'attendance');

    setClock('2027-09-01 07:00');
    getStudent(phone.journals).startNextSchoolYear();
    await phone.syncProfiles();

    expect(select(selectAttendancePercentage)).toBeNull();
    expect(select(selectNotes)).toEqual([]);
    expect(phone.getRecords(profileId, 'attendance')).toContainEqual(lastYearEntry);
  });
});

it('divides the school year between the two terms', async () => {
  setClock('2027-04-14 10:22');
  const { select } = await signIn(LIBRUS_LOGINS.parent);
  const [firstCount, secondCount, yearCount] = [1, 2, 'year'].map(
    (period) => select(selectAttendanceTotals, period).presentCount,
  );

  expect(Math.min(firstCount, secondCount)).toBeGreaterThan(0);
  expect(firstCount + secondCount).toBe(yearCount);
});

it('returns the same lists after a sync without changes', async () => {
  const { phone, select } = await signIn(LIBRUS_LOGINS.parent);
  const selectors = [selectAttendanceDays, selectNotes, selectAnnouncements];
  const lists = selectors.map((selector) => select(selector, 'year'));

  await phone.syncProfiles();

  selectors.forEach((selector, index) => expect(select(selector, 'year')).toBe(lists[index]));
});

it.each([
  ['a parent', LIBRUS_LOGINS.parent, true],
  ['a student', LIBRUS_LOGINS.student, false],
  ['a parent without messages', VULCAN_LOGINS.freeParent, false],
])('decides whether %s can request an excuse', async (_description, login, expected) => {
  const { select } = await signIn(login);

  expect(select(selectCanRequestExcuse)).toBe(expected);
});
