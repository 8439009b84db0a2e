import { listExams, listHomework, listMeetings } from '../resources/agenda';
import { listCompletedLessons } from '../resources/attendance';
import { listGradeAverages, listGrades, listGradeSummaries } from '../resources/grades';
import {
  listAddressBook,
  listMessages,
  sendMessage,
  setMessageStatus,
  setMessageStatuses,
} from '../resources/messages';
import {
  getLuckyNumber,
  listAnnouncements,
  listNotes,
  listTeachers,
  listTimeSlots,
} from '../resources/school';
import {
  listExtraClasses,
  listFreeDays,
  listSchedule,
  listScheduleChanges,
  listScheduleWithChanges,
} from '../resources/timetable';
import { authorizePupil, type ApiRequest, type PupilRequest } from './apiRequest';

type Endpoint = (apiRequest: ApiRequest) => unknown;

function createPupilEndpoint(getEnvelope: (pupilRequest: PupilRequest) => unknown): Endpoint {
  return (apiRequest) => getEnvelope(authorizePupil(apiRequest));
}

/** Keyed by the method and the path after `mobile/`. */
export const UNIT_ENDPOINTS: Record<string, Endpoint> = {
  'GET schedule/withchanges/byPupil': createPupilEndpoint(listScheduleWithChanges),
  'GET schedule/byPupil': createPupilEndpoint(listSchedule),
  'GET schedule/changes/byPupil': createPupilEndpoint(listScheduleChanges),
  'GET schedule/extra/withchanges/byPupil': createPupilEndpoint(listExtraClasses),
  'GET school/vacation': createPupilEndpoint(listFreeDays),
  'GET school/lucky': createPupilEndpoint(getLuckyNumber),
  'GET dictionary/timeslot': createPupilEndpoint(listTimeSlots),
  'GET teacher/byPeriod': createPupilEndpoint(listTeachers),
  'GET grade/byPupil': createPupilEndpoint(listGrades),
  'GET grade/summary/byPupil': createPupilEndpoint(listGradeSummaries),
  'GET grade/average/byPupil': createPupilEndpoint(listGradeAverages),
  'GET exam/byPupil': createPupilEndpoint(listExams),
  'GET homework/byPupil': createPupilEndpoint(listHomework),
  'GET meetings/byPupil': createPupilEndpoint(listMeetings),
  'GET lesson/byPupil': createPupilEndpoint(listCompletedLessons),
  'GET note/byPupil': createPupilEndpoint(listNotes),
  'GET announcement/byPupil': createPupilEndpoint(listAnnouncements),
  // The demo school records none of these.
  'GET grade/behaviour/byPupil': createPupilEndpoint(() => []),
  'GET lesson/planned/byPupil': createPupilEndpoint(() => []),
  'GET presence/extra/byPupil': createPupilEndpoint(() => []),
  'GET trips/byPupil': createPupilEndpoint(() => []),

  'GET messages/received/byBox': (apiRequest) => listMessages(apiRequest, 'inbox'),
  'GET messages/sent/byBox': (apiRequest) => listMessages(apiRequest, 'sent'),
  'GET messages/deleted/byBox': (apiRequest) => listMessages(apiRequest, 'trash'),
  'GET addressbook': listAddressBook,
  'POST messages': sendMessage,
  'POST messages/status': setMessageStatus,
  'POST messages/statuses': setMessageStatuses,
};
