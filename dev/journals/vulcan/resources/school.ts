import {
  checkIdParameter,
  readDateParameter,
  readParameter,
  selectPage,
  type PupilRequest,
} from '../api/apiRequest';
import { deriveId, deriveUuid } from '../identifiers';
import { toAuditFields, toDateFields, toEntryDateTime } from './dateFields';
import { getTeacherBox } from './messageBoxes';
import { readPeriod } from './periods';
import { toEmployee, toTimeSlot } from './sharedObjects';

const NOTE_CATEGORY_TYPES = { positive: 'pozytywna', negative: 'negatywna', neutral: null };

export function listNotes(pupilRequest: PupilRequest) {
  const { state, pupil, year } = pupilRequest;
  return selectPage(pupilRequest, year.notes, ({ date }) => toEntryDateTime(date)).map((note) => ({
    Id: note.id,
    Key: deriveUuid('note', pupil.name, year.startYear, note.id),
    IdPupil: pupil.id,
    Content: note.text,
    Positive: note.kind === 'positive',
    Points: null,
    Category: {
      Id: deriveId('category', note.category),
      Name: note.category,
      Type: NOTE_CATEGORY_TYPES[note.kind],
      DefaultPoints: null,
    },
    ...toDateFields(state.switches, 'ValidAt', 'DateValid', note.date),
    ...toDateFields(state.switches, 'ModifiedAt', 'DateModify', toEntryDateTime(note.date)),
    Creator: toEmployee(note.teacher),
  }));
}

export function getLuckyNumber(pupilRequest: PupilRequest) {
  const { pupil, year } = pupilRequest;
  checkIdParameter(pupilRequest, 'constituentId', pupil.school.constituentId);
  const day = readDateParameter(pupilRequest, 'day');
  return { Day: day, Number: year.luckyNumber?.date === day ? year.luckyNumber.number : 0 };
}

export function listAnnouncements(pupilRequest: PupilRequest) {
  const { state, pupil, year } = pupilRequest;
  checkIdParameter(pupilRequest, 'unitId', pupil.school.unitId);
  readParameter(pupilRequest, 'view');
  return selectPage(pupilRequest, year.announcements).map((announcement) => ({
    Id: announcement.id,
    IdUnit: pupil.school.unitId,
    Title: announcement.title,
    Content: announcement.text,
    Category: null,
    ...toDateFields(state.switches, 'From', 'DateFrom', announcement.startDate),
    ...toDateFields(state.switches, 'To', 'DateTo', announcement.endDate),
    ...toAuditFields(state.switches, announcement.startDate),
    Sender: toEmployee(announcement.author),
    Attachments: [],
  }));
}

export function listTeachers(pupilRequest: PupilRequest) {
  const { pupil, year } = pupilRequest;
  readPeriod(pupilRequest);
  return selectPage(pupilRequest, year.subjects).map((subject, index) => ({
    ...toEmployee(subject.teacher),
    Id: subject.id,
    Description: subject.name,
    Position: index + 1,
    BoxId: getTeacherBox(pupil.school, subject.teacher).GlobalKey,
  }));
}

export function listTimeSlots({ state, year }: PupilRequest) {
  return year.bells.map((bell) => toTimeSlot(state.switches, bell));
}
