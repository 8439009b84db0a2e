import { randomUUID } from 'node:crypto';
import { URLSearchParams, type URL } from 'node:url';
import { Cookie } from 'tough-cookie';

import type { HttpRequest, HttpResponse } from '../../../../src/platform/network/sendRequest';
import { createHtmlResponse, createNotFoundPage } from '../htmlPage';
import type { Account, ServerState } from '../serverState';
import {
  createApPage,
  createConsentPage,
  createHomePage,
  createLoginPage,
  createSecondFactorPage,
  type FormPage,
} from './portalPages';
import { createApValue } from './portalTokens';

export const PORTAL_HOST = 'eduvulcan.pl';

const SESSION_COOKIE = 'Efeb.Auth';
const ANTI_FORGERY_NAME = '__RequestVerificationToken';
const LOGIN_PATH = '/logowanie';
const SECOND_FACTOR_PATH = '/logowanieDwuskladnikowe';

interface PortalRequest {
  url: URL;
  /** Null for GET. */
  form: URLSearchParams | null;
  page: FormPage;
}

function readCookie(request: HttpRequest, name: string): string | undefined {
  const cookies = (request.headers.cookie ?? '').split(';').map((text) => Cookie.parse(text));
  return cookies.find((cookie) => cookie?.key === name)?.value;
}

function addCookie(response: HttpResponse, name: string, value: string): HttpResponse {
  const cookie = `${name}=${value}; path=/; secure; HttpOnly`;
  return { ...response, headers: { ...response.headers, 'set-cookie': cookie } };
}

function createRedirect(location: string): HttpResponse {
  return { status: 302, headers: { location }, body: '' };
}

function appendReturnPath(path: string, parameterName: string, returnPath: string): string {
  return `${path}?${parameterName}=${encodeURIComponent(returnPath).replaceAll('%2F', '%2f')}`;
}

function readReturnPath(url: URL, parameterName: string): string {
  const returnPath = url.searchParams.get(parameterName) ?? '';
  return /^\/\w/.test(returnPath) ? returnPath : '/';
}

export function findPortalAccount(
  state: ServerState,
  email: string,
  password: string,
): Account | undefined {
  return Object.values(state.accounts).find(
    ({ login: { values } }) =>
      values.email === email.trim().toLowerCase() && values.password === password,
  );
}

function handleLogin(state: ServerState, { url, form, page }: PortalRequest): HttpResponse {
  if (!form) return addCookie(createLoginPage(page), ANTI_FORGERY_NAME, page.antiForgeryToken);

  const userName = form.get('UserName') ?? form.get('Alias') ?? '';
  const account = findPortalAccount(state, userName, form.get('Password') ?? '');
  if (!account) {
    state.counters.rejectedLoginCount += 1;
    return createLoginPage({ ...page, errorText: 'Zła nazwa użytkownika lub hasło.' }, userName);
  }

  const sessionId = randomUUID();
  const isSecondFactorPending = 'code' in account.login.values;
  state.portalSessions.set(sessionId, { account, isSecondFactorPending });
  state.counters.portalLoginCount += 1;
  const returnPath = readReturnPath(url, 'ReturnUrl');
  const location = isSecondFactorPending
    ? appendReturnPath(SECOND_FACTOR_PATH, 'returnTo', returnPath)
    : returnPath;
  return addCookie(createRedirect(location), SESSION_COOKIE, sessionId);
}

function handleSignedInRequest(
  state: ServerState,
  { url, form, page }: PortalRequest,
  sessionId: string,
): HttpResponse {
  const session = state.portalSessions.get(sessionId);
  if (!session) return createRedirect(appendReturnPath(LOGIN_PATH, 'ReturnUrl', url.pathname));
  const { account } = session;

  if (url.pathname === SECOND_FACTOR_PATH) {
    if (!form) return createSecondFactorPage(page);
    if (form.get('Token')?.trim() !== account.login.values.code) {
      return createSecondFactorPage({ ...page, errorText: 'Nieprawidłowy kod.' });
    }
    session.isSecondFactorPending = false;
    return createRedirect(readReturnPath(url, 'returnTo'));
  }
  if (session.isSecondFactorPending) {
    return createRedirect(appendReturnPath(SECOND_FACTOR_PATH, 'returnTo', url.pathname));
  }

  switch (url.pathname) {
    case '/api/ap':
      return createApPage(createApValue(state, account));
    case '/konto/zgody':
      if (!form) return createConsentPage(page);
      account.isConsentAccepted = true;
      return createRedirect('/');
    case '/':
    case '/dostep-do-dziennika/':
      return createHomePage(account.firstName);
    default:
      return createNotFoundPage();
  }
}

export function handlePortalRequest(
  state: ServerState,
  request: HttpRequest,
  url: URL,
): HttpResponse {
  const antiForgeryToken = readCookie(request, ANTI_FORGERY_NAME) ?? randomUUID();
  const form = request.method === 'POST' ? new URLSearchParams(request.body) : null;
  if (form && form.get(ANTI_FORGERY_NAME) !== antiForgeryToken) {
    return createHtmlResponse('Sesja wygasła', '<p>Otwórz stronę logowania ponownie.</p>', 400);
  }

  const portalRequest = {
    url,
    form,
    page: { action: url.pathname + url.search, antiForgeryToken },
  };
  if (url.pathname === LOGIN_PATH) return handleLogin(state, portalRequest);
  if (url.pathname === '/Account/QueryUserInfo' && form) {
    const data = form.has('alias') ? { ShowCaptcha: false, ExtraMessage: null } : false;
    const body = JSON.stringify({ success: true, data });
    return { status: 200, headers: { 'content-type': 'application/json' }, body };
  }
  return handleSignedInRequest(state, portalRequest, readCookie(request, SESSION_COOKIE) ?? '');
}
