import { startAppServer } from '../../dev/browser/appServer';
import { disconnectApp } from '../../dev/browser/deviceBridge';
import { launchChromium } from '../../dev/browser/launchChromium';
import { openAppPage, waitUntilAppIsReady } from '../../dev/browser/openAppPage';
import { createFakeJournals } from '../../dev/journals/fakeJournals';
import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { createFakeDevice } from '../fakes/fakeDevice';
import { installSchoolDayClock } from '../support/clock';

/** A cold export of the dev entry takes minutes on two cores. */
const EXPORT_TIMEOUT_MS = 900_000;

let server;
let browser;

installSchoolDayClock();

beforeAll(async () => {
  server = await startAppServer();
  browser = await launchChromium();
}, EXPORT_TIMEOUT_MS);

afterAll(() => Promise.all([browser?.close(), server?.close()]));

async function signIn(page, { login, password }) {
  await page.getByRole('button', { name: 'LIBRUS Synergia' }).click();
  await page.getByLabel('Login', { exact: true }).fill(login);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

async function waitForSyncedHome(page) {
  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
  await page.getByRole('button', { name: 'Switch profile: Zofia Kowalska' }).waitFor();
  await page.getByText('Lesson 3 ends in').waitFor();
  await page.getByRole('tab', { name: /^Messages, \d+ new/ }).waitFor();
}

it('signs in, and still shows Home after a reload without a connection', async () => {
  const appPage = await openAppPage(browser, {
    appUrl: server.url,
    device: createFakeDevice({ journals: createFakeJournals() }),
    language: 'en',
    viewport: { width: 390, height: 844 },
  });
  const { page } = appPage;
  await waitUntilAppIsReady(appPage);
  await signIn(page, LIBRUS_LOGINS.parent.values);
  await waitForSyncedHome(page);
  await appPage.waitUntilIdle();

  await disconnectApp(page.context());
  await page.reload();

  await page.getByText('You’re offline').first().waitFor();
  await waitForSyncedHome(page);
  expect(appPage.errors).toEqual([]);
});
