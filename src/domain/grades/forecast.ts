import { roundAverage } from '../averages';
import { MIN_GRADE, parseGradeValue } from '../gradeValue';
import type { Grade } from '../model';
import type { InputError } from '../numberInput';
import { findLatestGrade, type GradeSummary, type SubjectSummary } from './gradeSummary';
import { parseTargetAverageInput } from './simulator';

/** The lowest averages that give the grades 2, 3, 4, 5 and 6. */
export const DEFAULT_GRADE_THRESHOLDS: readonly number[] = [1.75, 2.75, 3.75, 4.75, 5.5];

type ThresholdError = InputError | 'notAscending';

interface ParsedThresholds {
  /** Null while any field is invalid. */
  thresholds: number[] | null;
  errors: (ThresholdError | null)[];
}

export interface SubjectForecast {
  subject: string;
  source: 'final' | 'proposed' | 'estimate';
  /** The journal's text, or the estimated grade. */
  text: string;
  /** Null for a grade such as `zw` (exempt). */
  value: number | null;
  average: number | null;
}

export interface Forecast {
  subjects: SubjectForecast[];
  /** The annual grade, else the proposed one, else the latest term grade. */
  behaviour: Grade | null;
}

export function parseThresholdInputs(texts: readonly string[]): ParsedThresholds {
  const inputs = texts.map(parseTargetAverageInput);
  const errors = inputs.map(({ value, error }, index) => {
    const previousValue = inputs[index - 1]?.value ?? null;
    const isNotAscending = value !== null && previousValue !== null && value <= previousValue;
    return isNotAscending ? 'notAscending' : error;
  });
  const isValid = errors.every((error) => error === null);
  return { thresholds: isValid ? inputs.flatMap(({ value }) => value ?? []) : null, errors };
}

/** Thresholds apply to the rounded average, which is the one that teachers see. */
export function estimateGrade(average: number, thresholds = DEFAULT_GRADE_THRESHOLDS): number {
  const roundedAverage = roundAverage(average);
  return MIN_GRADE + thresholds.filter((threshold) => roundedAverage >= threshold).length;
}

/** The next threshold above `average`, or the highest one when none is above it. */
export function findNextThreshold(average: number, thresholds = DEFAULT_GRADE_THRESHOLDS): number {
  return (
    thresholds.find((threshold) => threshold > roundAverage(average)) ?? Math.max(...thresholds)
  );
}

/** A report card has whole grades, so a proposed `4+` is a 4. */
function getIntegerGrade(grade: Grade): number | null {
  return grade.numeric === null ? null : parseGradeValue(grade.value, { plus: 0, minus: 0 });
}

function forecastSubject(
  { subject, final, proposed, average }: SubjectSummary,
  thresholds: readonly number[],
): SubjectForecast | null {
  const journalGrade = final ?? proposed;
  const value = journalGrade && getIntegerGrade(journalGrade);
  const isUndecidedProposal = !final && value === null && average !== null;
  if (journalGrade && !isUndecidedProposal) {
    const source = final ? 'final' : 'proposed';
    return { subject, source, text: journalGrade.value, value, average };
  }
  if (average === null) return null;
  const estimate = estimateGrade(average, thresholds);
  return { subject, source: 'estimate', text: String(estimate), value: estimate, average };
}

/** Omits a subject that has no final grade, proposed grade or average. */
export function createForecast(
  { subjects, behaviour }: GradeSummary,
  thresholds = DEFAULT_GRADE_THRESHOLDS,
): Forecast {
  return {
    subjects: subjects.flatMap((subject) => forecastSubject(subject, thresholds) ?? []),
    behaviour:
      behaviour.final ??
      behaviour.proposed ??
      findLatestGrade(behaviour.grades, 'semester') ??
      findLatestGrade(behaviour.grades, 'semesterProposed'),
  };
}
