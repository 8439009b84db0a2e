import type { DateRange, DateString, TimeString } from './time';

export type LessonState = 'normal' | 'cancelled' | 'substitute' | 'shifted';

export interface LessonPosition {
  date: DateString;
  slot: number | null;
  startTime: TimeString | null;
}

export interface LessonDetails {
  subject: string;
  teacher: string | null;
  room: string | null;
}

/**
 * One occurrence of a lesson. A moved lesson is two records: a `cancelled` one with `movedTo` at
 * the old position, and a `shifted` one with `movedFrom` at the new position.
 */
export interface Lesson extends LessonDetails {
  id: string;
  date: DateString;
  /** The lesson number, from 0. Null for an extra class outside the bell schedule. */
  slot: number | null;
  startTime: TimeString;
  endTime: TimeString;
  state: LessonState;
  groupName: string | null;
  /** What was planned before a substitution. */
  original: LessonDetails | null;
  movedFrom: LessonPosition | null;
  movedTo: LessonPosition | null;
  note: string | null;
  isExtraClass: boolean;
}

export interface FreeDay extends DateRange {
  id: string;
  name: string | null;
  /** The inclusive lesson numbers, when only part of the day is free. */
  slotRange: { firstSlot: number; lastSlot: number } | null;
}
