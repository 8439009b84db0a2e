import { CHANGED_PASSWORD, LIBRUS_LOGINS, PASSWORD } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import {
  getAccounts,
  getProfiles,
  getSecretKeys,
  getStudentNames,
  startSignIn,
} from '../../../test/support/accounts';
import { installSchoolDayClock } from '../../../test/support/clock';
import { createTestPhone, type TestPhone } from '../../../test/support/testPhone';
import { waitUntil } from '../../../test/support/waitUntil';
import { StorageWriteError } from '../../store/persistence/storageFormat';

installSchoolDayClock();

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const getThumbprints = () => phone.journals.vulcan.getDevices().map(({ thumbprint }) => thumbprint);

function createSynergiaLogin(login: string, password = PASSWORD) {
  return { ...LIBRUS_LOGINS.parent, values: { login, password } };
}

describe('a first sign-in', () => {
  it('stores nothing until the students are chosen', async () => {
    await startSignIn(phone, LIBRUS_LOGINS.konto);

    expect([...getAccounts(phone), ...getSecretKeys(phone)]).toEqual([]);
  });

  it('creates the profile of a preschool login', async () => {
    const [profileId] = await phone.signIn(LIBRUS_LOGINS.preschool);

    expect(phone.getProfile(profileId).features).not.toContain('grades');
    expect(phone.getRecords(profileId, 'inbox')).not.toEqual([]);
  });

  it('routes an e-mail address in the login field to Konto LIBRUS', async () => {
    await phone.addAccount(createSynergiaLogin('Kowalscy@example.com '));

    expect(getAccounts(phone)).toMatchObject([{ loginMethodId: 'librusKonto' }]);
  });

  it('keeps the parent and the student profile of one child apart', async () => {
    await phone.addAccount(LIBRUS_LOGINS.parent);
    await phone.addAccount(LIBRUS_LOGINS.student);

    expect(getProfiles(phone).map(({ role }) => role)).toEqual(['parent', 'student']);
  });

  it('does not merge students of two systems that have the same studentKey', async () => {
    const [librusId] = await phone.addAccount(LIBRUS_LOGINS.parent);
    const pending = await startSignIn(phone, VULCAN_LOGINS.token);
    const { studentKey } = phone.getProfile(librusId);

    await phone.services.accounts.addProfiles(pending, [{ ...pending.students[0], studentKey }]);

    expect(getStudentNames(phone)).toEqual(['Zofia Kowalska', 'Tymon Wrona']);
  });

  it('keeps the password out of the store and the key-value storage', async () => {
    await phone.signIn(LIBRUS_LOGINS.konto);

    const storedValues = [...phone.device.keyValueStorage.values.values()];
    expect(JSON.stringify([phone.store.getState(), storedValues])).not.toContain(PASSWORD);
  });
});

describe('another sign-in', () => {
  it('adds a second child to the same account without a duplicate', async () => {
    const pending = await startSignIn(phone, LIBRUS_LOGINS.konto);
    await phone.services.accounts.addProfiles(pending, pending.students.slice(0, 1));

    await phone.addAccount(LIBRUS_LOGINS.konto);

    expect(getAccounts(phone)).toHaveLength(1);
    expect(getStudentNames(phone)).toEqual(['Zofia Kowalska', 'Jan Kowalski']);
  });

  it('recognises a login typed with a trailing space', async () => {
    const profileIds = await phone.addAccount(LIBRUS_LOGINS.parent);

    expect(await phone.addAccount(createSynergiaLogin('1234567 '))).toEqual(profileIds);
  });

  it('keeps the unticked profile, its data and its classKey', async () => {
    const [, secondId] = await phone.signIn(VULCAN_LOGINS.paidParent);
    const { classKey } = phone.getProfile(secondId);
    const grades = phone.getRecords(secondId, 'grades');
    const pending = await startSignIn(phone, VULCAN_LOGINS.paidParent);

    await phone.services.accounts.addProfiles(pending, pending.students.slice(0, 1));

    expect(classKey).not.toBeNull();
    expect(phone.getProfile(secondId)).toMatchObject({ classKey, isEnrolled: true });
    expect(phone.getRecords(secondId, 'grades')).toBe(grades);
  });

  it('unregisters the old VULCAN key and keeps the new one', async () => {
    await phone.addAccount(VULCAN_LOGINS.student);
    const [oldThumbprint] = getThumbprints();

    await phone.addAccount(VULCAN_LOGINS.student);
    await waitUntil(() => expect(getThumbprints()).not.toContain(oldThumbprint));
    await phone.syncProfiles();

    expect(getThumbprints()).toHaveLength(1);
    expect(getProfiles(phone)[0].lastSyncAt).toBe(Date.now());
  });

  it('does not end the new LIBRUS session', async () => {
    await phone.signIn(LIBRUS_LOGINS.parent);

    await phone.addAccount(LIBRUS_LOGINS.parent);
    await waitUntil(() =>
      expect(phone.journals.network.requests.some(({ url }) => /wyloguj/.test(url))).toBe(true),
    );
    await phone.syncProfiles();

    expect(phone.journals.librus.counters.passwordSubmissions).toBe(2);
  });

  it('moves a profile to the other LIBRUS flow and deletes the old credentials', async () => {
    const [profileId] = await phone.signIn(LIBRUS_LOGINS.parent);

    expect(await phone.addAccount(LIBRUS_LOGINS.konto)).toContain(profileId);

    const [account, ...otherAccounts] = getAccounts(phone);
    expect(otherAccounts).toEqual([]);
    expect(phone.getProfile(profileId).accountId).toBe(account.id);
    expect(getSecretKeys(phone).filter((key) => !key.includes(account.id))).toEqual([]);
  });

  it('syncs a profile that moved to the other flow during its own sync', async () => {
    const [profileId] = await phone.addAccount(LIBRUS_LOGINS.parent);
    const pending = await startSignIn(phone, LIBRUS_LOGINS.konto);
    phone.journals.network.latencyMs = 10;
    const runningSync = phone.syncProfiles();

    await phone.services.accounts.addProfiles(pending, pending.students);
    await runningSync;
    phone.journals.librus.getStudent('zofia').addGrade({ subject: 'Matematyka', value: '6-' });
    await phone.syncProfiles();

    expect(phone.getRecords(profileId, 'grades').map(({ value }) => value)).toContain('6-');
  });

  it('stops syncing a child whom the account no longer lists', async () => {
    const [, janId] = await phone.addAccount(LIBRUS_LOGINS.konto);
    phone.journals.librus.getStudent('jan').endEnrolment();

    await phone.addAccount(LIBRUS_LOGINS.konto);

    expect(phone.getProfile(janId).isEnrolled).toBe(false);
  });
});

