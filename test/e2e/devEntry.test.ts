import { startAppServer } from '../../dev/browser/appServer';
import { disconnectApp } from '../../dev/browser/deviceBridge';
import { launchChromium } from '../../dev/browser/launchChromium';
import { openAppPage, waitUntilAppIsReady } from '../../dev/browser/openAppPage';
import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { createTestPhone } from '../support/testPhone';

/** A cold export of the dev entry takes minutes on two cores. */
const EXPORT_TIMEOUT_MS = 900_000;

let server;
let browser;

beforeAll(async () => {
  server = await startAppServer();
  browser = await launchChromium();
}, EXPORT_TIMEOUT_MS);

afterAll(() => Promise.all([browser?.close(), server?.close()]));

it('shows what it synced after a reload without a connection', async () => {
  const phone = await createTestPhone();
  await phone.addAccount(LIBRUS_LOGINS.parent);
  const appPage = await openAppPage(browser, {
    appUrl: server.url,
    device: phone.device,
    language: 'en',
    viewport: { width: 390, height: 844 },
  });
  const { page } = appPage;
  const unreadBadge = page.getByRole('tab', { name: /Messages/ }).getByText(/^\d+$/);

  await waitUntilAppIsReady(appPage);
  const unreadCount = await unreadBadge.textContent();
  await disconnectApp(page.context());
  await page.reload();

  await page
    .getByText(/offline/i)
    .first()
    .waitFor();
  expect(await unreadBadge.textContent()).toBe(unreadCount);
  expect(appPage.errors).toEqual([]);
});
