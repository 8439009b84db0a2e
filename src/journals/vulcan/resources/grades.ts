import { z } from 'zod';

import { parseGradeValue } from '../../../domain/gradeValue';
import type { Grade } from '../../../domain/model';
import { getDatePart } from '../../../domain/schoolTime';
import type { ResourceTask } from '../../syncTask';
import { PRIORITIES } from '../api/apiClient';
import type { RowList } from '../api/paging';
import type { PupilClient } from '../api/pupilClient';
import { dateTimeSchema, withLegacyNames } from '../schemas/dates';
import {
  employeeNameSchema,
  joinDistinctLines,
  optionalTextSchema,
  subjectNameSchema,
} from '../schemas/fields';
import { parseListById } from './batch';
import { createPeriodTasks, type GradeScope } from './periodTask';

/** The length of `nieklasyfikowany`, the longest mark that is written as a word. */
const MAX_MARK_LENGTH = 16;

export const gradeSchema = withLegacyNames(
  { CreatedAt: 'DateCreated', ModifiedAt: 'DateModify' },
  z
    .object({
      Id: z.number(),
      Content: z.string().trim().nullish(),
      ContentRaw: optionalTextSchema,
      Comment: optionalTextSchema,
      Value: z.number().nullish(),
      Numerator: z.number().nullish(),
      Denominator: z.number().nullish(),
      CreatedAt: dateTimeSchema,
      ModifiedAt: dateTimeSchema.nullish(),
      Creator: employeeNameSchema,
      Column: z.object({
        Name: optionalTextSchema,
        Weight: z.number().nonnegative().nullish(),
        Subject: subjectNameSchema,
        Category: z.object({ Name: optionalTextSchema }).nullish(),
      }),
    })
    .refine((row) => typeof (row.Content ?? row.Comment) === 'string', { path: ['Content'] }),
);

type GradeRow = z.infer<typeof gradeSchema>;
type GradeValue = Pick<Grade, 'value' | 'numeric' | 'scale' | 'points'>;

export function isDescriptive(value: string): boolean {
  return value.length > MAX_MARK_LENGTH && parseGradeValue(value) === null;
}

function parseRowValue(row: GradeRow): GradeValue {
  const { Content, ContentRaw, Value, Numerator, Denominator } = row;
  const value = Content || (row.Comment ?? '');
  const uncounted = { value, numeric: null, points: null };
  // A percentage arrives as a bare number, which could be mistaken for a mark.
  if (Content && ContentRaw?.includes('(%)')) {
    return { ...uncounted, value: `${Content.replace('%', '')}%`, scale: 'mark' };
  }

  const parsedValue = Content ? parseGradeValue(Content) : null;
  if (typeof Numerator === 'number' && (Numerator || Denominator)) {
    const isMarkWithPoints = parsedValue !== null && parsedValue !== Numerator;
    if (!isMarkWithPoints) {
      const points = { earned: Numerator, maximum: Denominator || null };
      return { value: Content || String(Numerator), numeric: null, scale: 'points', points };
    }
  }
  if (!Content || isDescriptive(Content)) return { ...uncounted, scale: 'descriptive' };

  const journalValue = Value && Value >= 1 && Value <= 6 && !value.includes('%') ? Value : null;
  return { value, numeric: parsedValue ?? journalValue, scale: 'mark', points: null };
}

export function toGrade(row: GradeRow, { period, schoolYear, idPrefix }: GradeScope): Grade {
  const { Column } = row;
  const gradeValue = parseRowValue(row);
  const categoryName = Column.Category?.Name;
  return {
    id: idPrefix + row.Id,
    subject: Column.Subject,
    ...gradeValue,
    weight: gradeValue.scale === 'mark' ? (Column.Weight ?? 1) : 0,
    kind: 'normal',
    category: categoryName ?? Column.Name,
    comment: joinDistinctLines(
      categoryName && categoryName !== Column.Name ? Column.Name : null,
      row.Comment === gradeValue.value ? null : row.Comment,
    ),
    // The website dates a grade by its last change, such as a retake.
    date: getDatePart(row.ModifiedAt ?? row.CreatedAt),
    teacher: row.Creator,
    term: period.term,
    schoolYear,
    retakeOfId: null,
  };
}

function readGrades(rowList: RowList, scope: GradeScope) {
  const list = parseListById(gradeSchema, rowList, 'Grades', scope.idPrefix);
  const grades = list.rows.map((row) => toGrade(row, scope)).filter(({ value }) => value !== '');
  return { list, grades };
}

function readBehaviourGrades(rowList: RowList, scope: GradeScope) {
  const { list, grades } = readGrades(rowList, scope);
  const overrides = { scale: 'behaviour', numeric: null, points: null, weight: 0 } as const;
  return { list, grades: grades.map((grade) => ({ ...grade, ...overrides })) };
}

export function createGradeTasks(client: PupilClient): ResourceTask<'grades'>[] {
  return createPeriodTasks(client, {
    name: 'marks',
    request: { path: 'mobile/grade/byPupil', priority: PRIORITIES.firstScreen },
    refresh: 'routine',
    readGrades,
  });
}

export function createBehaviourTasks(client: PupilClient): ResourceTask<'grades'>[] {
  return createPeriodTasks(client, {
    name: 'behaviour',
    request: { path: 'mobile/grade/behaviour/byPupil' },
    refresh: 'daily',
    readGrades: readBehaviourGrades,
  });
}
