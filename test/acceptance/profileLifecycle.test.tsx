import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS, PASSWORD } from '../../dev/journals/librus/testLogins';
import * as lastSyncCardModule from '../../src/screens/home/LastSyncCard';
import { gradePeriodSelected } from '../../src/store/grades/gradePreferencesSlice';
import { advanceClock, installSchoolDayClock, setClock } from '../support/clock';
import {
  openLink,
  openTab,
  performAction,
  pressControl,
  renderApp,
  resumeApp,
  typeText,
  waitUntilIdle,
} from '../support/renderApp';
import { createSyncedPhone } from '../support/syncedPhone';

const HOUR_MS = 3_600_000;
const NOT_SYNCING_MESSAGE = /^This profile isn’t syncing/;

installSchoolDayClock();

it('offers to stop syncing beside the message about an expired account', async () => {
  const { phone, zofia } = await createSyncedPhone();
  zofia.endEnrolment();
  advanceClock(HOUR_MS);
  await renderApp(phone);
  await pressControl('Sign in again');
  await screen.findByDisplayValue('1234567');
  await typeText('Password', PASSWORD);
  await pressControl(/^Sign in$/);
  await screen.findByText(/^This account has expired/);

  await pressControl('Left the school? Stop syncing');
  await pressControl(/^Stop syncing$/);
  await waitUntilIdle(phone);

  expect(screen.getByText(NOT_SYNCING_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sign in|Retry/ })).toBeNull();
});

it('replaces the countdown of a stopped profile with a notice that resumes it', async () => {
  const { phone, profileIds } = await createSyncedPhone();
  await phone.services.accounts.stopSyncing(profileIds[0]);
  await renderApp(phone);
  expect(screen.queryByText('Lesson 3 ends in')).toBeNull();

  await pressControl('Resume syncing');
  await waitUntilIdle(phone);

  expect(screen.getByText('Lesson 3 ends in')).toBeOnTheScreen();
  expect(screen.queryByText(NOT_SYNCING_MESSAGE)).toBeNull();
});

it('leads from the remembered term to a new grade of the other term', async () => {
  const { phone, zofia } = await createSyncedPhone();
  phone.store.dispatch(gradePeriodSelected(1));
  setClock('2027-02-16 10:00');
  zofia.addGrade({ subject: 'Chemia', value: '5' });
  await renderApp(phone);
  await openTab('Grades');

  await pressControl('Show the whole year');

  expect(screen.getByRole('button', { name: /^Chemia, .*1 new/ })).toBeOnTheScreen();
});

it('returns the timetable to the current week when its week has passed', async () => {
  const { phone } = await createSyncedPhone();
  await renderApp(phone);
  await openLink(phone, { target: 'timetable', date: '2027-01-13' });
  expect(screen.getByText(/^11–1\d January/)).toBeOnTheScreen();

  setClock('2027-01-19 07:00');
  resumeApp();
  await waitUntilIdle(phone);

  expect(screen.getByText(/^18–2\d January/)).toBeOnTheScreen();
});

it('offers a way back from an open screen whose profile has been removed', async () => {
  const { phone, profileIds } = await createSyncedPhone({ login: LIBRUS_LOGINS.konto });
  await renderApp(phone);
  await openLink(phone, { target: 'comments' });

  await performAction(() => phone.services.accounts.removeProfile(profileIds[0]));

  expect(screen.getByText('This profile has been removed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

it('starts again from Home after a screen has thrown', async () => {
  const { phone } = await createSyncedPhone();
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const cardSpy = jest.spyOn(lastSyncCardModule, 'LastSyncCard').mockImplementation(() => {
    throw new Error('LastSyncCard failed to render');
  });
  await renderApp(phone);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  cardSpy.mockRestore();
  consoleSpy.mockRestore();

  await pressControl('Start again');

  expect(await screen.findByText('Lesson 3 ends in')).toBeOnTheScreen();
});
