import type { DateRange, DateString } from '../../../domain/model';
import { addDaysToDate } from '../../../domain/schoolTime';
import type { StudentContext } from '../../journalAdapter';

interface SyncWindow extends DateRange {
  name: 'recent' | 'earlier';
  refresh: 'routine' | 'daily';
}

/**
 * The school year with its summer holidays. Tasks ignore later records: those belong to the next
 * year's scopes, whose first load reports no changes.
 */
export function getYearRange({ student }: StudentContext): DateRange {
  const { startYear, startDate, endDate } = student.schoolYear;
  const holidaysEndDate = `${startYear + 1}-08-31`;
  return { startDate, endDate: endDate > holidaysEndDate ? endDate : holidaysEndDate };
}

/** True from the end of the school year until the pupil list delivers the next one. */
export function isSchoolYearOver(context: StudentContext): boolean {
  return context.today > getYearRange(context).endDate;
}

/** Splits the school year at `splitDate` into a routine and a daily window, omitting an empty one. */
export function splitSchoolYear(context: StudentContext, splitDate: DateString): SyncWindow[] {
  const { startDate, endDate } = getYearRange(context);
  if (splitDate <= startDate) return [{ name: 'recent', refresh: 'routine', startDate, endDate }];
  if (splitDate > endDate) return [{ name: 'earlier', refresh: 'daily', startDate, endDate }];
  return [
    { name: 'recent', refresh: 'routine', startDate: splitDate, endDate },
    { name: 'earlier', refresh: 'daily', startDate, endDate: addDaysToDate(splitDate, -1) },
  ];
}