describe('a re-login', () => {
  it.each([
    ['another student', LIBRUS_LOGINS.yearOne],
    ['another role', LIBRUS_LOGINS.student],
  ])('finds no student of the account in the login of %s', async (_name, login) => {
    await phone.addAccount(LIBRUS_LOGINS.parent);
    const pending = await startSignIn(phone, login);

    expect(phone.services.accounts.findAccountStudents(pending, getAccounts(phone)[0].id)).toEqual(
      [],
    );
  });

  it('makes the account sync again after a password change', async () => {
    await phone.signIn(LIBRUS_LOGINS.parent);
    phone.journals.librus.getStudent('zofia').revokeAccess();
    await phone.syncProfiles();
    expect(getAccounts(phone)[0].status).toBe('needsRelogin');

    await phone.signIn(createSynergiaLogin('1234567', CHANGED_PASSWORD));

    expect(getAccounts(phone)).toMatchObject([{ status: 'active' }]);
  });

  it('prefills the login and never the password', async () => {
    await phone.addAccount(LIBRUS_LOGINS.parent);
    const { accounts } = phone.services;
    const { fields } = accounts.getLoginMethod('librusSynergia');

    const values = await accounts.loadUnmaskedValues(getAccounts(phone)[0].id, fields);

    expect(values).toEqual({ login: '1234567' });
  });
});

describe('a discarded sign-in', () => {
  it('unregisters its device', async () => {
    await phone.services.accounts.discardSignIn(await startSignIn(phone, VULCAN_LOGINS.twins));

    expect(getThumbprints()).toEqual([]);
  });

  it('keeps its device when it is being stored', async () => {
    const { accounts } = phone.services;
    const pending = await startSignIn(phone, VULCAN_LOGINS.twins);

    await Promise.all([
      accounts.addProfiles(pending, pending.students),
      accounts.discardSignIn(pending),
    ]);

    expect(getThumbprints()).toHaveLength(1);
  });
});

describe('a failed write', () => {
  it('of the credentials adds no account', async () => {
    phone.device.secureStorage.shouldFailWrites = true;

    await expect(phone.addAccount(LIBRUS_LOGINS.konto)).rejects.toThrow(StorageWriteError);

    expect(getAccounts(phone)).toEqual([]);
  });

  it('of the profiles leaves no account or secret, also after storage recovers', async () => {
    phone.device.keyValueStorage.failWritesAfter(0);

    await expect(phone.addAccount(LIBRUS_LOGINS.konto)).rejects.toThrow(StorageWriteError);
    phone.device.keyValueStorage.restoreWrites();
    await phone.services.persistence.saveAll();

    expect(getSecretKeys(phone)).toEqual([]);
    expect((await phone.restart()).store.getState().accounts).toMatchObject({
      accounts: [],
      profiles: [],
      activeProfileId: null,
    });
  });

  it('leaves a profile that was to move on its old account', async () => {
    await phone.signIn(LIBRUS_LOGINS.parent);
    const previousState = phone.store.getState().accounts;
    const previousKeys = getSecretKeys(phone);
    phone.device.keyValueStorage.failWritesAfter(0);

    await expect(phone.addAccount(LIBRUS_LOGINS.konto)).rejects.toThrow(StorageWriteError);

    expect(phone.store.getState().accounts).toEqual(previousState);
    expect(getSecretKeys(phone)).toEqual(previousKeys);
  });
});
