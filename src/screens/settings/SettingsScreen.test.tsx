import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { PICKER_INPUT_TEST_ID } from '../../../test/fakes/fakeComponents';
import { installSchoolDayClock, setClock } from '../../../test/support/clock';
import {
  openLink,
  pressControl,
  renderApp,
  resumeApp,
  syncApp,
  typeText,
  waitForToast,
  waitForTransition,
  waitUntilIdle,
} from '../../../test/support/renderApp';
import { createTestPhone } from '../../../test/support/testPhone';

installSchoolDayClock();

async function openSettings({
  login = LIBRUS_LOGINS.student,
  prepareDevice = (_device) => {},
} = {}) {
  const phone = await createTestPhone();
  await phone.signIn(login);
  prepareDevice(phone.device);
  await renderApp(phone);
  await openLink(phone, { target: 'settings' });
  return phone;
}

async function readSettingsAfterRestart(phone) {
  return (await phone.restart()).store.getState().settings;
}

async function pickTime(fieldName, time) {
  await pressControl(fieldName);
  fireEvent.changeText(screen.getByTestId(PICKER_INPUT_TEST_ID), time);
  await pressControl(/^confirm$/i);
}

async function receiveGrade(phone) {
  phone.journals.librus.getStudent('zofia').addGrade({ subject: 'Chemia', value: '5' });
  await syncApp(phone);
  return phone.device.notifications.scheduled.findLast(({ type }) => type === 'grade');
}

async function receiveLuckyNumber(phone, date, offsetFromOwnNumber) {
  const [{ registerNumber }] = phone.store.getState().accounts.profiles;
  const number = registerNumber + offsetFromOwnNumber;
  phone.journals.librus.getStudent('zofia').setLuckyNumber({ date, number });
  setClock(`${date} 07:30`);
  await phone.syncProfiles();
  return phone.device.notifications.scheduled.filter(({ type }) => type === 'luckyNumber');
}

