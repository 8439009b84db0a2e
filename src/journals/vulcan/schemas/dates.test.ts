import fc from 'fast-check';
import { z } from 'zod';

import { dateSchema, dateTimeSchema, timeSchema, withLegacyNames } from './dates';

const instants = fc.date({
  min: new Date('2015-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});
const warsawFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Warsaw',
  dateStyle: 'short',
  timeStyle: 'medium',
});

describe('dateTimeSchema', () => {
  it('keeps a local time, whatever its separator and fraction', () => {
    const separators = fc.constantFrom(' ', 'T');
    const fractions = fc.stringMatching(/^(\.\d{1,7})?$/);
    fc.assert(
      fc.property(instants, separators, fractions, (instant, separator, fraction) => {
        const localTime = warsawFormat.format(instant);
        expect(dateTimeSchema.parse(localTime.replace(' ', separator) + fraction)).toBe(localTime);
      }),
    );
  });

  it('converts a time with an offset to Warsaw time', () => {
    const offsets = fc.constantFrom(['Z', 0], ['+01:00', 60], ['+0200', 120], ['-05:30', -330]);
    fc.assert(
      fc.property(instants, offsets, (instant, [offset, offsetMinutes]) => {
        const text = new Date(+instant + offsetMinutes * 60_000).toISOString().replace('Z', offset);
        expect(dateTimeSchema.parse(text)).toBe(warsawFormat.format(instant));
      }),
    );
  });

  it('reads a date object like its flat form', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        const [date, time] = warsawFormat.format(instant).split(' ');
        expect(dateTimeSchema.parse({ Date: date, Time: time, Timestamp: 0 })).toBe(
          `${date} ${time}`,
        );
        expect(dateSchema.parse({ Date: date, Time: time })).toBe(date);
      }),
    );
  });

  it.each([
    '',
    '02.11.2026',
    '2026-02-30 08:00:00',
    '2026-11-02 25:00:00',
    '2026-11-02T08:00:61Z',
    7,
  ])('rejects %j', (value) => {
    expect(dateTimeSchema.safeParse(value).success).toBe(false);
  });
});

describe('dateSchema', () => {
  it('ignores the time part without shifting the day', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        expect(dateSchema.parse(instant.toISOString())).toBe(instant.toISOString().slice(0, 10));
      }),
    );
  });

  it('rejects a day that does not exist', () => {
    expect(dateSchema.safeParse('2027-02-29').success).toBe(false);
  });
});

it.each(['08:05', '08:05:00'])('reads the time %s as 08:05', (time) => {
  expect(timeSchema.parse(time)).toBe('08:05');
});

it('prefers the flat field to the date object', () => {
  const schema = withLegacyNames({ DateAt: 'Date' }, z.object({ DateAt: dateSchema }));
  const dateObject = { Date: '2026-01-01' };
  expect(schema.parse({ DateAt: '2026-11-02', Date: dateObject }).DateAt).toBe('2026-11-02');
  expect(schema.parse({ DateAt: null, Date: dateObject }).DateAt).toBe('2026-01-01');
});
