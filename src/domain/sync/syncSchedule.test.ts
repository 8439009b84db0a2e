import { isScopeDue } from './syncSchedule';

const MINUTE_MS = 60_000;
const LOADED_SCOPE = { attemptedAt: 0, loadedAt: 0, failure: null };

it.each([
  { isManual: false, minuteCount: 24 * 60 },
  { isManual: true, minuteCount: 60 },
])('reloads a daily scope after $minuteCount minutes when isManual is $isManual', (testCase) => {
  const isDueAfter = (minuteCount) =>
    isScopeDue(LOADED_SCOPE, {
      refresh: 'daily',
      isManual: testCase.isManual,
      now: minuteCount * MINUTE_MS,
    });

  expect(isDueAfter(testCase.minuteCount - 1)).toBe(false);
  expect(isDueAfter(testCase.minuteCount)).toBe(true);
});
