import type { GradeModifiers } from './model';
import { normalizeSigns, parseDecimal } from './numberInput';

export const MIN_GRADE = 1;
export const MAX_GRADE = 6;
export const DEFAULT_GRADE_MODIFIERS: GradeModifiers = { plus: 0.5, minus: 0.25 };

const VERBAL_GRADES = new Map([
  ['celujący', 6],
  ['cel', 6],
  ['bardzo dobry', 5],
  ['bdb', 5],
  ['dobry', 4],
  ['db', 4],
  ['dostateczny', 3],
  ['dst', 3],
  ['dopuszczający', 2],
  ['dop', 2],
  ['niedostateczny', 1],
  ['ndst', 1],
]);

const MODIFIED_GRADE_PATTERN = /^(?:([+-]) ?([1-6])|([1-6]) ?([+-]))$/;
/** Teachers append a score to a mark, as in `1 (23%)`. */
const ANNOTATION_PATTERN = / ?\([^()]*\)$/;

/** Returns null for a symbol that has no value on the 1 to 6 scale, such as `np` or `5/6`. */
export function parseGradeValue(
  text: string,
  modifiers: GradeModifiers = DEFAULT_GRADE_MODIFIERS,
): number | null {
  const symbol = normalizeSigns(text)
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(ANNOTATION_PATTERN, '');

  const match = MODIFIED_GRADE_PATTERN.exec(symbol);
  if (match) {
    const sign = match[1] ?? match[4];
    return Number(match[2] ?? match[3]) + (sign === '+' ? modifiers.plus : -modifiers.minus);
  }

  const value = VERBAL_GRADES.get(symbol) ?? parseDecimal(symbol);
  return value !== null && value >= MIN_GRADE && value <= MAX_GRADE ? value : null;
}
