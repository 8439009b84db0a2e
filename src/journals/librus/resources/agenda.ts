import { z } from 'zod';

import type { EventType, JournalEvent } from '../../../domain/model';
import { joinLines } from '../../../domain/text';
import type { RecordBatch } from '../../syncTask';
import {
  datePartSchema,
  dateSchema,
  idSchema,
  numberSchema,
  optionalTextSchema,
  refSchema,
  timeSchema,
} from '../api/fields';
import { createBatch, fetchRecordList } from '../api/recordList';
import { findEntry } from '../lookups/lookupTable';
import { defineTextTable, SUBJECTS, USERS } from '../lookups/sharedTables';
import type { TaskContext } from '../taskContext';

/** `00:00:00` means that no time is set. */
const startTimeSchema = timeSchema
  .nullish()
  .transform((time) => (time === '00:00' ? null : (time ?? null)));

/** Despite its name, `HomeWorks` is the agenda: tests, trips and meetings. */
const AGENDA = {
  path: 'HomeWorks',
  rootKey: 'HomeWorks',
  idPrefix: 'agenda-',
  rowSchema: z.object({
    Id: idSchema,
    Content: z.string().trim(),
    Date: dateSchema,
    AddDate: datePartSchema.nullish(),
    LessonNo: numberSchema.nullish(),
    TimeFrom: startTimeSchema,
    Category: refSchema.nullish(),
    CreatedBy: refSchema.nullish(),
    Subject: refSchema.nullish(),
  }),
};

const MEETINGS = {
  path: 'ParentTeacherConferences',
  rootKey: 'ParentTeacherConferences',
  idPrefix: 'meeting-',
  rowSchema: z.object({
    Id: idSchema,
    Date: dateSchema,
    Time: startTimeSchema,
    Name: optionalTextSchema,
    Topic: optionalTextSchema,
    Room: optionalTextSchema,
    Teacher: refSchema.nullish(),
  }),
};

const AGENDA_CATEGORIES = defineTextTable('HomeWorks/Categories', 'Categories', 'Name');

const TYPE_PATTERNS: [EventType, RegExp][] = [
  ['quiz', /kartk[oó]wk/i],
  ['test', /sprawdzian|praca klasowa|klas[oó]wk|\btest\b/i],
  ['homework', /praca domowa|zadanie domowe/i],
];

/** Schools name their own categories. Under "Inne" some teachers name the kind in the content. */
export function classifyEvent(categoryName: string | null, content: string): EventType {
  const text = categoryName === null || /^inne\b/i.test(categoryName) ? content : categoryName;
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}

export async function loadAgenda(context: TaskContext): Promise<RecordBatch<'tests'>> {
  const { dataApi, lookups, reference } = context;
  const listRequest = fetchRecordList(dataApi, AGENDA);
  lookups.prefetch(AGENDA_CATEGORIES);
  const list = await listRequest;
  const [categories, subjects, users] = await Promise.all([
    lookups.resolveEntries(
      AGENDA_CATEGORIES,
      list.rows.map((row) => row.Category),
    ),
    lookups.resolveEntries(
      SUBJECTS,
      list.rows.map((row) => row.Subject),
    ),
    lookups.resolveEntries(
      USERS,
      list.rows.map((row) => row.CreatedBy),
    ),
  ]);

  return createBatch(
    list,
    (row, id): JournalEvent => {
      const categoryName = findEntry(categories, row.Category);
      const [firstLine = '', ...otherLines] = row.Content.split(/\r?\n/);
      const slot = row.LessonNo ?? null;
      return {
        id,
        type: classifyEvent(categoryName, row.Content),
        date: row.Date,
        slot,
        subject: findEntry(subjects, row.Subject),
        topic: firstLine.trim() || (categoryName ?? ''),
        notes: otherLines.join('\n').trim() || null,
        startTime:
          row.TimeFrom ?? (slot === null ? null : (reference.lessonStartTimes[slot] ?? null)),
        teacher: findEntry(users, row.CreatedBy),
        assignedDate: row.AddDate ?? null,
        attachments: [],
      };
    },
    context.isInOpenYear,
  );
}

const DUPLICATE_IDS_CACHE_NAME = 'duplicateMeetingIds';

/**
 * Finds the meetings that have an agenda entry too. The entries that a refused or partly unreadable
 * agenda omits stay stored, so the earlier result still applies to them.
 */
function findDuplicateIds(
  { lookupCache }: TaskContext,
  meetings: z.infer<typeof MEETINGS.rowSchema>[],
  agenda: RecordBatch<'tests'> | null,
): string[] {
  const hasAgendaEntry = ({ Date: date, Time: time }: (typeof meetings)[number]) =>
    time !== null &&
    agenda?.records.some(
      (event) => event.type === 'other' && event.date === date && event.startTime === time,
    );
  const duplicateIds = meetings.filter(hasAgendaEntry).map(({ Id }) => String(Id));
  if (agenda?.unreadableRecords.length === 0) {
    lookupCache.set(DUPLICATE_IDS_CACHE_NAME, duplicateIds);
    return duplicateIds;
  }
  const earlierIds = z.array(z.string()).catch([]).parse(lookupCache.get(DUPLICATE_IDS_CACHE_NAME));
  return [...duplicateIds, ...earlierIds];
}

/** A meeting often has an agenda entry too; `getAgenda` supplies the entries to compare with. */
export async function loadMeetings(
  context: TaskContext,
  getAgenda: () => Promise<RecordBatch<'tests'> | null>,
): Promise<RecordBatch<'tests'>> {
  const [list, agenda] = await Promise.all([
    fetchRecordList(context.dataApi, MEETINGS),
    getAgenda(),
  ]);
  const duplicateIds = findDuplicateIds(context, list.rows, agenda);
  const rows = list.rows.filter(({ Id }) => !duplicateIds.includes(String(Id)));
  const users = await context.lookups.resolveEntries(
    USERS,
    rows.map((row) => row.Teacher),
  );

  return createBatch(
    { ...list, rows },
    (row, id): JournalEvent => ({
      id,
      type: 'other',
      date: row.Date,
      slot: null,
      subject: null,
      topic: row.Name ?? row.Topic ?? '',
      notes: joinLines([row.Name && row.Topic, row.Room && `Sala: ${row.Room}`]),
      startTime: row.Time,
      teacher: findEntry(users, row.Teacher),
      assignedDate: null,
      attachments: [],
    }),
    context.isInOpenYear,
  );
}
