import type { HttpResponse } from '../../../../src/platform/network/sendRequest';
import type { DemoStudentDescription, DemoSubject, DemoYear } from '../../demo/demoSchool';
import type { Account } from '../accounts';
import { createJson } from '../http';
import type { ServerState } from '../serverState';

export const API_URL = 'https://api.librus.pl/2.0';

export interface ResourceContext {
  account: Account;
  student: DemoStudentDescription;
  year: DemoYear;
  query: URLSearchParams;
  state: ServerState;
}

/** Maps a path to the function that builds its body. JSON omits the keys that are `undefined`. */
export type ResourceTable = Record<string, (context: ResourceContext) => object>;

export function createRef<Id extends number | string>(path: string, id: Id) {
  return { Id: id, Url: `${API_URL}/${path}/${id}` };
}

export const createUserRef = ({ id }: { id: number }) => createRef('Users', id);
export const getUserLid = ({ id }: { id: number }) => `LID-AUTH-USER-${id}`;
export const getUnitId = ({ school }: DemoStudentDescription) => school.id * 10 + 1;
export const formatAddDate = (date: string) => `${date} 07:00:00`;

/** `Lessons` are courses, one for each subject here, with ids of their own. */
export const getCourseId = (subject: DemoSubject) => subject.id + 1_000_000_000;
export const getClassroomId = (year: DemoYear, room: string) => 301 + year.rooms.indexOf(room);

/** An id that depends only on `name`, for the lookup rows that the demo data holds as text. */
export function deriveId(name: string): number {
  return [...name].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 9_999_991, 7);
}

export function createGatewayError(status: number, code: string, message: string): HttpResponse {
  return createJson({ Status: 'Error', Code: code, Message: message }, status);
}

export function createForbiddenError(): HttpResponse {
  return createGatewayError(403, 'AccessDeny', 'Account not have access to resource');
}
