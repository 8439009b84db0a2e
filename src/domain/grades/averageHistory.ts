import {
  type AverageOptions,
  calculateAverageChange,
  calculateMean,
  calculateSubjectAverage,
  DEFAULT_AVERAGE_OPTIONS,
  isCountable,
  toWeightedGrade,
} from '../averages';
import { groupByKey, sortByDate } from '../collections';
import type { DateString, Grade } from '../model';
import { addDaysToDate } from '../schoolTime';
import type { GradeSummary, SubjectSummary } from './gradeSummary';

export const TREND_DAY_COUNT = 30;

/** The unrounded average at the end of `date`. */
export interface AveragePoint {
  date: DateString;
  average: number;
}

export interface GradeEffect {
  /** Null when the grade is the only one that counts. */
  averageWithout: number | null;
  averageWith: number;
  /** The difference of the rounded averages. */
  change: number | null;
}

/** Returns one point for each date with a countable grade, oldest first. */
export function calculateSubjectHistory(
  grades: readonly Grade[],
  options = DEFAULT_AVERAGE_OPTIONS,
): AveragePoint[] {
  const averagesByDate = new Map<DateString, number>();
  let weightedSum = 0;
  let totalWeight = 0;
  for (const grade of sortByDate(grades)) {
    const weightedGrade = toWeightedGrade(grade, options);
    if (!isCountable(weightedGrade)) continue;
    weightedSum += weightedGrade.numeric * weightedGrade.weight;
    totalWeight += weightedGrade.weight;
    averagesByDate.set(grade.date, weightedSum / totalWeight);
  }
  return [...averagesByDate].map(([date, average]) => ({ date, average }));
}

/** From its date, a numeric final grade replaces the subject's average. */
function calculateContributionHistory(
  { grades, final }: SubjectSummary,
  options: AverageOptions,
): AveragePoint[] {
  const history = calculateSubjectHistory(grades, options);
  const finalValue = final && toWeightedGrade(final, options).numeric;
  if (!final || finalValue === null) return history;
  return [
    ...history.filter((point) => point.date < final.date),
    { date: final.date, average: finalValue },
  ];
}

/** The last point equals `summary.overallAverage`. */
export function calculateOverallHistory({ subjects, options }: GradeSummary): AveragePoint[] {
  const updates = subjects.flatMap((subject, subjectIndex) =>
    calculateContributionHistory(subject, options).map((point) => ({ ...point, subjectIndex })),
  );
  const subjectAverages: (number | null)[] = subjects.map(() => null);
  const history: AveragePoint[] = [];
  for (const [date, dateUpdates] of groupByKey(sortByDate(updates), (update) => update.date)) {
    for (const update of dateUpdates) subjectAverages[update.subjectIndex] = update.average;
    const average = calculateMean(subjectAverages);
    if (average !== null) history.push({ date, average });
  }
  return history;
}

/** The change in the last `TREND_DAY_COUNT` days; null when there was no average before them. */
export function calculateTrend(history: readonly AveragePoint[], today: DateString): number | null {
  const baselineDate = addDaysToDate(today, -TREND_DAY_COUNT);
  const baseline = history.filter((point) => point.date <= baselineDate).at(-1);
  const latest = history.at(-1);
  return baseline && latest ? calculateAverageChange(baseline.average, latest.average) : null;
}

/** `subjectGrades` includes `grade`. Returns null when `grade` does not count. */
export function calculateGradeEffect(
  grade: Grade,
  subjectGrades: readonly Grade[],
  options = DEFAULT_AVERAGE_OPTIONS,
): GradeEffect | null {
  const averageWith = calculateSubjectAverage(subjectGrades, options);
  if (averageWith === null || !isCountable(toWeightedGrade(grade, options))) return null;
  const otherGrades = subjectGrades.filter(({ id }) => id !== grade.id);
  const averageWithout = calculateSubjectAverage(otherGrades, options);
  return {
    averageWithout,
    averageWith,
    change: averageWithout === null ? null : calculateAverageChange(averageWithout, averageWith),
  };
}
