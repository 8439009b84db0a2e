import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { JournalErrorKind, LocalizedText } from '../../../domain/model';
import type { ClientResponse } from '../../http/httpClient';
import { JournalError } from '../../journalError';
import { parseJson, parseValue } from '../../parseResponse';

export const STATUS_CODES = {
  success: 0,
  serverException: -1,
  forbidden: 100,
  invalidTime: 105,
  keyUnauthorized: 108,
  paidTierRequired: 111,
  keyNotFound: 154,
  entityNotFound: 200,
  tokenUsed: 201,
  tokenInvalid: 202,
  pinInvalid: 203,
  tokenExpired: 204,
  alreadyRegistered: 205,
  constraintViolation: 214,
} as const;

const responseSchema = z.object({
  Status: z.object({ Code: z.number(), Message: z.string().nullish() }),
  Envelope: z.unknown().optional(),
});

export type ApiResponse = z.infer<typeof responseSchema>;

const CLOCK_MESSAGE: LocalizedText = {
  pl: 'E-dziennik odrzucił godzinę ustawioną w telefonie. Włącz automatyczną datę i godzinę.',
  en: 'The e-journal rejected your phone’s clock. Turn on automatic date and time.',
};

/** Code 100 means either a missing permission or, with base64 after a colon, a bad signature. */
const SIGNATURE_FAILURE_PATTERN = /: [\w+/=]{16,}/;

function getHttpErrorKind(status: number, isHtml: boolean): JournalErrorKind {
  // The API answers an unknown path with a JSON 404. An HTML 404 comes from a gateway.
  if (status === 404 && !isHtml) return 'notOffered';
  return status >= 400 ? 'serverError' : 'malformedResponse';
}

/** A `Status` in the body takes precedence over the HTTP status. */
export function parseApiResponse({ status, body }: ClientResponse<string>): ApiResponse {
  const isHtml = body.trimStart().startsWith('<');
  if (isHtml && /przerwa techniczna/i.test(body)) {
    throw new JournalError('maintenance', 'The response is a maintenance page', {
      statusCode: status,
    });
  }
  if (status < 300 && !isHtml) {
    return parseValue(responseSchema, parseJson(body, status), 'Response');
  }

  const [, response] = attempt(() => responseSchema.parse(JSON.parse(body)));
  if (response && response.Status.Code !== STATUS_CODES.success) return response;
  throw new JournalError(getHttpErrorKind(status, isHtml), `HTTP ${status} without a Status`, {
    statusCode: status,
  });
}

function getStatusErrorKind(status: ApiResponse['Status'], isWrite: boolean): JournalErrorKind {
  switch (status.Code) {
    case STATUS_CODES.keyUnauthorized:
    case STATUS_CODES.keyNotFound:
      return 'invalidLogin';
    case STATUS_CODES.paidTierRequired:
      return 'paidTier';
    case STATUS_CODES.serverException:
      return 'serverError';
    case STATUS_CODES.forbidden:
      if (isWrite) return 'rejected';
      return SIGNATURE_FAILURE_PATTERN.test(status.Message ?? '') ? 'serverError' : 'notOffered';
    default:
      return isWrite ? 'rejected' : 'serverError';
  }
}

function getUserMessage({ Code, Message }: ApiResponse['Status']): LocalizedText | undefined {
  if (Code === STATUS_CODES.invalidTime) return CLOCK_MESSAGE;
  if (Code === STATUS_CODES.constraintViolation && Message) return { pl: Message, en: Message };
  return undefined;
}

export function createStatusError(status: ApiResponse['Status'], isWrite: boolean): JournalError {
  return new JournalError(getStatusErrorKind(status, isWrite), `Status.Code is ${status.Code}`, {
    statusCode: status.Code,
    userMessage: getUserMessage(status),
  });
}
