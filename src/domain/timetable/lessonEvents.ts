import type { EventContent, Lesson } from '../model';
import type { SchoolDay } from './schoolDay';

type EventPosition = Pick<EventContent, 'date' | 'slot' | 'subject'>;

function isEventOfLesson(event: EventPosition, lesson: Lesson): boolean {
  if (event.date !== lesson.date) return false;
  if (event.slot !== null) return event.slot === lesson.slot;
  return event.subject?.toLowerCase() === lesson.subject.toLowerCase();
}

/** An event belongs to the lessons of its slot, or without a slot to those of its subject. */
export function getLessonEvents<Item extends EventPosition>(
  lesson: Lesson,
  events: readonly Item[],
): Item[] {
  return events.filter((event) => isEventOfLesson(event, lesson));
}

/** The events of `day` that belong to none of its lessons. */
export function getEventsWithoutLesson<Item extends EventPosition>(
  day: SchoolDay,
  events: readonly Item[],
): Item[] {
  return events.filter(
    (event) =>
      event.date === day.date && !day.lessons.some((lesson) => isEventOfLesson(event, lesson)),
  );
}
