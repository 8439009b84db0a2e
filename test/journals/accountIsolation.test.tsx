import { ReadableStream } from 'node:stream/web';
import { splitCookiesString } from 'set-cookie-parser';
import { CookieJar } from 'tough-cookie';
import { Headers, Request } from 'whatwg-fetch';

import { createFakeJournals } from '../../dev/journals/fakeJournals';
import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { deviceSendRequest } from '../../src/platform/network/deviceSendRequest';
import { installSchoolDayClock } from '../support/clock';
import { createTestPhone } from '../support/testPhone';

const mockNativeClient = { send: null };

// Only the native module is replaced, so Expo's own handling of the options runs.
jest.mock('expo/fetch', () => jest.requireActual('expo/src/winter/fetch/fetch'));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  const { EventEmitter } = jest.requireActual('node:events');

  class NativeResponse extends EventEmitter {
    get _rawHeaders() {
      return Object.entries(this.received.headers);
    }
    get status() {
      return this.received.status;
    }
    async startStreaming() {
      return this.received.body;
    }
    cancelStreaming() {}
  }

  class NativeRequest {
    constructor(response) {
      this.response = response;
    }
    async start(url, init, body) {
      this.response.received = await mockNativeClient.send(url, init, body);
    }
    cancel() {}
  }

  return { ExpoFetchModule: { NativeResponse, NativeRequest } };
});

/** Like OkHttp and NSURLSession: one cookie store for the app, which replaces a Cookie header. */
function createNativeClient(journals) {
  const sharedJar = new CookieJar();
  return async (url, { method, headers: headerEntries, credentials }, body) => {
    const isJarUsed = credentials !== 'omit';
    const sharedCookies = isJarUsed ? sharedJar.getCookieStringSync(url) : '';
    const headers = {
      ...Object.fromEntries(headerEntries),
      ...(sharedCookies && { cookie: sharedCookies }),
    };
    const response = await journals.sendRequest(
      {
        url,
        method,
        headers,
        body: body ? Buffer.from(body).toString() : undefined,
        responseType: 'bytes',
      },
      { signal: new AbortController().signal, maxResponseBytes: Infinity },
    );
    for (const cookie of isJarUsed ? splitCookiesString(response.headers['set-cookie']) : []) {
      sharedJar.setCookieSync(cookie, url, { ignoreError: true });
    }
    return response;
  };
}

/** Each child's grade list becomes their newest grade alone, with id 1. */
function keepNewestGrade(body) {
  const newestGrade = JSON.parse(body).Grades.reduce((newest, grade) =>
    grade.Id > newest.Id ? grade : newest,
  );
  return JSON.stringify({ Grades: [{ ...newestGrade, Id: 1 }] });
}

async function syncTwoAccounts(forcedOptions = {}) {
  const journals = createFakeJournals();
  journals.librus.getStudent('zofia').addGrade({ subject: 'Matematyka', value: '6' });
  journals.librus.getStudent('kuba').addGrade({ subject: 'Matematyka', value: '2' });
  journals.network.faultRules.push({
    urlPattern: /\/Grades$/,
    fault: { kind: 'rewrittenBody', rewriteBody: keepNewestGrade },
  });
  journals.network.latencyMs = 2;
  const send = createNativeClient(journals);
  mockNativeClient.send = (url, options, body) => send(url, { ...options, ...forcedOptions }, body);
  const phone = await createTestPhone({
    journals: { ...journals, sendRequest: deviceSendRequest },
  });

  const profileIds = [
    ...(await phone.addAccount(LIBRUS_LOGINS.parent)),
    ...(await phone.addAccount(LIBRUS_LOGINS.classmate)),
  ];
  journals.network.requests.length = 0;
  await phone.syncProfiles();
  return { phone, profileIds };
}

installSchoolDayClock();

beforeEach(() => {
  // React Native's own classes: Node's keep options and headers that these lose.
  Object.assign(globalThis, { Headers, Request, ReadableStream });
});

it('sends the interleaved requests of two accounts with their own cookies', async () => {
  const { phone } = await syncTwoAccounts();

  const requests = phone.journals.network.requests.filter(({ url }) => url.includes('/gateway/'));
  const tokens = requests.map(({ headers }) => /oauth_token=([^;]+)/.exec(headers.cookie)[1]);
  const gradeTokens = tokens.filter((_token, index) => requests[index].url.endsWith('/Grades'));
  const switchCount = tokens.filter(
    (token, index) => index > 0 && token !== tokens[index - 1],
  ).length;
  expect(new Set(gradeTokens).size).toBe(2);
  expect(new Set(tokens)).toEqual(new Set(gradeTokens));
  expect(switchCount).toBeGreaterThan(1);
});

it('gives each child only their own grade with id 1', async () => {
  const { phone, profileIds } = await syncTwoAccounts();

  const [zofiaGrades, kubaGrades] = profileIds.map((profileId) =>
    phone.getRecords(profileId, 'grades').filter(({ kind }) => kind === 'normal'),
  );
  expect(zofiaGrades).toMatchObject([{ id: expect.stringMatching(/\b1$/), value: '6' }]);
  expect(kubaGrades).toMatchObject([{ id: zofiaGrades[0].id, value: '2' }]);
});

it('would give one child the grade of the other through the shared cookie store', async () => {
  const { phone, profileIds } = await syncTwoAccounts({ credentials: 'include' });

  expect(phone.getRecords(profileIds[0], 'grades')).toContainEqual(
    expect.objectContaining({ value: '2' }),
  );
});
