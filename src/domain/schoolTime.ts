import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import type { DateRange, DateString, DateTimeString, TimeString, Timestamp } from './model';

const SCHOOL_TIME_ZONE = 'Europe/Warsaw';

// date-fns-tz formats through a local `Date`, which is an hour off in the phone zone's own DST gap.
const SCHOOL_CLOCK_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: SCHOOL_TIME_ZONE,
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
});

export function toSchoolDateTime(timestamp: Timestamp): DateTimeString {
  const [month, day, year, hour, minute, second] =
    SCHOOL_CLOCK_FORMAT.format(timestamp).match(/\d+/g) ?? [];
  // With `hour12: false`, some engines number the first hour of a day 24.
  return `${year}-${month}-${day} ${hour === '24' ? '00' : hour}:${minute}:${second}`;
}

export function toSchoolDate(timestamp: Timestamp): DateString {
  return getDatePart(toSchoolDateTime(timestamp));
}

export function toSchoolTime(timestamp: Timestamp): TimeString {
  return getTimePart(toSchoolDateTime(timestamp));
}

export function toTimestamp(date: DateString, time: TimeString): Timestamp {
  return fromZonedTime(`${date}T${time}`, SCHOOL_TIME_ZONE).getTime();
}

export function getToday(): DateString {
  return toSchoolDate(Date.now());
}

export function getDatePart(dateTime: DateTimeString): DateString {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: DateTimeString): TimeString {
  return dateTime.slice(11, 16);
}

/** Returns midnight of `date` in the phone's zone, for calendar arithmetic and formatting only. */
export function toCalendarDate(date: DateString): Date {
  return parseISO(date);
}

function fromCalendarDate(calendarDate: Date): DateString {
  return format(calendarDate, 'yyyy-MM-dd');
}

export function addDaysToDate(date: DateString, dayCount: number): DateString {
  return fromCalendarDate(addDays(toCalendarDate(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: DateString, endDate: DateString): number {
  return differenceInCalendarDays(toCalendarDate(endDate), toCalendarDate(startDate));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: DateString): DateString {
  return fromCalendarDate(startOfISOWeek(toCalendarDate(date)));
}

export function getWeekRange(weekStart: DateString): DateRange {
  return { startDate: weekStart, endDate: addDaysToDate(weekStart, 6) };
}

export function isDateInRange(date: DateString, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
