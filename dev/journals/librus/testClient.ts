import { splitCookiesString } from 'set-cookie-parser';
import { CookieJar } from 'tough-cookie';

import type { HttpRequest } from '../../../src/platform/network/sendRequest';
import type { TestLogin } from '../fakeJournal';
import { createFakeLibrus, type FakeLibrus } from './fakeLibrus';

export const SYNERGIA_URL = 'https://synergia.librus.pl';
export const LOGIN_FORM_URL = 'https://api.librus.pl/OAuth/Authorization?client_id=46';

/** A minimal client with one cookie jar, for testing the fake server without the adapter. */
export function createTestClient(librus: FakeLibrus) {
  const jar = new CookieJar();

  function sendRequest(url: string, fields: Partial<HttpRequest> = {}) {
    const headers = { cookie: jar.getCookieStringSync(url), ...fields.headers };
    const request: HttpRequest = { url, method: 'GET', responseType: 'text', ...fields, headers };
    const response = librus.handleRequest(request);
    for (const cookie of splitCookiesString(response.headers['set-cookie'] ?? '')) {
      jar.setCookieSync(cookie, url);
    }
    const text = Buffer.from(response.body).toString();
    const isJson = response.headers['content-type'] === 'application/json';
    return { ...response, url, text, json: isJson ? JSON.parse(text) : undefined };
  }

  function followRedirects(url: string): ReturnType<typeof sendRequest> {
    const response = sendRequest(url);
    const { location } = response.headers;
    const isFollowed = location && !location.startsWith('http:');
    return isFollowed ? followRedirects(new URL(location, url).href) : response;
  }

  function postForm(url: string, fields: Record<string, string>) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return sendRequest(url, { method: 'POST', headers, body: String(new URLSearchParams(fields)) });
  }

  function submitPassword({ values: { login = '', password = '' } }: TestLogin) {
    const response = postForm(LOGIN_FORM_URL, { action: 'login', login, pass: password });
    const goTo: string | undefined = response.json.goTo;
    return goTo ? followRedirects(new URL(goTo, LOGIN_FORM_URL).href) : response;
  }

  return {
    sendRequest,
    followRedirects,
    postForm,
    submitPassword,
    logIn(testLogin: TestLogin) {
      followRedirects(`${SYNERGIA_URL}/loguj/portalRodzina`);
      return submitPassword(testLogin);
    },
    getResource: (path: string) => sendRequest(`${SYNERGIA_URL}/gateway/api/2.0/${path}`),
    openMailbox: () => followRedirects(`${SYNERGIA_URL}/wiadomosci3`),
    requestMailbox: (path: string, fields?: Partial<HttpRequest>) =>
      sendRequest(`https://wiadomosci.librus.pl/api/${path}`, fields),
  };
}

/** A server whose clock starts on Wednesday 2027-01-13 at 10:22 in Warsaw, and a client of it. */
export function createTestServer() {
  const clock = { now: Date.parse('2027-01-13T10:22:00+01:00') };
  const librus = createFakeLibrus({ getNow: () => clock.now, seed: 1, scale: 1 });
  return { clock, librus, client: createTestClient(librus) };
}
