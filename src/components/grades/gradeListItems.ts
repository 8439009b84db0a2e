import { partition } from 'es-toolkit';

import type { GradeRow } from '../../domain/grades/gradeRows';
import type { SubjectSummary } from '../../domain/grades/gradeSummary';
import type { Grade } from '../../domain/model';

type GradeSectionTitle =
  | 'grades.title'
  | 'grades.behaviour'
  | 'grades.subject.summaryGrades'
  | 'grades.subject.descriptiveGrades';

export type GradeListItem = { key: string } & (
  | { type: 'heading'; titleKey: GradeSectionTitle }
  | { type: 'grade'; row: GradeRow; isFirst: boolean; isLast: boolean }
);

function toSingleAttemptRows(grades: readonly Grade[]): GradeRow[] {
  return grades.map((grade) => ({ grade, earlierAttempts: [] }));
}

/** Lists `rows`, which are oldest first, from the newest. An empty section has no heading. */
function createSection(titleKey: GradeSectionTitle, rows: readonly GradeRow[]): GradeListItem[] {
  if (rows.length === 0) return [];
  return [
    { type: 'heading', key: titleKey, titleKey },
    ...[...rows].reverse().map((row, index): GradeListItem => ({
      type: 'grade',
      key: row.grade.id,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

export function createSubjectItems({
  grades,
  rows,
  descriptiveGrades,
}: SubjectSummary): GradeListItem[] {
  const summaryGrades = grades.filter(({ kind }) => kind !== 'normal');
  return [
    ...createSection('grades.subject.summaryGrades', toSingleAttemptRows(summaryGrades)),
    ...createSection('grades.title', rows),
    ...createSection('grades.subject.descriptiveGrades', toSingleAttemptRows(descriptiveGrades)),
  ];
}

/** Proposed and final grades come before the day-to-day entries. */
export function createBehaviourItems(grades: readonly Grade[]): GradeListItem[] {
  const [entries, summaryGrades] = partition(grades, ({ kind }) => kind === 'normal');
  return createSection('grades.behaviour', toSingleAttemptRows([...entries, ...summaryGrades]));
}
