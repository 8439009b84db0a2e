import type { Lesson, TimeString } from '../model';
import { isLessonHeld } from './schoolDay';

/** `time` is on the day of `lesson`. A cancelled lesson is never in progress. */
export function isLessonInProgress(lesson: Lesson, time: TimeString): boolean {
  return isLessonHeld(lesson) && lesson.startTime <= time && time < lesson.endTime;
}

/** The lessons that start after `time`; during the last lesson, that lesson too. */
export function getRemainingLessons(lessons: readonly Lesson[], time: TimeString): Lesson[] {
  const laterLessons = lessons.filter(({ startTime }) => startTime > time);
  if (laterLessons.some(isLessonHeld)) return laterLessons;
  return lessons.filter(({ endTime }) => endTime > time);
}
