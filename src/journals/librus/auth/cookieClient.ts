import { attempt } from 'es-toolkit';
import { CookieJar } from 'tough-cookie';

import type { ClientResponse, HttpClient } from '../../http/httpClient';
import { API_ORIGIN, isLibrusHost } from '../urls';
import type { AccountDependencies } from './librusAccount';

export interface CookieClient extends HttpClient {
  /** A login must start without session cookies. The cookie of a known device stays. */
  clearSessionCookies(): Promise<void>;
}

const DEVICE_COOKIE_URL = `${API_ORIGIN}/OAuth/`;

/** An unreadable jar is replaced by an empty one, which costs one login. */
function restoreCookieJar(serializedJar: string | undefined): CookieJar {
  const [, cookieJar] = attempt(() => CookieJar.deserializeSync(serializedJar ?? ''));
  return cookieJar ?? new CookieJar();
}

/** Leaves out the access times, which change with every request. */
function getCookieValues(cookieJar: CookieJar): string {
  const cookies = cookieJar.serializeSync()?.cookies ?? [];
  return JSON.stringify(cookies.map(({ domain, key, value }) => [domain, key, value]));
}

/** Creates a client whose jar is stored in the secret `secretName` whenever a cookie changes. */
export function createCookieClient(
  { createHttpClient, storage, guard }: AccountDependencies,
  secretName: string,
): CookieClient {
  const cookieJar = restoreCookieJar(storage.secrets[secretName]);
  const client = createHttpClient({ cookieJar, isHostAllowed: isLibrusHost });
  let savedValues = getCookieValues(cookieJar);

  async function sendAndSave<Body>(sendRequest: () => Promise<ClientResponse<Body>>) {
    const response = await guard.send(sendRequest);
    const values = response.setCookieNames.length > 0 ? getCookieValues(cookieJar) : savedValues;
    if (values !== savedValues) {
      savedValues = values;
      await storage.saveSecret(secretName, JSON.stringify(cookieJar));
    }
    return response;
  }

  return {
    requestText: (request) => sendAndSave(() => client.requestText(request)),
    requestBytes: (request) => sendAndSave(() => client.requestBytes(request)),
    async clearSessionCookies() {
      const cookies = await cookieJar.getCookies(DEVICE_COOKIE_URL);
      const deviceCookie = cookies.find(({ key }) => key === 'DeviceCookie');
      await cookieJar.removeAllCookies();
      if (deviceCookie) await cookieJar.setCookie(deviceCookie, DEVICE_COOKIE_URL);
    },
  };
}
