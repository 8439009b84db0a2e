import { createFakeKeyValueStorage } from '../../test/fakes/fakeKeyValueStorage';
import { createGrade, createProfile } from '../../test/support/records';
import { recordScope } from '../services/sync/recordScope';
import { accountSaved, profileRemoved } from './accounts/accountsSlice';
import { selectCollection } from './journal/journalSelectors';
import { mergeCollection } from './journal/journalThunks';
import { openStore } from './openStore';
import { StorageWriteError } from './persistence/storageFormat';
import { settingsChanged } from './settings/settingsSlice';

const GRADES = [
  createGrade({ id: 'december', date: '2026-12-10' }),
  createGrade({ id: 'january', date: '2027-01-10' }),
];
const JANUARY_KEY = 'journal.v1:first:grades:2027-01';

let storage, store, persistence;

const getGrades = (openedStore) => selectCollection(openedStore.getState(), 'first', 'grades');

beforeEach(async () => {
  storage = createFakeKeyValueStorage();
  ({ store, persistence } = await openStore(storage));
  const profiles = ['first', 'second'].map((id) => createProfile({ id, accountId: 'account' }));
  store.dispatch(accountSaved({ account: { id: 'account', status: 'active' }, profiles }));
  for (const { id } of profiles) {
    await persistence.loadJournal(id);
    store.dispatch(mergeCollection(id, 'grades', GRADES));
    store.dispatch(recordScope(id, { id: 'grades:2026', resource: 'grades', failure: null }));
  }
  await persistence.saveAll();
  storage.writes.length = 0;
});

describe('opening', () => {
  it('loads the cache of the active profile only', async () => {
    const reopened = await openStore(storage);

    expect(Object.keys(reopened.store.getState().journal)).toEqual(['first']);
    expect(getGrades(reopened.store)).toEqual(GRADES);
  });

  it('writes nothing', async () => {
    await (await openStore(storage)).persistence.saveAll();

    expect(storage.writes).toEqual([]);
  });

  it.each([
    ['truncated', (value) => value.slice(0, 20)],
    ['of a later format', (value) => value.replace('version\\":1', 'version\\":2')],
  ])('rejects without a write when user data is %s', async (_description, rewriteValue) => {
    storage.values.set('slice:accounts', rewriteValue(storage.values.get('slice:accounts')));

    await expect(openStore(storage)).rejects.toThrow();

    expect(storage.writes).toEqual([]);
  });

  it('drops only the unreadable cache value', async () => {
    storage.values.set(JANUARY_KEY, '[{"id":');

    const reopened = await openStore(storage);

    expect(getGrades(reopened.store)).toEqual([GRADES[0]]);
  });

  it('treats the next load of an unreadable collection as its first, also after a restart', async () => {
    storage.values.set(JANUARY_KEY, '[{"id":');

    await openStore(storage);
    const reopened = await openStore(storage);

    expect(selectCollection(reopened.store.getState(), 'first', 'scopes')).toEqual([]);
  });

  it('keeps one copy of a record that an interrupted save left in two values', async () => {
    storage.values.set(JANUARY_KEY, JSON.stringify([{ ...GRADES[0], date: '2027-01-02' }]));

    const reopened = await openStore(storage);

    expect(getGrades(reopened.store)).toHaveLength(1);
  });
});

describe('saving', () => {
  it('writes only the month that changed', async () => {
    store.dispatch(mergeCollection('first', 'grades', [{ ...GRADES[1], value: '6' }]));

    await persistence.saveAll();

    expect(storage.writes.map(({ key }) => key)).toEqual([JANUARY_KEY]);
  });

  it('rejects when user data cannot be written', async () => {
    storage.failWritesAfter(0);
    store.dispatch(settingsChanged({ theme: 'dark' }));

    await expect(persistence.saveUserData()).rejects.toThrow(StorageWriteError);

    expect(store.getState().status.hasWriteFailure).toBe(true);
  });

  it('writes the failed values once storage works again', async () => {
    storage.failWritesAfter(0);
    store.dispatch(settingsChanged({ theme: 'dark' }));
    store.dispatch(mergeCollection('first', 'grades', [createGrade({ id: 'new' })]));
    await persistence.saveAll();

    storage.restoreWrites();
    await persistence.saveAll();

    const reopened = await openStore(storage);
    expect(reopened.store.getState().settings.theme).toBe('dark');
    expect(getGrades(reopened.store)).toHaveLength(3);
  });

  it('deletes the cache of a removed profile', async () => {
    store.dispatch(profileRemoved('second'));

    await persistence.deleteObsoleteJournals();

    expect([...storage.values.keys()].filter((key) => key.includes(':second:'))).toEqual([]);
  });
});
