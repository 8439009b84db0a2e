import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { installSchoolDayClock, setClock } from '../support/clock';
import { renderApp, resumeApp } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

installSchoolDayClock();

async function openHome(dateTime: string, bellOffsetSec = 0) {
  setClock(dateTime);
  const phone = await createTestPhone();
  await phone.signIn(LIBRUS_LOGINS.student);
  phone.store.dispatch(settingsChanged({ bellOffsetSec }));
  await renderApp(phone);
}

it('Acceptance 8: shows 01:10 at 10:44:00 for a lesson ending at 10:45:00 with offset +10 s', async () => {
  await openHome('2027-01-13 10:44:00', 10);

  expect(screen.getByText('Lesson 3 ends in')).toBeOnTheScreen();
  expect(screen.getByText('01:10')).toBeOnTheScreen();
});

it('Acceptance 8: updates every second', async () => {
  await openHome('2027-01-13 10:44:00', 10);

  setClock('2027-01-13 10:44:01');

  expect(await screen.findByText('01:09')).toBeOnTheScreen();
});

it('Acceptance 8: counts to the next start as soon as the app resumes in a break', async () => {
  await openHome('2027-01-13 10:44:00');

  setClock('2027-01-13 10:50:30');
  resumeApp();

  expect(screen.getByText('Break ends in')).toBeOnTheScreen();
  expect(screen.getByText('04:30')).toBeOnTheScreen();
});

it('Acceptance 8: shows "Lessons over" and tomorrow’s lessons at the last bell', async () => {
  await openHome('2027-01-13 12:35:09', 10);
  expect(screen.getByText('00:01')).toBeOnTheScreen();

  setClock('2027-01-13 12:35:10');

  expect(await screen.findByText('Lessons over')).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});

it('Acceptance 8: names a free day in place of the countdown', async () => {
  await openHome('2027-01-06 10:22');

  expect(screen.getByText('Święto Trzech Króli')).toBeOnTheScreen();
  expect(screen.queryByText(/(ends|starts) in$/)).toBeNull();
});
