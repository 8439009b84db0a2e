import type { JournalErrorKind } from '../../../domain/model';
import type { ClientResponse } from '../../http/httpClient';
import { JournalError } from '../../journalError';

export type TextResponse = ClientResponse<string>;

export function createStatusError(kind: JournalErrorKind, statusCode: number): JournalError {
  return new JournalError(kind, `The request failed with HTTP status ${statusCode} (${kind})`, {
    statusCode,
  });
}

export function hasErrorKind(error: unknown, ...kinds: JournalErrorKind[]): error is JournalError {
  return error instanceof JournalError && kinds.includes(error.kind);
}

export function isSuccess({ status }: ClientResponse<unknown>): boolean {
  return status >= 200 && status < 300;
}

export function isHtmlPage(response: TextResponse): boolean {
  return /^\s*</.test(response.body);
}

function isMaintenance({ status, url, redirectUrl }: ClientResponse<unknown>): boolean {
  return status === 503 || (redirectUrl ?? url).includes('przerwa_techniczna');
}

/** Throws for an answer that says nothing about the session or the resource. */
export function assertServerAvailable(response: ClientResponse<unknown>): void {
  const { status } = response;
  if (isMaintenance(response)) throw createStatusError('maintenance', status);
  if (status >= 500 || status === 429) throw createStatusError('serverError', status);
}

export function assertSuccess(response: ClientResponse<unknown>): void {
  assertServerAvailable(response);
  if (!isSuccess(response)) throw createStatusError('serverError', response.status);
}

export function isLoginRedirect(response: TextResponse): boolean {
  const { redirectUrl } = response;
  if (redirectUrl === null || isMaintenance(response)) return false;
  return !redirectUrl.includes('modul_niedostepny');
}

/** Resolves to null when the school or the role does not offer the resource. */
export async function resolveIfOffered<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorKind(error, 'notOffered')) return null;
    throw error;
  }
}
