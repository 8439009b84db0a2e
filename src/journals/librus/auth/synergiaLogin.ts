import { z } from 'zod';

import { JournalError } from '../../journalError';
import { parseJson, parseValue } from '../../parseResponse';
import { encodeFormBody, FORM_CONTENT_TYPE } from '../api/formBody';
import { PRIORITY } from '../api/priority';
import {
  assertServerAvailable,
  assertSuccess,
  createStatusError,
  isHtmlPage,
} from '../api/responses';
import { API_ORIGIN, PORTAL_ORIGIN, SYNERGIA_ORIGIN } from '../urls';
import type { CookieClient } from './cookieClient';
import { createActionError, createInvalidLoginError, SYNERGIA_LOGIN_PAGE_URL } from './loginErrors';

const ENTRY_URL = `${SYNERGIA_ORIGIN}/loguj/portalRodzina`;
const FORM_URL = `${API_ORIGIN}/OAuth/Authorization?client_id=46`;
const GATEWAY_COOKIE_NAME = 'oauth_token';

const loginResultSchema = z.object({
  goTo: z.string().nullish(),
  errors: z.array(z.object({ message: z.string() })).nullish(),
});

function createUnfinishedLoginError(): JournalError {
  return createActionError('unfinishedLogin', SYNERGIA_LOGIN_PAGE_URL);
}

/** The values of `errors[].code` are not known, so the text decides. */
function createRefusalError(message: string): JournalError {
  if (message.includes('Nie jestem robotem')) {
    return createActionError('captcha', SYNERGIA_LOGIN_PAGE_URL);
  }
  if (message.includes('Nieprawidłowy login')) return createInvalidLoginError();
  if (message.includes('termin ważności konta')) {
    return createActionError('expiredAccount', SYNERGIA_LOGIN_PAGE_URL);
  }
  return new JournalError('actionRequired', 'The login was refused with an unknown message', {
    userMessage: { pl: message, en: `LIBRUS replied: “${message}”` },
    helpUrl: SYNERGIA_LOGIN_PAGE_URL,
  });
}

/** The entry URL sets `oauth_state`, without which the last step grants no session. */
async function openLoginForm(client: CookieClient): Promise<void> {
  const response = await client.requestText({
    url: ENTRY_URL,
    headers: { referer: `${PORTAL_ORIGIN}/` },
    priority: PRIORITY.session,
    shouldFollowRedirect: (targetUrl) => targetUrl.origin === API_ORIGIN,
  });
  assertSuccess(response);
  if (new URL(response.url).origin !== API_ORIGIN) {
    throw createStatusError('malformedResponse', response.status);
  }
}

/** Returns the URL that continues the login. */
async function submitPassword(client: CookieClient, login: string, password: string) {
  const response = await client.requestText({
    url: FORM_URL,
    method: 'POST',
    headers: {
      'content-type': FORM_CONTENT_TYPE,
      'x-requested-with': 'XMLHttpRequest',
      accept: 'application/json',
      origin: API_ORIGIN,
      referer: FORM_URL,
    },
    body: encodeFormBody({ action: 'login', login, pass: password }),
    priority: PRIORITY.session,
  });
  assertServerAvailable(response);
  if (isHtmlPage(response) || response.redirectUrl !== null) throw createUnfinishedLoginError();

  const json = parseJson(response.body, response.status);
  const { goTo, errors } = parseValue(loginResultSchema, json, 'Authorization');
  if (errors?.[0]) throw createRefusalError(errors[0].message);
  if (!goTo) throw createUnfinishedLoginError();
  return new URL(goTo, FORM_URL).href;
}

/** The chain must run exactly once: a second grant breaks the web session. */
async function completeGrant(client: CookieClient, url: string): Promise<void> {
  const response = await client.requestText({
    url,
    headers: { referer: FORM_URL },
    priority: PRIORITY.session,
    shouldFollowRedirect: ({ origin, searchParams }) =>
      origin === API_ORIGIN || (origin === SYNERGIA_ORIGIN && searchParams.has('code')),
  });
  assertServerAvailable(response);
  if (response.setCookieNames.includes(GATEWAY_COOKIE_NAME)) return;

  const isLoginStateLost = response.redirectUrl?.includes('error=invalid_request');
  throw isLoginStateLost
    ? createStatusError('serverError', response.status)
    : createUnfinishedLoginError();
}

/** Submits the password once, and leaves the web and gateway sessions in the client's jar. */
export async function logInToSynergia(
  client: CookieClient,
  login: string | undefined,
  password: string | undefined,
): Promise<void> {
  if (!login || !password) throw createInvalidLoginError();
  await client.clearSessionCookies();
  await openLoginForm(client);
  await completeGrant(client, await submitPassword(client, login, password));
}

/** Resolves to false when the web session has expired, so that only a login can help. */
export async function refreshGatewayToken(client: CookieClient): Promise<boolean> {
  const response = await client.requestText({
    url: `${SYNERGIA_ORIGIN}/refreshToken`,
    priority: PRIORITY.session,
  });
  assertServerAvailable(response);
  return response.status === 200 && response.setCookieNames.includes(GATEWAY_COOKIE_NAME);
}
