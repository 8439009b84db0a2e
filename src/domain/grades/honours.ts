import { sum } from 'es-toolkit';

import type { Grade, Student } from '../model';
import { normalizeSearchText } from '../search';
import { collapseWhitespace } from '../text';
import type { Forecast } from './forecast';

export const HONOURS_MIN_AVERAGE = 4.75;
const HONOURS_MIN_CLASS_LEVEL = 4;

const SUFFICIENT_BEHAVIOUR = new Set(['wzorowe', 'wz', 'bardzo dobre', 'bdb']);
const INSUFFICIENT_BEHAVIOUR = new Set(
  'dobre db poprawne popr pop nieodpowiednie ndp naganne ng nag'.split(' '),
);
/** `Etyka zawodowa` (professional ethics) is an ordinary vocational subject. */
const EXCLUDED_SUBJECT_PATTERN = /^(?:religia|etyka)\b(?! zawod)/;

/** A secondary school numbers its classes from 1 again, and awards honours in each of them. */
const SECONDARY_SCHOOL_PATTERN = /\b(?:liceum|licealn|technikum|branzow|ponadpodstawow|lo\b)/;

type SchoolClass = Pick<Student, 'classLevel' | 'schoolName'>;

export interface Honours {
  /** The unrounded plain mean, without religion and ethics. */
  average: number;
  subjectCount: number;
  /** By how many whole grades the subjects must rise in total; 0 when the mean suffices. */
  missingGradeCount: number;
  behaviour: 'sufficient' | 'insufficient' | 'unknown';
  isQualified: boolean;
  /** False once every counted grade and the behaviour grade are final. */
  isEstimate: boolean;
}

export function isExcludedFromHonours(subject: string): boolean {
  return EXCLUDED_SUBJECT_PATTERN.test(normalizeSearchText(subject).trim());
}

function classifyBehaviour(grade: Grade | null): Honours['behaviour'] {
  const name = collapseWhitespace(grade?.value ?? '').toLowerCase();
  if (SUFFICIENT_BEHAVIOUR.has(name)) return 'sufficient';
  return INSUFFICIENT_BEHAVIOUR.has(name) ? 'insufficient' : 'unknown';
}

function isEarlyEducation({ classLevel, schoolName }: SchoolClass): boolean {
  if (classLevel === null || classLevel >= HONOURS_MIN_CLASS_LEVEL) return false;
  return !SECONDARY_SCHOOL_PATTERN.test(normalizeSearchText(schoolName));
}

/** Returns null in years 1 to 3 of primary school, and when no subject has a numeric grade. */
export function evaluateHonours(forecast: Forecast, schoolClass: SchoolClass): Honours | null {
  if (isEarlyEducation(schoolClass)) return null;
  const subjects = forecast.subjects.filter(({ subject }) => !isExcludedFromHonours(subject));
  const values = subjects.flatMap(({ value }) => value ?? []);
  if (values.length === 0) return null;

  const total = sum(values);
  const missingGradeCount = Math.max(0, Math.ceil(HONOURS_MIN_AVERAGE * values.length - total));
  const behaviour = classifyBehaviour(forecast.behaviour);
  return {
    average: total / values.length,
    subjectCount: values.length,
    missingGradeCount,
    behaviour,
    isQualified: missingGradeCount === 0 && behaviour === 'sufficient',
    isEstimate:
      forecast.behaviour?.kind !== 'final' || subjects.some(({ source }) => source !== 'final'),
  };
}