it('applies and stores the theme and the language', async () => {
  const phone = await openSettings();
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await pressControl(/Theme/);
  await pressControl('Dark', 'radio');
  await pressControl(/Language/);
  await pressControl('Polski', 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(screen.getByRole('heading', { name: 'Ustawienia' })).toBeOnTheScreen();
  expect(await readSettingsAfterRestart(phone)).toMatchObject({ theme: 'dark', language: 'pl' });
});

it('applies and stores the sync interval', async () => {
  const phone = await openSettings();

  await pressControl(/Every hour/);
  await pressControl('Every 2 hours', 'radio');

  expect(phone.device.backgroundScheduler.intervalMinutes).toBe(120);
  expect(await readSettingsAfterRestart(phone)).toMatchObject({ syncMinutes: 120 });
});

it('silences notifications between the picked times until the switch is off', async () => {
  const phone = await openSettings();
  await pressControl(/From – to/);
  await pickTime('From, 22:00', '00:01');
  await pickTime('To, 07:00', '23:59');
  await pressControl('Done');
  expect(await receiveGrade(phone)).toMatchObject({ silent: true });

  await pressControl('Night silence', 'switch');

  expect(await receiveGrade(phone)).toMatchObject({ silent: false });
  expect(await readSettingsAfterRestart(phone)).toMatchObject({
    nightSilence: false,
    silenceFrom: '00:01',
    silenceTo: '23:59',
  });
});

it('reports a failed save of a night silence time inside the sheet', async () => {
  const phone = await openSettings();
  await pressControl(/From – to/);
  phone.device.keyValueStorage.failWritesAfter(0);

  await pickTime('To, 07:00', '06:00');

  // One message is in the sheet, and one in the toast behind it.
  await waitFor(() => expect(screen.getAllByText(/Couldn’t save the setting/)).toHaveLength(2));
});

it('refuses equal night silence times', async () => {
  const phone = await openSettings();
  await pressControl(/From – to/);

  await pickTime('To, 07:00', '22:00');

  expect(screen.getByRole('alert')).toHaveTextContent(/must be different times/);
  expect(phone.store.getState().settings.silenceTo).toBe('07:00');
});

it('pops up only the own lucky number after a restart', async () => {
  const phone = await openSettings();

  await pressControl('Only my number', 'switch');
  screen.unmount();
  const restartedPhone = await phone.restart();

  expect(await receiveLuckyNumber(restartedPhone, '2027-01-18', 1)).toEqual([]);
  expect(await receiveLuckyNumber(restartedPhone, '2027-01-19', 0)).toHaveLength(1);
});

it('pops up no lucky number after the switch is off and the app restarts', async () => {
  const phone = await openSettings();

  await pressControl('Lucky number pop-up', 'switch');
  screen.unmount();

  expect(await receiveLuckyNumber(await phone.restart(), '2027-01-18', 0)).toEqual([]);
});

it('redraws the widget for the chosen profile, and stores the choice', async () => {
  const phone = await openSettings({ login: LIBRUS_LOGINS.konto });
  const { redrawCount } = phone.device.widgetHost;

  await pressControl(/Widget profile/);
  await pressControl(/Jan Kowalski/, 'radio');

  const { widgetProfileId } = await readSettingsAfterRestart(phone);
  expect(phone.getProfile(widgetProfileId).studentName).toBe('Jan Kowalski');
  expect(phone.device.widgetHost.redrawCount).toBeGreaterThan(redrawCount);
});

it('hides the widget profile on a platform without the widget', async () => {
  await openSettings({ prepareDevice: (device) => (device.widgetHost = null) });

  expect(screen.getByText('Bell offset')).toBeOnTheScreen();
  expect(screen.queryByText('Widget profile')).toBeNull();
});

it('shows the denied-permission hint until the user returns with the permission', async () => {
  const phone = await openSettings({
    prepareDevice: (device) => (device.notifications.permission = 'denied'),
  });
  await pressControl('Open system settings');
  expect(phone.device.links.settingsOpenCount).toBe(1);

  phone.device.notifications.permission = 'granted';
  resumeApp();
  await waitUntilIdle(phone);

  expect(screen.queryByText('Open system settings')).toBeNull();
});

it('reports a failed save, and stores the setting on Retry', async () => {
  const phone = await openSettings();
  phone.device.keyValueStorage.failWritesAfter(0);
  await pressControl('Night silence', 'switch');
  await waitForToast(/Couldn’t save the setting/);

  phone.device.keyValueStorage.restoreWrites();
  await pressControl('Retry');

  expect(await readSettingsAfterRestart(phone)).toMatchObject({ nightSilence: false });
});

describe('bell offset', () => {
  async function openBellOffset() {
    const phone = await openSettings();
    await pressControl(/Bell offset/);
    return phone;
  }

  it('stores a typed and stepped value', async () => {
    const phone = await openBellOffset();

    await typeText('Offset in seconds', ' −12 ');
    await pressControl('One second later');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitFor(() =>
      expect(screen.queryByText('Set it at school', { includeHiddenElements: true })).toBeNull(),
    );
    await waitForTransition();

    expect(await screen.findByRole('button', { name: 'Bell offset' })).toHaveTextContent(/−11 s/);
    expect(await readSettingsAfterRestart(phone)).toMatchObject({ bellOffsetSec: -11 });
  });

  it('refuses a value beyond 300 seconds', async () => {
    const phone = await openBellOffset();

    await typeText('Offset in seconds', '301');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/whole number from −300 to 300/);
    expect(phone.store.getState().settings.bellOffsetSec).toBe(0);
  });

  it('is not measured in the middle of a lesson', async () => {
    await openBellOffset();

    await pressControl('The bell is ringing now');

    expect(screen.getByRole('alert')).toHaveTextContent(/offset is unchanged/);
  });

  it('is measured from the nearest lesson boundary', async () => {
    setClock('2027-01-13 08:45:17');
    const phone = await openBellOffset();

    await pressControl('The bell is ringing now');
    await waitForToast(/now \+17 s/);

    expect(await readSettingsAfterRestart(phone)).toMatchObject({ bellOffsetSec: 17 });
  });
});
