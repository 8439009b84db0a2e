import { setClock } from '../support/clock';

/** The demo journals hold few records this early in the school year, which keeps a sync fast. */
export const START_TIME = '2026-09-16 10:22';

/** Fakes the clock and every timer for the whole file, so that each run interleaves alike. */
export function installFakeTimers() {
  beforeAll(() => {
    jest.useFakeTimers({ doNotFake: ['hrtime', 'nextTick', 'performance', 'queueMicrotask'] });
    setClock(START_TIME);
  });
  afterAll(() => jest.useRealTimers());
}

/** Fires timers in order until `operation` settles. */
export async function runTimersUntilSettled<Result>(operation: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const trackedOperation = operation.finally(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersToNextTimerAsync();
  return trackedOperation;
}
