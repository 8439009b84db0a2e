import { z } from 'zod';

import { parseGradeValue } from '../../../../domain/gradeValue';
import type { Grade, GradeKind } from '../../../../domain/model';
import type { RecordBatch } from '../../../syncTask';
import { flagSchema, refSchema } from '../../api/fields';
import { PRIORITY } from '../../api/priority';
import { createBatch, fetchRecordList } from '../../api/recordList';
import { defineLookupTable, findEntry, requireEntry } from '../../lookups/lookupTable';
import { defineTextTable, SUBJECTS, USERS } from '../../lookups/sharedTables';
import type { TaskContext } from '../../taskContext';
import { createSubjectGradeMapper, subjectGradeSchema, weightedCategorySchema } from './gradeRow';

const markSchema = subjectGradeSchema.extend({
  Grade: z.string().trim(),
  Category: refSchema.nullish(),
  IsConstituent: flagSchema,
  IsSemester: flagSchema,
  IsSemesterProposition: flagSchema,
  IsFinal: flagSchema,
  IsFinalProposition: flagSchema,
  Improvement: refSchema.nullish(),
});

const MARKS = { path: 'Grades', rootKey: 'Grades', idPrefix: 'mark-', rowSchema: markSchema };

const MARK_CATEGORIES = defineLookupTable(
  'Grades/Categories',
  'Categories',
  weightedCategorySchema,
);

const MARK_COMMENTS = defineTextTable('Grades/Comments', 'Comments', 'Text');

function getGradeKind(row: z.infer<typeof markSchema>): GradeKind {
  if (row.IsFinalProposition) return 'proposed';
  if (row.IsFinal) return 'final';
  if (row.IsSemesterProposition) return 'semesterProposed';
  return row.IsSemester ? 'semester' : 'normal';
}

export async function loadMarks(context: TaskContext): Promise<RecordBatch<'grades'>> {
  const { dataApi, lookups } = context;
  const listRequest = fetchRecordList(dataApi, MARKS, { priority: PRIORITY.firstScreen });
  lookups.prefetch(MARK_CATEGORIES, SUBJECTS, USERS);
  const list = await listRequest;
  const [mapSharedFields, categories] = await Promise.all([
    createSubjectGradeMapper(context, list.rows, MARK_COMMENTS),
    lookups.resolveEntries(
      MARK_CATEGORIES,
      list.rows.map((row) => row.Category),
    ),
  ]);

  return createBatch(
    list,
    (row, id): Grade => {
      const kind = getGradeKind(row);
      const isAveraged = kind === 'normal' && row.IsConstituent;
      return {
        ...mapSharedFields(row, id),
        value: row.Grade,
        numeric: parseGradeValue(row.Grade),
        weight: isAveraged ? requireEntry(categories, row.Category, 'Category').weight : 0,
        kind,
        scale: 'mark',
        category: findEntry(categories, row.Category)?.name ?? null,
        retakeOfId: row.Improvement ? `${MARKS.idPrefix}${row.Improvement}` : null,
      };
    },
    context.isInOpenYear,
  );
}
