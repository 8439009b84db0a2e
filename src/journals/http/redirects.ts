import { omit } from 'es-toolkit';

import { JournalError } from '../journalError';
import type { ClientRequest } from './httpClient';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const METHOD_PRESERVING_STATUSES = [307, 308];

export function parseUrl(text: string, baseUrl?: string): URL {
  try {
    return new URL(text, baseUrl);
  } catch {
    throw new JournalError('malformedResponse', 'The URL is not valid');
  }
}

export function getRedirectUrl(
  requestUrl: string,
  status: number,
  location: string | undefined,
): URL | null {
  return location && REDIRECT_STATUSES.includes(status) ? parseUrl(location, requestUrl) : null;
}

/** Returns the request that follows a redirect. The header names of `request` are lowercase. */
export function createRedirectRequest(
  request: ClientRequest,
  status: number,
  targetUrl: URL,
): ClientRequest {
  let headers = { ...request.headers };
  if (headers.referer) headers.referer = request.url;
  if (targetUrl.host !== new URL(request.url).host) {
    headers = omit(headers, ['authorization', 'cookie']);
  }

  const redirectRequest = { ...request, url: targetUrl.href, headers, createHeaders: undefined };
  if (request.method !== 'POST' || METHOD_PRESERVING_STATUSES.includes(status)) {
    return redirectRequest;
  }
  return {
    ...redirectRequest,
    method: 'GET',
    headers: omit(headers, ['content-type']),
    body: undefined,
  };
}
