import { sumBy } from 'es-toolkit';

import { parseGradeValue } from './gradeValue';
import type { Grade, GradeModifiers } from './model';

export type WeightedGrade = Pick<Grade, 'numeric' | 'weight' | 'kind'>;

export interface AverageOptions {
  /** The school's plus and minus values; null keeps the defaults of `Grade.numeric`. */
  modifiers: GradeModifiers | null;
  /** Counts every mark with weight 1. */
  isUnweighted: boolean;
}

export const DEFAULT_AVERAGE_OPTIONS: AverageOptions = { modifiers: null, isUnweighted: false };

/** Exceeds the floating-point error of a mean, so 1.005 (stored as 1.00499…) rounds up. */
const ROUNDING_TOLERANCE = 1e-9;

export function isCountable<Item extends WeightedGrade>(
  grade: Item,
): grade is Item & { numeric: number } {
  return grade.kind === 'normal' && grade.numeric !== null && grade.weight > 0;
}

export function calculateWeightedAverage(grades: readonly WeightedGrade[]): number | null {
  const countableGrades = grades.filter(isCountable);
  if (countableGrades.length === 0) return null;
  return (
    sumBy(countableGrades, (grade) => grade.numeric * grade.weight) /
    sumBy(countableGrades, (grade) => grade.weight)
  );
}

/** Ignores nulls, and returns null when no value remains. */
export function calculateMean(values: readonly (number | null)[]): number | null {
  return calculateWeightedAverage(
    values.map((numeric) => ({ numeric, weight: 1, kind: 'normal' })),
  );
}

/** Rounds half up to two decimals. */
export function roundAverage(value: number): number {
  return Math.round(value * 100 + ROUNDING_TOLERANCE) / 100;
}

/** The difference of the two averages as they are displayed. */
export function calculateAverageChange(before: number, after: number): number {
  return roundAverage(roundAverage(after) - roundAverage(before));
}

export function toWeightedGrade(grade: Grade, options: AverageOptions): WeightedGrade {
  const numeric =
    options.modifiers && grade.numeric !== null
      ? (parseGradeValue(grade.value, options.modifiers) ?? grade.numeric)
      : grade.numeric;
  return { numeric, weight: options.isUnweighted ? 1 : grade.weight, kind: grade.kind };
}

export function calculateSubjectAverage(
  grades: readonly Grade[],
  options = DEFAULT_AVERAGE_OPTIONS,
): number | null {
  return calculateWeightedAverage(grades.map((grade) => toWeightedGrade(grade, options)));
}

/** True when marks exist but none has a weight, as at schools that disable averages. */
export function hasOnlyZeroWeights(grades: readonly WeightedGrade[]): boolean {
  const marks = grades.filter((grade) => grade.kind === 'normal' && grade.numeric !== null);
  return marks.length > 0 && marks.every((grade) => grade.weight === 0);
}
