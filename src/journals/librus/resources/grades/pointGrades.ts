import { z } from 'zod';

import type { Grade } from '../../../../domain/model';
import type { RecordBatch } from '../../../syncTask';
import { numberSchema, refSchema } from '../../api/fields';
import { createBatch, fetchRecordList } from '../../api/recordList';
import { defineLookupTable, requireEntry } from '../../lookups/lookupTable';
import { defineTextTable } from '../../lookups/sharedTables';
import type { TaskContext } from '../../taskContext';
import { createSubjectGradeMapper, subjectGradeSchema, weightedCategorySchema } from './gradeRow';

const POINT_GRADES = {
  path: 'PointGrades',
  rootKey: 'Grades',
  idPrefix: 'points-',
  rowSchema: subjectGradeSchema.extend({
    Grade: z.string().trim(),
    GradeValue: numberSchema,
    Category: refSchema,
  }),
};

const POINT_CATEGORIES = defineLookupTable(
  'PointGrades/Categories',
  'Categories',
  weightedCategorySchema,
);

const POINT_COMMENTS = defineTextTable('PointGrades/Comments', 'Comments', 'Text');

export async function loadPointGrades(context: TaskContext): Promise<RecordBatch<'grades'>> {
  const list = await fetchRecordList(context.dataApi, POINT_GRADES);
  const [mapSharedFields, categories] = await Promise.all([
    createSubjectGradeMapper(context, list.rows, POINT_COMMENTS),
    context.lookups.resolveEntries(
      POINT_CATEGORIES,
      list.rows.map((row) => row.Category),
    ),
  ]);

  return createBatch(
    list,
    (row, id): Grade => {
      const { name, weight, maximum } = requireEntry(categories, row.Category, 'Category');
      return {
        ...mapSharedFields(row, id),
        value: row.Grade,
        weight,
        scale: 'points',
        points: { earned: row.GradeValue, maximum },
        category: name,
      };
    },
    context.isInOpenYear,
  );
}
