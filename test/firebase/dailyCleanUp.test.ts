import { range } from 'es-toolkit';

import { database, deleteExpiredData } from './adminDatabase';
import { createUniqueClassKey } from './sampleEvents';

const NOW = new Date('2027-01-10T02:30:00Z');

const getTimeAfterHours = (hourCount) => new Date(NOW.getTime() + hourCount * 3_600_000);

async function isKeptByCleanUp(collectionPath, data) {
  const reference = await database.collection(collectionPath).add(data);
  await deleteExpiredData(NOW);
  return (await reference.get()).exists;
}

afterAll(() => database.terminate());

it.each([
  ['deletes an event 90 days past', '2026-10-12', false],
  ['keeps an event 89 days past', '2026-10-13', true],
  ['keeps an event a year ahead', '2028-01-10', true],
  ['deletes an event over a year ahead', '2028-01-11', false],
])('%s', async (_description, date, isKept) => {
  expect(await isKeptByCleanUp(`classes/${createUniqueClassKey()}/events`, { date })).toBe(isKept);
});

describe.each(['linkCodes', 'linkAttempts', 'links'])('in %s', (collectionPath) => {
  it('deletes an expired document', async () => {
    expect(await isKeptByCleanUp(collectionPath, { expiresAt: getTimeAfterHours(-1) })).toBe(false);
  });

  it('keeps an unexpired document', async () => {
    expect(await isKeptByCleanUp(collectionPath, { expiresAt: getTimeAfterHours(1) })).toBe(true);
  });
});

it("keeps the link of the user's own computer", async () => {
  expect(await isKeptByCleanUp('links', { expiresAt: null })).toBe(true);
});

it('deletes the recent items of an expired link', async () => {
  await database.doc('links/expired').set({ expiresAt: getTimeAfterHours(-1) });

  expect(await isKeptByCleanUp('links/expired/relayedItems', { createdAt: NOW })).toBe(false);
});

it.each([
  ['deletes a relayed item after seven days', 7 * 24, false],
  ['keeps a relayed item for seven days', 7 * 24 - 1, true],
])('%s', async (_description, ageHours, isKept) => {
  const item = { createdAt: getTimeAfterHours(-ageHours) };

  expect(await isKeptByCleanUp('links/own/relayedItems', item)).toBe(isKept);
});

it('deletes more events than one batch holds', async () => {
  const events = database.collection(`classes/${createUniqueClassKey()}/events`);
  const batch = database.batch();
  range(450).forEach(() => batch.create(events.doc(), { date: '2020-01-01' }));
  await batch.commit();

  const { pastEventCount } = await deleteExpiredData(NOW);

  expect(pastEventCount).toBe(450);
  expect((await events.get()).empty).toBe(true);
});
