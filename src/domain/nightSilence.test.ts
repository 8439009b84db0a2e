import { isWithinNightSilence } from './nightSilence';

describe('isWithinNightSilence', () => {
  it.each([
    ['21:59', '22:00', '07:00', false],
    ['22:00', '22:00', '07:00', true],
    ['00:00', '22:00', '07:00', true],
    ['06:59', '22:00', '07:00', true],
    ['07:00', '22:00', '07:00', false],
    ['13:00', '13:00', '15:00', true],
    ['15:00', '13:00', '15:00', false],
    ['22:00', '22:00', '22:00', false],
  ])('at %s, for %s to %s, is %s', (time, startTime, endTime, expected) => {
    expect(isWithinNightSilence(time, startTime, endTime)).toBe(expected);
  });
});
