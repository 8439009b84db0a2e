import { render, screen } from '@testing-library/react-native';

import { createFakeJournals } from '../dev/journals/fakeJournals';
import { LIBRUS_LOGINS } from '../dev/journals/librus/testLogins';
import { fakeComponents } from '../test/fakes/fakeComponents';
import { createFakeDevice } from '../test/fakes/fakeDevice';
import { installSchoolDayClock } from '../test/support/clock';
import {
  openTab,
  pressControl,
  renderSignedInApp,
  setIsOnline,
  syncApp,
} from '../test/support/renderApp';
import { App } from './App';

installSchoolDayClock();

async function openSignedInApp() {
  const { phone } = await renderSignedInApp(LIBRUS_LOGINS.parent);
  await openTab('Grades');
  return phone;
}

it('recovers from a failed read of stored data on Retry', async () => {
  const device = { ...createFakeDevice({ journals: createFakeJournals() }), ...fakeComponents };
  device.keyValueStorage.shouldFailReads = true;
  render(<App device={device} />);
  await screen.findByText('Couldn’t open your data');

  device.keyValueStorage.shouldFailReads = false;
  await pressControl('Retry');

  expect(await screen.findByText('LIBRUS Synergia')).toBeOnTheScreen();
});

it('shows the offline banner with the time of the last sync', async () => {
  const phone = await openSignedInApp();

  await setIsOnline(phone, false);

  expect(screen.getByText('You’re offline. Last synced at 10:22.')).toBeOnTheScreen();
});

it('offers a new login after the password changed', async () => {
  const phone = await openSignedInApp();

  phone.journals.librus.getStudent('zofia').revokeAccess();
  await syncApp(phone);

  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});

it('shows the error banner only after the third failed sync in a row', async () => {
  const phone = await openSignedInApp();
  phone.journals.network.faultRules.push({ urlPattern: /./, fault: { kind: 'droppedConnection' } });

  await syncApp(phone);
  await syncApp(phone);
  expect(screen.getByText(/^The e-journal isn’t responding/)).toBeOnTheScreen();

  await syncApp(phone);
  expect(screen.getByText(/^Syncing keeps failing/)).toBeOnTheScreen();
});
