import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Attendance, AttendanceType } from '../../../domain/model';
import type { RecordBatch } from '../../syncTask';
import { dateSchema, flagSchema, idSchema, isId, numberSchema, refSchema } from '../api/fields';
import { PRIORITY } from '../api/priority';
import { createBatch, fetchRecordList } from '../api/recordList';
import { defineLookupTable, findEntry, requireEntry } from '../lookups/lookupTable';
import { COURSES, SUBJECTS } from '../lookups/sharedTables';
import type { TaskContext } from '../taskContext';

type RawId = number | string;

function isRef(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'Id' in value && isId(value.Id);
}

/** The list has thousands of rows, so its schema avoids the cost of transforms and nested objects. */
const ATTENDANCES = {
  path: 'Attendances',
  rootKey: 'Attendances',
  idPrefix: 'attendance-',
  rowSchema: z.object({
    Id: z.custom<RawId>(isId),
    Date: dateSchema,
    LessonNo: numberSchema.nullish(),
    Type: z.custom<{ Id: RawId }>(isRef),
    Lesson: z.custom<{ Id: RawId }>(isRef).nullish(),
  }),
};

/** Type 4, a release from the lesson, is a presence for LIBRUS although the student was away. */
const STANDARD_TYPES: Record<string, AttendanceType> = {
  1: 'absent',
  2: 'late',
  3: 'excused',
  4: 'other',
  100: 'present',
};

const attendanceTypeSchema = z
  .object({
    Id: idSchema,
    Name: z.string().trim(),
    IsPresenceKind: z.union([z.null().default(null), flagSchema]),
    StandardType: refSchema.nullish(),
  })
  .transform(({ Id, Name, IsPresenceKind, StandardType }) => {
    const type = STANDARD_TYPES[StandardType ?? Id] ?? 'other';
    return { type, typeName: Name, countsAs: getCountsAs(type, IsPresenceKind) };
  });

const ATTENDANCE_TYPES = defineLookupTable('Attendances/Types', 'Types', attendanceTypeSchema);

function getCountsAs(type: AttendanceType, isPresence: boolean | null): Attendance['countsAs'] {
  if (type === 'present' || type === 'late') return 'present';
  if (type === 'absent' || type === 'excused') return 'absent';
  if (isPresence === null) return null;
  return isPresence ? 'present' : 'absent';
}

export async function loadAttendance(context: TaskContext): Promise<RecordBatch<'attendance'>> {
  const { dataApi, lookups } = context;
  const listRequest = fetchRecordList(dataApi, ATTENDANCES, { priority: PRIORITY.background });
  lookups.prefetch(ATTENDANCE_TYPES, COURSES);
  const list = await listRequest;
  const courseIds = uniq(list.rows.map((row) => row.Lesson?.Id));
  const [types, courses] = await Promise.all([
    lookups.resolveEntries(
      ATTENDANCE_TYPES,
      list.rows.map((row) => row.Type.Id),
    ),
    lookups.resolveEntries(COURSES, courseIds),
  ]);
  const subjects = await lookups.resolveEntries(
    SUBJECTS,
    courseIds.map((courseId) => findEntry(courses, courseId)?.subjectId),
  );

  return createBatch(
    list,
    (row, id): Attendance => {
      const { type, typeName, countsAs } = requireEntry(types, row.Type.Id, 'Type');
      const subject = findEntry(subjects, findEntry(courses, row.Lesson?.Id)?.subjectId);
      return { id, date: row.Date, slot: row.LessonNo ?? null, subject, type, typeName, countsAs };
    },
    context.isInOpenYear,
  );
}
