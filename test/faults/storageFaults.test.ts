import { randomUUID } from 'node:crypto';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { selectSyncProblem } from '../../src/store/accounts/accountSelectors';
import { selectChanges } from '../../src/store/changes/changeSelectors';
import { selectMessageBody } from '../../src/store/messages/messageSelectors';
import { StorageWriteError } from '../../src/store/persistence/storageFormat';
import { getAccounts, getSecretKeys } from '../support/accounts';
import { JOURNAL_SYSTEMS } from '../support/journalSystems';
import { createTestPhone, openPhone } from '../support/testPhone';
import { installFakeTimers, runTimersUntilSettled } from './fakeTimers';
import { copyStoredState, restoreDevice } from './storedState';
import { saveDraft, saveEvent } from './userActions';

const REPORTED_RESOURCES = ['lessons', 'grades', 'tests', 'homework', 'attendance', 'inbox'];

installFakeTimers();

describe.each(JOURNAL_SYSTEMS)('on $name', ({ login, getStudent }) => {
  let journals, storedState, profileId, cachedJournal, device;

  const startApp = () => openPhone(device, journals);
  const getBanner = (phone) => selectSyncProblem(phone.store.getState(), profileId);
  const syncProfile = (phone) => phone.services.refresh.refreshProfiles([profileId]);

  beforeAll(async () => {
    const phone = await createTestPhone();
    journals = phone.journals;
    getStudent(journals).addGrade({ subject: 'Matematyka', value: '5' });
    [profileId] = await phone.signIn(login);
    await saveEvent(phone, profileId, { id: randomUUID(), topic: 'Mapa', isShared: false });
    await saveDraft(phone, profileId, 'Dzień dobry');
    storedState = copyStoredState(phone.device);
    cachedJournal = phone.store.getState().journal[profileId];
  });

  beforeEach(() => {
    device = restoreDevice(storedState, journals);
  });

  it.each([...REPORTED_RESOURCES, 'lookups', 'scopes'])(
    'syncs unreadable %s again without a notification',
    async (name) => {
      for (const [key, value] of device.keyValueStorage.values) {
        if (key.includes(`:${name}:`)) device.keyValueStorage.values.set(key, value.slice(0, -5));
      }
      const phone = await startApp();

      await syncProfile(phone);

      const restartedPhone = await phone.restart();
      for (const resource of REPORTED_RESOURCES) {
        expect(new Set(restartedPhone.getRecords(profileId, resource))).toEqual(
          new Set(cachedJournal[resource]),
        );
      }
      expect(selectChanges(phone.store.getState())).toEqual([]);
      expect(device.notifications.scheduled).toEqual([]);
    },
  );

  it('loads an unreadable message body again when the message is opened', async () => {
    const phone = await startApp();
    const { id } = cachedJournal.inbox.find(({ isRead }) => isRead);
    await phone.services.messages.openMessage(profileId, id);
    const body = selectMessageBody(phone.store.getState(), profileId, id);
    device.keyValueStorage.values.set(`journal.v1:${profileId}:messageBodies:${id}`, '[{"id":');
    const restartedPhone = await phone.restart();
    expect(selectMessageBody(restartedPhone.store.getState(), profileId, id)).toBeUndefined();

    await restartedPhone.services.messages.openMessage(profileId, id);

    expect(selectMessageBody(restartedPhone.store.getState(), profileId, id)).toEqual(body);
  });

  it('deletes no cache value after a read that fails once', async () => {
    const { multiGet } = device.keyValueStorage;
    const spy = jest.spyOn(device.keyValueStorage, 'multiGet').mockImplementation(async (keys) => {
      if (keys.some((key) => key.includes(':grades:'))) throw new Error('The database is locked');
      return multiGet(keys);
    });
    const phone = await startApp();
    spy.mockRestore();

    await phone.services.persistence.saveAll();

    expect((await phone.restart()).getRecords(profileId, 'grades')).toEqual(cachedJournal.grades);
  });

  it('overwrites nothing after a failed read of user data, and opens on a retry', async () => {
    const spy = jest.spyOn(device.keyValueStorage, 'multiGet');
    spy.mockRejectedValueOnce(new Error('The database is locked'));
    await expect(startApp()).rejects.toThrow('The database is locked');
    await jest.runOnlyPendingTimersAsync();
    expect(copyStoredState(device)).toEqual(storedState);

    const { ownEvents, drafts } = (await startApp()).store.getState();

    expect([ownEvents.events.length, drafts.items.length]).toEqual([1, 1]);
  });

  it('asks for a login, once and without a request, when the credentials are missing', async () => {
    device.secureStorage.values.clear();
    const phone = await startApp();
    journals.network.requests.length = 0;

    await phone.syncProfiles();
    await (await phone.restart()).syncProfiles();

    expect(getBanner(phone)).toBe('needsRelogin');
    expect(journals.network.requests).toEqual([]);
    expect(device.notifications.scheduled).toMatchObject([{ type: 'account' }]);
  });

  it('keeps the login while secure storage is temporarily unreadable', async () => {
    device.secureStorage.shouldFailReads = true;
    const phone = await startApp();
    await syncProfile(phone);
    expect(getAccounts(phone)).toMatchObject([{ status: 'active' }]);

    device.secureStorage.shouldFailReads = false;
    await syncProfile(phone);

    expect(getBanner(phone)).toBeNull();
  });
});

