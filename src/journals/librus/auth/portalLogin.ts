import { DomUtils, parseDocument } from 'htmlparser2';

import type { JournalError } from '../../journalError';
import { encodeFormBody, FORM_CONTENT_TYPE } from '../api/formBody';
import { PRIORITY } from '../api/priority';
import {
  assertServerAvailable,
  assertSuccess,
  createStatusError,
  type TextResponse,
} from '../api/responses';
import { PORTAL_ORIGIN } from '../urls';
import type { CookieClient } from './cookieClient';
import { createActionError, createInvalidLoginError, PORTAL_LOGIN_PAGE_URL } from './loginErrors';

const WRONG_CREDENTIALS_PATTERN =
  /Upewnij się, że nie|Podany adres e-mail jest nieprawidłowy|Nieprawidłowe dane logowania/;

function isPortalUrl(url: URL): boolean {
  return url.origin === PORTAL_ORIGIN;
}

async function fetchHiddenFields(client: CookieClient): Promise<Record<string, string>> {
  const response = await client.requestText({
    url: PORTAL_LOGIN_PAGE_URL,
    priority: PRIORITY.session,
    shouldFollowRedirect: isPortalUrl,
  });
  assertSuccess(response);

  const form = DomUtils.findOne(
    ({ name, attribs }) => name === 'form' && attribs.id === 'login',
    parseDocument(response.body).children,
  );
  if (!form) throw createStatusError('malformedResponse', response.status);
  const inputs = DomUtils.findAll(({ attribs }) => attribs.type === 'hidden', form.children);
  return Object.fromEntries(
    inputs.flatMap(({ attribs }) => (attribs.name ? [[attribs.name, attribs.value ?? '']] : [])),
  );
}

/** The captcha script is on every login page, so the texts are tested before the widget. */
function createRefusalError({ status, body }: TextResponse): JournalError {
  const { children } = parseDocument(body);
  const text = DomUtils.textContent(children);
  if (status === 419 || text.includes('Sesja logowania wygasła')) {
    return createStatusError('serverError', status);
  }
  if (text.includes('Konto zostało zablokowane')) {
    return createActionError('blockedAccount', PORTAL_LOGIN_PAGE_URL);
  }
  if (WRONG_CREDENTIALS_PATTERN.test(text)) return createInvalidLoginError();

  const hasCaptcha = DomUtils.existsOne(
    ({ attribs }) => attribs.class?.includes('g-recaptcha') ?? false,
    children,
  );
  return createActionError(hasCaptcha ? 'captcha' : 'unfinishedLogin', PORTAL_LOGIN_PAGE_URL);
}

/** Submits the password once, and leaves the portal session in the client's jar. */
export async function logInToPortal(
  client: CookieClient,
  email: string | undefined,
  password: string | undefined,
): Promise<void> {
  if (!email || !password) throw createInvalidLoginError();
  await client.clearSessionCookies();
  const hiddenFields = await fetchHiddenFields(client);
  const landingPage = await client.requestText({
    url: `${PORTAL_LOGIN_PAGE_URL}/action`,
    method: 'POST',
    headers: { 'content-type': FORM_CONTENT_TYPE, referer: PORTAL_LOGIN_PAGE_URL },
    body: encodeFormBody({ ...hiddenFields, email, password }),
    priority: PRIORITY.session,
    shouldFollowRedirect: isPortalUrl,
  });
  assertServerAvailable(landingPage);
  if (landingPage.url.startsWith(PORTAL_LOGIN_PAGE_URL) && landingPage.redirectUrl === null) {
    throw createRefusalError(landingPage);
  }

  // Success and failure both end on an HTML page, so only the API proves the session.
  const identity = await client.requestText({
    url: `${PORTAL_ORIGIN}/api/v3/Me`,
    priority: PRIORITY.session,
  });
  assertServerAvailable(identity);
  if (identity.status === 401 || identity.redirectUrl) throw createRefusalError(landingPage);
}
