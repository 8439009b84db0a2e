import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { HttpClient } from '../../http/httpClient';
import type { SessionStorage } from '../../journalAdapter';
import { parseJson } from '../../parseResponse';
import { PRIORITY } from '../api/priority';
import {
  assertServerAvailable,
  assertSuccess,
  createStatusError,
  hasErrorKind,
  isHtmlPage,
  isLoginRedirect,
  isSuccess,
  type TextResponse,
} from '../api/responses';
import { createRenewableSession, type RenewableSession } from '../auth/renewableSession';
import { fetchRedirectUrl } from '../auth/webPage';
import { MESSAGES_ORIGIN } from '../urls';

export interface MessagesApi {
  fetchJson(path: string): Promise<unknown>;
  /** Sends the request once, without renewing the session. */
  postJson(path: string, body: unknown): Promise<TextResponse>;
}

interface MessagesApiOptions {
  storage: SessionStorage;
  name: string;
  client: HttpClient;
  webSession: RenewableSession;
}

/** The session can last under an hour; this is less than the shortest sync interval. */
const SESSION_MAX_AGE_MS = minutesToMilliseconds(25);

function isSessionExpired(response: TextResponse): boolean {
  if (isSuccess(response)) return isHtmlPage(response);
  return [401, 403].includes(response.status) || isLoginRedirect(response);
}

export function createMessagesApi(options: MessagesApiOptions): MessagesApi {
  const { storage, name, client } = options;

  async function performHandoff() {
    const logonUrl = await fetchRedirectUrl(options, 'wiadomosci3', MESSAGES_ORIGIN);
    // The logon sets the cookies. Its redirect leads to a cleartext URL, which phones block.
    assertServerAvailable(await client.requestText({ url: logonUrl, priority: PRIORITY.session }));
  }

  const session = createRenewableSession({
    storage,
    name,
    maxAgeMs: SESSION_MAX_AGE_MS,
    renew: performHandoff,
  });
  const getUrl = (path: string) => `${MESSAGES_ORIGIN}/api/${path}`;

  return {
    async fetchJson(path) {
      const response = await session.send(
        () => client.requestText({ url: getUrl(path), headers: { accept: 'application/json' } }),
        isSessionExpired,
      );
      const { status, body } = response;
      if (status === 403 || status === 404) throw createStatusError('notOffered', status);
      assertSuccess(response);
      return parseJson(body, status);
    },

    postJson: (path, body) =>
      client.requestText({
        url: getUrl(path),
        method: 'POST',
        headers: { 'content-type': 'application/json', accept: 'application/json' },
        body: JSON.stringify(body),
        priority: PRIORITY.session,
      }),
  };
}

/** The messages of earlier school years move to the archive, which mirrors their paths. */
export async function fetchWithArchiveFallback(
  messagesApi: MessagesApi,
  path: string,
): Promise<unknown> {
  try {
    return await messagesApi.fetchJson(path);
  } catch (error) {
    if (!hasErrorKind(error, 'notOffered') || error.details.statusCode !== 404) throw error;
    return messagesApi.fetchJson(`archive/${path}`);
  }
}
