import { z } from 'zod';

import type { DateString, Lesson, LessonDetails, LessonPosition } from '../../../domain/model';
import { getWeekRange, isDateInRange } from '../../../domain/schoolTime';
import { parseRows, parseValue } from '../../parseResponse';
import type { RecordBatch } from '../../syncTask';
import {
  dateSchema,
  flagSchema,
  idSchema,
  numberSchema,
  optionalTextSchema,
  personNameSchema,
  refSchema,
  timeSchema,
} from '../api/fields';
import { PRIORITY } from '../api/priority';
import { createStatusError, hasErrorKind } from '../api/responses';
import { findEntry, type LookupEntries } from '../lookups/lookupTable';
import { CLASSROOMS, SUBJECTS, USERS } from '../lookups/sharedTables';
import type { TaskContext } from '../taskContext';

const timetableSchema = z.object({
  Timetable: z.record(dateSchema, z.array(z.array(z.unknown()))),
});

const lessonSchema = z.object({
  LessonNo: numberSchema,
  HourFrom: timeSchema,
  HourTo: timeSchema,
  Lesson: refSchema.nullish(),
  Subject: z.object({ Id: idSchema, Name: optionalTextSchema }).nullish(),
  Teacher: personNameSchema.nullish(),
  Classroom: refSchema.nullish(),
  VirtualClassName: optionalTextSchema,
  IsCanceled: flagSchema,
  IsSubstitutionClass: flagSchema,
  SubstitutionNote: optionalTextSchema,
  OrgDate: dateSchema.nullish(),
  OrgLessonNo: numberSchema.nullish(),
  OrgHourFrom: timeSchema.nullish(),
  OrgLesson: refSchema.nullish(),
  OrgSubject: refSchema.nullish(),
  OrgTeacher: refSchema.nullish(),
  OrgClassroom: refSchema.nullish(),
  NewDate: dateSchema.nullish(),
  NewLessonNo: numberSchema.nullish(),
  NewHourFrom: timeSchema.nullish(),
});

type LessonRow = z.infer<typeof lessonSchema> & { date: DateString };

type Names = Record<'subjects' | 'users' | 'rooms', LookupEntries<string | null>>;

function getState(row: LessonRow): Lesson['state'] {
  if (row.IsCanceled) return 'cancelled';
  if (!row.IsSubstitutionClass) return 'normal';
  const isInOriginalSlot =
    (row.OrgDate ?? row.date) === row.date && (row.OrgLessonNo ?? row.LessonNo) === row.LessonNo;
  return isInOriginalSlot ? 'substitute' : 'shifted';
}

/** A substitution takes the id of the lesson that it replaces, so it is stored as an update. */
function getLessonId(row: LessonRow, state: Lesson['state']): string {
  const courseId = (state === 'shifted' ? null : row.OrgLesson) ?? row.Lesson ?? row.Subject?.Id;
  const suffix = state === 'shifted' ? '-shifted' : '';
  return `lesson-${row.date}-${row.LessonNo}-${courseId ?? 'none'}${suffix}`;
}

function createPosition(
  date: DateString,
  slot: number | null = null,
  startTime: string | null = null,
): LessonPosition {
  return { date, slot, startTime };
}

function mapLesson(row: LessonRow, { subjects, users, rooms }: Names): Lesson {
  const state = getState(row);
  const details: LessonDetails = {
    subject: row.Subject?.Name ?? findEntry(subjects, row.Subject?.Id ?? row.OrgSubject) ?? '',
    teacher: row.Teacher ?? null,
    room: findEntry(rooms, row.Classroom),
  };
  const original: LessonDetails = {
    subject: findEntry(subjects, row.OrgSubject) ?? details.subject,
    teacher: row.OrgTeacher ? findEntry(users, row.OrgTeacher) : details.teacher,
    room: row.OrgClassroom ? findEntry(rooms, row.OrgClassroom) : details.room,
  };
  return {
    ...details,
    id: getLessonId(row, state),
    date: row.date,
    slot: row.LessonNo,
    startTime: row.HourFrom,
    endTime: row.HourTo,
    // A substitution often names no room when the room stays the same.
    room: state === 'substitute' && !row.Classroom ? original.room : details.room,
    state,
    groupName: row.VirtualClassName,
    original: state === 'substitute' ? original : null,
    movedFrom:
      state === 'shifted'
        ? createPosition(row.OrgDate ?? row.date, row.OrgLessonNo, row.OrgHourFrom)
        : null,
    movedTo:
      state === 'cancelled' && row.NewDate
        ? createPosition(row.NewDate, row.NewLessonNo, row.NewHourFrom)
        : null,
    note: row.SubstitutionNote,
    isExtraClass: false,
  };
}

/** Parallel groups can share a course, and a lesson can lack one. */
function makeIdsUnique(lessons: Lesson[]): Lesson[] {
  const idCounts = new Map<string, number>();
  return lessons.map((lesson) => {
    const idCount = (idCounts.get(lesson.id) ?? 0) + 1;
    idCounts.set(lesson.id, idCount);
    return idCount === 1 ? lesson : { ...lesson, id: `${lesson.id}-${idCount}` };
  });
}

async function fetchDays({ dataApi }: TaskContext, weekStart: DateString) {
  try {
    const path = `Timetables?weekStart=${weekStart}`;
    const json = await dataApi.requestJson(path, { priority: PRIORITY.firstScreen });
    return Object.entries(parseValue(timetableSchema, json, 'Timetables').Timetable);
  } catch (error) {
    const isForbidden = hasErrorKind(error, 'notOffered') && error.details.statusCode === 403;
    throw isForbidden ? createStatusError('notPublished', 403) : error;
  }
}

export async function loadLessons(
  context: TaskContext,
  weekStart: DateString,
): Promise<RecordBatch<'lessons'>> {
  const { lookups } = context;
  const daysRequest = fetchDays(context, weekStart);
  lookups.prefetch(CLASSROOMS, SUBJECTS, USERS);
  const days = (await daysRequest).map(([date, slots]) => ({
    date,
    ...parseRows(lessonSchema, slots.flat(), 'Timetables', () => null),
  }));

  const rows = days.flatMap((day) => day.rows.map((row) => ({ ...row, date: day.date })));
  const [subjects, users, rooms] = await Promise.all([
    lookups.resolveEntries(
      SUBJECTS,
      rows.flatMap((row) => [row.OrgSubject, row.Subject?.Name ? null : row.Subject?.Id]),
    ),
    lookups.resolveEntries(
      USERS,
      rows.map((row) => row.OrgTeacher),
    ),
    lookups.resolveEntries(
      CLASSROOMS,
      rows.flatMap((row) => [row.Classroom, row.OrgClassroom]),
    ),
  ]);

  const weekRange = getWeekRange(weekStart);
  // A lesson has no id of its own, so a day with an unreadable one keeps all its stored lessons.
  const completeDates = days
    .filter((day) => day.unreadableRecords.length === 0)
    .map((day) => day.date);
  return {
    records: makeIdsUnique(rows.map((row) => mapLesson(row, { subjects, users, rooms }))),
    unreadableRecords: days.flatMap((day) => day.unreadableRecords),
    isInScope: ({ date, isExtraClass }) =>
      !isExtraClass && isDateInRange(date, weekRange) && completeDates.includes(date),
  };
}
