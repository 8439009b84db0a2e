import type { Browser, BrowserContext, BrowserContextOptions, Page } from 'playwright-core';

import { waitUntil } from '../support/waitUntil';

export interface DesktopNotification {
  title: string;
  body: string;
  silent: boolean | null;
}

/** Records each notification and still creates it. It is text, so that Babel leaves it alone. */
const RECORD_NOTIFICATIONS_SCRIPT = `
  window.desktopNotifications = [];
  window.Notification = new Proxy(Notification, {
    construct(NativeNotification, parameters) {
      const notification = new NativeNotification(...parameters);
      const { title, body, silent } = notification;
      window.desktopNotifications.push({ title, body, silent });
      return notification;
    },
  });
`;

/** Stands for one computer: English, with notifications allowed, unless `options` differ. */
export async function createComputer(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  const computer = await browser.newContext({
    locale: 'en-GB',
    permissions: ['notifications'],
    ...options,
  });
  await computer.addInitScript(RECORD_NOTIFICATIONS_SCRIPT);
  return computer;
}

export async function openComputerPage(computer: BrowserContext, pageUrl: string): Promise<Page> {
  const page = await computer.newPage();
  await page.goto(pageUrl);
  return page;
}

/** Returns the code as it is displayed, with its space. */
export function readLinkCode(page: Page): Promise<string> {
  return page.getByRole('code').innerText();
}

export function waitForHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name, exact: true }).waitFor();
}

export function getDesktopNotifications(page: Page): Promise<DesktopNotification[]> {
  return page.evaluate('window.desktopNotifications');
}

/** Resolves with all desktop notifications once there are at least `count`. */
export async function waitForDesktopNotifications(
  page: Page,
  count: number,
): Promise<DesktopNotification[]> {
  await waitUntil(async () => {
    const { length } = await getDesktopNotifications(page);
    if (length < count) throw new Error(`Expected ${count} desktop notifications, got ${length}`);
  });
  return getDesktopNotifications(page);
}
