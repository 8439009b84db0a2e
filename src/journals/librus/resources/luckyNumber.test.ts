import { createStubContext } from '../../../../test/journals/librusStubs';
import { loadLuckyNumbers } from './luckyNumber';

const TOMORROW = { LuckyNumber: 13, LuckyNumberDay: '2026-11-18' };

const loadBody = (LuckyNumbers) => loadLuckyNumbers(createStubContext({ LuckyNumbers }));

it.each([
  [{ LuckyNumber: TOMORROW }, [13]],
  [{ LuckyNumbers: [TOMORROW] }, [13]],
  [{ LuckyNumber: null }, []],
  [null, []],
])('reads the body %j', async (body, expectedNumbers) => {
  expect((await loadBody(body)).records.map(({ number }) => number)).toEqual(expectedNumbers);
});

it('fails on a body without the number', async () => {
  await expect(loadBody({})).rejects.toMatchObject({ kind: 'malformedResponse' });
});

it("keeps today's number when the journal returns tomorrow's", async () => {
  expect((await loadBody({ LuckyNumber: TOMORROW })).isInScope({ date: '2026-11-17' })).toBe(false);
});
