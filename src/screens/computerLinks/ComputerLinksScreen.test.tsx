import { screen } from '@testing-library/react-native';

import { createFakeCloudServer } from '../../../test/fakes/fakeCloud';
import { installSchoolDayClock } from '../../../test/support/clock';
import {
  openLink,
  pressControl,
  renderApp,
  typeText,
  waitUntilIdle,
} from '../../../test/support/renderApp';
import { createSyncedPhone } from '../../../test/support/syncedPhone';

const BROWSER_NAME = 'Firefox, Windows';

let cloud, browser, phone;

async function openComputerLinks() {
  await renderApp(phone);
  await openLink(phone, { target: 'settings' });
  await pressControl(/^On your computer/);
  await waitUntilIdle(phone);
}

async function pressAndWaitUntilIdle(name, role?) {
  await pressControl(name, role);
  await waitUntilIdle(phone);
}

async function submitCode(code) {
  await typeText('Code', code);
  await pressAndWaitUntilIdle('Link');
}

installSchoolDayClock();

beforeEach(async () => {
  const server = createFakeCloudServer();
  cloud = server.createBackend();
  browser = server.openBrowser(BROWSER_NAME);
  ({ phone } = await createSyncedPhone({ cloud }));
});

it('copies the address of the page', async () => {
  await openComputerLinks();
  await pressControl('Copy the page address');
  expect(phone.device.clipboard.text).toBe(cloud.browserPageUrl);
});

it('links by a code in any letter case and with spaces', async () => {
  await openComputerLinks();
  await submitCode(' kaje t001 ');
  expect(browser.isLinked()).toBe(true);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

it('lists a new link with its browser and date', async () => {
  await openComputerLinks();
  await submitCode(browser.code);
  expect(screen.getByText(BROWSER_NAME)).toBeOnTheScreen();
  expect(screen.getByText('Linked 13 January 2027, 10:22')).toBeOnTheScreen();
});

it('spends no attempt on a code of the wrong length', async () => {
  const linkBrowser = jest.spyOn(cloud, 'linkBrowser');
  await openComputerLinks();
  await submitCode('KAJ');
  expect(screen.getByText('The code has 8 letters and digits.')).toBeOnTheScreen();
  expect(linkBrowser).not.toHaveBeenCalled();
});

it('keeps a refused code in the field, and accepts its correction', async () => {
  await openComputerLinks();
  await submitCode('KAJET999');
  expect(screen.getByText(/wrong, expired or already used/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('KAJET999');

  await submitCode(browser.code);
  expect(browser.isLinked()).toBe(true);
});

it('says that it is unavailable without Firebase', async () => {
  ({ phone } = await createSyncedPhone());
  await openComputerLinks();
  expect(screen.getByRole('heading', { name: 'Not available in this version' })).toBeOnTheScreen();
});

describe('with a linked browser', () => {
  beforeEach(() => phone.services.computerLinks.linkBrowser(browser.code));

  it('marks it as the user’s own computer', async () => {
    await openComputerLinks();
    await pressAndWaitUntilIdle('My own computer', 'switch');
    expect(screen.getByRole('switch', { name: 'My own computer' })).toBeChecked();
    expect(await cloud.listBrowserLinks()).toMatchObject([{ isOwnComputer: true }]);
  });

  it('unlinks it', async () => {
    await openComputerLinks();
    await pressAndWaitUntilIdle(`Unlink ${BROWSER_NAME}`);
    expect(browser.isLinked()).toBe(false);
    expect(screen.queryByText(BROWSER_NAME)).toBeNull();
  });

  it('keeps it listed, with an error, when unlinking fails', async () => {
    cloud.setOnline(false);
    await openComputerLinks();
    await pressAndWaitUntilIdle(`Unlink ${BROWSER_NAME}`);
    expect(await screen.findByText(/Couldn’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByText(BROWSER_NAME)).toBeOnTheScreen();
  });
});
