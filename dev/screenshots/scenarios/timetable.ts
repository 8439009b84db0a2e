import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../journals/vulcan/testLogins';
import { disconnectPhone } from '../preparations';
import type { PreparationContext, Scenario, StepContext } from '../scenario';

const timetable = {
  screen: 'timetable',
  logins: [LIBRUS_LOGINS.student],
  link: 'kajet://timetable',
  // Parallel lessons share the width of one cell, and the detail screen of each links to the other.
  expectedError: /^Control "(Etyka|Religia),.* is smaller/,
};
const lessonDetail = { ...timetable, screen: 'lessonDetail' };

const UNSYNCED_WEEK_LINK = 'kajet://timetable?date=2027-03-01';

function openLesson(name: RegExp) {
  return ({ page }: StepContext) => page.getByRole('button', { name }).first().click();
}

function failTimetableRequests(status: number) {
  return ({ journals }: PreparationContext) =>
    journals.network.faultRules.push({
      urlPattern: /Timetables/,
      fault: { kind: 'status', status },
    });
}

export const scenarios: Scenario[] = [
  { ...timetable, state: 'week', isMain: true },
  { ...timetable, state: 'offlineWeek', prepare: disconnectPhone },
  { ...timetable, state: 'vulcan', logins: [VULCAN_LOGINS.student] },
  {
    ...timetable,
    state: 'saturday',
    isMain: true,
    prepare({ journals }) {
      const student = journals.librus.getStudent('zofia');
      student.moveLesson({ date: '2027-01-14', slot: 3 }, { date: '2027-01-16', slot: 0 });
      student.substituteLesson({ date: '2027-01-15', slot: 2 }, { room: '31' });
    },
  },
  {
    ...timetable,
    state: 'afterSwipe',
    height: 960,
    prepare: ({ journals }) =>
      journals.librus
        .getStudent('zofia')
        .addHomework({ subject: 'Plastyka', date: '2027-01-19', topic: 'Martwa natura' }),
    async steps({ page }) {
      await page.mouse.move(320, 180);
      await page.mouse.down();
      await page.mouse.move(120, 184, { steps: 10 });
      await page.mouse.up();
      await page.getByRole('heading', { name: /^18–22/ }).waitFor();
    },
  },
  { ...timetable, state: 'freeDay', link: 'kajet://timetable?date=2027-01-06' },
  { ...timetable, state: 'holidays', link: 'kajet://timetable?date=2027-02-03' },
  { ...timetable, state: 'empty', link: 'kajet://timetable?date=2027-07-14' },
  { ...timetable, state: 'notOffered', logins: [LIBRUS_LOGINS.preschool] },
  {
    ...timetable,
    state: 'notPublished',
    link: UNSYNCED_WEEK_LINK,
    prepare: failTimetableRequests(403),
  },
  { ...timetable, state: 'failed', link: UNSYNCED_WEEK_LINK, prepare: failTimetableRequests(500) },
  {
    ...timetable,
    state: 'offline',
    link: UNSYNCED_WEEK_LINK,
    prepare: disconnectPhone,
  },
  {
    ...timetable,
    state: 'loading',
    link: UNSYNCED_WEEK_LINK,
    prepare: ({ journals }) =>
      journals.network.faultRules.push({ urlPattern: /Timetables/, fault: { kind: 'timeout' } }),
  },
  { ...lessonDetail, state: 'withEvent', isMain: true, steps: openLesson(/^Biologia.*10:55/) },
  {
    ...lessonDetail,
    state: 'substitute',
    isMain: true,
    steps: openLesson(/Substitute|Zastępstwo/),
  },
  { ...lessonDetail, state: 'cancelled', steps: openLesson(/Cancelled|Odwołana/) },
  { ...lessonDetail, state: 'moved', steps: openLesson(/Moved to|Nowy termin/) },
  { ...lessonDetail, state: 'groups', steps: openLesson(/^Etyka/) },
];
