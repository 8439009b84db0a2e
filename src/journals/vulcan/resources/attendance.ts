import { z } from 'zod';

import type { Attendance } from '../../../domain/model';
import { addDaysToDate, isDateInRange } from '../../../domain/schoolTime';
import type { ResourceTask } from '../../syncTask';
import { toRangeQuery, type PupilClient } from '../api/pupilClient';
import { dateSchema, withLegacyNames } from '../schemas/dates';
import { optionalTextSchema, slotSchema, subjectNameSchema } from '../schemas/fields';
import { createBatch, parseList } from './batch';
import { splitSchoolYear } from './dateRanges';

/** An entry changes when the absence is excused, which can take weeks. */
const RECENT_DAY_COUNT = 31;
const REMOVED_CATEGORY_ID = 8;

type Classification = Pick<Attendance, 'type' | 'countsAs'>;

const CLASSIFICATIONS_BY_CATEGORY_ID: Record<number, Classification> = {
  1: { type: 'present', countsAs: 'present' },
  2: { type: 'absent', countsAs: 'absent' },
  3: { type: 'excused', countsAs: 'absent' },
  4: { type: 'late', countsAs: 'present' },
  // Late, with an excuse.
  5: { type: 'late', countsAs: 'present' },
  // Away on school business.
  6: { type: 'other', countsAs: 'present' },
  // Exempt.
  7: { type: 'other', countsAs: null },
};

const presenceTypeSchema = z.object({
  Name: optionalTextSchema,
  CategoryId: z.number().nullish(),
  CategoryName: optionalTextSchema,
  Presence: z.boolean().nullish(),
  Absence: z.boolean().nullish(),
  Late: z.boolean().nullish(),
  AbsenceJustified: z.boolean().nullish(),
  Removed: z.boolean().nullish(),
});

const LEGACY_NAMES = { DayAt: 'Day' };
const rowKeySchema = z.object({ Id: z.number(), DayAt: dateSchema });
const legacyRowKeySchema = withLegacyNames(LEGACY_NAMES, rowKeySchema);

export const attendanceSchema = withLegacyNames(
  LEGACY_NAMES,
  rowKeySchema.extend({
    TimeSlot: z.object({ Position: slotSchema }).nullish(),
    Subject: subjectNameSchema.nullish(),
    PresenceType: presenceTypeSchema.nullish(),
    CalculatePresence: z.boolean().nullish(),
  }),
);

function createId({ Id, DayAt }: z.infer<typeof rowKeySchema>): string {
  return `attendance:${Id}:${DayAt}`;
}

/** Schools name their types freely, so only the category and the flags are reliable. */
function classifyPresence(presenceType: z.infer<typeof presenceTypeSchema>): Classification {
  const { CategoryId, Presence, Absence, Late, AbsenceJustified } = presenceType;
  const classification = CLASSIFICATIONS_BY_CATEGORY_ID[CategoryId ?? 0];
  if (classification) return classification;
  if (Late) return { type: 'late', countsAs: 'present' };
  if (Presence) return { type: 'present', countsAs: 'present' };
  if (Absence) return { type: AbsenceJustified ? 'excused' : 'absent', countsAs: 'absent' };
  return { type: 'other', countsAs: null };
}

/** Returns no entry for a lesson without recorded attendance. */
export function toAttendanceEntries(row: z.infer<typeof attendanceSchema>): Attendance[] {
  const presenceType = row.PresenceType;
  if (!presenceType || presenceType.Removed || presenceType.CategoryId === REMOVED_CATEGORY_ID) {
    return [];
  }
  const { type, countsAs } = classifyPresence(presenceType);
  return [
    {
      id: createId(row),
      date: row.DayAt,
      slot: row.TimeSlot?.Position ?? null,
      subject: row.Subject ?? null,
      type,
      typeName: presenceType.Name ?? presenceType.CategoryName ?? '',
      countsAs: row.CalculatePresence === false ? null : countsAs,
    },
  ];
}

export function createAttendanceTasks(client: PupilClient): ResourceTask<'attendance'>[] {
  const { context } = client;
  const syncWindows = splitSchoolYear(context, addDaysToDate(context.today, -RECENT_DAY_COUNT));
  return syncWindows.map((syncWindow) => ({
    resource: 'attendance',
    scopeKey: `attendance:${context.student.schoolYear.startYear}:${syncWindow.name}`,
    refresh: syncWindow.refresh,
    async load() {
      const rowList = await client.fetchPagedList({
        path: 'mobile/lesson/byPupil',
        query: toRangeQuery(syncWindow),
      });
      const list = parseList(attendanceSchema, rowList, 'Attendance', (rawRow) => {
        const key = legacyRowKeySchema.safeParse(rawRow).data;
        return key ? createId(key) : null;
      });
      const entries = list.rows.flatMap(toAttendanceEntries);
      return createBatch(list, entries, ({ date }) => isDateInRange(date, syncWindow));
    },
  }));
}
