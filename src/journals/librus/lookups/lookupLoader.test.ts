import { createStubContext } from '../../../../test/journals/librusStubs';
import { SUBJECTS } from './sharedTables';

async function resolveInSync(cache, ids, { responses = {}, today = '2026-11-17' } = {}) {
  const { lookups, requestedPaths } = createStubContext(responses, { cache, today });
  return { entries: await lookups.resolveEntries(SUBJECTS, ids), requestedPaths };
}

it('downloads a table once for concurrent callers', async () => {
  const { lookups, requestedPaths } = createStubContext();
  await Promise.all([
    lookups.resolveEntries(SUBJECTS, ['101']),
    lookups.resolveEntries(SUBJECTS, ['102']),
  ]);
  expect(requestedPaths).toEqual(['Subjects']);
});

it('requests nothing when no row refers to the table', async () => {
  expect((await resolveInSync(new Map(), [null, undefined])).requestedPaths).toEqual([]);
});

it('refreshes a table on the next day and not before', async () => {
  const cache = new Map();
  await resolveInSync(cache, ['101']);
  expect((await resolveInSync(cache, ['101'])).requestedPaths).toEqual([]);
  expect((await resolveInSync(cache, ['101'], { today: '2026-11-18' })).requestedPaths).toEqual([
    'Subjects',
  ]);
});

it('requests by id a row that the whole table lacks', async () => {
  const responses = { 'Subjects/0,109': { Subjects: [{ Id: '109', Name: 'Łacina' }] } };
  expect((await resolveInSync(new Map(), ['109'], { responses })).entries[109]).toBe('Łacina');
});

it('does not repeat the requests for an id that stays unknown', async () => {
  const cache = new Map();
  await resolveInSync(cache, ['109']);
  expect((await resolveInSync(cache, ['109'])).requestedPaths).toEqual([]);
});

it('rejects when a failed refresh leaves an id unknown', async () => {
  const cache = new Map();
  await resolveInSync(cache, ['101']);
  await expect(
    resolveInSync(cache, ['109'], { responses: { Subjects: {} } }),
  ).rejects.toMatchObject({ kind: 'malformedResponse' });
});

it('keeps its entries when the refresh is refused', async () => {
  const cache = new Map();
  await resolveInSync(cache, ['101']);
  const options = { responses: { Subjects: undefined }, today: '2026-11-18' };
  expect((await resolveInSync(cache, ['101'], options)).entries[101]).toBe('Matematyka');
});

it("drops last year's entries", async () => {
  const cache = new Map();
  await resolveInSync(cache, ['101']);
  const options = { responses: { Subjects: { Subjects: [] } }, today: '2027-09-01' };
  expect((await resolveInSync(cache, ['101'], options)).entries).toEqual({});
});
