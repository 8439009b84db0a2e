import { groupBy, uniq } from 'es-toolkit';

import { addDaysToDate, getWeekStart, toSchoolDateTime } from '../../../src/domain/schoolTime';
import { getWeekday } from './demoCalendar';
import type { DemoExtraClass, DemoLesson, DemoPlanEntry } from './demoSchool';
import type { GenerationContext } from './generationContext';
import { STAFF } from './staff';
import { BELLS } from './weeklyPlan';

/** Countdown checks rely on this lesson taking place on every school day. */
const UNCHANGED_SLOT = 3;

function changeLastLesson(lessons: DemoLesson[], date: string, change: DemoLesson['change']) {
  const lesson = lessons.findLast(
    (candidate) =>
      candidate.date === date && !candidate.change && candidate.slot !== UNCHANGED_SLOT,
  );
  if (!lesson) return;
  // Parallel groups change together, so that the slot has one state.
  for (const other of lessons) {
    if (other.date === date && other.slot === lesson.slot) other.change = change;
  }
}

function cancelAndSubstitute(weekLessons: DemoLesson[], date: string) {
  changeLastLesson(weekLessons, date, { kind: 'cancelled' });
  changeLastLesson(weekLessons, date, {
    kind: 'substituted',
    teacher: STAFF.headteacher,
    room: '15',
  });
}

function moveLesson(weekLessons: DemoLesson[], sourceDate: string, date: string) {
  const freeBell = BELLS.slice(1).find(
    ({ slot }) => !weekLessons.some((lesson) => lesson.date === date && lesson.slot === slot),
  );
  if (!freeBell) return;
  changeLastLesson(weekLessons, sourceDate, { kind: 'moved', destination: { ...freeBell, date } });
}

function addChanges(lessons: DemoLesson[], { today, random }: GenerationContext) {
  const currentWeekStart = getWeekStart(today);
  const featuredWeekStarts = [currentWeekStart, addDaysToDate(currentWeekStart, 7)];
  const datesByWeek = groupBy(uniq(lessons.map(({ date }) => date)), getWeekStart);

  for (const [weekStart, dates] of Object.entries(datesByWeek)) {
    const weekLessons = lessons.filter(({ date }) => dates.includes(date));
    const changeDate = dates.includes(today) ? today : random.pickItem(dates);
    if (featuredWeekStarts.includes(weekStart)) {
      cancelAndSubstitute(weekLessons, changeDate);
      const otherDates = dates.filter((date) => date !== changeDate);
      const sourceDate = otherDates.at(-1) ?? changeDate;
      moveLesson(weekLessons, sourceDate, otherDates.at(-2) ?? sourceDate);
    } else if (weekStart < currentWeekStart && random.rollChance(0.5)) {
      cancelAndSubstitute(weekLessons, changeDate);
    }
  }
}

export function createLessons(
  schoolDays: string[],
  weeklyPlan: DemoPlanEntry[],
  context: GenerationContext,
): DemoLesson[] {
  const entriesByWeekday = groupBy(weeklyPlan, ({ weekday }) => weekday);
  const lessons = schoolDays.flatMap((date) =>
    (entriesByWeekday[getWeekday(date)] ?? []).map((entry): DemoLesson => ({
      ...entry,
      id: context.createId(),
      date,
      change: null,
    })),
  );
  addChanges(lessons, context);
  return lessons;
}

export function createExtraClasses(
  schoolDays: string[],
  { createId }: GenerationContext,
): DemoExtraClass[] {
  return schoolDays
    .filter((date) => getWeekday(date) === 2)
    .map((date) => ({
      id: createId(),
      date,
      startTime: '14:45',
      endTime: '15:45',
      title: 'Koło szachowe',
      teacher: STAFF.sowa,
      room: '11',
    }));
}

/** The lessons that the student had before `now`. Of parallel groups, the student is in the first. */
export function listHeldLessons(lessons: DemoLesson[], now: number): DemoLesson[] {
  const dateTime = toSchoolDateTime(now);
  return lessons.filter((lesson, index) => {
    const previous = lessons[index - 1];
    const isOtherGroup = previous?.date === lesson.date && previous.slot === lesson.slot;
    const isHeld = !lesson.change || lesson.change.kind === 'substituted';
    return isHeld && !isOtherGroup && `${lesson.date} ${lesson.endTime}` <= dateTime;
  });
}
