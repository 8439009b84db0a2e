import { toTimestamp } from '../../src/domain/schoolTime';

/** Sets the clock of the phone and the fake journals to a Warsaw `YYYY-MM-DD HH:mm[:ss]`. */
export function setClock(dateTime: string) {
  const [date, time] = dateTime.split(' ');
  jest.setSystemTime(toTimestamp(date, time));
}

export function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

/**
 * Starts each test of the file on a Wednesday, during lesson 3. Only `Date` is fake, and it stands
 * still until a test moves it; timers run in real time.
 */
export function installSchoolDayClock() {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: [
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'requestAnimationFrame',
        'cancelAnimationFrame',
        'requestIdleCallback',
        'cancelIdleCallback',
        'setImmediate',
        'clearImmediate',
        'setInterval',
        'clearInterval',
        'setTimeout',
        'clearTimeout',
      ],
    });
    setClock('2027-01-13 10:22');
  });
  afterEach(() => jest.useRealTimers());
}
