import type { GradeModifiers } from './model';
import { normalizeSigns, parseDecimal } from './numberInput';
import { normalizeSearchText } from './search';
import { collapseWhitespace } from './text';

export const MIN_GRADE = 1;
export const MAX_GRADE = 6;
export const DEFAULT_GRADE_MODIFIERS: GradeModifiers = { plus: 0.5, minus: 0.25 };

/** The names have no diacritics, like the normalized text. */
const VERBAL_GRADES = new Map([
  ['celujacy', 6],
  ['cel', 6],
  ['bardzo dobry', 5],
  ['bdb', 5],
  ['dobry', 4],
  ['db', 4],
  ['dostateczny', 3],
  ['dst', 3],
  ['dopuszczajacy', 2],
  ['dop', 2],
  ['niedostateczny', 1],
  ['ndst', 1],
]);

/** A digit or a name, with a sign before or after it. */
const MODIFIED_GRADE_PATTERN =
  /^(?:([+-]) ?([1-6]|[a-z. ]+)|([1-6]|[a-z. ]+?) ?([+-]|plus|minus))$/;
/** Teachers append a score to a mark, as in `1 (23%)`. */
const ANNOTATION_PATTERN = / ?\([^()]*\)$/;

function parsePlainGrade(symbol: string): number | null {
  const value = VERBAL_GRADES.get(symbol.replace(/\.$/, '')) ?? parseDecimal(symbol);
  return value !== null && value >= MIN_GRADE && value <= MAX_GRADE ? value : null;
}

/** Returns null for a symbol that has no value on the 1 to 6 scale, such as `np` or `5/6`. */
export function parseGradeValue(
  text: string,
  modifiers: GradeModifiers = DEFAULT_GRADE_MODIFIERS,
): number | null {
  const symbol = collapseWhitespace(normalizeSearchText(normalizeSigns(text))).replace(
    ANNOTATION_PATTERN,
    '',
  );
  const match = MODIFIED_GRADE_PATTERN.exec(symbol);
  if (!match) return parsePlainGrade(symbol);

  const value = parsePlainGrade(match[2] ?? match[3] ?? '');
  const sign = match[1] ?? match[4];
  const modifier = sign === '+' || sign === 'plus' ? modifiers.plus : -modifiers.minus;
  return value === null ? null : value + modifier;
}
