import { DomUtils, parseDocument } from 'htmlparser2';
import { CookieJar } from 'tough-cookie';

import { createTestClient } from '../testClient';
import { VULCAN_LOGINS } from '../testLogins';

function createBrowser() {
  const { server } = createTestClient();
  const jar = new CookieJar();
  const page = { url: new URL('https://eduvulcan.pl'), html: '' };

  function openPage(location, body) {
    page.url = new URL(location, page.url);
    const url = page.url.href;
    const headers = { cookie: jar.getCookieStringSync(url) };
    const response = server.handleRequest({ url, method: body ? 'POST' : 'GET', headers, body });
    if (response.headers['set-cookie']) jar.setCookieSync(response.headers['set-cookie'], url);
    page.html = response.body;
    if (response.headers.location) openPage(response.headers.location);
  }

  const findAttributes = (isMatch) =>
    DomUtils.findOne(({ attribs }) => isMatch(attribs), parseDocument(page.html).children)?.attribs;

  function submitForm(fields) {
    const { name, value } = findAttributes(({ name }) => name === '__RequestVerificationToken');
    const { action } = findAttributes(({ id }) => id === 'form1');
    openPage(action, new URLSearchParams({ [name]: value, ...fields }).toString());
  }

  function signIn({ email, password }) {
    openPage('/api/ap');
    submitForm({ UserName: email, Password: password });
  }

  const readApValue = () => JSON.parse(findAttributes(({ id }) => id === 'ap').value);
  return { page, openPage, submitForm, signIn, readApValue };
}

it('shows one token per pupil after sign-in', () => {
  const browser = createBrowser();
  browser.signIn(VULCAN_LOGINS.paidParent.values);
  expect(browser.readApValue().Tokens).toHaveLength(2);
});

it('shows the form with an error after a wrong password', () => {
  const browser = createBrowser();
  browser.signIn({ ...VULCAN_LOGINS.paidParent.values, password: 'wrong' });
  expect(browser.page.html).toContain('class="message-error"');
});

it('withholds the tokens until the second factor is accepted', () => {
  const browser = createBrowser();
  browser.signIn(VULCAN_LOGINS.secondFactor.values);
  browser.openPage('/api/ap');
  expect(browser.page.url.pathname).toBe('/logowanieDwuskladnikowe');
  browser.submitForm({ Token: VULCAN_LOGINS.secondFactor.values.code });
  expect(browser.readApValue().Tokens).toHaveLength(1);
});

it('withholds the tokens until the consent is accepted', () => {
  const browser = createBrowser();
  browser.signIn(VULCAN_LOGINS.noConsent.values);
  expect(browser.readApValue()).toMatchObject({ IsConsentAccepted: false, Tokens: [] });
  browser.openPage('/konto/zgody');
  browser.submitForm({});
  browser.openPage('/api/ap');
  expect(browser.readApValue().Tokens).toHaveLength(1);
});
