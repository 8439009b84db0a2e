import { z } from 'zod';

import type { Note } from '../../../domain/model';
import type { RecordBatch } from '../../syncTask';
import { dateSchema, idSchema, numberSchema, refSchema } from '../api/fields';
import { createBatch, fetchRecordList } from '../api/recordList';
import { findEntry } from '../lookups/lookupTable';
import { defineTextTable, USERS } from '../lookups/sharedTables';
import type { TaskContext } from '../taskContext';

const NOTES = {
  path: 'Notes',
  rootKey: 'Notes',
  idPrefix: 'note-',
  rowSchema: z.object({
    Id: idSchema,
    Text: z.string().trim(),
    Date: dateSchema,
    Positive: numberSchema,
    Teacher: refSchema.nullish(),
    Category: refSchema.nullish(),
  }),
};

const NOTE_CATEGORIES = defineTextTable('Notes/Categories', 'Categories', 'CategoryName');

/** The index is the value of `Positive`, which is not a boolean. */
const CATEGORIES: Note['category'][] = ['negative', 'positive', 'neutral'];

export async function loadNotes(context: TaskContext): Promise<RecordBatch<'notes'>> {
  const { dataApi, lookups } = context;
  const list = await fetchRecordList(dataApi, NOTES);
  const [categoryNames, users] = await Promise.all([
    lookups.resolveEntries(
      NOTE_CATEGORIES,
      list.rows.map((row) => row.Category),
    ),
    lookups.resolveEntries(
      USERS,
      list.rows.map((row) => row.Teacher),
    ),
  ]);
  return createBatch(
    list,
    (row, id): Note => ({
      id,
      text: row.Text,
      teacher: findEntry(users, row.Teacher),
      date: row.Date,
      category: CATEGORIES[row.Positive] ?? 'neutral',
      categoryName: findEntry(categoryNames, row.Category),
    }),
    context.isInOpenYear,
  );
}
