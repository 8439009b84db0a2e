import type { Lesson } from '../model';
import { isLessonHeld } from '../timetable/schoolDay';

/**
 * The slot that an event keeps when its date or subject changes: the same one if it still fits,
 * otherwise the subject's first lesson among `dayLessons`, otherwise none.
 */
export function findSlotOnDay(
  dayLessons: readonly Lesson[],
  slot: number | null,
  subject: string | null,
): number | null {
  if (slot === null || subject === null || dayLessons.length === 0) return slot;
  const subjectSlots = dayLessons
    .filter((lesson) => lesson.subject === subject && isLessonHeld(lesson))
    .map((lesson) => lesson.slot);
  return subjectSlots.includes(slot) ? slot : (subjectSlots[0] ?? null);
}
