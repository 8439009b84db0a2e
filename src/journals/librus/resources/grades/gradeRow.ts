import { z } from 'zod';

import type { DateString, Grade, TermNumber } from '../../../../domain/model';
import { joinLines } from '../../../../domain/text';
import {
  dateSchema,
  flagSchema,
  idSchema,
  numberSchema,
  optionalTextSchema,
  refListSchema,
  refSchema,
  termSchema,
} from '../../api/fields';
import {
  findEntry,
  requireEntry,
  type LookupEntries,
  type LookupTable,
} from '../../lookups/lookupTable';
import { SUBJECTS, USERS } from '../../lookups/sharedTables';
import { getStartYear } from '../../schoolYear';
import type { TaskContext } from '../../taskContext';

/** The fields of every grade that belongs to a subject. */
export const subjectGradeSchema = z.object({
  Id: idSchema,
  Date: dateSchema,
  Semester: termSchema,
  Subject: refSchema,
  AddedBy: refSchema.nullish(),
  Comments: refListSchema,
});

type SubjectGradeRow = z.infer<typeof subjectGradeSchema>;

export const weightedCategorySchema = z
  .object({
    Name: optionalTextSchema,
    CountToTheAverage: flagSchema,
    Weight: numberSchema.nullish(),
    ValueTo: numberSchema.nullish(),
  })
  .transform((category) => ({
    name: category.Name,
    weight: category.CountToTheAverage ? (category.Weight ?? 1) : 0,
    maximum: category.ValueTo ?? null,
  }));

/** Returns the fields of an ordinary grade that has no value and does not count. */
export function createBaseGrade(id: string, date: DateString, term: TermNumber) {
  return {
    id,
    date,
    term,
    schoolYear: getStartYear(date),
    numeric: null,
    weight: 0,
    kind: 'normal',
    points: null,
    category: null,
    comment: null,
    retakeOfId: null,
  } satisfies Partial<Grade>;
}

export function joinComments(
  comments: LookupEntries<string | null>,
  commentIds: string[],
): string | null {
  return joinLines(commentIds.map((id) => findEntry(comments, id)));
}

/** Resolves the subjects, teachers and comments of `rows`, and returns a mapper of those fields. */
export async function createSubjectGradeMapper(
  { lookups }: TaskContext,
  rows: SubjectGradeRow[],
  commentTable: LookupTable<string | null> | null,
) {
  const [subjects, users, comments] = await Promise.all([
    lookups.resolveEntries(
      SUBJECTS,
      rows.map((row) => row.Subject),
    ),
    lookups.resolveEntries(
      USERS,
      rows.map((row) => row.AddedBy),
    ),
    commentTable
      ? lookups.resolveEntries(
          commentTable,
          rows.flatMap((row) => row.Comments),
        )
      : {},
  ]);
  return (row: SubjectGradeRow, id: string) => ({
    ...createBaseGrade(id, row.Date, row.Semester),
    subject: requireEntry(subjects, row.Subject, 'Subject'),
    teacher: findEntry(users, row.AddedBy),
    comment: joinComments(comments, row.Comments),
  });
}
