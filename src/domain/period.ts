import type { DateRange, DateString, SchoolYear, TermNumber } from './model';
import { isDateInRange } from './schoolTime';

/** A part of one school year. */
export type Period = TermNumber | 'year';

/** Returns null for a term whose dates the journal has not published. */
function getPeriodRange(schoolYear: SchoolYear, period: Period): DateRange | null {
  if (period === 'year') return schoolYear;
  return schoolYear.terms.find((term) => term.number === period) ?? null;
}

export function filterByPeriod<Item extends { date: DateString }>(
  records: readonly Item[],
  schoolYear: SchoolYear,
  period: Period,
): Item[] {
  const range = getPeriodRange(schoolYear, period);
  return range ? records.filter((record) => isDateInRange(record.date, range)) : [];
}
