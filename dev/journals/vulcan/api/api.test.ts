import { createTestClient } from '../testClient';
import { VULCAN_LOGINS } from '../testLogins';

const PUPIL_LIST = 'warszawa/api/mobile/register/hebe?mode=2';
const UNIT = 'warszawa/004812/api/mobile';

function createSignedInClient() {
  const client = createTestClient();
  client.signIn(VULCAN_LOGINS.paidParent);
  return client;
}

describe('signatures', () => {
  it('answers 154 to an unregistered key', () => {
    expect(createTestClient().callApi(PUPIL_LIST).Status.Code).toBe(154);
  });

  it('answers 100 when a signed header was changed', () => {
    const client = createSignedInClient();
    const request = client.signRequest(PUPIL_LIST);
    request.headers.vdate = new Date(0).toUTCString();
    expect(client.sendRequest(request)).toMatchObject({ httpStatus: 200, Status: { Code: 100 } });
  });

  it('answers 100 when the body does not match the digest', () => {
    const client = createSignedInClient();
    const request = client.signRequest(`${UNIT}/messages`, { Subject: 'Składka' });
    request.body = request.body.replace('ł', 'l');
    expect(client.sendRequest(request).Status.Code).toBe(100);
  });

  it('answers 102 without the vOS header', () => {
    const client = createSignedInClient();
    const request = client.signRequest(PUPIL_LIST);
    delete request.headers.vos;
    expect(client.sendRequest(request).Status.Code).toBe(102);
  });
});

describe('registration', () => {
  it('lists siblings of two tenants with one pupil id', () => {
    const client = createTestClient();
    const [lena] = client.signIn(VULCAN_LOGINS.paidParent);
    const [filip] = client.signIn(VULCAN_LOGINS.paidParent, 'powiatpiaseczynski');
    expect([lena.ClassDisplay, filip.ClassDisplay]).toEqual(['6A', '2C']);
    expect(filip.Pupil.Id).toBe(lena.Pupil.Id);
  });

  it('lists an ended enrolment without periods', () => {
    const [, graduate] = createTestClient().signIn(VULCAN_LOGINS.freeParent);
    expect(graduate).toMatchObject({ Periods: null, Journal: null, MessageBox: null });
  });

  it('rejects a JWT after an hour', () => {
    const client = createTestClient();
    const { Tokens } = JSON.parse(client.server.createPageMessage(VULCAN_LOGINS.twins));
    client.clock.now += 3_601_000;
    expect(client.registerDevice('warszawa', 'jwt', { Tokens }).Status.Code).toBe(204);
  });

  it('allows three PIN attempts', () => {
    const client = createTestClient();
    const { token, symbol, pin } = VULCAN_LOGINS.token.values;
    const register = (PIN) => client.registerDevice(symbol, 'token', { SecurityToken: token, PIN });
    const retryCounts = ['1', '2', '3'].map((PIN) => register(PIN).Envelope.AvailableRetries);
    expect(retryCounts).toEqual([2, 1, 0]);
    expect(register(pin).Status.Code).toBe(204);
  });

  it('accepts a token once', () => {
    const client = createTestClient();
    const { token, symbol, pin } = VULCAN_LOGINS.token.values;
    const register = () =>
      client.registerDevice(symbol, 'token', { SecurityToken: token, PIN: pin });
    expect([register().Status.Code, register().Status.Code]).toEqual([0, 201]);
  });

  it('removes an unregistered device', () => {
    const client = createSignedInClient();
    expect(client.server.getDevices()).toMatchObject([{ name: 'Test phone' }]);
    client.sendRequest({ ...client.signRequest('warszawa/api/mobile/register'), method: 'DELETE' });
    expect(client.server.getDevices()).toEqual([]);
  });

  it('answers 108 from a revocation until the key is registered again', () => {
    const client = createSignedInClient();
    client.server.getStudent('filip').revokeAccess();
    expect(client.callApi(PUPIL_LIST).Status.Code).toBe(108);
    expect(client.signIn(VULCAN_LOGINS.paidParent)).toHaveLength(1);
  });
});

describe('routing', () => {
  it.each([
    ['a unit endpoint under the tenant URL', 'warszawa/api/mobile/note/byPupil?pupilId=1207', 104],
    ["another account's pupil", `${UNIT}/note/byPupil?pupilId=1211`, 100],
    ['an unknown tenant', 'nieznany/api/mobile/register/hebe', -1],
  ])('refuses %s', (_title, path, code) => {
    expect(createSignedInClient().callApi(path).Status.Code).toBe(code);
  });

  it.each([
    'unknown/path',
    'school/lucky?constituentId=11&day=2026-11-17',
    'announcement/byPupil?unitId=6&pupilId=1207',
    'school/vacation?pupilId=1207&dateFrom=2026-09-01&dateTo=2027-08-31',
  ])('answers HTTP 404 to %s', (path) => {
    expect(createSignedInClient().callApi(`${UNIT}/${path}`).httpStatus).toBe(404);
  });

  it('applies a status override to its endpoint only', () => {
    const client = createSignedInClient();
    client.server.switches.statusOverrides['note/byPupil'] = { code: 111 };
    expect(client.callApi(`${UNIT}/note/byPupil?pupilId=1207`).Status.Code).toBe(111);
    expect(client.callApi(PUPIL_LIST).Status.Code).toBe(0);
  });
});
