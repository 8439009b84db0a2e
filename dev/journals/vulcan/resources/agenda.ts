import { isDateInRange } from '../../../../src/domain/schoolTime';
import { readDateParameter, readDateRange, selectPage, type PupilRequest } from '../api/apiRequest';
import { deriveUuid } from '../identifiers';
import { toAttachment } from '../storage';
import { toAuditFields, toDateFields, toEntryDateTime } from './dateFields';
import { toEmployee, toSubject } from './sharedObjects';

const MEETING_TITLE = 'Zebranie z rodzicami';

const EXAM_TYPES = {
  test: { Type: 'Sprawdzian', TypeId: 1 },
  quiz: { Type: 'Kartkówka', TypeId: 2 },
  other: { Type: 'Inne', TypeId: 4 },
};

function selectPageInRange<Item extends { id: number; date: string; addedDate: string }>(
  pupilRequest: PupilRequest,
  records: Item[],
): Item[] {
  // Servers that send date objects list all exams and homework when no range is given.
  const isRangeOptional = pupilRequest.state.switches.dateShape === 'object';
  const range =
    isRangeOptional && !pupilRequest.query.has('dateFrom') ? null : readDateRange(pupilRequest);
  const recordsInRange = records.filter(({ date }) => !range || isDateInRange(date, range));
  return selectPage(pupilRequest, recordsInRange, ({ addedDate }) => toEntryDateTime(addedDate));
}

export function listExams(pupilRequest: PupilRequest) {
  const { state, pupil, year } = pupilRequest;
  const tests = year.tests.filter(({ subject }) => subject !== null);
  return selectPageInRange(pupilRequest, tests).map((test) => ({
    Id: test.id,
    Key: deriveUuid('exam', year.classId, test.id),
    PupilId: pupil.id,
    ...EXAM_TYPES[test.kind],
    Content: test.topic,
    ...toDateFields(state.switches, 'DeadlineAt', 'Deadline', test.date),
    ...toAuditFields(state.switches, test.addedDate),
    Creator: toEmployee(test.teacher),
    Subject: test.subject && toSubject(test.subject),
    Didactics: null,
  }));
}

export function listHomework(pupilRequest: PupilRequest) {
  const { state, pupil, year } = pupilRequest;
  return selectPageInRange(pupilRequest, year.homework).map((homework) => ({
    Id: homework.id,
    Key: deriveUuid('homework', pupil.name, year.classId, homework.id),
    IdHomework: homework.id,
    IdPupil: pupil.id,
    Content: [...new Set([homework.topic, homework.text])].filter(Boolean).join('\n'),
    ...toDateFields(state.switches, 'DateAt', 'Date', homework.addedDate),
    ...toDateFields(state.switches, 'DeadlineAt', 'Deadline', homework.date),
    ...toDateFields(state.switches, 'AnswerAt', 'AnswerDate', null),
    ...toAuditFields(state.switches, homework.addedDate, 'DateModified'),
    IsAnswerRequired: false,
    Creator: toEmployee(homework.subject.teacher),
    Subject: toSubject(homework.subject),
    Attachments: homework.files.map((file) => toAttachment(pupil, file)),
    Didactics: null,
  }));
}

/** The demo data lists a parents' meeting among the class events, which have no subject. */
export function listMeetings(pupilRequest: PupilRequest) {
  const { state, year } = pupilRequest;
  const startDate = readDateParameter(pupilRequest, 'from');
  const events = year.tests.filter(
    ({ subject, topic, date }) =>
      subject === null && topic.startsWith(MEETING_TITLE) && date >= startDate,
  );
  return selectPage(pupilRequest, events, ({ addedDate }) => toEntryDateTime(addedDate)).map(
    (event) => ({
      Id: event.id,
      ...toDateFields(state.switches, 'DateAt', 'When', `${event.date} 17:30:00`),
      Where: 'Aula',
      Why: MEETING_TITLE,
      Agenda: 'Wyniki w nauce i sprawy bieżące klasy.',
      AdditionalInfo: null,
      Online: '',
      ...toAuditFields(state.switches, event.addedDate),
    }),
  );
}
