import { range } from 'es-toolkit';
import fc from 'fast-check';

import { fetchAllPages, PAGE_SIZE, parseRowList } from './paging';

const createRows = (rowCount, repeatCount) =>
  range(rowCount).map((index) => ({ Id: Math.floor(index / repeatCount), index }));

it('returns every row once, also when ids repeat across a page boundary', async () => {
  const rowCounts = fc.oneof(fc.nat(1700), fc.constantFrom(PAGE_SIZE, 2 * PAGE_SIZE));
  await fc.assert(
    fc.asyncProperty(rowCounts, fc.integer({ min: 1, max: 40 }), async (rowCount, repeatCount) => {
      const rows = createRows(rowCount, repeatCount);
      const list = await fetchAllPages(async (lastId) =>
        parseRowList(rows.filter(({ Id }) => Id > lastId).slice(0, PAGE_SIZE)),
      );
      expect(list).toEqual({ rawRows: rows, isComplete: true });
    }),
    { numRuns: 30 },
  );
});

it('stops with an incomplete list when the server ignores lastId', async () => {
  const fetchPage = jest.fn(async () => parseRowList(createRows(PAGE_SIZE, 1)));
  expect((await fetchAllPages(fetchPage)).isComplete).toBe(false);
  expect(fetchPage).toHaveBeenCalledTimes(2);
});

it('does not take a null payload as proof of an empty list', () => {
  expect(parseRowList(null)).toEqual({ rawRows: [], isComplete: false });
});

it.each([undefined, {}, 'text'])('rejects the payload %j', (payload) => {
  expect(() => parseRowList(payload)).toThrow('Invalid response field Envelope');
});
