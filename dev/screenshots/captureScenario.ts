import path from 'node:path';
import type { Browser, ViewportSize } from 'playwright-core';

import type { Language } from '../../src/domain/model';
import { createI18n } from '../../src/translations/i18n';
import { findControlDefects } from '../browser/findControlDefects';
import { openAppPage, waitUntilAppIsReady } from '../browser/openAppPage';
import { PROJECT_DIRECTORY } from '../scripts/commands';
import { prepareScenario } from './prepareScenario';
import type { Scenario } from './scenario';

export const DEFAULT_WIDTH = 390;
export const NARROW_WIDTH = 320;

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

/** One page load, which yields a screenshot per width and theme. */
export interface Capture {
  scenario: Scenario;
  language: Language;
  widths: readonly [number, ...number[]];
  fontScale: number;
  themes: readonly ('light' | 'dark')[];
}

function formatFileName(capture: Capture, width: number, theme: string): string {
  const { scenario, language, fontScale } = capture;
  const widthSuffix = width === DEFAULT_WIDTH ? '' : `_${width}`;
  const fontSuffix = fontScale === 1 ? '' : `_x${fontScale}`;
  return `${scenario.screen}-${scenario.state}${widthSuffix}${fontSuffix}-${theme}-${language}`;
}

/** A scenario's own height grows with the text, so that the picture holds the same content. */
function getViewport({ scenario, fontScale }: Capture, width: number): ViewportSize {
  const phoneHeight = width === NARROW_WIDTH ? 640 : 844;
  return { width, height: scenario.height ? Math.round(scenario.height * fontScale) : phoneHeight };
}

/** On failure it leaves a picture of the page in `screenshots/failures`. */
export async function captureScenario(browser: Browser, appUrl: string, capture: Capture) {
  const { scenario, language, widths, fontScale, themes } = capture;
  const context = await prepareScenario(scenario, language);
  const appPage = await openAppPage(browser, {
    appUrl,
    device: context.phone.device,
    language,
    fontScale,
    viewport: getViewport(capture, widths[0]),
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
    for (const width of widths) {
      await appPage.setViewport(getViewport(capture, width));
      for (const theme of themes) {
        await page.emulateMedia({ colorScheme: theme });
        await appPage.waitUntilIdle();
        await saveScreenshot(formatFileName(capture, width, theme));
      }
      errors.push(...(await findControlDefects(page)));
    }
  } catch (error) {
    await saveScreenshot(`failures/${formatFileName(capture, widths[0], 'light')}`);
    errors.push(String(error));
  } finally {
    await page.context().close();
  }
  const unexpectedErrors = errors.filter((error) => !scenario.expectedError?.test(error));
  if (unexpectedErrors.length > 0) throw new Error([...new Set(unexpectedErrors)].join('\n'));
}
