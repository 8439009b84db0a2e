import { z } from 'zod';

import type { RecordBatch } from '../../syncTask';
import {
  dateSchema,
  idSchema,
  numberSchema,
  optionalTextSchema,
  refListSchema,
  refSchema,
} from '../api/fields';
import { createBatch, fetchRecordList } from '../api/recordList';
import { findEntry } from '../lookups/lookupTable';
import { defineTextTable } from '../lookups/sharedTables';
import type { TaskContext } from '../taskContext';

const dateRangeShape = { Id: idSchema, DateFrom: dateSchema, DateTo: dateSchema };

const SCHOOL_FREE_DAYS = {
  path: 'SchoolFreeDays',
  rootKey: 'SchoolFreeDays',
  idPrefix: 'school-',
  rowSchema: z.object({ ...dateRangeShape, Name: optionalTextSchema, Units: refListSchema }),
};

const CLASS_FREE_DAYS = {
  path: 'ClassFreeDays',
  rootKey: 'ClassFreeDays',
  idPrefix: 'class-',
  rowSchema: z.object({
    ...dateRangeShape,
    Class: refSchema.nullish(),
    Type: refSchema.nullish(),
    LessonNoFrom: numberSchema.nullish(),
    LessonNoTo: numberSchema.nullish(),
  }),
};

const FREE_DAY_TYPES = defineTextTable('Calendars/ClassFreeDays/Types', 'Types', 'Name');

export async function loadSchoolFreeDays(context: TaskContext): Promise<RecordBatch<'freeDays'>> {
  const { unitId } = context.reference;
  const list = await fetchRecordList(context.dataApi, SCHOOL_FREE_DAYS);
  const rows = list.rows.filter(
    ({ Units }) => unitId === null || Units.length === 0 || Units.includes(unitId),
  );
  return createBatch(
    { ...list, rows },
    (row, id) => ({
      id,
      name: row.Name,
      startDate: row.DateFrom,
      endDate: row.DateTo,
      slotRange: null,
    }),
    ({ startDate }) => context.isInOpenYear({ date: startDate }),
  );
}

export async function loadClassFreeDays(context: TaskContext): Promise<RecordBatch<'freeDays'>> {
  const list = await fetchRecordList(context.dataApi, CLASS_FREE_DAYS);
  // The response covers every class of the school.
  const rows = list.rows.filter((row) => row.Class && row.Class === context.reference.classId);
  const typeNames = await context.lookups.resolveEntries(
    FREE_DAY_TYPES,
    rows.map((row) => row.Type),
  );
  return createBatch(
    { ...list, rows },
    ({ Type, DateFrom, DateTo, LessonNoFrom, LessonNoTo }, id) => ({
      id,
      name: findEntry(typeNames, Type),
      startDate: DateFrom,
      endDate: DateTo,
      slotRange:
        typeof LessonNoFrom === 'number'
          ? { firstSlot: LessonNoFrom, lastSlot: LessonNoTo ?? LessonNoFrom }
          : null,
    }),
    ({ startDate }) => context.isInOpenYear({ date: startDate }),
  );
}
