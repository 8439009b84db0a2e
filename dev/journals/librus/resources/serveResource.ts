import { isMatch } from 'date-fns';

import type { HttpResponse } from '../../../../src/platform/network/sendRequest';
import { GDYNIA_SCHOOL, type Account } from '../accounts';
import { createDownloadLink } from '../hosts/sandboxHost';
import { createJson, createPage, type ServerRequest } from '../http';
import type { ServerState } from '../serverState';
import type { ResourceFault } from '../switches';
import { AGENDA_RESOURCES } from './agendaResources';
import { getPartialGrades, GRADE_RESOURCES } from './gradeResources';
import {
  findStaffResource,
  getLoginLid,
  getUserInfo,
  IDENTITY_RESOURCES,
} from './identityResources';
import { getNoticeId, getNoticeKey, RECORD_RESOURCES } from './recordResources';
import { TIMETABLE_RESOURCES } from './timetableResources';
import {
  API_URL,
  createForbiddenError,
  createGatewayError,
  getUserLid,
  type ResourceContext,
} from './wireFormat';

const RESOURCES = new Map(
  Object.entries({
    ...IDENTITY_RESOURCES,
    ...TIMETABLE_RESOURCES,
    ...GRADE_RESOURCES,
    ...AGENDA_RESOURCES,
    ...RECORD_RESOURCES,
  }),
);

const FAULT_RESPONSES: Record<ResourceFault, () => HttpResponse> = {
  insufficientScopes: () => createJson({ Status: 'Error', Message: 'Insufficient scopes' }, 401),
  forbidden: createForbiddenError,
  disabled: () => createJson({ Status: 'Disabled' }),
  htmlError: () => createPage('<h1>Internal Server Error</h1>', 500),
};

const createNotFoundError = () => createGatewayError(404, 'NotFound', 'Resource not found');
const createInvalidRequestError = () =>
  createGatewayError(400, 'InvalidRequest', '[212] Invalid request params');

function createEnvelope(path: string, body: object): HttpResponse {
  return createJson({ ...body, Resources: { '..': { Url: API_URL } }, Url: `${API_URL}/${path}` });
}

function findRefusal(path: string, context: ResourceContext): HttpResponse | undefined {
  const { account, student, query } = context;
  const [rootPath = ''] = path.split('/');
  const isIdentity = rootPath in IDENTITY_RESOURCES || /^Auth\/(Token|User)Info/.test(path);
  if (student.content === 'messagesOnly' && !isIdentity) return createForbiddenError();
  if (path === 'Calendars/TeacherFreeDays') return createForbiddenError();
  if (path === 'Justifications' && account.role !== 'parent') return createForbiddenError();
  if (path === 'LuckyNumbers' && student.school === GDYNIA_SCHOOL) {
    return createGatewayError(403, 'LuckyNumberIsNotActive', 'Lucky number is not active');
  }
  const dates = ['weekStart', 'day'].flatMap((name) => query.getAll(name));
  if (!dates.every((date) => isMatch(date, 'yyyy-MM-dd'))) return createInvalidRequestError();
  return undefined;
}

/** Serves `<path>/<id>` under a singular key, and `<path>/0,<id>,<id>` as a list. */
function findRecordsById(path: string, context: ResourceContext): object | undefined {
  const [, listPath = '', idList = ''] = /^(.+)\/([\d,]+)$/.exec(path) ?? [];
  const [rootKey, records] = Object.entries(RESOURCES.get(listPath)?.(context) ?? {})[0] ?? [];
  if (!rootKey) return undefined;
  const ids = idList.split(',');
  const matches = [records].flat().filter((record) => ids.includes(String(record?.Id)));
  if (ids.length > 1) return { [rootKey]: matches };
  const singularKey = Array.isArray(records)
    ? rootKey.replace(/ies$/, 'y').replace(/s$/, '')
    : rootKey;
  return matches[0] && { [singularKey]: matches[0] };
}

function serveHomeworkAttachment(attachmentId: string, { year, state }: ResourceContext) {
  const [homeworkId, fileId] = attachmentId.split('-');
  if (!fileId) return createInvalidRequestError();
  const homework = year.homework.find(({ id }) => String(id) === homeworkId);
  const file = homework?.files.find(({ id }) => String(id) === fileId);
  if (!file) return createNotFoundError();
  return createJson({ Id: file.id, Name: file.name, DownloadUrl: createDownloadLink(file, state) });
}

function serveGet(path: string, context: ResourceContext): HttpResponse {
  if (path === `Auth/UserInfo/${getLoginLid(context)}`) return createJson(getUserInfo(context));
  const attachmentId = /^HomeWorkAssignments\/Attachment\/(.+)$/.exec(path)?.[1];
  if (attachmentId) return serveHomeworkAttachment(attachmentId, context);
  const body = RESOURCES.get(path)?.(context) ?? findRecordsById(path, context);
  return body ? createEnvelope(path, body) : createNotFoundError();
}

function servePost(path: string, context: ResourceContext): HttpResponse {
  const { student, year, state } = context;
  if (path === `Auth/DescriptiveGradingSystem/PartialGrades/Student/${getUserLid(student)}`) {
    return createJson(getPartialGrades(context));
  }
  const notice = year.announcements.find(
    (candidate) => path === `SchoolNotices/MarkAsRead/${getNoticeId(candidate)}`,
  );
  if (!notice) return createNotFoundError();
  if (state.readNoticeKeys.has(getNoticeKey(notice, context))) return createInvalidRequestError();
  state.readNoticeKeys.add(getNoticeKey(notice, context));
  return createJson({});
}

/** Serves the gateway and the bearer API, whose resources have the same names and shapes. */
export function serveResource(request: ServerRequest, state: ServerState, account: Account) {
  const path = (request.params[0] ?? '').replace(/%2C/gi, ',');
  const fault = state.switches.resourceFaults[path];
  if (fault) return FAULT_RESPONSES[fault]();

  if (account.role === 'staff') {
    const body = findStaffResource(path, account);
    return body ? createEnvelope(path, body) : createForbiddenError();
  }
  const { description, getYear } = state.students[account.studentName];
  const context = { account, student: description, year: getYear(), query: request.query, state };
  const serveMethod = request.method === 'GET' ? serveGet : servePost;
  return findRefusal(path, context) ?? serveMethod(path, context);
}
