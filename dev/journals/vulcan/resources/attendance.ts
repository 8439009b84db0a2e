import { isDateInRange } from '../../../../src/domain/schoolTime';
import type { DemoAttendance } from '../../demo/demoSchool';
import { readDateRange, selectPage, type PupilRequest } from '../api/apiRequest';
import { deriveUuid } from '../identifiers';
import { toDateFields, toEntryDateTime } from './dateFields';
import { toClazz, toEmployee, toSubject, toTimeSlot } from './sharedObjects';

const NO_FLAGS = {
  Presence: false,
  Absence: false,
  LegalAbsence: false,
  Late: false,
  AbsenceJustified: false,
  Removed: false,
};

function createPresenceType(
  categoryId: number,
  symbol: string,
  name: string,
  flags: Partial<typeof NO_FLAGS>,
) {
  return {
    Id: 40 + categoryId,
    Symbol: symbol,
    Name: name,
    CategoryId: categoryId,
    CategoryName: name,
    Position: categoryId,
    ...NO_FLAGS,
    ...flags,
  };
}

const PRESENCE_TYPES: Record<DemoAttendance['type'], object> = {
  present: createPresenceType(1, '●', 'obecność', { Presence: true }),
  absent: createPresenceType(2, '—', 'nieobecność', { Absence: true }),
  excused: createPresenceType(3, 'u', 'nieob. uspraw.', { Absence: true, AbsenceJustified: true }),
  late: createPresenceType(4, 's', 'spóźnienie', { Presence: true, Late: true }),
  released: createPresenceType(7, 'z', 'zwolnienie', { LegalAbsence: true }),
};

export function listCompletedLessons(pupilRequest: PupilRequest) {
  const { state, pupil, year } = pupilRequest;
  const range = readDateRange(pupilRequest);
  const entries = year.attendance.filter(({ date }) => isDateInRange(date, range));
  const clazz = toClazz(pupilRequest);
  return selectPage(pupilRequest, entries, ({ date }) => toEntryDateTime(date)).map((entry) => {
    const bell = year.bells[entry.slot];
    return {
      Id: entry.id,
      LessonId: entry.id,
      LessonClassId: entry.id,
      GlobalKey: deriveUuid('lesson', pupil.name, entry.date, entry.id),
      LessonClassGlobalKey: deriveUuid('lesson', year.classId, entry.date, entry.slot),
      ...toDateFields(state.switches, 'DayAt', 'Day', entry.date),
      ...toDateFields(state.switches, 'ModifiedAt', 'DateModify', toEntryDateTime(entry.date)),
      TimeSlot: bell ? toTimeSlot(state.switches, bell) : null,
      LessonNumber: null,
      Subject: toSubject(entry.subject),
      Topic: null,
      Note: null,
      PresenceType: PRESENCE_TYPES[entry.type],
      CalculatePresence: true,
      JustificationStatus: null,
      Replacement: false,
      TeacherPrimary: toEmployee(entry.subject.teacher),
      TeacherSecondary: null,
      TeacherMod: toEmployee(entry.subject.teacher),
      Clazz: clazz,
      Distribution: null,
      PublicResources: null,
      RemoteResources: null,
    };
  });
}
