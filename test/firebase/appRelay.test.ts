import { launchChromium } from '../../dev/browser/launchChromium';
import { runBackgroundSync } from '../../src/services/background/runBackgroundSync';
import { selectLinkedBrowserCount } from '../../src/store/notifications/notificationSelectors';
import { changeSettings, createSyncedPhone } from '../support/syncedPhone';
import {
  createComputer,
  openComputerPage,
  readLinkCode,
  waitForDesktopNotifications,
  waitForHeading,
} from './computerPage';
import { createEmulatorBackend, deleteFirebaseApps } from './emulators';

let browser, page, phone, zofia;

beforeAll(async () => {
  browser = await launchChromium();
});

beforeEach(async () => {
  const cloud = createEmulatorBackend();
  ({ phone, zofia } = await createSyncedPhone({ cloud }));
  changeSettings(phone, { nightSilence: false });
  page = await openComputerPage(await createComputer(browser), cloud.browserPageUrl);
  await phone.services.computerLinks.linkBrowser((await readLinkCode(page)).toLowerCase());
  await waitForHeading(page, 'Linked');
});

afterEach(() => Promise.all([page.context().close(), deleteFirebaseApps()]));
afterAll(() => browser.close());

it('shows a new grade in the linked browser after a background sync', async () => {
  zofia.addGrade({ subject: 'Matematyka', value: '5' });

  await runBackgroundSync((await phone.restart()).device);

  expect(await waitForDesktopNotifications(page, 1)).toEqual([
    { title: 'Zofia · New grade', body: 'Matematyka: 5', silent: false },
  ]);
  expect(await page.getByRole('listitem').innerText()).toContain('Matematyka: 5');
});

it('ends the link on both sides when the shared data is deleted', async () => {
  await phone.services.sharing.deleteMySharedData();

  await waitForHeading(page, 'Unlinked');
  expect(selectLinkedBrowserCount(phone.store.getState())).toBe(0);
});
