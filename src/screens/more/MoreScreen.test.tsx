import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import {
  openLink,
  pressControl,
  renderSignedInApp,
  syncApp,
} from '../../../test/support/renderApp';

installSchoolDayClock();

async function openMore(login = LIBRUS_LOGINS.parent) {
  const { phone, profileId } = await renderSignedInApp(login);
  await openLink(phone, { target: 'more' });
  return { phone, profileId };
}

it('counts a new comment until the user has read it', async () => {
  const { phone, profileId } = await openMore();
  phone.journals.librus.getStudent('zofia').addNote({ text: 'Pomoc w sali.', isPositive: true });
  await syncApp(phone);
  expect(screen.getByRole('button', { name: 'What’s new' })).toHaveTextContent(/1 new/);
  expect(screen.getByRole('button', { name: 'Comments' })).toHaveTextContent(/1 new/);

  await pressControl('Comments');
  expect(screen.getByText('Pomoc w sali.')).toBeOnTheScreen();
  expect(
    screen.getByText(`${phone.getProfile(profileId).formTutorName} · today`),
  ).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
  await pressControl('Back');

  expect(screen.queryByText('1 new')).toBeNull();
});

it('opens the announcements', async () => {
  const { phone, profileId } = await openMore();

  await pressControl(/Announcements/);

  const { title } = phone.getRecords(profileId, 'announcements').at(-1);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it('says that a journal without attendance does not offer it', async () => {
  await openMore(LIBRUS_LOGINS.preschool);

  expect(screen.getByRole('button', { name: 'Attendance' })).toHaveTextContent(/Not available/);
  await pressControl('Attendance');

  expect(screen.getByText('Not available for this e-journal')).toBeOnTheScreen();
});

it('shares the calendar file on a second attempt after reporting a failure', async () => {
  const { phone } = await openMore();
  await pressControl(/Export to calendar/);
  phone.device.files.shouldFailWrites = true;
  await pressControl('Share the file');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t share the file/);

  phone.device.files.shouldFailWrites = false;
  await pressControl('Share the file');

  expect(phone.device.files.sharedFiles).toMatchObject([
    { fileName: 'Kajet - Zofia Kowalska.ics', mimeType: 'text/calendar' },
  ]);
});

it('leads through About to the terms of the font', async () => {
  const { phone } = await openMore();

  await pressControl(/About/);
  expect(screen.getByText(`Version ${phone.device.environment.version}`)).toBeOnTheScreen();
  await pressControl(/Open-source licences/);
  await pressControl(/^Figtree/);

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
