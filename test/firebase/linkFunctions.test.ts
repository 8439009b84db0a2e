import { range } from 'es-toolkit';

import { database, getRelayedItems } from './adminDatabase';
import {
  createEmulatorBackend,
  createFunctionCaller,
  createWaitingBrowser,
  deleteFirebaseApps,
} from './emulators';

const GRADE = { title: 'Zofia', body: 'Matematyka: 5', isSilent: false };

let phone, browser;

const expireDocument = (path) => database.doc(path).update({ expiresAt: new Date(0) });
const getItems = async () =>
  (await getRelayedItems(browser.uid).get()).docs.map((item) => item.data());

async function getRemainingMinutes(path) {
  const document = await database.doc(path).get();
  return Math.round(
    (document.get('expiresAt').toMillis() - document.createTime.toMillis()) / 60_000,
  );
}

async function getOutcomes(promises) {
  const outcomes = promises.map((promise) =>
    promise.then(
      () => 'linked',
      ({ kind }) => kind,
    ),
  );
  return (await Promise.all(outcomes)).sort();
}

beforeEach(async () => {
  phone = createEmulatorBackend();
  browser = await createWaitingBrowser();
});

afterEach(deleteFirebaseApps);
afterAll(() => database.terminate());

describe('a link code', () => {
  const expectInvalidCode = () =>
    expect(phone.linkBrowser(browser.code)).rejects.toMatchObject({ kind: 'invalidCode' });

  it('has eight characters that cannot be misread', () => {
    expect(browser.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('lasts ten minutes', async () => {
    expect(await getRemainingMinutes(`linkCodes/${browser.code}`)).toBe(10);
  });

  it('is refused once it has expired', async () => {
    await expireDocument(`linkCodes/${browser.code}`);
    await expectInvalidCode();
  });

  it('is refused once its browser has a newer one', async () => {
    await browser.callFunction('createLinkCode', { publicKey: browser.keyPair.publicKey });
    await expectInvalidCode();
  });

  it('is refused once its browser has left', async () => {
    await browser.callFunction('unlinkBrowser', { linkId: browser.uid });
    await expectInvalidCode();
  });

  it('links only one of two phones that send it at once', async () => {
    const attempts = [phone, createEmulatorBackend()].map((each) => each.linkBrowser(browser.code));

    expect(await getOutcomes(attempts)).toEqual(['invalidCode', 'linked']);
  });

  it('is accepted again after the attempt window', async () => {
    for (const index of range(5)) await getOutcomes([phone.linkBrowser(`${index}`)]);
    await expireDocument(`linkAttempts/${await phone.signIn()}`);

    expect(await phone.linkBrowser(browser.code)).toMatchObject({ id: browser.uid });
  });
});

describe('a link', () => {
  beforeEach(() => phone.linkBrowser(browser.code));

  it('lasts eight hours', async () => {
    expect(await getRemainingMinutes(`links/${browser.uid}`)).toBe(8 * 60);
  });

  it('is neither listed nor renewed once it has expired', async () => {
    await expireDocument(`links/${browser.uid}`);

    expect(await phone.listBrowserLinks()).toEqual([]);
    await expect(phone.setOwnComputer(browser.uid, true)).rejects.toMatchObject({
      kind: 'linkNotFound',
    });
  });

  it("cannot be marked as the user's own computer by the browser", async () => {
    await expect(
      browser.callFunction('setOwnComputer', { linkId: browser.uid, isOwnComputer: true }),
    ).rejects.toMatchObject({ details: { kind: 'linkNotFound' } });
  });

  it('stores a notification only as ciphertext', async () => {
    await phone.relayNotifications([GRADE]);

    const items = await getItems();
    expect(items).toEqual([{ ciphertext: expect.any(String), createdAt: expect.anything() }]);
    expect(atob(items[0].ciphertext)).not.toMatch(/Zofia|Matematyka/);
  });

  it('relays a batch of oversized notifications by shortening them', async () => {
    const longText = '€'.repeat(5000);

    await phone.relayNotifications(
      range(20).map(() => ({ ...GRADE, title: longText, body: longText })),
    );

    expect(await getItems()).toHaveLength(1);
  });

  it('takes no item from a user who is not its phone', async () => {
    const items = [{ linkId: browser.uid, ciphertext: 'AAAA' }];

    await (await createWaitingBrowser()).callFunction('relayNotifications', { items });

    expect(await getItems()).toEqual([]);
  });

  it('loses its relayed items when it ends', async () => {
    await phone.relayNotifications([GRADE]);

    await phone.unlinkBrowser(browser.uid);

    expect(await getItems()).toEqual([]);
  });
});

it.each([
  'createLinkCode',
  'linkBrowser',
  'setOwnComputer',
  'unlinkBrowser',
  'unlinkAllBrowsers',
  'relayNotifications',
  'deleteMySharedData',
])('%s refuses a signed-out caller', async (functionName) => {
  await expect(createFunctionCaller().callFunction(functionName, {})).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

it.each([
  ['createLinkCode', { publicKey: 'AAAA' }],
  ['linkBrowser', { code: 12345678 }],
  ['setOwnComputer', { linkId: 'link' }],
  ['unlinkBrowser', { linkId: 'link/relayedItems/item' }],
  ['relayNotifications', { items: [{ linkId: 'link', ciphertext: 'A'.repeat(200_004) }] }],
])('%s refuses invalid data', async (functionName, data) => {
  await expect(browser.callFunction(functionName, data)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
