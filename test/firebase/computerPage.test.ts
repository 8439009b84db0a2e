import { launchChromium } from '../../dev/browser/launchChromium';
import { waitUntil } from '../support/waitUntil';
import {
  createComputer,
  getDesktopNotifications,
  openComputerPage,
  readLinkCode,
  waitForDesktopNotifications,
  waitForHeading,
} from './computerPage';
import { createEmulatorBackend, deleteFirebaseApps } from './emulators';

const GRADE = { title: 'Zofia: new grade', body: 'Język polski: 5', isSilent: false };

let browser, computer, page, phone;

async function openPage(options = {}) {
  computer = await createComputer(browser, options);
  page = await openComputerPage(computer, phone.browserPageUrl);
}

async function linkPage() {
  const link = await phone.linkBrowser(await readLinkCode(page));
  await waitForHeading(page, 'Linked');
  return link;
}

const waitForNoLinks = () =>
  waitUntil(async () => expect(await phone.listBrowserLinks()).toEqual([]));
const getStoredKeys = () => page.evaluate('Object.keys({ ...localStorage, ...sessionStorage })');

beforeAll(async () => {
  browser = await launchChromium();
});

beforeEach(() => {
  phone = createEmulatorBackend();
});

afterEach(() => Promise.all([computer.close(), deleteFirebaseApps()]));
afterAll(() => browser.close());

describe('before linking', () => {
  it('follows a Polish browser and can switch to English', async () => {
    await openPage({ locale: 'pl-PL' });
    await waitForHeading(page, 'Kajet na komputerze');

    await page.getByRole('button', { name: 'English' }).click();

    await waitUntil(async () => expect(await page.title()).toBe('Kajet on your computer'));
  });

  it('loads only from the project, under a strict content security policy', async () => {
    computer = await createComputer(browser);
    const hostnames = new Set();
    const errors = [];
    computer.on('request', (request) => hostnames.add(new URL(request.url()).hostname));
    computer.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page = await computer.newPage();

    const response = await page.goto(phone.browserPageUrl);
    await readLinkCode(page);

    const policy = response.headers()['content-security-policy'];
    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/unsafe|\*/);
    expect([...hostnames]).toEqual(['127.0.0.1']);
    expect(errors).toEqual([]);
  });

  it('offers a new code after ten minutes', async () => {
    await openPage();
    const expiredCode = await readLinkCode(page);

    await page.clock.setSystemTime(Date.now() + 10 * 60_000);
    await waitForHeading(page, 'Code expired');
    await page.getByRole('button', { name: 'Show a new code' }).click();

    expect(await readLinkCode(page)).not.toBe(expiredCode);
  });
});

it('still lists notifications when the browser blocks them', async () => {
  await openPage({ permissions: [] });
  await linkPage();

  await phone.relayNotifications([GRADE]);
  await waitForHeading(page, GRADE.title);

  expect(await page.getByRole('status').innerText()).toContain('blocks notifications');
  expect(await getDesktopNotifications(page)).toEqual([]);
});

describe('a linked page', () => {
  let link;

  beforeEach(async () => {
    await openPage();
    link = await linkPage();
  });

  it('is named after its browser on the phone', () => {
    expect(link.browserName).toMatch(/^Chrome, \w+/);
  });

  it.each([false, true])('shows a relayed grade with silent set to %s', async (isSilent) => {
    await phone.relayNotifications([{ ...GRADE, isSilent }]);

    expect(await waitForDesktopNotifications(page, 1)).toEqual([
      { title: GRADE.title, body: GRADE.body, silent: isSilent },
    ]);
    expect(await page.getByRole('listitem').innerText()).toContain(GRADE.body);
  });

  it('shows markup as text', async () => {
    const body = '<b>a</b> < b & "c"';

    await phone.relayNotifications([{ ...GRADE, body }]);

    expect(await page.getByRole('listitem').innerText()).toContain(body);
  });

  it('says when it is offline, and then receives what it missed', async () => {
    await computer.setOffline(true);
    await page.getByText('You’re offline').waitFor();
    await phone.relayNotifications([GRADE]);

    await computer.setOffline(false);

    expect(await waitForDesktopNotifications(page, 1)).toHaveLength(1);
  });

  it('stores nothing on the computer', async () => {
    expect(await getStoredKeys()).toEqual([]);
  });

  it('clears its list when the phone unlinks it', async () => {
    await phone.relayNotifications([GRADE]);
    await waitForHeading(page, GRADE.title);

    await phone.unlinkBrowser(link.id);
    await waitForHeading(page, 'Unlinked');

    expect(await page.getByText(GRADE.body).count()).toBe(0);
  });

  it.each([
    ['the user presses Unlink', () => page.getByRole('button', { name: 'Unlink' }).click()],
    ['the tab closes', () => page.close({ runBeforeUnload: true })],
    ['eight hours pass', () => page.clock.setSystemTime(Date.now() + 8 * 3_600_000)],
  ])('ends the link when %s', async (_description, endLink) => {
    await endLink();

    await waitForNoLinks();
  });

  describe("on the user's own computer", () => {
    const reopenPage = async () => (page = await openComputerPage(computer, phone.browserPageUrl));

    beforeEach(async () => {
      await phone.setOwnComputer(link.id, true);
      await waitUntil(async () => expect(await getStoredKeys()).toHaveLength(2));
      await page.close({ runBeforeUnload: true });
    });

    it('lists what arrived while it was closed, and announces only what is new', async () => {
      await phone.relayNotifications([GRADE]);
      await waitForHeading(await reopenPage(), GRADE.title);

      await phone.relayNotifications([{ ...GRADE, title: 'Jan: new grade' }]);

      expect(await waitForDesktopNotifications(page, 1)).toMatchObject([
        { title: 'Jan: new grade' },
      ]);
    });

    it.each([
      ['unlinked it', () => phone.unlinkBrowser(link.id)],
      ['made the link temporary', () => phone.setOwnComputer(link.id, false)],
    ])('forgets the link when the phone %s while it was closed', async (_description, change) => {
      await change();

      await waitForHeading(await reopenPage(), 'Unlinked');

      await waitForNoLinks();
      expect(await getStoredKeys()).toEqual([]);
    });
  });
});
