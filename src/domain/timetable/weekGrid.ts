import { maxBy, partition, range } from 'es-toolkit';

import { groupByKey } from '../collections';
import type { DateString, Lesson, TimeString } from '../model';
import { addDaysToDate } from '../schoolTime';
import { getSchoolDay, type SchoolDay, type Timetable } from './schoolDay';

const WORKDAY_COUNT = 5;
const DAYS_PER_WEEK = 7;

export interface WeekGridRow {
  key: string;
  /** Null for a row of extra classes, which share a start time. */
  slot: number | null;
  startTime: TimeString;
  endTime: TimeString;
  /** One cell for each of `WeekGrid.days`, with its parallel lessons. */
  cells: Lesson[][];
}

export interface WeekGrid {
  days: SchoolDay[];
  rows: WeekGridRow[];
}

interface GridPosition {
  rowIndex: number;
  /** From 0 at the top of the row to 1 at its bottom. */
  fraction: number;
}

function getRowKey(lesson: Lesson): string {
  return lesson.slot === null ? `extra-${lesson.startTime}` : `slot-${lesson.slot}`;
}

function createRow(key: string, lessons: Lesson[], days: SchoolDay[]): WeekGridRow | null {
  // One day can have shortened lessons, so the row takes the most frequent times.
  const timeGroups = [...groupByKey(lessons, (lesson) => lesson.startTime).values()];
  const typicalLesson = maxBy(timeGroups, (group) => group.length)?.[0];
  if (!typicalLesson) return null;
  const { slot, startTime, endTime } = typicalLesson;
  const cells = days.map(({ date }) => lessons.filter((lesson) => lesson.date === date));
  return { key, slot, startTime, endTime, cells };
}

function sortRows(rows: WeekGridRow[]): WeekGridRow[] {
  const [extraRows, sortedRows] = partition(rows, (row) => row.slot === null);
  sortedRows.sort((left, right) => (left.slot ?? 0) - (right.slot ?? 0));
  for (const extraRow of extraRows) {
    const index = sortedRows.findIndex((row) => row.startTime > extraRow.startTime);
    sortedRows.splice(index === -1 ? sortedRows.length : index, 0, extraRow);
  }
  return sortedRows;
}

/** Has Monday to Friday, a weekend day with lessons, and a row for each slot in use. */
export function createWeekGrid(timetable: Timetable, weekStart: DateString): WeekGrid {
  const days = range(DAYS_PER_WEEK)
    .map((dayIndex) => getSchoolDay(timetable, addDaysToDate(weekStart, dayIndex)))
    .filter((day, dayIndex) => dayIndex < WORKDAY_COUNT || day.lessons.length > 0);
  const lessons = days.flatMap((day) => day.lessons);
  const rows = [...groupByKey(lessons, getRowKey)].flatMap(
    ([key, rowLessons]) => createRow(key, rowLessons, days) ?? [],
  );
  return { days, rows: sortRows(rows) };
}

function toMinuteOfDay(time: TimeString): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** A break maps to the top of the next row. Returns null outside the hours of the grid. */
export function findGridPosition(
  rows: readonly WeekGridRow[],
  time: TimeString,
): GridPosition | null {
  const rowIndex = rows.findIndex((row) => time < row.endTime);
  const row = rows[rowIndex];
  if (!row) return null;
  if (time < row.startTime) return rowIndex === 0 ? null : { rowIndex, fraction: 0 };
  const startMinute = toMinuteOfDay(row.startTime);
  const fraction = (toMinuteOfDay(time) - startMinute) / (toMinuteOfDay(row.endTime) - startMinute);
  return { rowIndex, fraction };
}
