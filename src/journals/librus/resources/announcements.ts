import { z } from 'zod';

import type { Announcement } from '../../../domain/model';
import { parseRichText } from '../../../domain/richText';
import type { RecordBatch } from '../../syncTask';
import { dateSchema, idSchema, refSchema } from '../api/fields';
import { PRIORITY } from '../api/priority';
import { createBatch, fetchRecordList } from '../api/recordList';
import { findEntry } from '../lookups/lookupTable';
import { USERS } from '../lookups/sharedTables';
import type { TaskContext } from '../taskContext';

const ANNOUNCEMENTS = {
  path: 'SchoolNotices',
  rootKey: 'SchoolNotices',
  idPrefix: 'notice-',
  rowSchema: z.object({
    Id: idSchema,
    Subject: z.string().trim(),
    Content: z.string(),
    StartDate: dateSchema,
    EndDate: dateSchema.nullish(),
    AddedBy: refSchema.nullish(),
  }),
};

export async function loadAnnouncements(
  context: TaskContext,
): Promise<RecordBatch<'announcements'>> {
  const { dataApi, lookups } = context;
  const list = await fetchRecordList(dataApi, ANNOUNCEMENTS, { priority: PRIORITY.background });
  const users = await lookups.resolveEntries(
    USERS,
    list.rows.map((row) => row.AddedBy),
  );
  return createBatch(
    list,
    (row, id): Announcement => ({
      id,
      title: row.Subject,
      content: parseRichText(row.Content),
      author: findEntry(users, row.AddedBy),
      date: row.StartDate,
      endDate: row.EndDate ?? null,
      attachments: [],
    }),
    context.isInOpenYear,
  );
}
