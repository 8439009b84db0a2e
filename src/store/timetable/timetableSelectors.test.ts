import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import { createTestPhone } from '../../../test/support/testPhone';
import { toTimestamp } from '../../domain/schoolTime';
import { settingsChanged } from '../settings/settingsSlice';
import { selectUpcomingEvents } from './lessonEventSelectors';
import { selectDefaultGridDate, selectDisplayedDay, selectWeekGrid } from './timetableSelectors';

installSchoolDayClock();

async function signIn() {
  const phone = await createTestPhone();
  const [profileId] = await phone.signIn(LIBRUS_LOGINS.student);
  const student = phone.journals.librus.getStudent('zofia');
  return { phone, profileId, student, getState: phone.store.getState };
}

it('keeps the identity of the week grid across a sync with no changes', async () => {
  const { phone, profileId, getState } = await signIn();
  const grid = selectWeekGrid(getState(), profileId, '2027-01-11');

  await phone.syncProfiles();

  expect(selectWeekGrid(getState(), profileId, '2027-01-11')).toBe(grid);
});

it('displays today until the last bell, including the bell offset', async () => {
  const { phone, profileId, getState } = await signIn();
  phone.store.dispatch(settingsChanged({ bellOffsetSec: 30 }));
  const lastLessonEnd = toTimestamp('2027-01-13', '12:35');

  expect(selectDisplayedDay(getState(), profileId, lastLessonEnd)?.date).toBe('2027-01-13');
  expect(selectDisplayedDay(getState(), profileId, lastLessonEnd + 30_000)?.date).toBe(
    '2027-01-14',
  );
});

it('defaults the grid to next Monday on a Saturday without lessons', async () => {
  const { profileId, getState } = await signIn();

  expect(selectDefaultGridDate(getState(), profileId, '2027-01-16')).toBe('2027-01-18');
});

it('defaults the grid to today on a Saturday with a lesson', async () => {
  const { phone, profileId, student, getState } = await signIn();
  student.moveLesson({ date: '2027-01-14', slot: 3 }, { date: '2027-01-16', slot: 0 });
  await phone.syncProfiles();

  expect(selectDefaultGridDate(getState(), profileId, '2027-01-16')).toBe('2027-01-16');
});

it('limits upcoming events to today and the next six days', async () => {
  const { phone, profileId, student, getState } = await signIn();
  const dates = ['2027-01-12', '2027-01-13', '2027-01-19', '2027-01-20'];
  for (const date of dates) student.addTest({ subject: 'Chemia', date, topic: 'Kwasy' });
  await phone.syncProfiles();

  const events = selectUpcomingEvents(getState(), profileId, '2027-01-13');

  expect(events.filter(({ topic }) => topic === 'Kwasy').map(({ date }) => date)).toEqual([
    '2027-01-13',
    '2027-01-19',
  ]);
});
