import { minBy } from 'es-toolkit';

import type { Lesson, Timestamp } from '../model';
import { BELL_OFFSET_RANGE } from '../numberInput';
import { toTimestamp } from '../schoolTime';
import { isLessonHeld, type SchoolDay } from './schoolDay';

/** The time between two bells. The instants include the bell offset. */
export interface BellInterval {
  startsAt: Timestamp;
  endsAt: Timestamp;
  /** Several when groups have parallel lessons. */
  lessons: [Lesson, ...Lesson[]];
}

export type Countdown =
  | {
      status: 'inLesson';
      current: BellInterval;
      next: BellInterval | null;
      remainingSeconds: number;
      /** From 0 to 1. */
      progress: number;
    }
  | { status: 'beforeLesson'; next: BellInterval; remainingSeconds: number; isFirstLesson: boolean }
  | { status: 'lessonsOver' }
  | { status: 'noLessons' };

/** Does every time zone conversion, so that `getCountdown` only compares numbers. */
export function createBellSchedule(day: SchoolDay, bellOffsetSec: number): BellInterval[] {
  const offsetMs = bellOffsetSec * 1000;
  const intervals = new Map<string, BellInterval>();
  for (const lesson of day.lessons.filter(isLessonHeld)) {
    const key = `${lesson.startTime}-${lesson.endTime}`;
    const interval = intervals.get(key);
    if (interval) {
      interval.lessons.push(lesson);
    } else {
      intervals.set(key, {
        startsAt: toTimestamp(day.date, lesson.startTime) + offsetMs,
        endsAt: toTimestamp(day.date, lesson.endTime) + offsetMs,
        lessons: [lesson],
      });
    }
  }
  return [...intervals.values()];
}

/** Rounds up, so the countdown shows `00:01` until the bell. */
function countSecondsUntil(target: Timestamp, now: Timestamp): number {
  return Math.ceil((target - now) / 1000);
}

export function getCountdown(schedule: readonly BellInterval[], now: Timestamp): Countdown {
  const current = schedule.find(({ startsAt, endsAt }) => startsAt <= now && now < endsAt);
  const next = schedule.find(({ startsAt }) => startsAt > now) ?? null;
  if (current) {
    return {
      status: 'inLesson',
      current,
      next,
      remainingSeconds: countSecondsUntil(current.endsAt, now),
      progress: (now - current.startsAt) / (current.endsAt - current.startsAt),
    };
  }
  if (next) {
    return {
      status: 'beforeLesson',
      next,
      remainingSeconds: countSecondsUntil(next.startsAt, now),
      isFirstLesson: next === schedule[0],
    };
  }
  return { status: schedule.length > 0 ? 'lessonsOver' : 'noLessons' };
}

/** `01:10`, or `1:00:00` from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** The offset of a bell that rings at `now`; null when no lesson boundary is within range. */
export function calculateBellOffset(day: SchoolDay, now: Timestamp): number | null {
  // The bell also rings for a cancelled lesson.
  const offsets = day.lessons
    .flatMap((lesson) => [lesson.startTime, lesson.endTime])
    .map((time) => Math.floor((now - toTimestamp(day.date, time)) / 1000))
    .filter((offset) => offset >= BELL_OFFSET_RANGE.min && offset <= BELL_OFFSET_RANGE.max);
  return minBy(offsets, (offset) => Math.abs(offset)) ?? null;
}
