import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { DateRange, DateString, SchoolYear, Term } from '../../../domain/model';
import type { Period } from '../api/pupilClient';
import { dateSchema, withLegacyNames } from '../schemas/dates';

export const periodRowSchema = withLegacyNames(
  { StartAt: 'Start', EndAt: 'End' },
  z.object({
    Id: z.number(),
    Level: z.number(),
    StartAt: dateSchema,
    EndAt: dateSchema,
    Current: z.boolean().nullish(),
    Last: z.boolean().nullish(),
  }),
);

type PeriodRow = z.infer<typeof periodRowSchema>;

function getStartYear(date: DateString): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= '08-01' ? year : year - 1;
}

/** The list spans all years of study, and a repeated year has the same `Level` twice. */
export function selectCurrentPeriods(rows: PeriodRow[], today: DateString) {
  const sortedRows = sortBy(rows, ['StartAt']);
  const currentRow =
    sortedRows.find((row) => row.Current) ??
    sortedRows.find((row) => row.EndAt >= today) ??
    sortedRows.at(-1);
  const yearRows = sortedRows.filter(
    (row) =>
      row.Level === currentRow?.Level &&
      getStartYear(row.StartAt) === getStartYear(currentRow.StartAt),
  );
  const periods = yearRows.map((row, index): Period => ({
    id: row.Id,
    term: index === 0 ? 1 : 2,
    startDate: row.StartAt,
    endDate: row.EndAt,
    isCurrent: row === currentRow,
    isLast: row.Last ?? (index > 0 && index === yearRows.length - 1),
  }));
  return { periods, classLevel: currentRow?.Level ?? null };
}

function getPeriodsRange(periods: Period[]): DateRange | null {
  const [firstPeriod] = periods;
  const lastPeriod = periods.at(-1);
  if (!firstPeriod || !lastPeriod) return null;
  return { startDate: firstPeriod.startDate, endDate: lastPeriod.endDate };
}

function getDefaultRange(today: DateString): DateRange {
  const startYear = Number(today.slice(0, 4)) - (today.slice(5) >= '09-01' ? 0 : 1);
  return { startDate: `${startYear}-09-01`, endDate: `${startYear + 1}-08-31` };
}

/** The app has two terms, so every period after the first belongs to the second. */
export function createSchoolYear(
  periods: Period[],
  journalRange: DateRange | null,
  today: DateString,
): SchoolYear {
  const range = journalRange ?? getPeriodsRange(periods) ?? getDefaultRange(today);
  const terms = ([1, 2] as const).flatMap((number): Term[] => {
    const termRange = getPeriodsRange(periods.filter(({ term }) => term === number));
    return termRange ? [{ number, ...termRange }] : [];
  });
  return {
    ...range,
    startYear: getStartYear(range.startDate),
    terms: terms.length > 0 ? terms : [{ number: 1, ...range }],
  };
}
