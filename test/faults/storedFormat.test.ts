import { uniq } from 'es-toolkit';

import { createFakeJournals } from '../../dev/journals/fakeJournals';
import { COLLECTION_NAMES } from '../../src/domain/sync/collections';
import { createCredentialVault } from '../../src/services/accounts/credentialVault';
import { STORAGE_FORMAT_VERSION } from '../../src/store/persistence/storageFormat';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { getAccounts, getProfiles } from '../support/accounts';
import { createTestPhone, openPhone } from '../support/testPhone';
import { installFakeTimers } from './fakeTimers';
import format1 from './fixtures/format1.json';
import { performFullRun } from './fullRun';
import { getStoredShape, parseEntry } from './storedShape';
import { copyStoredState, restoreDevice } from './storedState';

const FIXTURE = {
  keyValueEntries: Object.entries(format1.keyValueStorage),
  secureEntries: Object.entries(format1.secureStorage),
};
const SLICE_ENTRIES = FIXTURE.keyValueEntries.filter(([key]) => key.startsWith('slice:'));

async function openFixture() {
  const journals = createFakeJournals();
  const phone = await openPhone(restoreDevice(FIXTURE, journals), journals);
  await Promise.all(getProfiles(phone).map(({ id }) => phone.services.persistence.loadJournal(id)));
  return phone;
}

async function loadSecretNames(phone) {
  const vault = createCredentialVault(phone.device.secureStorage);
  const secrets = await Promise.all(getAccounts(phone).map(({ id }) => vault.loadSecrets(id)));
  return secrets.map((values) => Object.keys(values).sort());
}

installFakeTimers();

describe('the fixture of format 1', () => {
  let phone;

  beforeAll(async () => {
    phone = await openFixture();
  });

  it('opens with every slice', () => {
    const persistedSlices = Object.entries(phone.store.getState())
      .filter(([, slice]) => '_persist' in slice)
      .map(([name, slice]) => [`slice:${name}`, slice]);

    expect(Object.fromEntries(persistedSlices)).toEqual(
      Object.fromEntries(SLICE_ENTRIES.map((entry) => [entry[0], parseEntry(entry)])),
    );
  });

  it.each(COLLECTION_NAMES)('opens with its %s', (name) => {
    const storedRecords = FIXTURE.keyValueEntries
      .filter(([key]) => key.split(':')[2] === name)
      .flatMap(parseEntry);

    const records = getProfiles(phone).flatMap(({ id }) => phone.getRecords(id, name));

    expect(storedRecords).not.toEqual([]);
    expect(new Set(records)).toEqual(new Set(storedRecords));
  });

  it('is not changed by opening', async () => {
    await phone.services.persistence.saveAll();

    expect(copyStoredState(phone.device)).toEqual(FIXTURE);
  });

  it('has credentials that every adapter can use', async () => {
    const syncedPhone = await openFixture();

    await syncedPhone.syncProfiles();

    const librusAccounts = getAccounts(syncedPhone).filter(
      ({ systemType }) => systemType === 'librus',
    );
    const librusProfiles = getProfiles(syncedPhone).filter(({ accountId }) =>
      librusAccounts.some(({ id }) => id === accountId),
    );
    expect(uniq(librusAccounts.map(({ status }) => status))).toEqual(['active']);
    expect(uniq(librusProfiles.map(({ lastFailureKind }) => lastFailureKind))).toEqual([null]);
    // The new fake VULCAN has no registrations, so only the signing of requests can be checked.
    const keyIds = syncedPhone.journals.network.requests.flatMap(
      ({ headers }) => /keyId="(\w+)"/.exec(headers.signature)?.[1] ?? [],
    );
    expect(uniq(keyIds)).toHaveLength(2);
  });
});

// When one of these fails, raise STORAGE_FORMAT_VERSION, add the migration and keep the old fixture
// in the tests above. `writeFixture.ts` writes the new one.
describe('what the app stores now', () => {
  let phone;

  beforeAll(async () => {
    const server = createFakeCloudServer();
    phone = await createTestPhone({ cloud: server.createBackend() });
    await performFullRun(phone, server);
  });

  it('has the format version of the newest fixture', () => {
    expect(STORAGE_FORMAT_VERSION).toBe(1);
  });

  it('has the fields and types of the newest fixture', () => {
    expect(getStoredShape(copyStoredState(phone.device).keyValueEntries)).toEqual(
      getStoredShape(FIXTURE.keyValueEntries),
    );
  });

  it('has the secret names of the newest fixture', async () => {
    expect(await loadSecretNames(phone)).toEqual(await loadSecretNames(await openFixture()));
  });
});
