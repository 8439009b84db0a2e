import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { z } from 'zod';

import { parseValue } from '../../parseResponse';
import { createDataApi, isDataSessionExpired, type DataApi } from '../api/dataApi';
import { PRIORITY } from '../api/priority';
import { assertServerAvailable, createStatusError } from '../api/responses';
import { createMessagesApi } from '../messages/messagesApi';
import { API_ORIGIN, SYNERGIA_ORIGIN } from '../urls';
import { createCookieClient, type CookieClient } from './cookieClient';
import type { AccountDependencies, Connection } from './librusAccount';
import { createRenewableSession } from './renewableSession';

/** The shortest lifetime that other clients assume for a bearer token is 6 hours. */
const TOKEN_MAX_AGE_MS = hoursToMilliseconds(5);
const LANDING_PAGE_NAME = 'centrum_powiadomien';

const autoLoginSchema = z.object({ Token: z.string() });

/** Exchanges the bearer token for the cookies of a Synergia web session. */
async function logInWithToken(client: CookieClient, dataApi: DataApi): Promise<void> {
  const priority = PRIORITY.session;
  const json = await dataApi.requestJson('AutoLoginToken', { method: 'POST', priority });
  const token = encodeURIComponent(parseValue(autoLoginSchema, json, 'AutoLoginToken').Token);

  await client.clearSessionCookies();
  const response = await client.requestText({
    url: `${SYNERGIA_ORIGIN}/loguj/token/${token}/przenies/uczen/widok/${LANDING_PAGE_NAME}`,
    priority,
    shouldFollowRedirect: ({ origin, pathname }) =>
      origin === SYNERGIA_ORIGIN && !pathname.endsWith(LANDING_PAGE_NAME),
  });
  assertServerAvailable(response);
  if (!response.redirectUrl?.endsWith(LANDING_PAGE_NAME)) {
    throw createStatusError('serverError', response.status);
  }
}

/** One child of a Konto LIBRUS, with a bearer token for data and a cookie jar for messages. */
export function createLinkedConnection(
  dependencies: AccountDependencies,
  linkedAccountId: string,
  fetchToken: (isFirstToken: boolean) => Promise<string>,
): Connection {
  const { storage } = dependencies;
  const name = `child${linkedAccountId.replace(/\W/g, '_')}`;
  const client = createCookieClient(dependencies, `${name}Cookies`);
  let accessToken = storage.secrets[`${name}Token`] ?? '';

  const tokenSession = createRenewableSession({
    storage,
    name: `${name}Token`,
    maxAgeMs: TOKEN_MAX_AGE_MS,
    async renew(isFirstRenewal) {
      accessToken = await fetchToken(isFirstRenewal);
      await storage.saveSecret(`${name}Token`, accessToken);
    },
  });

  const dataApi = createDataApi((path, request) =>
    tokenSession.send(
      () =>
        client.requestText({
          ...request,
          url: `${API_ORIGIN}/2.0/${path}`,
          headers: { ...request.headers, authorization: `Bearer ${accessToken}` },
        }),
      isDataSessionExpired,
    ),
  );

  const webSession = createRenewableSession({
    storage,
    name: `${name}Web`,
    // Its lifetime is not known, and a refusal costs one request where a renewal costs two.
    maxAgeMs: Infinity,
    renew: () => logInWithToken(client, dataApi),
  });

  const messagesApi = createMessagesApi({ storage, name: `${name}Messages`, client, webSession });
  return { linkedAccountId, client, webSession, dataApi, messagesApi };
}
