import fc from 'fast-check';

import {
  addDaysToDate,
  countDaysBetween,
  getWeekRange,
  getWeekStart,
  toSchoolDateTime,
  toTimestamp,
} from './schoolTime';

const dateArbitrary = fc.nat(1000).map((dayCount) => addDaysToDate('2026-01-01', dayCount));

describe('time zone conversion', () => {
  it.each([
    ['2026-10-23', '08:00', '2026-10-23T06:00Z'],
    ['2026-10-26', '08:00', '2026-10-26T07:00Z'],
    ['2027-01-01', '00:30', '2026-12-31T23:30Z'],
  ])('maps %s %s in Warsaw to %s', (date, time, instant) => {
    expect(toTimestamp(date, time)).toBe(Date.parse(instant));
  });

  it('round-trips the times of any day', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.constantFrom('00:00', '08:00', '23:59'), (date, time) => {
        expect(toSchoolDateTime(toTimestamp(date, time))).toBe(`${date} ${time}:00`);
      }),
    );
  });
});

describe('date arithmetic', () => {
  it('ends a week on Sunday, across a year boundary', () => {
    expect(getWeekRange(getWeekStart('2027-01-03'))).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-03',
    });
  });

  it('counts the days that were added', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDaysToDate(date, dayCount))).toBe(dayCount);
      }),
    );
  });
});
