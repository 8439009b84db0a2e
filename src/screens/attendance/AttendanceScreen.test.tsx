import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import {
  openLink,
  pressControl,
  renderSignedInApp,
  syncApp,
  waitForToast,
} from '../../../test/support/renderApp';

installSchoolDayClock();

async function openAttendance(login) {
  const { phone, profileId } = await renderSignedInApp(login);
  await openLink(phone, { target: 'attendance' });
  return { phone, profileId, student: phone.journals.librus.getStudent('zofia') };
}

it('marks a new absence until the user leaves the screen', async () => {
  const { phone, student } = await openAttendance(LIBRUS_LOGINS.student);

  student.setAttendance({ date: '2027-01-13', slot: 1 }, 'absent');
  await syncApp(phone);
  expect(screen.getByLabelText(/Absent, Lesson 1, New$/)).toBeOnTheScreen();
  await pressControl('Back');
  await openLink(phone, { target: 'attendance' });

  expect(screen.queryByLabelText(/Absent, Lesson 1, New$/)).toBeNull();
});

it('words a subject past the 50% limit as a risk, and opens its absences', async () => {
  const { phone, profileId, student } = await openAttendance(LIBRUS_LOGINS.student);
  phone
    .getRecords(profileId, 'attendance')
    .filter(({ subject }) => subject === 'Geografia')
    .forEach((entry) => student.setAttendance(entry, 'excused'));
  await syncApp(phone);

  await pressControl('By subject', 'tab');
  await pressControl('Geografia, 0%, Past the 50% limit: risk of not being classified');

  expect(screen.getByRole('heading', { name: 'Geografia' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/December, Excused, Lesson \d/)).not.toEqual([]);
});

it('sends the form tutor a Polish request with the dates, from the English app', async () => {
  const { phone, profileId, student } = await openAttendance(LIBRUS_LOGINS.parent);
  student.setAttendance({ date: '2027-01-13', slot: 1 }, 'absent');
  await syncApp(phone);

  await pressControl('Ask to excuse, Today');
  await screen.findByDisplayValue(/Usprawiedliwienie nieobecności/);
  await pressControl('Send');
  await waitForToast(/Message sent/);
  await syncApp(phone);

  const tutorLastName = phone.getProfile(profileId).formTutorName.split(' ').at(-1);
  expect(student.getSentMessages()).toMatchObject([
    {
      recipientNames: [expect.stringContaining(tutorLastName)],
      text: expect.stringContaining('– 13 stycznia 2027 r. (środa), lekcja nr 1'),
    },
  ]);
});

it('shows a dash for a term without entries', async () => {
  await openAttendance(LIBRUS_LOGINS.student);

  await pressControl('Period, School year');
  await pressControl('Term 2', 'radio');

  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(screen.getByText('No attendance yet')).toBeOnTheScreen();
});

it('opens a subject in the period of its row', async () => {
  await openAttendance(LIBRUS_LOGINS.student);
  await pressControl('Period, School year');
  await pressControl('Term 1', 'radio');
  await pressControl('By subject', 'tab');

  await pressControl(/^Geografia, /);

  expect(screen.getByRole('heading', { name: 'Geografia' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Period, Term 1' })).toBeOnTheScreen();
});
