import { millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';
import { ICalCalendar, type ICalEventData, ICalEventStatus } from 'ical-generator';

import { hashParts } from './hash';
import type {
  DateString,
  EventType,
  JournalEvent,
  Lesson,
  LessonState,
  TimeString,
  Timestamp,
} from './model';
import { addDaysToDate, toTimestamp } from './schoolTime';
import { joinLines, joinParts } from './text';
import { getSchoolDay, isLessonHeld, type Timetable } from './timetable/schoolDay';

const DEFAULT_EVENT_DURATION_MS = 45 * millisecondsInMinute;

export interface CalendarLabels {
  calendarName: string;
  eventTypes: Record<EventType, string>;
  lessonStates: Record<Exclude<LessonState, 'normal'>, string>;
}

interface CalendarExport {
  /** Keeps the UIDs of two children distinct in one calendar. */
  studentKey: string;
  timetable: Timetable;
  events: readonly JournalEvent[];
  labels: CalendarLabels;
  now: Timestamp;
}

type ToInstant = (date: DateString, time: TimeString) => Date;

/** Converts the time zone once per date: its offset changes only at night, outside school hours. */
function createInstantConverter(): ToInstant {
  const getUtcOffsetMs = memoize(
    (date: DateString) => Date.parse(`${date}T12:00:00Z`) - toTimestamp(date, '12:00'),
  );
  return (date, time) => new Date(Date.parse(`${date}T${time}:00Z`) - getUtcOffsetMs(date));
}

function describeLesson(
  lesson: Lesson,
  labels: CalendarLabels,
  toInstant: ToInstant,
): ICalEventData {
  const { state, subject } = lesson;
  return {
    start: toInstant(lesson.date, lesson.startTime),
    end: toInstant(lesson.date, lesson.endTime),
    summary: state === 'normal' ? subject : `${subject} (${labels.lessonStates[state]})`,
    location: lesson.room || null,
    description: joinLines([lesson.teacher, lesson.groupName, lesson.note]),
    status: isLessonHeld(lesson) ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
  };
}

function getEventTimes(
  { date, slot, startTime }: JournalEvent,
  timetable: Timetable,
  toInstant: ToInstant,
): ICalEventData {
  const lesson =
    slot === null ? null : timetable.lessonsByDate.get(date)?.find((item) => item.slot === slot);
  if (lesson) {
    return { start: toInstant(date, lesson.startTime), end: toInstant(date, lesson.endTime) };
  }
  if (startTime) {
    const start = toTimestamp(date, startTime);
    return { start: new Date(start), end: new Date(start + DEFAULT_EVENT_DURATION_MS) };
  }
  // The library writes the UTC date of an all-day event, whose end is exclusive.
  return { start: new Date(date), end: new Date(addDaysToDate(date, 1)), allDay: true };
}

/** Returns the text of an `.ics` file. Lessons on free days are omitted. */
export function createCalendarFile({
  studentKey,
  timetable,
  events,
  labels,
  now,
}: CalendarExport): string {
  const calendar = new ICalCalendar({
    name: labels.calendarName,
    prodId: { company: 'Kajet', product: 'Kajet' },
  });
  const toInstant = createInstantConverter();
  const studentHash = hashParts(studentKey).slice(0, 16);

  function addEntry(kind: 'lesson' | 'event', recordId: string, data: ICalEventData): void {
    const id = `${studentHash}-${kind}-${encodeURIComponent(recordId)}@kajet`;
    calendar.createEvent({ ...data, id, stamp: new Date(now) });
  }

  for (const lesson of timetable.dates.flatMap((date) => getSchoolDay(timetable, date).lessons)) {
    addEntry('lesson', lesson.id, describeLesson(lesson, labels, toInstant));
  }
  for (const event of events) {
    const title = joinParts([event.subject, event.topic], ' – ');
    addEntry('event', event.id, {
      ...getEventTimes(event, timetable, toInstant),
      summary: `${labels.eventTypes[event.type]}: ${title}`,
      description: joinLines([event.notes, event.teacher]),
    });
  }
  return calendar.toString();
}
