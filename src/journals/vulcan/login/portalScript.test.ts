import { runInNewContext } from 'node:vm';
import { delay } from 'es-toolkit';

import { PORTAL_SCRIPT } from './portalScript';

const ACCEPTED = JSON.stringify({ IsConsentAccepted: true });
const PENDING = JSON.stringify({ IsConsentAccepted: false });

/** `pageAccess` is the `#ap` value of the page, and `serverAccess` that of a background request. */
async function runScript(url, { pageAccess, serverAccess, storage = new Map() } = {}) {
  const createPage = (value) => ({ querySelector: () => (value ? { value } : null) });
  const { origin, pathname } = new URL(url, 'https://eduvulcan.pl');
  const browser = {
    assign: jest.fn(),
    postMessage: jest.fn(),
    setTimeout: jest.fn(),
    fetch: jest.fn(async () => ({ text: async () => serverAccess })),
  };
  runInNewContext(PORTAL_SCRIPT, {
    ...browser,
    document: createPage(pageAccess),
    location: { origin, pathname, assign: browser.assign },
    window: { ReactNativeWebView: browser },
    sessionStorage: {
      getItem: (key) => storage.get(key),
      setItem: (key, value) => storage.set(key, value),
    },
    DOMParser: class {
      parseFromString = createPage;
    },
  });
  await delay(0);
  return browser;
}

it('posts the value of the access page', async () => {
  const { postMessage } = await runScript('/api/ap', { pageAccess: ACCEPTED });
  expect(postMessage.mock.calls).toEqual([[ACCEPTED]]);
});

it.each(['/logowanie', '/logowanieDwuskladnikowe', '/api/ap', 'https://login.example.com/'])(
  'does nothing on %s without the input',
  async (url) => {
    const { assign, fetch } = await runScript(url, { serverAccess: ACCEPTED });
    expect(fetch).not.toHaveBeenCalled();
    expect(assign).not.toHaveBeenCalled();
  },
);

it.each(['/', '/konto/zgody'])('returns from %s once the user has access', async (url) => {
  expect((await runScript(url, { serverAccess: ACCEPTED })).assign).toHaveBeenCalledWith('/api/ap');
});

it('stays on another page while the user is signed out', async () => {
  expect((await runScript('/odzyskiwanie-hasla')).assign).not.toHaveBeenCalled();
});

it('displays the consent page in place of posting the tokens', async () => {
  const { assign, postMessage } = await runScript('/api/ap', { pageAccess: PENDING });
  expect(assign).toHaveBeenCalledWith('/konto/zgody');
  expect(postMessage).not.toHaveBeenCalled();
});

it('stays on the consent page while the consent is pending, and checks again', async () => {
  const { assign, setTimeout } = await runScript('/konto/zgody', { serverAccess: PENDING });
  expect(assign).not.toHaveBeenCalled();
  expect(setTimeout).toHaveBeenCalledTimes(1);
});

it('reports a declined consent without displaying its page again', async () => {
  const options = { pageAccess: PENDING, storage: new Map() };
  await runScript('/api/ap', options);
  expect((await runScript('/api/ap', options)).postMessage).toHaveBeenCalledWith(PENDING);
});