describe('credentials that the system can no longer decrypt', () => {
  let phone, profileId;

  beforeEach(async () => {
    phone = await createTestPhone();
    [profileId] = await phone.addAccount(LIBRUS_LOGINS.empty);
    const { values, getItem } = phone.device.secureStorage;
    for (const key of values.keys()) values.set(key, 'undecryptable');
    jest.spyOn(phone.device.secureStorage, 'getItem').mockImplementation(async (key) => {
      if (values.get(key) === 'undecryptable') throw new Error('Could not decrypt the value');
      return getItem(key);
    });
  });

  it('are replaced by a new login', async () => {
    await phone.signIn(LIBRUS_LOGINS.empty);

    expect(phone.getProfile(profileId).lastSyncAt).toBe(Date.now());
  });

  it('are deleted with the profile', async () => {
    await phone.services.accounts.removeProfile(profileId);

    expect(getSecretKeys(phone)).toEqual([]);
  });
});

describe('full storage', () => {
  let phone, profileId;

  const hasWriteFailure = () => phone.store.getState().status.hasWriteFailure;

  beforeEach(async () => {
    phone = await createTestPhone();
    [profileId] = await phone.addAccount(LIBRUS_LOGINS.parent);
    phone.device.keyValueStorage.failWritesAfter(0);
  });

  it('shows the synced data with a warning, and stores it once there is space', async () => {
    await phone.syncProfiles();
    const lessons = phone.getRecords(profileId, 'lessons');
    expect(lessons).not.toEqual([]);
    expect(hasWriteFailure()).toBe(true);

    phone.device.keyValueStorage.restoreWrites();
    await phone.syncProfiles();

    expect(hasWriteFailure()).toBe(false);
    expect((await phone.restart()).getRecords(profileId, 'lessons')).toEqual(lessons);
  });

  it('stops warning once a draft has been stored', async () => {
    await expect(saveDraft(phone, profileId, 'Dzień')).rejects.toThrow(StorageWriteError);
    expect(hasWriteFailure()).toBe(true);

    phone.device.keyValueStorage.restoreWrites();
    await saveDraft(phone, profileId, 'Dzień dobry');

    expect(hasWriteFailure()).toBe(false);
  });
});

describe.each(JOURNAL_SYSTEMS.slice(1))('during the first sync of $name siblings', ({ login }) => {
  const LATENCY_MS = 100;
  const ROUND_TRIP_COUNTS = [0, 2];
  let expectedGrades;

  /** Runs `action` after that many round trips, and returns the phone after a restart. */
  async function interruptSync(roundTripCount, action) {
    const phone = await createTestPhone();
    const profileIds = await phone.addAccount(login);
    phone.journals.network.latencyMs = LATENCY_MS;
    const sync = phone.syncProfiles();
    await jest.advanceTimersByTimeAsync(roundTripCount * LATENCY_MS);
    await action(phone.services.accounts, profileIds);
    await runTimersUntilSettled(sync);

    const restartedPhone = await phone.restart();
    await Promise.all(profileIds.map(restartedPhone.services.persistence.loadJournal));
    const grades = profileIds.map((profileId) => restartedPhone.getRecords(profileId, 'grades'));
    return { phone, restartedPhone, profileIds, grades };
  }

  beforeAll(async () => {
    ({ grades: expectedGrades } = await interruptSync(0, () => undefined));
  });

  it.each(ROUND_TRIP_COUNTS)('a removal after %i round trips leaves no data', async (count) => {
    const { phone, profileIds, grades } = await interruptSync(count, (accounts, [firstId]) =>
      accounts.removeProfile(firstId),
    );

    const remainingData = [phone.store.getState(), copyStoredState(phone.device)];
    expect(JSON.stringify(remainingData)).not.toContain(profileIds[0]);
    expect(grades).toEqual([[], expectedGrades[1]]);
  });

  it('a switch leaves each child their own records', async () => {
    const { restartedPhone, profileIds, grades } = await interruptSync(1, (accounts, ids) =>
      accounts.activateProfile(ids[1]),
    );

    expect(restartedPhone.store.getState().accounts.activeProfileId).toBe(profileIds[1]);
    expect(grades).toEqual(expectedGrades);
    expect(grades[0]).not.toEqual(grades[1]);
  });
});
