import { randomInt } from 'node:crypto';

import type { Account } from '../accounts';
import { createSecondaryCookie, formatExpiringCookie, formatSessionCookie } from '../cookies';
import {
  addCookies,
  createJson,
  createPage,
  createRedirect,
  encodeBase64,
  type Route,
  type RouteHandler,
  type ServerRequest,
} from '../http';
import { serveResource } from '../resources/serveResource';
import { createGatewayError } from '../resources/wireFormat';
import type { ServerState } from '../serverState';
import { createRandomToken } from '../tokenStore';
import { createDownloadLink, FAILED_DOWNLOAD_URL } from './sandboxHost';

export const LOGIN_CALLBACK_URL = 'https://synergia.librus.pl/loguj/portalRodzina';

const createAccessDeniedPage = () => createPage('<h2 class="inside">Brak dostępu</h2>');

function findWebAccount({ cookies }: ServerRequest, state: ServerState) {
  return cookies.SDZIENNIKSID ? state.sessions.web.findValue(cookies.DZIENNIKSID) : undefined;
}

function issueGatewayCookie(account: Account, state: ServerState): string {
  const token = state.sessions.gateway.issueToken(account);
  return formatExpiringCookie(`oauth_token=${token}`, '/', 600, state.getNow());
}

const startLogin: RouteHandler = () => {
  const oauthState = createRandomToken();
  return addCookies(
    createRedirect(
      `https://api.librus.pl/OAuth/Authorization?client_id=46&response_type=code&scope=mydata&state=${oauthState}`,
    ),
    `oauth_state=${oauthState}; path=/; secure; HttpOnly`,
    formatSessionCookie(),
    createSecondaryCookie(),
  );
};

const finishLogin: RouteHandler = ({ query, cookies }, state) => {
  const authorization = state.authorizationCodes.consumeToken(query.get('code') ?? '');
  if (!authorization?.account || cookies.oauth_state !== query.get('state')) {
    return createRedirect('/loguj/portalRodzina?error=invalid_request');
  }
  const { account, grantCount } = authorization;
  // A repeated grant leaves a working gateway and no web session.
  const sessionId = grantCount === 1 ? state.sessions.web.issueToken(account) : undefined;
  return addCookies(
    createPage('<h1>Synergia</h1>'),
    // The server sets this name twice, and the last value counts.
    formatSessionCookie(),
    issueGatewayCookie(account, state),
    formatSessionCookie(sessionId),
    createSecondaryCookie(),
  );
};

const handleLoginEntry: RouteHandler = (request, state) => {
  if (request.query.has('error')) return createAccessDeniedPage();
  return (request.query.has('code') ? finishLogin : startLogin)(request, state);
};

/** Whether this login also opens the gateway is unknown, so here it does not. */
const logInWithToken: RouteHandler = ({ params: [token] }, state) => {
  const account = state.autoLoginTokens.consumeToken(token);
  if (!account) return createAccessDeniedPage();
  return addCookies(
    createRedirect('/uczen/widok/centrum_powiadomien'),
    formatSessionCookie(state.sessions.web.issueToken(account)),
    createSecondaryCookie(),
  );
};

const refreshToken: RouteHandler = (request, state) => {
  const account = findWebAccount(request, state);
  const response = { status: account ? 200 : 401, headers: {}, body: '' };
  if (!account) return response;
  return addCookies(response, issueGatewayCookie(account, state), createSecondaryCookie());
};

const logOut: RouteHandler = ({ cookies }, { sessions }) => {
  sessions.web.consumeToken(cookies.DZIENNIKSID);
  sessions.gateway.consumeToken(cookies.oauth_token);
  return createPage('<h1>Wylogowano</h1>');
};

const startHandoff: RouteHandler = (request, state) => {
  const account = findWebAccount(request, state);
  if (!account || state.switches.isMessagesModuleOff) return createAccessDeniedPage();
  const token = state.handoffTokens.issueToken(account);
  const login = encodeBase64(account.login).replace(/=+$/, '');
  return createRedirect(
    `https://wiadomosci.librus.pl/pobierz${randomInt(10, 100)}/MultiDomainLogon/token/${token}/login/${login}/target/L25vd3k/from/c3luZXJnaWE`,
  );
};

const downloadHomeworkFile: RouteHandler = (request, state) => {
  const studentName = findWebAccount(request, state)?.studentName;
  if (!studentName) return createAccessDeniedPage();
  const files = state.students[studentName].getYear().homework.flatMap((entry) => entry.files);
  const file = files.find(({ id }) => String(id) === request.params[0]);
  return createRedirect(file ? createDownloadLink(file, state) : FAILED_DOWNLOAD_URL);
};

const showWebPage: RouteHandler = (request, state) =>
  findWebAccount(request, state) ? createPage('<h1>Synergia</h1>') : createAccessDeniedPage();

const serveGateway: RouteHandler = (request, state) => {
  const account = state.sessions.gateway.findValue(request.cookies.oauth_token);
  if (!account) return createGatewayError(401, 'TokenIsExpired', 'Access Token expired.');
  return serveResource(request, state, account);
};

export const SYNERGIA_ROUTES: Route[] = [
  ['(?:GET|POST) /gateway/api/2\\.0/(.+)', serveGateway],
  ['GET /gateway/ms/.+', () => createJson({ message: 'Forbidden' }, 403)],
  ['GET /loguj/portalRodzina', handleLoginEntry],
  ['GET /loguj/token/([^/]+)/przenies/uczen/widok/centrum_powiadomien', logInWithToken],
  ['GET /refreshToken', refreshToken],
  ['GET /wyloguj', logOut],
  ['GET /wiadomosci3', startHandoff],
  ['GET /homework/downloadFile/(\\d+)', downloadHomeworkFile],
  ['GET /(?:uczen/index|uczen/widok/centrum_powiadomien)?', showWebPage],
];
