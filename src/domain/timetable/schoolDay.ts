import { groupByKey } from '../collections';
import type { DateString, FreeDay, Lesson, TimeString, Timestamp } from '../model';
import { getDatePart, isDateInRange, toSchoolDateTime } from '../schoolTime';
import { compareStrings } from '../text';

/** An index of lessons by date. Build it once per change of the data. */
export interface Timetable {
  lessonsByDate: ReadonlyMap<DateString, Lesson[]>;
  /** The keys of `lessonsByDate`, ascending. */
  dates: DateString[];
  freeDays: readonly FreeDay[];
}

export interface SchoolDay {
  date: DateString;
  /** In order of time. Empty on a free day; a lesson in a free part of the day is `cancelled`. */
  lessons: Lesson[];
  /** Set when the whole day is free. */
  freeDay: FreeDay | null;
  partialFreeDays: FreeDay[];
}

interface DayBounds {
  startTime: TimeString;
  endTime: TimeString;
}

export function createTimetable(
  lessons: readonly Lesson[],
  freeDays: readonly FreeDay[],
): Timetable {
  const lessonsByDate = groupByKey(lessons, (lesson) => lesson.date);
  return { lessonsByDate, dates: [...lessonsByDate.keys()].sort(), freeDays };
}

export function isLessonHeld(lesson: Lesson): boolean {
  return lesson.state !== 'cancelled';
}

function compareLessons(left: Lesson, right: Lesson): number {
  return (
    compareStrings(left.startTime, right.startTime) ||
    Number(isLessonHeld(right)) - Number(isLessonHeld(left)) ||
    compareStrings(left.groupName ?? '', right.groupName ?? '') ||
    compareStrings(left.id, right.id)
  );
}

function applyPartialFreeDays(lesson: Lesson, partialFreeDays: readonly FreeDay[]): Lesson {
  const { slot } = lesson;
  const freeDay = partialFreeDays.find(
    ({ slotRange }) =>
      slotRange && slot !== null && slot >= slotRange.firstSlot && slot <= slotRange.lastSlot,
  );
  return freeDay ? { ...lesson, state: 'cancelled', note: freeDay.name ?? lesson.note } : lesson;
}

export function getSchoolDay(timetable: Timetable, date: DateString): SchoolDay {
  const freeDays = timetable.freeDays.filter((freeDay) => isDateInRange(date, freeDay));
  const freeDay = freeDays.find(({ slotRange }) => slotRange === null);
  if (freeDay) return { date, lessons: [], freeDay, partialFreeDays: [] };

  const lessons = (timetable.lessonsByDate.get(date) ?? [])
    .map((lesson) => applyPartialFreeDays(lesson, freeDays))
    .sort(compareLessons);
  return { date, lessons, freeDay: null, partialFreeDays: freeDays };
}

/** Ignores cancelled lessons; null when no lesson is held. */
export function getDayBounds(day: SchoolDay): DayBounds | null {
  const heldLessons = day.lessons.filter(isLessonHeld);
  const startTime = heldLessons[0]?.startTime;
  const endTime = heldLessons
    .map((lesson) => lesson.endTime)
    .sort()
    .at(-1);
  return startTime && endTime ? { startTime, endTime } : null;
}

/** The first day after `date` on which a lesson is held. */
export function findNextSchoolDay(timetable: Timetable, date: DateString): SchoolDay | null {
  for (const laterDate of timetable.dates.filter((candidate) => candidate > date)) {
    const day = getSchoolDay(timetable, laterDate);
    if (day.lessons.some(isLessonHeld)) return day;
  }
  return null;
}

/** Today until its last bell, then the next school day; null when no later lesson is stored. */
export function findDisplayedDay(
  timetable: Timetable,
  now: Timestamp,
  bellOffsetSec = 0,
): SchoolDay | null {
  const bellDateTime = toSchoolDateTime(now - bellOffsetSec * 1000);
  const day = getSchoolDay(timetable, getDatePart(bellDateTime));
  const bounds = getDayBounds(day);
  const hasLessonsLeft = bounds !== null && bellDateTime < `${day.date} ${bounds.endTime}`;
  return hasLessonsLeft ? day : findNextSchoolDay(timetable, day.date);
}

/** The subject's first held lesson on a day after `date`. */
export function findNextSubjectLesson(
  timetable: Timetable,
  subject: string,
  date: DateString,
): Lesson | null {
  for (const laterDate of timetable.dates.filter((candidate) => candidate > date)) {
    const lesson = getSchoolDay(timetable, laterDate).lessons.find(
      (candidate) => candidate.subject === subject && isLessonHeld(candidate),
    );
    if (lesson) return lesson;
  }
  return null;
}
