import { z } from 'zod';

import type { Note } from '../../../domain/model';
import { isDateInRange } from '../../../domain/schoolTime';
import type { ResourceTask } from '../../syncTask';
import type { PupilClient } from '../api/pupilClient';
import { dateSchema, withLegacyNames } from '../schemas/dates';
import { employeeNameSchema, optionalTextSchema } from '../schemas/fields';
import { createBatch, parseListById } from './batch';
import { getYearRange } from './dateRanges';

const ID_PREFIX = 'note:';

export const noteSchema = withLegacyNames(
  { ValidAt: 'DateValid' },
  z.object({
    Id: z.number(),
    Content: z.string().trim(),
    Positive: z.boolean().nullish(),
    Points: z.number().nullish(),
    Category: z.object({ Name: optionalTextSchema, Type: optionalTextSchema }).nullish(),
    ValidAt: dateSchema,
    Creator: employeeNameSchema,
  }),
);

type NoteRow = z.infer<typeof noteSchema>;

/** `Positive` is false for negative and neutral notes alike, so the category tells them apart. */
function getCategory({ Positive, Points, Category }: NoteRow): Note['category'] {
  if (Positive || Category?.Type === 'pozytywna') return 'positive';
  if (Category?.Type === 'negatywna' || (Points ?? 0) < 0) return 'negative';
  return Positive === false && !Category ? 'negative' : 'neutral';
}

export function toNote(row: NoteRow): Note {
  return {
    id: ID_PREFIX + row.Id,
    text: row.Content,
    teacher: row.Creator,
    date: row.ValidAt,
    category: getCategory(row),
    categoryName: row.Category?.Name ?? null,
  };
}

export function createNotesTask(client: PupilClient): ResourceTask<'notes'> {
  const range = getYearRange(client.context);
  return {
    resource: 'notes',
    scopeKey: `notes:${client.context.student.schoolYear.startYear}`,
    refresh: 'routine',
    async load() {
      const rowList = await client.fetchPagedList({ path: 'mobile/note/byPupil' });
      const list = parseListById(noteSchema, rowList, 'Notes', ID_PREFIX);
      return createBatch(list, list.rows.map(toNote), ({ date }) => isDateInRange(date, range));
    },
  };
}
