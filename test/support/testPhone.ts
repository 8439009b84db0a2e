import type { TestLogin } from '../../dev/journals/fakeJournal';
import { createFakeJournals, type FakeJournals } from '../../dev/journals/fakeJournals';
import type { Profile } from '../../src/domain/model';
import type { CollectionName } from '../../src/domain/sync/collections';
import type { CloudBackend } from '../../src/platform/cloud/cloudBackend';
import { openServices } from '../../src/services/createServices';
import { selectProfile } from '../../src/store/accounts/accountSelectors';
import { selectCollection } from '../../src/store/journal/journalSelectors';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';

export interface TestPhoneOptions {
  journals?: FakeJournals;
  cloud?: CloudBackend | null;
  languageCodes?: string[];
}

export interface TestPhone extends Awaited<ReturnType<typeof startPhone>> {
  /** Starts a new process from what is stored now. The old one no longer reaches that storage. */
  restart(): Promise<TestPhone>;
}

async function startPhone(device: FakeDevice, journals: FakeJournals) {
  const services = await openServices(device);
  const { store } = services;

  function getProfile(profileId: string): Profile {
    const profile = selectProfile(store.getState(), profileId);
    if (!profile) throw new Error(`No profile has the id ${profileId}`);
    return profile;
  }

  /** What the Add account screen submits for `login`. */
  function getLoginValues(login: TestLogin) {
    const isWebLogin = login.loginMethodId === 'eduVulcan';
    return isWebLogin ? { pageMessage: journals.vulcan.createPageMessage(login) } : login.values;
  }

  /** Adds a profile for every enrolled student of `login`, without a sync. Returns their ids. */
  async function addAccount(login: TestLogin): Promise<[string, ...string[]]> {
    const pending = await services.accounts.signIn(login.loginMethodId, getLoginValues(login));
    const students = pending.students.filter(({ isEnrolled }) => isEnrolled);
    return (await services.accounts.addProfiles(pending, students)) as [string, ...string[]];
  }

  /** Like `addAccount`, followed by the first sync. */
  async function signIn(login: TestLogin): Promise<[string, ...string[]]> {
    const profileIds = await addAccount(login);
    await services.refresh.refreshProfiles(profileIds);
    return profileIds;
  }

  return {
    device,
    journals,
    services,
    store,
    getProfile,
    getLoginValues,
    addAccount,
    signIn,
    syncProfiles: () => services.refresh.refreshAllProfiles(),
    getRecords: <Name extends CollectionName>(profileId: string, name: Name) =>
      selectCollection(store.getState(), profileId, name),
  };
}

/** Starts the app on `device`, from whatever it has stored. */
export async function openPhone(device: FakeDevice, journals: FakeJournals): Promise<TestPhone> {
  return {
    ...(await startPhone(device, journals)),
    restart() {
      const keyValueStorage = createFakeKeyValueStorage(device.keyValueStorage.values);
      return openPhone({ ...device, keyValueStorage }, journals);
    },
  };
}

/** The real store, services and adapters, on a fake device that reaches the fake journals. */
export function createTestPhone({
  journals = createFakeJournals(),
  ...deviceOptions
}: TestPhoneOptions = {}): Promise<TestPhone> {
  return openPhone(createFakeDevice({ journals, ...deviceOptions }), journals);
}
