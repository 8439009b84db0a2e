import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CHANGED_PASSWORD, LIBRUS_LOGINS, PASSWORD } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { LOGIN_WEB_VIEW_TEST_ID } from '../fakes/fakeComponents';
import { getAccounts, getProfiles, getSecretKeys, getStudentNames } from '../support/accounts';
import { installSchoolDayClock } from '../support/clock';
import {
  openLink,
  performAction,
  pressControl,
  renderApp,
  renderSignedInApp,
  setIsOnline,
  syncApp,
  typeText,
  waitUntilIdle,
} from '../support/renderApp';
import { createTestPhone, type TestPhone } from '../support/testPhone';

installSchoolDayClock();

const PORTAL_URL = 'https://eduvulcan.pl/api/ap';

async function openFreshApp() {
  const phone = await createTestPhone();
  await renderApp(phone);
  return phone;
}

async function openProfile(login, phoneOptions = {}) {
  const { phone, profileId } = await renderSignedInApp(login, phoneOptions);
  await openLink(phone, { target: 'profile', profileId });
  return { phone, profileId };
}

async function submitSynergiaForm(phone: TestPhone, login: string, password = PASSWORD) {
  await typeText('Login', login);
  await typeText('Password', password);
  await pressControl(/^Sign in$/);
  await waitUntilIdle(phone);
}

async function submitKontoForm(phone: TestPhone) {
  await pressControl(/Konto LIBRUS/);
  await typeText('E-mail address', LIBRUS_LOGINS.konto.values.email);
  await typeText('Password', PASSWORD);
  await pressControl(/^Sign in$/);
  await waitUntilIdle(phone);
}

async function openPortal() {
  await pressControl(/eduVULCAN/);
  await pressControl('Continue to eduvulcan.pl');
  return screen.getByTestId(LOGIN_WEB_VIEW_TEST_ID).props;
}

const findHeader = (name: string) =>
  screen.findByRole('button', { name: new RegExp(`^Switch profile: ${name}`) });

describe('adding an account', () => {
  it('Acceptance 1: both students of a new account appear in the switcher', async () => {
    const phone = await openFreshApp();

    await submitKontoForm(phone);
    await pressControl('Add 2 profiles');
    await pressControl(/^Switch profile/);
    await waitUntilIdle(phone);

    expect(screen.getByRole('radio', { name: /Zofia Kowalska/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Jan Kowalski/ })).not.toBeChecked();
    expect(getProfiles(phone).map(({ lastSyncAt }) => lastSyncAt)).not.toContain(null);
  });

  it('Acceptance 2: a wrong password shows "Invalid login" and creates no profile', async () => {
    const phone = await openFreshApp();

    await pressControl(/LIBRUS Synergia/);
    await submitSynergiaForm(phone, '1234567', 'wrong password');

    expect(await screen.findByText('Invalid login')).toBeOnTheScreen();
    expect([...getProfiles(phone), ...getSecretKeys(phone)]).toEqual([]);
    const mutations = phone.services.queryClient.getMutationCache().getAll();
    expect(JSON.stringify(mutations.map(({ state }) => state))).not.toContain('wrong password');
  });

  it('tells an unsupported account from an unreachable system', async () => {
    const phone = await openFreshApp();
    await pressControl(/LIBRUS Synergia/);

    await submitSynergiaForm(phone, LIBRUS_LOGINS.staff.values.login);
    expect(await screen.findByText('Unsupported account type')).toBeOnTheScreen();

    await setIsOnline(phone, false);
    await submitSynergiaForm(phone, '1234567');
    expect(await screen.findByText('System unreachable')).toBeOnTheScreen();
  });

  it('submits once on a double tap, and opens Home for the only student', async () => {
    const { phone } = await renderSignedInApp(VULCAN_LOGINS.token);
    await pressControl(/^Switch profile/);
    await pressControl('Add profile');
    await pressControl(/LIBRUS Synergia/);
    await typeText('Login', '1234567 ');
    await typeText('Password', PASSWORD);

    const button = screen.getByRole('button', { name: /^Sign in$/ });
    await performAction(() => [1, 2].forEach(() => fireEvent.press(button)));

    expect(await findHeader('Zofia Kowalska')).toBeOnTheScreen();
    await waitUntilIdle(phone);
    expect(phone.journals.librus.counters.passwordSubmissions).toBe(1);
  });

  it('adds only the ticked students', async () => {
    const phone = await openFreshApp();
    await submitKontoForm(phone);

    await pressControl(/Zofia Kowalska/, 'checkbox');
    await pressControl('Add 1 profile');
    await findHeader('Jan Kowalski');
    await waitUntilIdle(phone);

    expect(getStudentNames(phone)).toEqual(['Jan Kowalski']);
  });

  it('reports a full phone and adds nothing', async () => {
    const phone = await openFreshApp();
    await pressControl(/LIBRUS Synergia/);
    phone.device.keyValueStorage.failWritesAfter(0);

    await submitSynergiaForm(phone, '1234567');

    expect(await screen.findByText(/^Couldn’t save to this phone\. Free up/)).toBeOnTheScreen();
    expect([...getAccounts(phone), ...getSecretKeys(phone)]).toEqual([]);
  });

  it('accepts the portal’s message only from its origin, and once', async () => {
    const phone = await openFreshApp();
    const { pageMessage } = phone.getLoginValues(VULCAN_LOGINS.twins);
    const { onMessage } = await openPortal();

    await performAction(() => onMessage(pageMessage, 'https://eduvulcan.pl.example.com/'));
    expect(phone.journals.network.requests).toEqual([]);

    await performAction(() => onMessage(pageMessage, PORTAL_URL));
    await screen.findByText('Choose students');
    await performAction(() => onMessage(pageMessage, PORTAL_URL));
    await waitUntilIdle(phone);
    expect(phone.journals.vulcan.getDevices()).toHaveLength(1);
  });

  it('unregisters the device when the user leaves the student selection', async () => {
    const phone = await openFreshApp();
    const { onMessage } = await openPortal();
    await performAction(() =>
      onMessage(phone.getLoginValues(VULCAN_LOGINS.twins).pageMessage, PORTAL_URL),
    );
    await screen.findByText('Choose students');

    await pressControl('Back');

    await waitFor(() => expect(phone.journals.vulcan.getDevices()).toEqual([]));
  });
});

