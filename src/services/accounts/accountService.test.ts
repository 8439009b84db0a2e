import { millisecondsInHour } from 'date-fns/constants';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import {
  getAccounts,
  getProfiles,
  getSecretKeys,
  getStudentNames,
} from '../../../test/support/accounts';
import { advanceClock, installSchoolDayClock } from '../../../test/support/clock';
import { pauseRequests } from '../../../test/support/network';
import { createTestPhone, type TestPhone } from '../../../test/support/testPhone';
import { waitUntil } from '../../../test/support/waitUntil';
import { getAttachmentPath } from '../../domain/attachmentPath';
import { selectRegisterNumber, selectSyncProblem } from '../../store/accounts/accountSelectors';

installSchoolDayClock();

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const getStoredText = () => JSON.stringify([...phone.device.keyValueStorage.values]);

describe('removing a profile', () => {
  it('deletes its cache and files, and keeps those of its sibling', async () => {
    const [zofiaId, janId] = await phone.signIn(LIBRUS_LOGINS.konto);
    const paths = [zofiaId, janId].map((id) => getAttachmentPath(id, { id: '1', name: 'a.pdf' }));
    for (const path of paths) await phone.device.files.writeFile(path, Uint8Array.of(1));

    await phone.services.accounts.removeProfile(zofiaId);

    expect(getStoredText()).not.toContain(zofiaId);
    expect([...phone.device.files.bytesByPath.keys()]).toEqual([paths[1]]);
    expect((await phone.restart()).getRecords(janId, 'grades')).not.toEqual([]);
  });

  it('keeps the credentials while the account has another profile', async () => {
    const [zofiaId, janId] = await phone.addAccount(LIBRUS_LOGINS.konto);

    await phone.services.accounts.removeProfile(zofiaId);
    const restartedPhone = await phone.restart();
    await restartedPhone.syncProfiles();

    expect(restartedPhone.getProfile(janId).lastSyncAt).toBe(Date.now());
  });

  it('deletes the credentials and the device registration with the last profile', async () => {
    const profileIds = await phone.signIn(VULCAN_LOGINS.paidParent);

    await Promise.all(profileIds.map((id) => phone.services.accounts.removeProfile(id)));
    await waitUntil(() => expect(phone.journals.vulcan.getDevices()).toEqual([]));

    expect([...getAccounts(phone), ...getSecretKeys(phone)]).toEqual([]);
  });

  it('does not wait for the journal', async () => {
    const [profileId] = await phone.addAccount(VULCAN_LOGINS.student);
    const resumeRequests = pauseRequests(phone);

    await phone.services.accounts.removeProfile(profileId);

    expect(phone.journals.vulcan.getDevices()).toHaveLength(1);
    resumeRequests();
    await waitUntil(() => expect(phone.journals.vulcan.getDevices()).toEqual([]));
  });

  it('deletes the profile and its credentials offline', async () => {
    const [profileId] = await phone.addAccount(VULCAN_LOGINS.student);
    phone.device.connectivity.setIsOnline(false);

    await phone.services.accounts.removeProfile(profileId);

    expect([...getProfiles(phone), ...getSecretKeys(phone)]).toEqual([]);
  });

  it('unlinks the browsers only with the very last profile', async () => {
    const unlinkAllBrowsers = jest.spyOn(phone.services.computerLinks, 'unlinkAllBrowsers');
    const [firstId] = await phone.addAccount(LIBRUS_LOGINS.parent);
    const [secondId] = await phone.addAccount(LIBRUS_LOGINS.classmate);

    await phone.services.accounts.removeProfile(firstId);
    expect(unlinkAllBrowsers).not.toHaveBeenCalled();
    await phone.services.accounts.removeProfile(secondId);

    expect(unlinkAllBrowsers).toHaveBeenCalledTimes(1);
  });

  it('leaves no data or secret when its sync is running', async () => {
    const [profileId] = await phone.addAccount(LIBRUS_LOGINS.parent);
    phone.journals.librus.expireSessions('gateway', 'web', 'messages');
    phone.journals.network.latencyMs = 5;
    phone.journals.network.requests.length = 0;
    const runningSync = phone.syncProfiles();
    await waitUntil(() => expect(phone.journals.network.requests).not.toEqual([]), 1);

    await phone.services.accounts.removeProfile(profileId);
    await runningSync;
    await phone.services.persistence.saveAll();

    expect(JSON.stringify(phone.store.getState()) + getStoredText()).not.toContain(profileId);
    expect(getSecretKeys(phone)).toEqual([]);
  });

  it('keeps the profile when its credentials cannot be deleted', async () => {
    const [profileId] = await phone.addAccount(LIBRUS_LOGINS.parent);
    phone.device.secureStorage.shouldFailWrites = true;

    await expect(phone.services.accounts.removeProfile(profileId)).rejects.toThrow();

    expect(getStudentNames(phone)).toEqual(['Zofia Kowalska']);
  });
});

