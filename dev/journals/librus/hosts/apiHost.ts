import { ACCOUNTS, type Account } from '../accounts';
import { createSecondaryCookie, formatExpiringCookie, formatSessionCookie } from '../cookies';
import {
  addCookies,
  createJson,
  createPage,
  createRedirect,
  parseForm,
  type Route,
  type RouteHandler,
} from '../http';
import { serveResource } from '../resources/serveResource';
import { createForbiddenError, createGatewayError } from '../resources/wireFormat';
import type { ServerState } from '../serverState';
import { createRandomToken } from '../tokenStore';
import { LOGIN_CALLBACK_URL } from './synergiaHost';

const YEAR_SECONDS = 31_536_000;

const showLoginForm: RouteHandler = ({ query }, state) => {
  if (!query.has('response_type')) return createPage('<form id="formLogin"></form>');
  const authorization = { oauthState: query.get('state') ?? '', account: null, grantCount: 0 };
  return addCookies(
    createRedirect('/OAuth/Authorization?client_id=46'),
    formatSessionCookie(state.authorizations.issueToken(authorization)),
    createSecondaryCookie(),
  );
};

/** Returns the account, or the message with which the server refuses it. */
function authenticateAccount(form: URLSearchParams, state: ServerState): Account | string {
  if (state.switches.isCaptchaRequired) return 'Proszę zaznaczyć pole "Nie jestem robotem".';
  const account = ACCOUNTS.find(({ login }) => login === form.get('login'));
  const isPasswordValid = account && state.passwords.get(account.login) === form.get('pass');
  if (!isPasswordValid || form.get('action') !== 'login') return 'Nieprawidłowy login i/lub hasło.';
  if (state.switches.isAccountExpired || !state.isEnrolled(account)) {
    return 'Minął termin ważności konta - skontaktuj się z Administratorem Szkoły.';
  }
  return account;
}

const submitPassword: RouteHandler = (request, state) => {
  state.counters.passwordSubmissions += 1;
  const result = authenticateAccount(parseForm(request), state);
  if (typeof result === 'string') {
    state.counters.rejectedLogins += 1;
    return createJson({ status: 'error', errors: [{ code: 0, message: result }] }, 403);
  }
  const authorization = state.authorizations.findValue(request.cookies.DZIENNIKSID);
  if (authorization) authorization.account = result;
  const deviceId = request.cookies.DeviceCookie ?? createRandomToken();
  return addCookies(
    createJson({ status: 'ok', goTo: '/OAuth/Authorization/2FA?client_id=46' }),
    formatExpiringCookie(`DeviceCookie=${deviceId}`, '/OAuth', YEAR_SECONDS, state.getNow()),
  );
};

const continueLogin: RouteHandler = ({ cookies, params: [step] }, state) => {
  const authorization = state.authorizations.findValue(cookies.DZIENNIKSID);
  if (!authorization?.account) return createRedirect(`${LOGIN_CALLBACK_URL}?error=invalid_request`);
  if (state.switches.isActionRequired) {
    return createPage('<h1>Aby kontynuować, zaakceptuj nowy regulamin.</h1>');
  }
  if (step === '2FA') return createRedirect('/OAuth/Authorization/PerformLogin?client_id=46');
  if (step === 'PerformLogin') return createRedirect('/OAuth/Authorization/Grant?client_id=46');

  authorization.grantCount += 1;
  const code = state.authorizationCodes.issueToken(authorization);
  return createRedirect(`${LOGIN_CALLBACK_URL}?code=${code}&state=${authorization.oauthState}`);
};

const serveBearerApi: RouteHandler = (request, state) => {
  const token = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];
  const account = state.sessions.bearer.findValue(token);
  if (!account) return createGatewayError(401, 'TokenIsExpired', 'Access Token expired.');

  const [path = ''] = request.params;
  if (path === 'AutoLoginToken' && request.method === 'POST') {
    return createJson({ Token: state.autoLoginTokens.issueToken(account) });
  }
  const isUnpaid = path.startsWith('HomeWorkAssignments') && !state.switches.isPremium;
  if (isUnpaid || path.startsWith('Messages')) return createForbiddenError();
  return serveResource(request, state, account);
};

const checkCaptcha: RouteHandler = (_request, { switches }) =>
  createJson({ is_needed: switches.isCaptchaRequired, reCaptchaCode: '' });

export const API_ROUTES: Route[] = [
  ['(?:GET|POST) /[23]\\.0/(.+)', serveBearerApi],
  ['GET /OAuth/Authorization', showLoginForm],
  ['POST /OAuth/Authorization', submitPassword],
  ['GET /OAuth/Authorization/(2FA|PerformLogin|Grant)', continueLogin],
  ['POST /OAuth/Captcha', checkCaptcha],
  ['POST /OAuth/Token', () => createJson({ error: 'unsupported_grant_type' }, 400)],
];
