import { countBy, once, orderBy } from 'es-toolkit';
import { z } from 'zod';

import { createClassKey } from '../../../domain/classKey';
import type { DateRange, DateString, Lesson } from '../../../domain/model';
import { addDaysToDate, getWeekRange, isDateInRange } from '../../../domain/schoolTime';
import { JournalError } from '../../journalError';
import { parseValue } from '../../parseResponse';
import type { ResourceTask } from '../../syncTask';
import { PRIORITIES } from '../api/apiClient';
import { SYSTEM_TYPE } from '../api/hosts';
import type { RowList } from '../api/paging';
import { toRangeQuery, type PupilClient } from '../api/pupilClient';
import { STATUS_CODES } from '../api/response';
import { dateSchema, withLegacyNames } from '../schemas/dates';
import { createBatch, expandUnreadableIds, parseList, type ParsedList } from './batch';
import { getYearRange } from './dateRanges';
import { EXTRA_CLASS_ID_PREFIX, extraClassSchema, toExtraClassLessons } from './extraClasses';
import { MOVED_ID_SUFFIX } from './lessonChange';
import {
  LESSON_ID_PREFIX,
  lessonSchema,
  substitutionSchema,
  toLessons,
  type LessonRow,
} from './lessons';

/** The server filters by the planned date, so a lesson moved into a week needs a wider range. */
const RANGE_MARGIN_DAYS = 14;

const rowKeySchema = withLegacyNames(
  { DateAt: 'Date' },
  z.object({ Id: z.number(), DateAt: dateSchema }),
);

interface Timetable {
  list: ParsedList<unknown>;
  lessons: Lesson[];
  classKey?: string;
}

function parseTimetableRows<Row>(
  schema: z.ZodType<Row>,
  list: RowList,
  rootPath: string,
  idPrefix: string,
): ParsedList<Row> {
  const parsedList = parseList(schema, list, rootPath, (rawRow) => {
    const key = rowKeySchema.safeParse(rawRow).data;
    return key ? `${idPrefix}${key.Id}:${key.DateAt}` : null;
  });
  return expandUnreadableIds(parsedList, ['', MOVED_ID_SUFFIX]);
}

/** Some schools send only `Change` in a row, and serve the substitutions from another endpoint. */
async function joinSubstitutions(client: PupilClient, range: DateRange, rows: LessonRow[]) {
  const isSubstitutionMissing = (row: LessonRow) =>
    row.Visible !== false && row.Change?.Type && !row.Substitution;
  if (!rows.some(isSubstitutionMissing)) return rows;

  const { rawRows } = await client
    .fetchPagedList({
      path: 'mobile/schedule/changes/byPupil',
      query: toRangeQuery(range),
      priority: PRIORITIES.firstScreen,
    })
    .catch((error: unknown) => {
      if (error instanceof JournalError && error.kind === 'notOffered') return { rawRows: [] };
      throw error;
    });
  const substitutions = parseValue(z.array(substitutionSchema), rawRows, 'Substitutions');
  return rows.map((row) => ({
    ...row,
    Substitution:
      row.Substitution ??
      substitutions.find(
        ({ ScheduleId, DateAt }) => ScheduleId === row.Id && DateAt === row.DateAt,
      ),
  }));
}

/** A group can be shared with another class, so the most frequent `Clazz` is the pupil's own. */
function findClassKey({ context, reference }: PupilClient, rows: LessonRow[]): string | undefined {
  const yearRange = getYearRange(context);
  const classIds = rows.flatMap((row) =>
    row.Visible !== false && isDateInRange(row.DateAt, yearRange) ? (row.Clazz?.Key ?? []) : [],
  );
  const rowCounts = countBy(classIds, (classId) => classId.toLowerCase());
  const [classId] = orderBy(Object.entries(rowCounts), [1, 0], ['desc', 'asc'])[0] ?? [];
  if (!classId) return undefined;
  const { startYear } = context.student.schoolYear;
  return createClassKey({
    systemType: SYSTEM_TYPE,
    schoolId: reference.schoolId,
    classId,
    startYear,
  });
}

function rethrowAsNotPublished(error: unknown): never {
  if (!(error instanceof JournalError)) throw error;
  const { statusCode } = error.details;
  const isForbidden =
    statusCode === 403 || (statusCode === STATUS_CODES.forbidden && error.kind === 'notOffered');
  throw isForbidden ? new JournalError('notPublished', error.message, error.details) : error;
}

async function fetchLessons(client: PupilClient, range: DateRange): Promise<Timetable> {
  const rowList = await client
    .fetchPagedList({
      path: 'mobile/schedule/withchanges/byPupil',
      query: toRangeQuery(range),
      priority: PRIORITIES.firstScreen,
    })
    .catch(rethrowAsNotPublished);
  const list = parseTimetableRows(lessonSchema, rowList, 'Lessons', LESSON_ID_PREFIX);
  const rows = await joinSubstitutions(client, range, list.rows);
  // A distant week can belong to a class that the pupil has left.
  const isCurrent = isDateInRange(client.context.today, range);
  const classKey = isCurrent ? findClassKey(client, rows) : undefined;
  return { list, lessons: rows.flatMap(toLessons), classKey };
}

async function fetchExtraClasses(client: PupilClient, range: DateRange): Promise<Timetable> {
  const rowList = await client.fetchPagedList({
    path: 'mobile/schedule/extra/withchanges/byPupil',
    query: toRangeQuery(range),
  });
  const list = parseTimetableRows(extraClassSchema, rowList, 'ExtraClasses', EXTRA_CLASS_ID_PREFIX);
  return { list, lessons: list.rows.flatMap(toExtraClassLessons) };
}

/** Returns one task per week. They share one request. */
export function createTimetableTasks(
  client: PupilClient,
  weekStarts: DateString[],
  part: 'lessons' | 'extraClasses',
): ResourceTask<'lessons'>[] {
  const sortedWeekStarts = [...weekStarts].sort();
  const [firstWeekStart] = sortedWeekStarts;
  const lastWeekStart = sortedWeekStarts.at(-1);
  if (!firstWeekStart || !lastWeekStart) return [];

  const range = {
    startDate: addDaysToDate(firstWeekStart, -RANGE_MARGIN_DAYS),
    endDate: addDaysToDate(getWeekRange(lastWeekStart).endDate, RANGE_MARGIN_DAYS),
  };
  const isExtraClass = part === 'extraClasses';
  const fetchTimetable = once(() =>
    (isExtraClass ? fetchExtraClasses : fetchLessons)(client, range),
  );

  return weekStarts.map((weekStart) => ({
    resource: 'lessons',
    scopeKey: isExtraClass ? `lessons:${weekStart}:extraClasses` : `lessons:${weekStart}`,
    weekStart,
    refresh: 'routine',
    isSupplementary: isExtraClass,
    async load() {
      const { list, lessons, classKey } = await fetchTimetable();
      const weekRange = getWeekRange(weekStart);
      const isCovered = (lesson: Lesson) =>
        lesson.isExtraClass === isExtraClass &&
        isDateInRange(lesson.date, weekRange) &&
        isDateInRange(lesson.movedFrom?.date ?? lesson.date, range);
      return { ...createBatch(list, lessons, isCovered), classKey };
    },
  }));
}
