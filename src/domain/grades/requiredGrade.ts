import { range } from 'es-toolkit';

import { calculateWeightedAverage, roundAverage, type WeightedGrade } from '../averages';
import { MAX_GRADE } from '../gradeValue';
import type { GradeModifiers } from '../model';
import { parseGradeInput } from './simulator';

/** A target that takes more top grades than this is reported as unreachable. */
export const MAX_TOP_GRADE_COUNT = 30;

/** Plain marks come first, so they win a tie at a school where plus or minus is worth 0. */
const GRADE_SYMBOLS = '1 2 3 4 5 6 1+ 2+ 3+ 4+ 5+ 2- 3- 4- 5- 6-'.split(' ');

interface GradeOption {
  symbol: string;
  value: number;
}

type RequiredGrade =
  /** `grade` is the lowest next grade that keeps the target. */
  | { status: 'alreadyReached'; grade: GradeOption | null }
  | { status: 'singleGrade'; grade: GradeOption }
  | { status: 'topGrades'; gradeCount: number }
  | { status: 'unreachable' };

/** Lowest value first. */
export function listGradeOptions(modifiers: GradeModifiers | null = null): GradeOption[] {
  return GRADE_SYMBOLS.flatMap((symbol) => {
    const { value } = parseGradeInput(symbol, modifiers);
    return value === null ? [] : { symbol, value };
  }).sort((left, right) => left.value - right.value);
}

/** The target is compared with the rounded average, which is the one that users see. */
export function findRequiredGrade(
  grades: readonly WeightedGrade[],
  targetAverage: number,
  weight: number,
  modifiers: GradeModifiers | null = null,
): RequiredGrade {
  function reachesTarget(numeric: number, gradeCount: number): boolean {
    const addedGrade: WeightedGrade = { numeric, weight: weight * gradeCount, kind: 'normal' };
    const average = calculateWeightedAverage([...grades, addedGrade]);
    return average !== null && roundAverage(average) >= targetAverage;
  }

  const grade = listGradeOptions(modifiers).find(({ value }) => reachesTarget(value, 1)) ?? null;
  if (reachesTarget(MAX_GRADE, 0)) return { status: 'alreadyReached', grade };
  if (grade) return { status: 'singleGrade', grade };

  const gradeCount = range(2, MAX_TOP_GRADE_COUNT + 1).find((count) =>
    reachesTarget(MAX_GRADE, count),
  );
  return gradeCount ? { status: 'topGrades', gradeCount } : { status: 'unreachable' };
}
