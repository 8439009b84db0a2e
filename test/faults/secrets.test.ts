import { inspect } from 'node:util';
import { millisecondsInDay } from 'date-fns/constants';
import { uniq } from 'es-toolkit';

import appConfig from '../../app.json';
import { createCredentialVault } from '../../src/services/accounts/credentialVault';
import { formatConnectionReport } from '../../src/services/accounts/formatConnectionReport';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { getAccounts, getProfiles, startSignIn } from '../support/accounts';
import { advanceClock } from '../support/clock';
import { createTestPhone } from '../support/testPhone';
import { installFakeTimers } from './fakeTimers';
import { FULL_RUN_LOGINS, performFullRun } from './fullRun';

const CONSOLE_METHODS = ['log', 'info', 'warn', 'error', 'debug'];
/** A shorter cookie value, such as a flag, is no secret and can occur by chance. */
const MIN_COOKIE_LENGTH = 12;

const serializeValue = (value) =>
  inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });

/** The cookies, bearer tokens, single-use tokens and key ids that the app has sent. */
function findSentSecrets({ url, headers, body = '' }) {
  const cookieValues = (headers.cookie ?? '').split('; ').map((cookie) => cookie.split('=')[1]);
  return [
    ...cookieValues.filter((value) => value?.length >= MIN_COOKIE_LENGTH),
    /^Bearer (.+)/.exec(headers.authorization)?.[1],
    /keyId="(\w+)"/.exec(headers.signature)?.[1],
    /(?:\/token\/|\/GetFile\/|[?&]code=|singleUseKey=)([\w-]+)/.exec(url)?.[1],
    ...(body.match(/eyJ[\w-]+\.[\w-]+\.[\w-]+/g) ?? []),
  ].filter(Boolean);
}

async function loadPrivateKeyLines(phone) {
  const vault = createCredentialVault(phone.device.secureStorage);
  const secrets = await Promise.all(getAccounts(phone).map(({ id }) => vault.loadSecrets(id)));
  return secrets.flatMap(({ privateKeyPem = '' }) => privateKeyPem.match(/^.{64}$/gm) ?? []);
}

installFakeTimers();

describe('after a full run with every login method', () => {
  const outputs = {};
  let secrets, secureStorageText;

  beforeAll(async () => {
    const consoleSpies = CONSOLE_METHODS.map((name) => jest.spyOn(console, name));
    const server = createFakeCloudServer();
    const cloud = server.createBackend();
    const cloudSpies = Object.keys(cloud)
      .filter((name) => typeof cloud[name] === 'function')
      .map((name) => jest.spyOn(cloud, name));
    const phone = await createTestPhone({ cloud });
    const { journals, device, services } = phone;
    const storageSpy = jest.spyOn(device.keyValueStorage, 'multiSet');
    const profileIds = await performFullRun(phone, server);

    // A careless error or report would quote the request or the response that failed.
    const errors = [];
    const { sendRequest } = journals;
    for (const createResponse of [
      (request) => Promise.reject(new Error(`Failed to send ${JSON.stringify(request)}`)),
      async (request) => ({ status: 500, headers: {}, body: JSON.stringify(request) }),
      async (request) => ({ status: 200, headers: {}, body: `${JSON.stringify(request)}}` }),
    ]) {
      advanceClock(millisecondsInDay);
      const spy = jest.spyOn(journals, 'sendRequest').mockImplementation((request, options) => {
        const isLoginPage = request.method === 'GET' && /OAuth|loguj|login$/.test(request.url);
        return isLoginPage ? sendRequest(request, options) : createResponse(request);
      });
      await phone.syncProfiles();
      for (const login of FULL_RUN_LOGINS)
        errors.push(await startSignIn(phone, login).catch((error) => error));
      for (const profileId of profileIds) {
        const { session } = await services.sessions.connectProfile(profileId);
        errors.push(await session.fetchStudents().catch((error) => error));
      }
      spy.mockRestore();
    }
    await services.computerLinks.waitForRelays();

    const typedSecrets = FULL_RUN_LOGINS.flatMap(({ values }) => values.password ?? values.token);
    secrets = uniq([
      ...typedSecrets,
      ...journals.network.requests.flatMap(findSentSecrets),
      ...(await loadPrivateKeyLines(phone)),
    ]);
    const state = phone.store.getState();
    const vault = createCredentialVault(device.secureStorage);
    secureStorageText = serializeValue(
      await Promise.all(getAccounts(phone).map(({ id }) => vault.loadSecrets(id))),
    );
    Object.assign(outputs, {
      'key-value storage': storageSpy.mock.calls,
      'the Redux state': state,
      'the console': consoleSpies.map(({ mock }) => mock.calls),
      'an error': errors,
      'a connection report': getProfiles(phone).map(({ id }) =>
        formatConnectionReport(state, id, '1.0.0'),
      ),
      'a call to the cloud': cloudSpies.map(({ mock }) => mock.calls),
      'a notification': device.notifications.scheduled,
      'the query cache': services.queryClient
        .getQueryCache()
        .getAll()
        .map((query) => query.state),
    });
  });

  afterAll(() => jest.restoreAllMocks());

  it('has exercised the passwords, cookies, tokens and keys that it searches for', () => {
    const storedSecrets = secrets.filter((secret) => secureStorageText.includes(secret));
    expect(storedSecrets).toEqual(
      expect.arrayContaining([
        'Kajet123',
        expect.stringMatching(/^L\d\d~/),
        expect.stringMatching(/^MII/),
      ]),
    );
    expect(secrets).toContainEqual(expect.stringMatching(/^eyJ/));
    expect(outputs['an error'].filter((error) => !(error instanceof Error))).toEqual([]);
    expect(serializeValue(outputs['a call to the cloud'])).toMatch(/New grade/);
  });

  it.each([
    'key-value storage',
    'the Redux state',
    'the console',
    'an error',
    'a connection report',
    'a call to the cloud',
    'a notification',
    'the query cache',
  ])('no secret is in %s', (outputName) => {
    const text = serializeValue(outputs[outputName]);
    const pinPattern = new RegExp(`["']${FULL_RUN_LOGINS.at(-1).values.pin}\\\\*["']`);

    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
    expect(text).not.toMatch(pinPattern);
  });
});

it('turns Android backup off', () => {
  expect(appConfig.expo.android.allowBackup).toBe(false);
});
