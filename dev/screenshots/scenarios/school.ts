import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../journals/vulcan/testLogins';
import { createFirstSyncScenarios, disconnectPhone } from '../preparations';
import type { PreparationContext, Scenario, StepContext } from '../scenario';

async function addNewRecords({ journals, phone }: PreparationContext) {
  const student = journals.librus.getStudent('zofia');
  student.setAttendance({ date: '2027-01-13', slot: 1 }, 'late');
  student.addNote({ text: 'Pomoc w przygotowaniu szkolnego kiermaszu.', isPositive: true });
  await phone.syncProfiles();
}

async function showSubjects({ page, t }: StepContext) {
  await page.getByRole('tab', { name: t('school.attendance.views.subject') }).click();
}

async function openAnnouncements({ page, t }: StepContext) {
  await page.getByRole('button', { name: t('school.announcements.title') }).click();
}

async function openCalendarExport({ page, t }: StepContext) {
  await page.getByRole('button', { name: t('school.calendar.title') }).click();
}

const logins = [LIBRUS_LOGINS.parent];
const more = { screen: 'more', logins, link: 'kajet://more' };
const attendance = { screen: 'attendance', logins, link: 'kajet://attendance' };
const comments = { screen: 'comments', logins, link: 'kajet://comments' };
const announcements = { ...more, screen: 'announcements', steps: openAnnouncements };

export const scenarios: Scenario[] = [
  {
    ...more,
    state: 'content',
    isMain: true,
    logins: [LIBRUS_LOGINS.konto],
    prepare: addNewRecords,
  },
  { ...more, state: 'unavailable', logins: [LIBRUS_LOGINS.preschool] },
  { ...more, state: 'calendarExport', steps: openCalendarExport },
  { ...attendance, state: 'byDate', isMain: true, prepare: addNewRecords },
  { ...attendance, state: 'bySubject', isMain: true, steps: showSubjects },
  {
    ...attendance,
    state: 'explanation',
    logins: [VULCAN_LOGINS.student],
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('school.attendance.explanation.title') }).press('Enter'),
  },
  {
    ...attendance,
    state: 'offline',
    prepare: disconnectPhone,
  },
  { ...attendance, state: 'empty', logins: [LIBRUS_LOGINS.empty] },
  { ...attendance, state: 'unavailable', logins: [LIBRUS_LOGINS.preschool] },
  ...createFirstSyncScenarios(attendance),
  {
    ...attendance,
    screen: 'subjectAttendance',
    state: 'content',
    isMain: true,
    async steps(context) {
      await showSubjects(context);
      await context.page.getByRole('button', { name: /^Geografia, \d+%/ }).click();
    },
  },
  { ...comments, state: 'content', isMain: true, prepare: addNewRecords },
  { ...comments, state: 'empty', logins: [LIBRUS_LOGINS.empty] },
  { ...comments, state: 'unavailable', logins: [LIBRUS_LOGINS.preschool] },
  { ...comments, state: 'offline', prepare: disconnectPhone },
  ...createFirstSyncScenarios(comments),
  { ...announcements, state: 'content', isMain: true },
  { ...announcements, state: 'vulcan', logins: [VULCAN_LOGINS.paidParent] },
  { ...announcements, state: 'empty', logins: [LIBRUS_LOGINS.empty] },
  { ...announcements, state: 'offline', prepare: disconnectPhone },
  ...createFirstSyncScenarios(announcements),
];
