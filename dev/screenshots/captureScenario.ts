import path from 'node:path';
import type { Browser } from 'playwright-core';

import type { Language } from '../../src/domain/model';
import { createI18n } from '../../src/translations/i18n';
import { openAppPage, waitUntilAppIsReady } from '../browser/openAppPage';
import { PROJECT_DIRECTORY } from '../scripts/commands';
import { prepareScenario } from './prepareScenario';
import type { Scenario } from './scenario';

export const DEFAULT_WIDTH = 390;
export const NARROW_WIDTH = 320;

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

/** One page load, which yields a screenshot per theme. */
export interface Capture {
  scenario: Scenario;
  language: Language;
  width: number;
  themes: readonly ('light' | 'dark')[];
}

export function formatCaptureName({ scenario, language, width }: Capture, theme: string): string {
  const state = width === DEFAULT_WIDTH ? scenario.state : `${scenario.state}_${width}`;
  return `${scenario.screen}-${state}-${theme}-${language}`;
}

/** On failure it leaves a picture of the page in `screenshots/failures`. */
export async function captureScenario(browser: Browser, appUrl: string, capture: Capture) {
  const { scenario, language, width, themes } = capture;
  const context = await prepareScenario(scenario, language);
  const appPage = await openAppPage(browser, {
    appUrl,
    device: context.phone.device,
    language,
    viewport: { width, height: scenario.height ?? (width === NARROW_WIDTH ? 640 : 844) },
    link: typeof scenario.link === 'function' ? scenario.link(context) : scenario.link,
  });
  const { page, errors } = appPage;
  const saveScreenshot = (name: string) =>
    page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });

  try {
    await waitUntilAppIsReady(appPage);
    await scenario.steps?.({ ...context, page, language, t: createI18n(language).t });
    // A pointer left over a control would show its hover state.
    await page.mouse.move(0, 0);
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await appPage.waitUntilIdle();
      await saveScreenshot(formatCaptureName(capture, theme));
    }
  } catch (error) {
    await saveScreenshot(`failures/${formatCaptureName(capture, 'light')}`);
    errors.push(String(error));
  } finally {
    await page.context().close();
  }
  if (errors.length > 0) throw new Error([...new Set(errors)].join('\n'));
}
