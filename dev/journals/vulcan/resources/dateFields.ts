import { formatInTimeZone } from 'date-fns-tz';

import { toTimestamp } from '../../../../src/domain/schoolTime';
import type { VulcanSwitches } from '../switches';

/** The demo data has days only, so every record is entered at this time of its day. */
export function toEntryDateTime(date: string): string {
  return `${date} 07:30:00`;
}

export function formatTime(switches: VulcanSwitches, time: string): string {
  return switches.hasSecondsInTimes ? `${time}:00` : time;
}

function toDateObject(value: string) {
  const [date = '', time = '00:00:00'] = value.split(' ');
  return {
    Timestamp: toTimestamp(date, time),
    Date: date,
    DateDisplay: date.split('-').reverse().join('.'),
    Time: time,
  };
}

function toFlatValue(switches: VulcanSwitches, value: string): string {
  const [date = '', time] = value.split(' ');
  if (!time) return switches.hasTimeInDates ? `${date}T00:00:00` : date;

  switch (switches.dateTimeFormat) {
    case 'space':
      return value;
    case 'iso':
      return `${date}T${time}`;
    case 'isoFraction':
      return `${date}T${time}.1234567`;
    case 'isoOffset':
      return formatInTimeZone(toTimestamp(date, time), 'Europe/Warsaw', "yyyy-MM-dd'T'HH:mm:ssXXX");
    case 'isoUtc':
      return new Date(toTimestamp(date, time)).toISOString();
  }
}

/** Returns a date or date-time under its flat name, its legacy name, or both. */
export function toDateFields(
  switches: VulcanSwitches,
  flatName: string,
  legacyName: string,
  value: string | null,
) {
  return {
    ...(switches.dateShape !== 'object' && { [flatName]: value && toFlatValue(switches, value) }),
    ...(switches.dateShape !== 'flat' && { [legacyName]: value && toDateObject(value) }),
  };
}

/** Returns the creation and modification times of a record that was entered on `date`. */
export function toAuditFields(switches: VulcanSwitches, date: string, modifiedName = 'DateModify') {
  return {
    ...toDateFields(switches, 'CreatedAt', 'DateCreated', toEntryDateTime(date)),
    ...toDateFields(switches, 'ModifiedAt', modifiedName, toEntryDateTime(date)),
  };
}
