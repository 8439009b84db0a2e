import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import type { DateTimeString } from '../../../domain/model';
import { getDatePart, toSchoolDateTime } from '../../../domain/schoolTime';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?/;
const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[ T](\d\d:\d\d)(:\d\d)?(?:\.\d+)?(?:(Z)|([+-]\d\d):?(\d\d))?)?$/;

/** Older servers send `{ Date, Time }` objects, in Polish local time, in place of strings. */
const dateTextSchema = z.union([
  z.string(),
  z
    .object({ Date: z.string(), Time: z.string().nullish() })
    .transform((value) => (value.Time ? `${value.Date} ${value.Time}` : value.Date)),
]);

/** Text without an offset is already in Polish local time, and needs no costly conversion. */
function parseDateTime(text: string): DateTimeString | null {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, date = '', time = '00:00', seconds = ':00', utcMark, offsetHours, offsetMinutes] = match;
  if (!z.regexes.date.test(date) || !TIME_PATTERN.test(time)) return null;

  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : utcMark;
  if (!offset) return `${date} ${time}${seconds}`;
  const timestamp = Date.parse(`${date}T${time}${seconds}${offset}`);
  return Number.isNaN(timestamp) ? null : toSchoolDateTime(timestamp);
}

export const dateSchema = dateTextSchema.transform(getDatePart).pipe(z.iso.date());

export const dateTimeSchema = dateTextSchema.transform(parseDateTime).pipe(z.string());

export const timeSchema = z
  .string()
  .regex(TIME_PATTERN)
  .transform((time) => time.slice(0, 5));

/** Reads a missing field from its name on older servers. `legacyNames` maps current to old names. */
export function withLegacyNames<Output>(
  legacyNames: Record<string, string>,
  schema: z.ZodType<Output>,
): z.ZodType<Output> {
  const namePairs = Object.entries(legacyNames);
  return z.preprocess((value) => {
    if (!isPlainObject(value)) return value;
    let row = value;
    for (const [name, legacyName] of namePairs) {
      if (row[legacyName]) row = { ...row, [name]: row[name] ?? row[legacyName] };
    }
    return row;
  }, schema);
}
