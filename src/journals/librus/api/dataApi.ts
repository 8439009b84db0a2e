import { z } from 'zod';

import type { ClientRequest } from '../../http/httpClient';
import { parseJson, parseValue } from '../../parseResponse';
import { PRIORITY } from './priority';
import {
  assertServerAvailable,
  assertSuccess,
  createStatusError,
  isLoginRedirect,
  type TextResponse,
} from './responses';

export type DataRequest = Pick<ClientRequest, 'method' | 'headers' | 'body' | 'priority'>;

/** The gateway or the bearer API. Both serve the same paths and shapes. */
export interface DataApi {
  requestJson(path: string, request?: DataRequest): Promise<unknown>;
}

const MISSING_SCOPE_TEXT = 'Insufficient scopes';
const DISABLED_MODULE_PATTERN = /IsNotActive|NoticeboardProblem/;

const statusEnvelopeSchema = z.object({ Status: z.string() });

/** A 401 that names missing scopes refuses one resource; the session is still valid. */
export function isDataSessionExpired(response: TextResponse): boolean {
  if (response.status !== 401) return isLoginRedirect(response);
  return !isResourceRefused(response);
}

function isResourceRefused({ status, body, redirectUrl }: TextResponse): boolean {
  if (status === 403 || status === 404 || redirectUrl?.includes('modul_niedostepny')) return true;
  return status >= 400 && (body.includes(MISSING_SCOPE_TEXT) || DISABLED_MODULE_PATTERN.test(body));
}

function readDataResponse(response: TextResponse): unknown {
  const { status, body } = response;
  assertServerAvailable(response);
  if (isResourceRefused(response)) throw createStatusError('notOffered', status);
  assertSuccess(response);

  const json = parseJson(body, status);
  switch (statusEnvelopeSchema.safeParse(json).data?.Status) {
    case 'Maintenance':
      throw createStatusError('maintenance', status);
    case 'Disabled':
      throw createStatusError('notOffered', status);
    case 'Error':
      throw createStatusError(
        DISABLED_MODULE_PATTERN.test(body) ? 'notOffered' : 'serverError',
        status,
      );
    default:
      return json;
  }
}

export function createDataApi(
  send: (path: string, request: DataRequest) => Promise<TextResponse>,
): DataApi {
  return {
    requestJson: async (path, request) =>
      readDataResponse(await send(path, { priority: PRIORITY.normal, ...request })),
  };
}

/** `name` labels the response in the connection report, where `path` could expose an id. */
export async function fetchValue<T>(
  dataApi: DataApi,
  path: string,
  schema: z.ZodType<T>,
  name: string = path,
): Promise<T> {
  const json = await dataApi.requestJson(path, { priority: PRIORITY.firstScreen });
  return parseValue(schema, json, name);
}
