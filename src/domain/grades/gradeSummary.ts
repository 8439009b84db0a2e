import { partition, sumBy } from 'es-toolkit';

import {
  type AverageOptions,
  calculateMean,
  calculateSubjectAverage,
  DEFAULT_AVERAGE_OPTIONS,
  toWeightedGrade,
} from '../averages';
import { groupByKey, sortByDate } from '../collections';
import type { Grade, GradeKind } from '../model';
import type { Period } from '../period';
import { comparePolishText } from '../text';
import { type GradeRow, joinRetakes } from './gradeRows';

export interface PointsTotal {
  earned: number;
  maximum: number;
  /** From 0 to 100, unrounded. */
  percentage: number;
}

/** The grades of one subject, or of behaviour, in a period. Lists are oldest first. */
interface GradeGroup {
  /** Every grade, of any kind and scale. */
  grades: Grade[];
  proposed: Grade | null;
  final: Grade | null;
}

export interface SubjectSummary extends GradeGroup {
  subject: string;
  /** The ordinary marks and points. */
  rows: GradeRow[];
  descriptiveGrades: Grade[];
  /** Unrounded. */
  average: number | null;
  points: PointsTotal | null;
}

export interface GradeSummary {
  period: Period;
  options: AverageOptions;
  /** In Polish alphabetical order. */
  subjects: SubjectSummary[];
  behaviour: GradeGroup;
  /** Unrounded. */
  overallAverage: number | null;
  isEmpty: boolean;
}

export function isInPeriod(grade: Grade, period: Period): boolean {
  if (period === 'year') return true;
  return grade.term === period && grade.kind !== 'proposed' && grade.kind !== 'final';
}

export function findLatestGrade(grades: readonly Grade[], kind: GradeKind): Grade | null {
  return sortByDate(grades.filter((grade) => grade.kind === kind)).at(-1) ?? null;
}

function createGradeGroup(grades: Grade[], period: Period): GradeGroup {
  return {
    grades,
    proposed: findLatestGrade(grades, period === 'year' ? 'proposed' : 'semesterProposed'),
    final: findLatestGrade(grades, period === 'year' ? 'final' : 'semester'),
  };
}

function sumPoints(grades: readonly Grade[]): PointsTotal | null {
  const scores = grades.flatMap(({ points }) =>
    points && points.maximum !== null ? { earned: points.earned, maximum: points.maximum } : [],
  );
  const earned = sumBy(scores, (score) => score.earned);
  const maximum = sumBy(scores, (score) => score.maximum);
  return maximum > 0 ? { earned, maximum, percentage: (earned * 100) / maximum } : null;
}

function summarizeSubject(
  subject: string,
  group: GradeGroup,
  options: AverageOptions,
): SubjectSummary {
  const [descriptiveGrades, scoredGrades] = partition(
    group.grades.filter((grade) => grade.kind === 'normal'),
    (grade) => grade.scale === 'descriptive',
  );
  return {
    ...group,
    subject,
    rows: joinRetakes(scoredGrades),
    descriptiveGrades,
    average: calculateSubjectAverage(scoredGrades, options),
    points: sumPoints(scoredGrades),
  };
}

/** `schoolYear` is a `SchoolYear.startYear`; grades of other years are ignored. */
export function summarizeGrades(
  grades: readonly Grade[],
  schoolYear: number,
  period: Period,
  options = DEFAULT_AVERAGE_OPTIONS,
): GradeSummary {
  const periodGrades = sortByDate(
    grades.filter((grade) => grade.schoolYear === schoolYear && isInPeriod(grade, period)),
  );
  const [behaviourGrades, subjectGrades] = partition(
    periodGrades,
    (grade) => grade.scale === 'behaviour',
  );
  const subjects = [...groupByKey(subjectGrades, (grade) => grade.subject)]
    .map(([subject, group]) => summarizeSubject(subject, createGradeGroup(group, period), options))
    .sort((left, right) => comparePolishText(left.subject, right.subject));

  return {
    period,
    options,
    subjects,
    behaviour: createGradeGroup(behaviourGrades, period),
    overallAverage: calculateMean(
      subjects.map(
        ({ final, average }) => (final && toWeightedGrade(final, options).numeric) ?? average,
      ),
    ),
    isEmpty: periodGrades.length === 0,
  };
}
