import type { DateString, Student } from '../../domain/model';
import { getToday } from '../../domain/schoolTime';
import type { StudentContext } from '../journalAdapter';
import { JournalError } from '../journalError';
import type { ParsedRows } from '../parseResponse';
import type { UnreadableRecord } from '../syncTask';
import type { ApiClient } from './api/apiClient';
import { getPupilReference } from './api/pupilClient';
import type { Credentials } from './login/credentials';
import { fetchPupils, toStudent, type PupilRow } from './resources/pupils';

function assertPupilsReadable([unreadableRecord]: UnreadableRecord[]): void {
  if (!unreadableRecord) return;
  const { fieldPath } = unreadableRecord;
  throw new JournalError('malformedResponse', `Invalid response field ${fieldPath}`, { fieldPath });
}

/** The students of one account. Concurrent calls share one pupil-list request per tenant. */
export function createStudentDirectory(
  apiClient: ApiClient,
  { tenantUrls, accountHolderName }: Pick<Credentials, 'tenantUrls' | 'accountHolderName'>,
) {
  const pendingRequests = new Map<string, Promise<ParsedRows<PupilRow>>>();

  async function fetchTenantPupils(tenantUrl: string, today: DateString) {
    const request =
      pendingRequests.get(tenantUrl) ??
      fetchPupils(apiClient, tenantUrl).finally(() => pendingRequests.delete(tenantUrl));
    pendingRequests.set(tenantUrl, request);
    const { rows, unreadableRecords } = await request;
    const students = rows.map((row) => toStudent(row, { tenantUrl, accountHolderName, today }));
    return { rows, students, unreadableRecords };
  }

  /** An unreadable pupil is left out, unless no pupil is readable. */
  async function fetchAllPupils() {
    const today = getToday();
    const lists = await Promise.all(tenantUrls.map((url) => fetchTenantPupils(url, today)));
    const students = lists.flatMap((list) => list.students);
    if (students.length === 0) {
      assertPupilsReadable(lists.flatMap((list) => list.unreadableRecords));
    }
    return { rows: lists.flatMap((list) => list.rows), students };
  }

  async function fetchStudent({ student: storedStudent, today }: StudentContext): Promise<Student> {
    const { tenantUrl } = getPupilReference(storedStudent);
    const { students, unreadableRecords } = await fetchTenantPupils(tenantUrl, today);
    const student = students.find(
      ({ studentKey, isEnrolled }) => isEnrolled && studentKey === storedStudent.studentKey,
    );
    if (student) return student;

    // An unreadable row may be this student's, so it must not end the enrolment.
    assertPupilsReadable(unreadableRecords);
    // An ended enrolment stays listed, so an empty list does not prove one.
    if (students.length === 0) throw new JournalError('serverError', 'The pupil list is empty');
    return { ...storedStudent, isEnrolled: false };
  }

  return { fetchAllPupils, fetchStudent };
}
