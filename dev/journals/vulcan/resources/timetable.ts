import { isDateInRange } from '../../../../src/domain/schoolTime';
import type { DemoLesson, LessonChange } from '../../demo/demoSchool';
import { checkIdParameter, readDateRange, selectPage, type PupilRequest } from '../api/apiRequest';
import { deriveId } from '../identifiers';
import { toDateFields, toEntryDateTime } from './dateFields';
import {
  toClazz,
  toDistribution,
  toEmployee,
  toRoom,
  toSubject,
  toTimeSlot,
} from './sharedObjects';

const CHANGE_TYPES = { cancelled: 1, substituted: 2, moved: 3 };
const ABSENCE_EFFECTS = {
  cancelled: 'Uczniowie zwolnieni do domu',
  substituted: 'Zastępstwo',
  moved: null,
};

interface ScheduleEntry extends DemoLesson {
  isVisible: boolean;
}

/** Lists the pupil's lessons, and a hidden lesson of another group beside each group lesson. */
function listEntries(pupilRequest: PupilRequest): ScheduleEntry[] {
  const { hasWeeklyTimetableIds, hasVisibleField } = pupilRequest.state.switches;
  const range = readDateRange(pupilRequest);
  return pupilRequest.year.lessons
    .filter((lesson) => isDateInRange(lesson.date, range))
    .flatMap((lesson) => {
      const baseId = hasWeeklyTimetableIds
        ? deriveId(lesson.weekday, lesson.slot, lesson.subject.id, lesson.groupName ?? '')
        : lesson.id;
      const entry = { ...lesson, id: baseId * 2, isVisible: true };
      if (!lesson.groupName || !hasVisibleField) return [entry];
      const otherGroupFields = { groupName: 'Inna grupa', change: null, isVisible: false };
      return [entry, { ...entry, ...otherGroupFields, id: entry.id + 1 }];
    });
}

function getChangeId({ id, date }: ScheduleEntry): number {
  return deriveId('change', id, date);
}

function toChange(entry: ScheduleEntry, change: LessonChange) {
  const Type = CHANGE_TYPES[change.kind];
  return { Id: getChangeId(entry), Type, IsMerge: false, Separation: false };
}

function toSubstitution(pupilRequest: PupilRequest, entry: ScheduleEntry, change: LessonChange) {
  const { switches } = pupilRequest.state;
  const destination = change.kind === 'moved' ? change.destination : null;
  const replacement = change.kind === 'substituted' ? change : null;
  const hasNewTeacher = replacement && replacement.teacher.id !== entry.subject.teacher.id;
  const hasNewRoom = replacement && replacement.room !== entry.subject.room;
  return {
    Id: getChangeId(entry),
    UnitId: pupilRequest.pupil.school.unitId,
    ScheduleId: entry.id,
    ...toDateFields(switches, 'DateAt', 'LessonDate', entry.date),
    ...toDateFields(switches, 'ChangeDateAt', 'ChangeDate', destination?.date ?? null),
    ...toDateFields(switches, 'ModifiedAt', 'DateModified', toEntryDateTime(entry.date)),
    TimeSlot: destination && toTimeSlot(switches, destination),
    Subject: null,
    Room: hasNewRoom ? toRoom(replacement.room) : null,
    TeacherPrimary: hasNewTeacher ? toEmployee(replacement.teacher) : null,
    TeacherSecondary: null,
    Clazz: null,
    Distribution: null,
    Event: null,
    NoRoom: false,
    ClassAbsence: false,
    TeacherAbsenceReasonId: destination ? null : 1,
    TeacherAbsenceEffectName: ABSENCE_EFFECTS[change.kind],
    Reason: null,
    [switches.dateShape === 'object' ? 'Note' : 'PupilNote']: null,
    Description: null,
    Change: switches.changeLocation === 'row' ? null : toChange(entry, change),
  };
}

function toScheduleRow(pupilRequest: PupilRequest, entry: ScheduleEntry, isEmbedded: boolean) {
  const { switches } = pupilRequest.state;
  const { change, subject } = entry;
  const hasRowChange = !isEmbedded || switches.changeLocation !== 'substitution';
  return {
    Id: entry.id,
    ...toDateFields(switches, 'DateAt', 'Date', entry.date),
    TimeSlot: toTimeSlot(switches, entry),
    Subject: toSubject(subject),
    Event: null,
    TeacherPrimary: toEmployee(subject.teacher),
    TeacherSecondary: null,
    TeacherSecondary2: null,
    Room: toRoom(subject.room),
    Clazz: toClazz(pupilRequest),
    Distribution: entry.groupName ? toDistribution(entry.groupName) : null,
    MergeChangeId: null,
    PupilAlias: null,
    ...(switches.hasVisibleField && { Visible: entry.isVisible }),
    ...(hasRowChange && { Change: change && toChange(entry, change) }),
    ...(isEmbedded && { Substitution: change && toSubstitution(pupilRequest, entry, change) }),
  };
}

export function listSchedule(pupilRequest: PupilRequest, isEmbedded = false) {
  return selectPage(pupilRequest, listEntries(pupilRequest)).map((entry) =>
    toScheduleRow(pupilRequest, entry, isEmbedded),
  );
}

export function listScheduleWithChanges(pupilRequest: PupilRequest) {
  return listSchedule(pupilRequest, pupilRequest.state.switches.isSubstitutionEmbedded);
}

export function listScheduleChanges(pupilRequest: PupilRequest) {
  const changes = listEntries(pupilRequest).flatMap((entry) =>
    entry.change ? [{ id: getChangeId(entry), entry, change: entry.change }] : [],
  );
  return selectPage(pupilRequest, changes).map(({ entry, change }) =>
    toSubstitution(pupilRequest, entry, change),
  );
}

export function listExtraClasses(pupilRequest: PupilRequest) {
  const { state, pupil, year } = pupilRequest;
  const range = readDateRange(pupilRequest);
  const extraClasses = year.extraClasses.filter(({ date }) => isDateInRange(date, range));
  return selectPage(pupilRequest, extraClasses).map((extraClass) => ({
    Id: extraClass.id,
    ScheduleExtraId: deriveId('extra', extraClass.title),
    UnitId: pupil.school.unitId,
    Type: 1,
    Year: year.startYear,
    ...toDateFields(state.switches, 'DateAt', 'Date', extraClass.date),
    TimeSlot: toTimeSlot(state.switches, { ...extraClass, slot: -1 }),
    Teacher: toEmployee(extraClass.teacher),
    Room: toRoom(extraClass.room),
    SchedulePupilDescription: '',
    ScheduleDescription: null,
    ExtraDescription: extraClass.title,
    Substitution: null,
  }));
}

export function listFreeDays(pupilRequest: PupilRequest) {
  const { state, pupil, year } = pupilRequest;
  checkIdParameter(pupilRequest, 'constituentId', pupil.school.constituentId);
  const range = readDateRange(pupilRequest);
  return year.freeDays
    .filter(({ startDate, endDate }) => startDate <= range.endDate && endDate >= range.startDate)
    .map((freeDays) => ({
      Id: freeDays.id,
      Name: freeDays.name,
      ...toDateFields(state.switches, 'From', 'DateFrom', freeDays.startDate),
      ...toDateFields(state.switches, 'To', 'DateTo', freeDays.endDate),
    }));
}
