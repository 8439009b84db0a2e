import { range, uniqBy } from 'es-toolkit';

import {
  addDaysToDate,
  getWeekStart,
  isDateInRange,
  toSchoolDate,
} from '../../../../src/domain/schoolTime';
import { getWeekday, isFreeDay } from '../../demo/demoCalendar';
import type {
  DemoBell,
  DemoLesson,
  DemoPlanEntry,
  DemoTeacher,
  DemoYear,
} from '../../demo/demoSchool';
import { getTeacherName } from '../../demo/staff';
import {
  API_URL,
  createRef,
  createUserRef,
  formatAddDate,
  getClassroomId,
  getCourseId,
  type ResourceTable,
} from './wireFormat';

type Position = DemoBell & { date: string };

/** In this resource, ids are strings, except the class's. */
const createTextRef = (path: string, id: number) => createRef(path, String(id));
const getGroupId = ({ subject }: DemoPlanEntry) => subject.id + 500_000_000;

function toTeacherField({ id, firstName, lastName }: DemoTeacher) {
  return { ...createTextRef('Users', id), FirstName: firstName, LastName: lastName };
}

function toRegularLesson(entry: DemoPlanEntry, position: Position, year: DemoYear) {
  const { subject, groupName } = entry;
  return {
    Lesson: createTextRef('Lessons', getCourseId(subject)),
    TimetableEntry: createTextRef('TimetableEntries', entry.weekday * 100 + entry.slot),
    Subject: {
      ...createTextRef('Subjects', subject.id),
      Name: subject.name,
      Short: subject.shortName,
    },
    Teacher: toTeacherField(subject.teacher),
    Classroom: createTextRef('Classrooms', getClassroomId(year, subject.room)),
    ...(groupName
      ? {
          VirtualClass: createRef('VirtualClasses', getGroupId(entry)),
          VirtualClassName: groupName,
        }
      : { Class: createRef('Classes', year.classId) }),
    DateFrom: year.startDate,
    DateTo: year.endDate,
    DayNo: String(getWeekday(position.date)),
    LessonNo: String(position.slot),
    HourFrom: position.startTime,
    HourTo: position.endTime,
    IsCanceled: false,
    IsSubstitutionClass: false,
    SubstitutionNote: null,
  };
}

function toChangeFields(prefix: 'Org' | 'New', lesson: DemoLesson, at: Position, year: DemoYear) {
  const { subject } = lesson;
  return {
    IsSubstitutionClass: true,
    [`${prefix}Date`]: at.date,
    [`${prefix}LessonNo`]: String(at.slot),
    [`${prefix}HourFrom`]: at.startTime,
    [`${prefix}HourTo`]: at.endTime,
    [`${prefix}Lesson`]: createTextRef('Lessons', getCourseId(subject)),
    [`${prefix}Subject`]: createTextRef('Subjects', subject.id),
    [`${prefix}Teacher`]: createTextRef('Users', subject.teacher.id),
    [`${prefix}Classroom`]: createTextRef('Classrooms', getClassroomId(year, subject.room)),
  };
}

function toLesson(lesson: DemoLesson, year: DemoYear) {
  const { change } = lesson;
  const regularLesson = toRegularLesson(lesson, lesson, year);
  if (!change) return regularLesson;
  if (change.kind === 'cancelled') return { ...regularLesson, IsCanceled: true };

  const changedLesson = { ...regularLesson, ...toChangeFields('Org', lesson, lesson, year) };
  if (change.kind === 'moved') {
    const destinationFields = toChangeFields('New', lesson, change.destination, year);
    return { ...changedLesson, ...destinationFields, IsCanceled: true };
  }
  return {
    ...changedLesson,
    Teacher: toTeacherField(change.teacher),
    Classroom: createTextRef('Classrooms', getClassroomId(year, change.room)),
  };
}