describe('the switcher', () => {
  it('shows new items and expired logins', async () => {
    const phone = await createTestPhone();
    await phone.signIn(LIBRUS_LOGINS.konto);
    await phone.signIn(VULCAN_LOGINS.token);
    phone.journals.librus.getStudent('jan').addGrade({ subject: 'Matematyka', value: '5' });
    phone.journals.vulcan.getStudent('tymon').revokeAccess();
    await renderApp(phone);

    await pressControl(/^Switch profile/);
    expect(screen.getByRole('radio', { name: /Jan Kowalski/ })).toHaveTextContent(/1 new/);
    expect(screen.getByRole('radio', { name: /Tymon/ })).toHaveTextContent(/Sign in again/);
  });

  it('activates the tapped profile', async () => {
    const { phone } = await renderSignedInApp(LIBRUS_LOGINS.konto);

    await pressControl(/^Switch profile/);
    await pressControl(/Jan Kowalski/, 'radio');

    expect(await findHeader('Jan Kowalski')).toBeOnTheScreen();
    expect(phone.device.haptics.impactCount).toBe(1);
  });

  it('names the role when a child has a parent and a student profile', async () => {
    const phone = await createTestPhone();
    await phone.addAccount(LIBRUS_LOGINS.parent);
    await phone.addAccount(LIBRUS_LOGINS.student);
    await renderApp(phone);

    await pressControl(/^Switch profile/);

    expect(screen.getByRole('radio', { name: /Parent · 7B/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Student · 7B/ })).not.toBeChecked();
  });
});

describe('a profile', () => {
  it('syncs again after a re-login with the prefilled login', async () => {
    const { phone } = await renderSignedInApp(LIBRUS_LOGINS.parent);
    phone.journals.librus.getStudent('zofia').revokeAccess();
    await syncApp(phone);

    await pressControl('Sign in again');
    await screen.findByDisplayValue('1234567');
    await typeText('Password', CHANGED_PASSWORD);
    await pressControl(/^Sign in$/);

    await findHeader('Zofia Kowalska');
    await waitUntilIdle(phone);
    expect(screen.queryByRole('button', { name: 'Sign in again' })).toBeNull();
  });

  it('is not overwritten by a re-login in another role, which can be added', async () => {
    const { phone, profileId } = await openProfile(LIBRUS_LOGINS.parent);
    const profile = phone.getProfile(profileId);
    await pressControl('Sign in again');

    await submitSynergiaForm(phone, LIBRUS_LOGINS.student.values.login);
    await pressControl('Add as another account');
    await findHeader('Zofia Kowalska, Student');
    await waitUntilIdle(phone);

    expect(phone.getProfile(profileId)).toEqual(profile);
    expect(getAccounts(phone)).toHaveLength(2);
  });

  it('is removed with its shares after a confirmation, and Add account opens', async () => {
    const cloudServer = createFakeCloudServer();
    const { phone, profileId } = await openProfile(LIBRUS_LOGINS.student, {
      cloud: cloudServer.createBackend(),
    });
    const { classKey, className } = phone.getProfile(profileId);
    const content = {
      type: 'quiz',
      date: '2027-01-15',
      slot: null,
      subject: null,
      topic: 'Ułamki',
      notes: null,
    };
    const share = { classKey, className, authorName: 'Zofia K.' };
    await performAction(() =>
      phone.services.events.saveEvent({ ...content, id: 'quiz-1', profileId, share }),
    );
    await waitFor(() => expect(cloudServer.getEvents(classKey)).toHaveLength(1));

    await pressControl('Remove profile');
    await pressControl('Also delete 1 event shared with the class', 'checkbox');
    await pressControl(/^Remove$/);
    await screen.findByText('Profile removed');

    expect(await screen.findByText('Choose your e-journal')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
    await waitFor(() => expect(cloudServer.getEvents(classKey)).toEqual([]));
    await waitUntilIdle(phone);
  });

  it('gets a sibling without another login', async () => {
    const { phone } = await openProfile(LIBRUS_LOGINS.konto);
    await performAction(() => phone.services.accounts.removeProfile(getProfiles(phone)[1].id));

    await pressControl('Add a sibling');
    await pressControl('Add 1 profile');

    expect(await findHeader('Jan Kowalski')).toBeOnTheScreen();
    await waitUntilIdle(phone);
  });

  it('refuses an invalid register number and saves a valid one', async () => {
    const { phone, profileId } = await openProfile(VULCAN_LOGINS.token);
    await pressControl(/Register number/);

    await typeText('Register number', '0');
    await pressControl('Save');
    expect(screen.getByText('Enter a whole number from 1 to 99.')).toBeOnTheScreen();

    await typeText('Register number', ' 17');
    await pressControl('Save');
    await waitUntilIdle(phone);
    expect(phone.getProfile(profileId).manualRegisterNumber).toBe(17);
  });

  it('copies its connection report', async () => {
    const { phone } = await openProfile(LIBRUS_LOGINS.parent);

    await pressControl('Connection report');
    await pressControl('Copy report');

    expect(await screen.findByText('Report copied')).toBeOnTheScreen();
    expect(phone.device.clipboard.text).toContain('grades: loaded');
  });
});