describe('a login that no longer works', () => {
  it('is submitted once over ten syncs of two profiles', async () => {
    await phone.signIn(LIBRUS_LOGINS.konto);
    phone.journals.librus.setPassword(LIBRUS_LOGINS.konto.values.email, 'Changed1');
    phone.journals.librus.expireSessions('portal', 'bearer', 'web', 'messages');

    for (let syncCount = 0; syncCount < 10; syncCount += 1) {
      advanceClock(millisecondsInHour);
      phone = await phone.restart();
      await phone.services.refresh.refreshDueProfiles();
    }

    expect(phone.journals.librus.counters.rejectedLogins).toBe(1);
    expect(getAccounts(phone)).toMatchObject([{ status: 'needsRelogin' }]);
  });

  it('asks for a login when the credentials are missing', async () => {
    const [profileId] = await phone.signIn(LIBRUS_LOGINS.parent);
    phone.device.secureStorage.values.clear();
    phone = await phone.restart();

    await phone.syncProfiles();

    expect(selectSyncProblem(phone.store.getState(), profileId)).toBe('needsRelogin');
    expect(phone.getRecords(profileId, 'grades')).not.toEqual([]);
  });
});

describe('a profile that stopped syncing', () => {
  it('stays readable without requests or a banner', async () => {
    const [profileId] = await phone.signIn(LIBRUS_LOGINS.parent);
    phone.journals.librus.getStudent('zofia').endEnrolment();
    await phone.syncProfiles();

    await phone.services.accounts.stopSyncing(profileId);
    phone = await phone.restart();
    phone.journals.network.requests.length = 0;
    await phone.syncProfiles();

    expect(phone.journals.network.requests).toEqual([]);
    expect(selectSyncProblem(phone.store.getState(), profileId)).toBeNull();
    expect(phone.getRecords(profileId, 'grades')).not.toEqual([]);
  });

  it('is not resumed by a sync that was running', async () => {
    const [profileId] = await phone.addAccount(LIBRUS_LOGINS.parent);

    await Promise.all([phone.syncProfiles(), phone.services.accounts.stopSyncing(profileId)]);

    expect(phone.getProfile(profileId).isEnrolled).toBe(false);
  });

  it('is resumed by a re-login', async () => {
    const [profileId] = await phone.addAccount(LIBRUS_LOGINS.parent);
    await phone.services.accounts.stopSyncing(profileId);

    await phone.signIn(LIBRUS_LOGINS.parent);

    expect(phone.getProfile(profileId)).toMatchObject({ isEnrolled: true, lastSyncAt: Date.now() });
  });
});

describe('siblings', () => {
  it.each([
    ['Konto LIBRUS', LIBRUS_LOGINS.konto],
    ['eduVULCAN', VULCAN_LOGINS.paidParent],
  ])('are added and synced without a new login on %s', async (_name, login) => {
    const { accounts } = phone.services;
    const [, removedId] = await phone.addAccount(login);
    const expectedNames = getStudentNames(phone);
    await accounts.removeProfile(removedId);
    const accountId = getAccounts(phone)[0].id;

    const [siblingId] = await accounts.addSiblings(
      accountId,
      await accounts.fetchSiblings(accountId),
    );
    await phone.syncProfiles();

    expect(getStudentNames(phone)).toEqual(expectedNames);
    expect(phone.getRecords(siblingId, 'grades')).not.toEqual([]);
  });

  it('do not include a graduate', async () => {
    await phone.addAccount(VULCAN_LOGINS.freeParent);

    expect(await phone.services.accounts.fetchSiblings(getAccounts(phone)[0].id)).toEqual([]);
  });
});

it('keeps an entered register number across a sync and a restart', async () => {
  const [profileId] = await phone.addAccount(VULCAN_LOGINS.token);

  await phone.services.accounts.saveRegisterNumber(profileId, 17);
  await phone.syncProfiles();

  expect(selectRegisterNumber((await phone.restart()).store.getState(), profileId)).toBe(17);
});
