import { getISODay } from 'date-fns';
import { range } from 'es-toolkit';

import {
  addDaysToDate,
  countDaysBetween,
  getWeekStart,
  isDateInRange,
  toCalendarDate,
} from '../../../src/domain/schoolTime';
import type { DemoCalendar, Term } from './demoSchool';

/** 1 is Monday. */
export function getWeekday(date: string): number {
  return getISODay(toCalendarDate(date));
}

export function getTerm(calendar: DemoCalendar, date: string): Term {
  return date <= calendar.firstTermEndDate ? 1 : 2;
}

export function isFreeDay(calendar: DemoCalendar, date: string): boolean {
  return calendar.freeDays.some((freeDays) => isDateInRange(date, freeDays));
}

export function listSchoolDays(calendar: DemoCalendar): string[] {
  return range(countDaysBetween(calendar.startDate, calendar.endDate) + 1)
    .map((dayIndex) => addDaysToDate(calendar.startDate, dayIndex))
    .filter((date) => getWeekday(date) <= 5 && !isFreeDay(calendar, date));
}

/** Gauss's algorithm, valid from 1982 to 2048. */
function getEasterSunday(year: number): string {
  const daysToFullMoon = (19 * (year % 19) + 24) % 30;
  const daysToSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * daysToFullMoon + 5) % 7;
  return addDaysToDate(`${year}-03-22`, daysToFullMoon + daysToSunday);
}

/** The school year that contains `today`. July and August belong to the year that has ended. */
export function createCalendar(today: string): DemoCalendar {
  const startYear = Number(today.slice(0, 4)) - (today.slice(5) < '09-01' ? 1 : 0);
  const endYear = startYear + 1;
  const winterBreakStart = getWeekStart(`${endYear}-02-07`);
  const easter = getEasterSunday(endYear);
  const freeDays: [name: string, startDate: string, dayCount: number][] = [
    ['Dzień Edukacji Narodowej', `${startYear}-10-14`, 1],
    ['Wszystkich Świętych', `${startYear}-11-01`, 1],
    ['Narodowe Święto Niepodległości', `${startYear}-11-11`, 1],
    ['Zimowa przerwa świąteczna', `${startYear}-12-23`, 10],
    ['Święto Trzech Króli', `${endYear}-01-06`, 1],
    ['Ferie zimowe', winterBreakStart, 14],
    ['Wiosenna przerwa świąteczna', addDaysToDate(easter, -3), 6],
    ['Majówka', `${endYear}-05-01`, 3],
    ['Boże Ciało', addDaysToDate(easter, 60), 2],
  ];

  return {
    startYear,
    startDate: `${startYear}-09-01`,
    firstTermEndDate: addDaysToDate(winterBreakStart, -1),
    // Lessons end on the first Friday after 20 June.
    endDate: addDaysToDate(getWeekStart(`${endYear}-06-23`), 4),
    freeDays: freeDays.map(([name, startDate, dayCount], index) => ({
      id: startYear * 100 + index,
      name,
      startDate,
      endDate: addDaysToDate(startDate, dayCount - 1),
    })),
  };
}
