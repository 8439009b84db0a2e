import { KONTO, STUDENTS, type Account } from '../accounts';
import {
  addCookies,
  createJson,
  createPage,
  createRedirect,
  parseForm,
  type Route,
  type RouteHandler,
} from '../http';
import type { ServerState } from '../serverState';
import { createRandomToken } from '../tokenStore';

const LOGIN_URL = 'https://portal.librus.pl/konto-librus/login';
const CAPTCHA_WIDGET = '<div class="g-recaptcha" data-sitekey="demo"></div>';
const WRONG_CREDENTIALS =
  '<p class="error">Upewnij się, że nie pomyliłeś adresu e-mail lub hasła.</p>';

function formatPortalCookie(sessionId: string): string {
  return `portal_librus_session=${sessionId}; path=/; secure; HttpOnly`;
}

const showLoginForm: RouteHandler = ({ cookies }, { portalSessions }) => {
  const previousSession = portalSessions.consumeToken(cookies.portal_librus_session);
  const session = { csrfToken: createRandomToken(), isLoggedIn: false, error: '' };
  // The reCAPTCHA script is on the page even when no captcha is required.
  const page = createPage(`${previousSession?.error ?? ''}
    <form id="login" method="POST" action="${LOGIN_URL}/action">
      <input type="hidden" name="_token" value="${session.csrfToken}">
      <input type="hidden" name="redirectTo" value="">
      <input type="email" name="email"><input type="password" name="password">
    </form>
    <script src="https://www.google.com/recaptcha/api.js"></script>`);
  return addCookies(page, formatPortalCookie(portalSessions.issueToken(session)));
};

function findLoginError(form: URLSearchParams, { switches, passwords }: ServerState): string {
  if (switches.isCaptchaRequired) return CAPTCHA_WIDGET;
  const isEmailValid = form.get('email')?.toLowerCase() === KONTO.email;
  const isPasswordValid = form.get('password') === passwords.get(KONTO.email);
  if (!isEmailValid || !isPasswordValid) return WRONG_CREDENTIALS;
  return switches.isAccountExpired ? '<p class="error">Konto zostało zablokowane.</p>' : '';
}

const submitPassword: RouteHandler = (request, state) => {
  state.counters.passwordSubmissions += 1;
  const form = parseForm(request);
  const session = state.portalSessions.consumeToken(request.cookies.portal_librus_session);
  if (session?.csrfToken !== form.get('_token')) {
    return createPage('<p>Sesja logowania wygasła.</p>', 419);
  }
  const error = findLoginError(form, state);
  if (error) state.counters.rejectedLogins += 1;
  const sessionId = state.portalSessions.issueToken({ ...session, isLoggedIn: !error, error });
  return addCookies(createRedirect(error ? LOGIN_URL : '/rodzina'), formatPortalCookie(sessionId));
};

function requireLogin(handleRequest: RouteHandler): RouteHandler {
  return (request, state) =>
    state.portalSessions.findValue(request.cookies.portal_librus_session)?.isLoggedIn
      ? handleRequest(request, state)
      : createJson({ message: 'Unauthenticated.' }, 401);
}

function toLinkedAccount(account: Account, state: ServerState) {
  const student = account.studentName && STUDENTS[account.studentName];
  const { isActionRequired } = state.switches;
  return {
    id: account.id,
    accountIdentifier: `LID-AUTH-USER-${account.id}`,
    login: account.login,
    studentName: student && `${student.firstName} ${student.lastName}`,
    group: account.role,
    state: isActionRequired ? 'requiring_an_action' : 'active',
    accessToken: isActionRequired ? '' : state.sessions.bearer.issueToken(account),
    scopes: '',
  };
}

const listAccounts: RouteHandler = (_request, state) =>
  createJson({
    lastModification: Math.floor(state.getNow() / 1000),
    accounts: KONTO.accounts
      .filter(state.isEnrolled)
      .map((account) => toLinkedAccount(account, state)),
  });

const refreshAccount: RouteHandler = ({ params }, state) => {
  const account = KONTO.accounts.filter(state.isEnrolled).find(({ login }) => login === params[0]);
  if (!account) return createJson({ message: 'Account not found' }, 404);
  if (state.switches.isActionRequired) return createJson({ reason: 'requires_an_action' }, 403);
  return createJson(toLinkedAccount(account, state));
};

export const PORTAL_ROUTES: Route[] = [
  ['GET /konto-librus/login', showLoginForm],
  ['POST /konto-librus/login/action', submitPassword],
  ['GET /rodzina', () => createPage('<h1>Portal LIBRUS Rodzina</h1>')],
  ['GET /api/v3/Me', requireLogin(() => createJson({ identifier: 880001, email: KONTO.email }))],
  ['GET /api/v3/SynergiaAccounts', requireLogin(listAccounts)],
  ['GET /api/v3/SynergiaAccounts/fresh/([^/]+)', requireLogin(refreshAccount)],
];
