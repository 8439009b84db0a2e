import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { createDataApi, isDataSessionExpired } from '../api/dataApi';
import { createMessagesApi } from '../messages/messagesApi';
import { SYNERGIA_ORIGIN } from '../urls';
import { createCookieClient } from './cookieClient';
import type { AccountDependencies, Connection, LibrusAccount } from './librusAccount';
import { createRenewableSession } from './renewableSession';
import { logInToSynergia, refreshGatewayToken } from './synergiaLogin';

const GATEWAY_URL = `${SYNERGIA_ORIGIN}/gateway/api/2.0`;

/** The gateway token lasts 10 minutes. */
const GATEWAY_MAX_AGE_MS = minutesToMilliseconds(8);

/** An account with a Synergia login and password: one student and one cookie jar. */
export function createSynergiaAccount(dependencies: AccountDependencies): LibrusAccount {
  const { storage, guard } = dependencies;
  const client = createCookieClient(dependencies, 'cookies');

  // One renewal serves the gateway and the web pages: a refresh proves that the web session is
  // valid, and a login replaces both sessions.
  const webSession = createRenewableSession({
    storage,
    name: 'gateway',
    maxAgeMs: GATEWAY_MAX_AGE_MS,
    async renew(isFirstRenewal) {
      if (!isFirstRenewal && (await refreshGatewayToken(client))) return;
      const { login, password } = storage.secrets;
      await guard.trackLogin(logInToSynergia(client, login, password));
    },
  });

  const connection: Connection = {
    linkedAccountId: null,
    client,
    webSession,
    dataApi: createDataApi((path, request) =>
      webSession.send(
        () => client.requestText({ ...request, url: `${GATEWAY_URL}/${path}` }),
        isDataSessionExpired,
      ),
    ),
    messagesApi: createMessagesApi({ storage, name: 'messages', client, webSession }),
  };

  return {
    fetchConnections: async () => [connection],
    isStillLinked: async () => true,
    getConnection: () => connection,
    async signOut() {
      await client.requestText({ url: `${SYNERGIA_ORIGIN}/wyloguj` });
    },
  };
}
