import { uniq } from 'es-toolkit';

import { toSchoolDate } from '../../../src/domain/schoolTime';
import { createAgenda } from './demoAgenda';
import { createAttendance } from './demoAttendance';
import { createCalendar, listSchoolDays } from './demoCalendar';
import { createBehaviourGrades, createGrades } from './demoGrades';
import { createExtraClasses, createLessons, listHeldLessons } from './demoLessons';
import { createMessages } from './demoMessages';
import { createAnnouncements, createNotes } from './demoNotices';
import type { DemoCalendar, DemoClass, DemoStudentDescription, DemoYear } from './demoSchool';
import { createIdSequence, type GenerationContext } from './generationContext';
import { createRandom } from './random';
import { STAFF } from './staff';
import { BELLS, createWeeklyPlan } from './weeklyPlan';

const LUCKY_NUMBER = 17;

function getClassId(description: DemoStudentDescription, calendar: DemoCalendar): number {
  const symbolCode = (description.classSymbol.toUpperCase().codePointAt(0) ?? 0) % 100;
  return (calendar.startYear % 100) * 10_000 + description.classLevel * 100 + symbolCode;
}

function createClass(calendar: DemoCalendar, context: GenerationContext): DemoClass {
  const { description, today } = context;
  const classId = getClassId(description, calendar);
  const { weeklyPlan, subjects } = createWeeklyPlan(description, classId * 100);
  const schoolDays = weeklyPlan.length > 0 ? listSchoolDays(calendar) : [];
  const lessons = createLessons(schoolDays, weeklyPlan, context);
  const hasOwnTeacher = description.content === 'descriptive' || weeklyPlan.length === 0;
  const tutor = hasOwnTeacher ? STAFF.kaczmarek : STAFF.nowak;
  const nextSchoolDay = schoolDays.find((date) => date >= today);

  return {
    ...calendar,
    classId,
    classLevel: description.classLevel,
    classSymbol: description.classSymbol,
    tutor,
    teachers: Object.values(STAFF),
    subjects,
    rooms: uniq([...subjects.map(({ room }) => room), '11', '15']),
    bells: BELLS,
    weeklyPlan,
    lessons,
    extraClasses: createExtraClasses(schoolDays, context),
    ...createAgenda(lessons, tutor, context),
    announcements: createAnnouncements(context),
    luckyNumber: nextSchoolDay ? { date: nextSchoolDay, number: LUCKY_NUMBER } : null,
  };
}

/** Generates the school year that contains `now` (Unix milliseconds), with its records to date. */
export function createDemoYear(
  description: DemoStudentDescription,
  { seed, scale, now }: { seed: number; scale: number; now: number },
): DemoYear {
  const today = toSchoolDate(now);
  const calendar = createCalendar(today);
  const createId = createIdSequence((calendar.startYear % 100) * 1_000_000);
  const sharedContext = { description, now, today, scale, createId };
  const classRandom = createRandom(seed, description.school.id, getClassId(description, calendar));
  const schoolClass = createClass(calendar, { ...sharedContext, random: classRandom });

  const context = { ...sharedContext, random: createRandom(seed, description.id) };
  const blankYear: DemoYear = {
    ...schoolClass,
    grades: [],
    behaviourGrades: [],
    attendance: [],
    notes: [],
    messages: [],
    enrolmentEndDate: null,
  };
  if (description.content === 'empty') {
    return { ...blankYear, tests: [], homework: [], announcements: [] };
  }

  const heldLessons = listHeldLessons(schoolClass.lessons, now);
  const hasBehaviour = description.content === 'standard' || description.content === 'points';
  return {
    ...blankYear,
    grades: createGrades(schoolClass, heldLessons, context),
    behaviourGrades: hasBehaviour ? createBehaviourGrades(calendar, context) : [],
    attendance: createAttendance(calendar, heldLessons, context),
    notes: createNotes(heldLessons, context),
    messages: createMessages(schoolClass, context),
  };
}
