import { delay } from 'es-toolkit';
import type {
  Browser,
  BrowserContext,
  CDPSession,
  Page,
  Request,
  ViewportSize,
} from 'playwright-core';

import type { Language } from '../../src/domain/model';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import { FONT_SCALE_PARAMETER, JOURNAL_SERVER_URL } from '../addresses';
import { LINK_PARAMETER } from '../device/browserLinks';
import { bridgeDevice, seedLocalStorage } from './deviceBridge';

const LOCALES = { pl: 'pl-PL', en: 'en-GB' };
const ACTION_TIMEOUT_MS = 20_000;
/** A development server builds the bundle at the first request. */
const LOAD_TIMEOUT_MS = 240_000;
const MAX_ERROR_LENGTH = 800;
const IDLE_DURATION_MS = 400;
const IDLE_TIMEOUT_MS = 20_000;

export interface AppPageOptions {
  appUrl: string;
  /** The page starts from the stored state of this device, and uses its journals and cloud. */
  device: FakeDevice;
  language: Language;
  viewport: ViewportSize;
  link?: string;
  fontScale?: number;
}

export interface AppPage {
  page: Page;
  /** Uncaught exceptions and console errors. */
  errors: string[];
  waitUntilIdle(): Promise<void>;
  setViewport(viewport: ViewportSize): Promise<void>;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(`Page error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    errors.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  page.on('response', async (response) => {
    // Metro describes a bundling error in the body of the response.
    if (response.status() !== 500) return;
    const body = await response.text().catch(String);
    errors.push(`Server error: ${body.slice(0, MAX_ERROR_LENGTH)}`);
  });
  return errors;
}

function trackRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let startedRequestCount = 0;
  page.on('request', (request) => {
    // Only a fault keeps an exchange pending, and the loading state that it causes counts as idle.
    if (request.url() !== JOURNAL_SERVER_URL) pendingRequests.add(request);
    startedRequestCount += 1;
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitUntilIdle() {
    for (let elapsedMs = 0; elapsedMs < IDLE_TIMEOUT_MS; elapsedMs += IDLE_DURATION_MS) {
      const previousCount = pendingRequests.size === 0 ? startedRequestCount : null;
      await delay(IDLE_DURATION_MS);
      // The round trip also waits for a render that blocks the page.
      await page.evaluate('document.fonts.ready');
      if (previousCount === startedRequestCount) return;
    }
  };
}

/** Leaves room for a status bar and a home indicator; a 320-point phone has only the former. */
async function emulatePhone(page: Page, session: CDPSession, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  const insets = viewport.width > 320 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Gives the page this process's `Date`, which a scenario fakes. Playwright's clock cannot: it
 * treats the distance from a faked past to the real present as elapsed time.
 */
async function shareClock(context: BrowserContext): Promise<void> {
  const offsetMs = Math.round(Date.now() - (performance.timeOrigin + performance.now()));
  await context.addInitScript(`{
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + ${offsetMs};
    Date = new Proxy(Date, {
      construct: (target, values, newTarget) =>
        Reflect.construct(target, values.length > 0 ? values : [Date.now()], newTarget),
    });
  }`);
}

/** Opens the dev entry in a new context, at this process's time. The caller closes the context. */
export async function openAppPage(browser: Browser, options: AppPageOptions): Promise<AppPage> {
  const { appUrl, device, language, viewport, link, fontScale } = options;
  const url = new URL(appUrl);
  if (link) url.searchParams.set(LINK_PARAMETER, link);
  if (fontScale) url.searchParams.set(FONT_SCALE_PARAMETER, String(fontScale));

  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    locale: LOCALES[language],
    timezoneId: 'Europe/Warsaw',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await shareClock(context);
  // An unanswered socket keeps a development server from reloading the page.
  await context.routeWebSocket(/./, () => undefined);
  await seedLocalStorage(context, url.origin, device);
  await bridgeDevice(context, device);

  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const appPage: AppPage = {
    page,
    errors: collectErrors(page),
    waitUntilIdle: trackRequests(page),
    setViewport: (size) => emulatePhone(page, session, size),
  };
  await appPage.setViewport(viewport);
  await page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
  return appPage;
}

/** Resolves once the app has hidden its splash screen and its launch sync has ended. */
export async function waitUntilAppIsReady({ page, errors, waitUntilIdle }: AppPage): Promise<void> {
  if (errors.length > 0) throw new Error(errors.join('\n'));
  await page.locator('body[data-app-ready]').waitFor({ state: 'attached' });
  await waitUntilIdle();
}
