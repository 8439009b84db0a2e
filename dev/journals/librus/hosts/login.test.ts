import { createTestServer, LOGIN_FORM_URL, SYNERGIA_URL } from '../testClient';
import { CHANGED_PASSWORD, LIBRUS_LOGINS } from '../testLogins';

const { parent, konto } = LIBRUS_LOGINS;
const PORTAL_URL = 'https://portal.librus.pl';
const replacePassword = (login, password) => ({ ...login, values: { ...login.values, password } });

let clock, librus, client;
beforeEach(() => {
  ({ clock, librus, client } = createTestServer());
});

describe('Synergia login', () => {
  it('opens the gateway for the student of the login', () => {
    client.logIn(parent);
    expect(client.getResource('Me').json.Me).toMatchObject({
      Account: { GroupId: 5, FirstName: 'Marta' },
      User: { FirstName: 'Zofia' },
    });
  });

  it('rejects a wrong password with 403 and counts it', () => {
    const response = client.logIn(replacePassword(parent, 'wrong'));
    expect(response.status).toBe(403);
    expect(response.json.errors[0].message).toBe('Nieprawidłowy login i/lub hasło.');
    expect(librus.counters).toMatchObject({ passwordSubmissions: 1, rejectedLogins: 1 });
  });

  it('accepts a multipart form', () => {
    const fields = { action: 'login', login: parent.values.login, pass: parent.values.password };
    const parts = Object.entries(fields).map(
      ([name, value]) =>
        `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`,
    );
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };
    const body = `${parts.join('')}--b--\r\n`;
    const response = client.sendRequest(LOGIN_FORM_URL, { method: 'POST', headers, body });
    expect(response.json.status).toBe('ok');
  });

  it('gives no session to a login that skips the oauth_state cookie', () => {
    client.followRedirects(`${LOGIN_FORM_URL}&response_type=code&scope=mydata&state=abc`);
    expect(client.submitPassword(parent).url).toContain('error=invalid_request');
    expect(client.getResource('Me').status).toBe(401);
  });

  it('gives no session while an action is required', () => {
    librus.switches.isActionRequired = true;
    expect(client.logIn(parent).status).toBe(200);
    expect(client.getResource('Me').status).toBe(401);
  });

  it('ends the sessions and changes the password on revokeAccess', () => {
    client.logIn(parent);
    librus.getStudent('zofia').revokeAccess();
    expect(client.getResource('Me').status).toBe(401);
    expect(client.logIn(parent).status).toBe(403);
    expect(client.logIn(replacePassword(parent, CHANGED_PASSWORD)).status).toBe(200);
  });

  it('reports an expired account after the enrolment ends', () => {
    librus.getStudent('zofia').endEnrolment();
    expect(client.logIn(parent).json.errors[0].message).toContain('Minął termin ważności');
  });
});

describe('sessions', () => {
  beforeEach(() => client.logIn(parent));

  it('renews an idle gateway session through /refreshToken', () => {
    clock.now += 11 * 60_000;
    expect(client.getResource('Me').status).toBe(401);
    client.sendRequest(`${SYNERGIA_URL}/refreshToken`);
    expect(client.getResource('Me').status).toBe(200);
  });

  it('keeps the gateway open after the web session expires', () => {
    librus.expireSessions('web');
    expect(client.getResource('Me').status).toBe(200);
    expect(client.sendRequest(`${SYNERGIA_URL}/refreshToken`).status).toBe(401);
    expect(client.openMailbox().text).toContain('Brak dostępu');
  });

  it('loses the web session when the grant is repeated', () => {
    client.followRedirects('https://api.librus.pl/OAuth/Authorization/Grant?client_id=46');
    expect(client.getResource('Me').status).toBe(200);
    expect(client.sendRequest(`${SYNERGIA_URL}/refreshToken`).status).toBe(401);
  });
});

describe('Konto LIBRUS', () => {
  function logInToPortal({ values }) {
    const form = client.sendRequest(`${PORTAL_URL}/konto-librus/login`).text;
    const fields = { ...values, _token: /name="_token" value="(\w+)"/.exec(form)[1] };
    const response = client.postForm(`${PORTAL_URL}/konto-librus/login/action`, fields);
    return client.followRedirects(new URL(response.headers.location, PORTAL_URL).href);
  }
  const listAccounts = () => client.sendRequest(`${PORTAL_URL}/api/v3/SynergiaAccounts`);
  const requestApi = (path, { accessToken }, method = 'GET') =>
    client.sendRequest(`https://api.librus.pl/2.0/${path}`, {
      method,
      headers: { authorization: `Bearer ${accessToken}` },
    });

  it('gives each child a bearer token of their own', () => {
    logInToPortal(konto);
    const names = listAccounts().json.accounts.map(
      (account) => requestApi('Me', account).json.Me.User.FirstName,
    );
    expect(names).toEqual(['Zofia', 'Jan']);
  });

  it('returns to the form with an error after a wrong password', () => {
    expect(logInToPortal(replacePassword(konto, 'wrong')).text).toContain('Upewnij się, że nie');
    expect(listAccounts().status).toBe(401);
  });

  it('opens the mailbox through the token login', () => {
    logInToPortal(konto);
    const { Token } = requestApi('AutoLoginToken', listAccounts().json.accounts[1], 'POST').json;
    client.followRedirects(
      `${SYNERGIA_URL}/loguj/token/${Token}/przenies/uczen/widok/centrum_powiadomien`,
    );
    client.openMailbox();
    expect(client.requestMailbox('me').json.accountId).toBe(7004);
  });
});
