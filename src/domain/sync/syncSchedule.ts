import { isWeekend } from 'date-fns/isWeekend';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';

import type { DateString, FreeDay, ScopeState, SyncInterval, Timestamp } from '../model';
import { addDaysToDate, getWeekStart, isDateInRange, toCalendarDate } from '../schoolTime';
import { isUnavailability } from './failures';

/** A `timestamp` in the future counts as expired, because the clock has been set back since. */
export function hasElapsed(timestamp: Timestamp | null, durationMs: number, now: Timestamp) {
  return timestamp === null || now < timestamp || now - timestamp >= durationMs;
}

export function isSyncDue(lastSyncAt: Timestamp | null, interval: SyncInterval, now: Timestamp) {
  return interval !== 'manual' && hasElapsed(lastSyncAt, interval * millisecondsInMinute, now);
}

interface ScopeSchedule {
  refresh: 'routine' | 'daily';
  isManual: boolean;
  now: Timestamp;
}

export function isScopeDue(scope: ScopeState | undefined, schedule: ScopeSchedule): boolean {
  if (!scope) return true;
  if (!scope.failure) {
    const maxAgeMs = schedule.isManual ? millisecondsInHour : millisecondsInDay;
    return schedule.refresh === 'routine' || hasElapsed(scope.attemptedAt, maxAgeMs, schedule.now);
  }
  // A school can publish its timetable at any hour; other modules rarely change.
  if (scope.failure.kind === 'notPublished' || !isUnavailability(scope.failure.kind)) return true;
  // A firewall refuses requests like a disabled module does, but only for a while.
  const hasLoadedRecently = !hasElapsed(scope.loadedAt, millisecondsInWeek, schedule.now);
  if (scope.failure.kind === 'notOffered' && hasLoadedRecently) return true;
  const isDayOld = hasElapsed(scope.attemptedAt, millisecondsInDay, schedule.now);
  return isDayOld || (schedule.isManual && !scope.isSupplementary);
}

const MAX_BREAK_DAY_COUNT = 100;

function findNextSchoolDate(today: DateString, freeDays: readonly FreeDay[]): DateString | null {
  const wholeFreeDays = freeDays.filter((freeDay) => freeDay.slotRange === null);
  for (let dayOffset = 1; dayOffset <= MAX_BREAK_DAY_COUNT; dayOffset += 1) {
    const date = addDaysToDate(today, dayOffset);
    const isFree = wholeFreeDays.some((freeDay) => isDateInRange(date, freeDay));
    if (!isFree && !isWeekend(toCalendarDate(date))) return date;
  }
  return null;
}

export function getRoutineWeekStarts(today: DateString): [DateString, DateString] {
  const weekStart = getWeekStart(today);
  return [weekStart, addDaysToDate(weekStart, 7)];
}

/** The week in which lessons resume, when a break covers the rest of both routine weeks. */
export function findWeekAfterBreak(
  today: DateString,
  freeDays: readonly FreeDay[],
): DateString | null {
  const nextSchoolDate = findNextSchoolDate(today, freeDays);
  if (nextSchoolDate === null) return null;
  const weekStart = getWeekStart(nextSchoolDate);
  return getRoutineWeekStarts(today).includes(weekStart) ? null : weekStart;
}
