import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { upperFirst } from 'es-toolkit';

import type { DateString, DateTimeString, Language, TimeString, Timestamp } from '../domain/model';
import {
  countDaysBetween,
  getDatePart,
  getTimePart,
  toCalendarDate,
  toSchoolDateTime,
} from '../domain/schoolTime';
import { common as englishCommon } from './en/common';
import { common as polishCommon } from './pl/common';

const LOCALES = { en: enGB, pl };
const DAY_NAMES = { en: englishCommon.days, pl: polishCommon.days };

const isSameYear = (date: DateString, otherDate: DateString) =>
  date.slice(0, 4) === otherDate.slice(0, 4);

/** Whether a reader infers the right year of `date` when it is left out. */
export function isYearImplied(date: DateString, today: DateString): boolean {
  return isSameYear(date, today) || Math.abs(countDaysBetween(today, date)) < 180;
}

export function createDateFormatters(language: Language) {
  function formatPattern(date: DateString, pattern: string): string {
    return format(toCalendarDate(date), pattern, { locale: LOCALES[language] });
  }

  function findDayName(date: DateString, today: DateString): string | undefined {
    const dayNames = DAY_NAMES[language];
    const dayOffset = countDaysBetween(today, date);
    return [dayNames.yesterday, dayNames.today, dayNames.tomorrow][dayOffset + 1];
  }

  /** `8:41` */
  const formatTime = (time: TimeString) => time.replace(/^0(?=\d:)/, '');

  /** `8 Jan` */
  const formatShortDate = (date: DateString) => formatPattern(date, 'd MMM');

  /** `8 January` */
  const formatDayAndMonth = (date: DateString) => formatPattern(date, 'd MMMM');

  /** `Thu, 14 January`; in Polish it starts in lower case, to fit inside a sentence. */
  const formatMediumDate = (date: DateString) => formatPattern(date, 'EEE, d MMMM');

  /** `Friday, 15 January` */
  const formatLongDate = (date: DateString) => upperFirst(formatPattern(date, 'EEEE, d MMMM'));

  /** `15 January 2027` */
  const formatFullDate = (date: DateString) => formatPattern(date, 'd MMMM yyyy');

  /** `January 2027` */
  const formatMonth = (date: DateString) => upperFirst(formatPattern(date, 'LLLL yyyy'));

  /** `Mon` or `Monday` */
  const formatWeekday = (date: DateString, width: 'short' | 'long' = 'short') =>
    upperFirst(formatPattern(date, width === 'short' ? 'EEE' : 'EEEE'));

  /** `today`, `tomorrow`, `Mon` within six days, `8 Jan`, or `8 Jan 2026` in a distant year. */
  function formatRelativeDay(date: DateString, today: DateString): string {
    const dayDistance = Math.abs(countDaysBetween(today, date));
    if (dayDistance < 7) return findDayName(date, today) ?? formatPattern(date, 'EEE');
    return isYearImplied(date, today) ? formatShortDate(date) : formatPattern(date, 'd MMM yyyy');
  }

  /** `Today`, `Tomorrow` or `Friday, 15 January` */
  function formatDayHeading(date: DateString, today: DateString): string {
    return upperFirst(findDayName(date, today) ?? formatLongDate(date));
  }

  /** `11–15 January` or `28 Dec – 1 Jan` */
  function formatWeekRange(startDate: DateString, endDate: DateString): string {
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    return isSameMonth
      ? `${formatPattern(startDate, 'd')}–${formatDayAndMonth(endDate)}`
      : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
  }

  /** `15 January 2027, 8:41` */
  function formatDateTime(dateTime: DateTimeString): string {
    return `${formatFullDate(getDatePart(dateTime))}, ${formatTime(getTimePart(dateTime))}`;
  }

  /** `8:41` today, otherwise `yesterday, 8:41` or `8 Jan, 8:41` */
  function formatTimestamp(timestamp: Timestamp, today: DateString): string {
    const dateTime = toSchoolDateTime(timestamp);
    const date = getDatePart(dateTime);
    const time = formatTime(getTimePart(dateTime));
    return date === today ? time : `${formatRelativeDay(date, today)}, ${time}`;
  }

  return {
    formatTime,
    formatShortDate,
    formatDayAndMonth,
    formatMediumDate,
    formatLongDate,
    formatFullDate,
    formatMonth,
    formatWeekday,
    formatRelativeDay,
    formatDayHeading,
    formatWeekRange,
    formatDateTime,
    formatTimestamp,
  };
}
