import { uniq } from 'es-toolkit';

import { getTerm } from './demoCalendar';
import type { DemoAttendance, DemoCalendar, DemoLesson } from './demoSchool';
import { repeatItems, type GenerationContext } from './generationContext';

const LOW_ATTENDANCE_SUBJECT = 'geo';
/** Counted back from the latest lesson. */
const UNEXCUSED_LESSON_INDEXES = [-9, -24, -58];

export function createAttendance(
  calendar: DemoCalendar,
  heldLessons: DemoLesson[],
  { random, scale, createId }: GenerationContext,
): DemoAttendance[] {
  const dates = uniq(heldLessons.map(({ date }) => date));
  const firstSickDayIndex = random.getInteger(20, 40);
  const sickDates = dates.filter((_date, index) => index % 70 === firstSickDayIndex);
  const unexcusedLessons = UNEXCUSED_LESSON_INDEXES.map((index) => heldLessons.at(index));
  const missedLessons = heldLessons
    .filter(({ subject }) => subject.shortName === LOW_ATTENDANCE_SUBJECT)
    .filter((_lesson, index) => index % 4 === 1);

  function pickType(lesson: DemoLesson): DemoAttendance['type'] {
    if (unexcusedLessons.includes(lesson)) return 'absent';
    if (sickDates.includes(lesson.date) || missedLessons.includes(lesson)) return 'excused';
    if (lesson.slot === 1 && random.rollChance(0.06)) return 'late';
    return lesson.slot >= 6 && random.rollChance(0.02) ? 'released' : 'present';
  }

  return repeatItems(heldLessons, scale).map((lesson) => ({
    id: createId(),
    date: lesson.date,
    slot: lesson.slot,
    subject: lesson.subject,
    term: getTerm(calendar, lesson.date),
    type: pickType(lesson),
  }));
}