function listDayLessons(date: string, year: DemoYear) {
  const lessons = year.lessons.flatMap((lesson) => {
    const destination = lesson.change?.kind === 'moved' ? lesson.change.destination : null;
    const ownLessons = lesson.date === date ? [toLesson(lesson, year)] : [];
    if (destination?.date !== date) return ownLessons;
    const originFields = toChangeFields('Org', lesson, lesson, year);
    return [...ownLessons, { ...toRegularLesson(lesson, destination, year), ...originFields }];
  });
  if (lessons.length > 0 || !isFreeDay(year, date) || !isDateInRange(date, year)) return lessons;

  // A free day neither removes nor cancels the lessons of the plan.
  return year.weeklyPlan
    .filter(({ weekday }) => weekday === getWeekday(date))
    .map((entry) => toRegularLesson(entry, { ...entry, date }, year));
}

function toSlots(date: string, year: DemoYear) {
  const lessons = listDayLessons(date, year);
  return year.bells.map(({ slot }) => lessons.filter(({ LessonNo }) => LessonNo === String(slot)));
}

const getSchoolFreeDays: ResourceTable[string] = ({ year }) => ({
  SchoolFreeDays: year.freeDays.map(({ id, name, startDate, endDate }) => ({
    Id: id,
    Name: name,
    DateFrom: startDate,
    DateTo: endDate,
    AddDate: formatAddDate(year.startDate),
  })),
});

/** The list covers every class of the school. This entry belongs to another class. */
const getClassFreeDays: ResourceTable[string] = ({ year }) => ({
  ClassFreeDays: [
    {
      Id: 1,
      Class: createRef('Classes', year.classId + 50),
      Type: createRef('Calendars/ClassFreeDays/Types', 1),
      DateFrom: `${year.startYear + 1}-01-11`,
      DateTo: `${year.startYear + 1}-01-15`,
    },
  ],
});

export const TIMETABLE_RESOURCES: ResourceTable = {
  Timetables: ({ year, query, state }) => {
    const day = query.get('day');
    const weekStart = getWeekStart(day ?? query.get('weekStart') ?? toSchoolDate(state.getNow()));
    const dates = day ? [day] : range(7).map((dayIndex) => addDaysToDate(weekStart, dayIndex));
    const getPageUrl = (dayCount: number) =>
      `${API_URL}/Timetables?weekStart=${addDaysToDate(weekStart, dayCount)}`;
    return {
      Timetable: Object.fromEntries(dates.map((date) => [date, toSlots(date, year)])),
      Pages: { Next: getPageUrl(7), Prev: getPageUrl(-7) },
    };
  },
  'Timetables/OtherActivitiesRegister': ({ year, query }) => {
    const startDate = query.get('dateFrom') ?? year.startDate;
    const endDate = query.get('dateTo') ?? year.endDate;
    const data = year.extraClasses
      .filter(({ date }) => isDateInRange(date, { startDate, endDate }))
      .map(({ id, teacher, room, ...fields }) => ({
        ...fields,
        identifier: `LID-ACTIVITY-${id}`,
        status: 'ACTUAL',
        teacherName: getTeacherName(teacher),
        classroom: { symbol: room, name: room },
      }));
    return { data };
  },
  VirtualClasses: ({ year }) => ({
    VirtualClasses: uniqBy(year.weeklyPlan, getGroupId)
      .filter(({ groupName }) => groupName)
      .map((entry) => ({
        Id: getGroupId(entry),
        Name: entry.groupName,
        Symbol: entry.groupName,
        Number: year.classLevel,
        Teacher: createUserRef(entry.subject.teacher),
        Subject: createRef('Subjects', entry.subject.id),
      })),
  }),
  SchoolFreeDays: getSchoolFreeDays,
  'Calendars/SchoolFreeDays': getSchoolFreeDays,
  ClassFreeDays: getClassFreeDays,
  'Calendars/ClassFreeDays': getClassFreeDays,
  'Calendars/ClassFreeDays/Types': () => ({ Types: [{ Id: 1, Name: 'Biała szkoła' }] }),
  Realizations: () => ({ Realizations: [] }),
};
