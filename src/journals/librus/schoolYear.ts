import type { DateString } from '../../domain/model';
import type { StudentContext } from '../journalAdapter';

/** Returns the `startYear` of the school year, from September to August, that contains `date`. */
export function getStartYear(date: DateString): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= '09-01' ? year : year - 1;
}

/**
 * Returns the earliest date of a record that a response may delete by omitting it. A school empties
 * its lists on an unknown day after the year ends, so the records of an ended year are never deleted.
 */
export function getScopeStartDate({ today, student }: StudentContext): DateString {
  const startYear = getStartYear(today);
  const { schoolYear } = student;
  const hasYearEnded =
    today > `${startYear + 1}-06-30` ||
    (schoolYear.startYear === startYear && today > schoolYear.endDate);
  return `${hasYearEnded ? startYear + 1 : startYear}-09-01`;
}
