import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { startAppServer } from '../browser/appServer';
import { launchChromium } from '../browser/launchChromium';
import { exitWithMessage } from '../scripts/commands';
import {
  captureScenario,
  DEFAULT_WIDTH,
  formatCaptureName,
  NARROW_WIDTH,
  type Capture,
} from './captureScenario';
import type { Scenario } from './scenario';

const THEMES = ['light', 'dark'] as const;
const LANGUAGES = ['en', 'pl'] as const;
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const optionsSchema = z.object({
  theme: z.enum(THEMES).optional(),
  language: z.enum(LANGUAGES).optional(),
  width: z.coerce.number().int().min(NARROW_WIDTH).optional(),
});

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { theme: { type: 'string' }, language: { type: 'string' }, width: { type: 'string' } },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) exitWithMessage(z.prettifyError(result.error));
  return { ...result.data, namePattern: new RegExp(positionals.join('|')) };
}

function reportFailure(name: string, error: unknown): void {
  console.error(`FAILED ${name}\n${error instanceof Error ? error.message : error}\n`);
  process.exitCode = 1;
}

function loadScenarios(fileName: string): Scenario[] {
  try {
    return [...createRequire(__filename)(path.join(SCENARIO_DIRECTORY, fileName)).scenarios];
  } catch (error) {
    reportFailure(`to load \`scenarios\` from ${fileName}`, error);
    return [];
  }
}

function listCaptures(options: ReturnType<typeof parseOptions>): Capture[] {
  const themes = options.theme ? [options.theme] : THEMES;
  const languages = options.language ? [options.language] : LANGUAGES;

  return readdirSync(SCENARIO_DIRECTORY)
    .flatMap(loadScenarios)
    .filter(({ screen, state }) => options.namePattern.test(`${screen}-${state}`))
    .flatMap((scenario) => {
      const defaultWidths = scenario.isMain ? [DEFAULT_WIDTH, NARROW_WIDTH] : [DEFAULT_WIDTH];
      return (options.width ? [options.width] : defaultWidths).flatMap((width) =>
        languages.map((language) => ({ scenario, language, width, themes })),
      );
    });
}

async function takeScreenshots(): Promise<void> {
  const options = parseOptions();
  const captures = listCaptures(options);
  if (captures.length === 0) exitWithMessage(`No <screen>-<state> matches ${options.namePattern}`);

  const browser = await launchChromium();
  const server = await startAppServer();
  for (const capture of captures) {
    const name = formatCaptureName(capture, capture.themes.join(','));
    try {
      await captureScenario(browser, server.url, capture);
      console.log(`screenshots/${name}.png`);
    } catch (error) {
      reportFailure(name, error);
    }
  }
  await Promise.all([browser.close(), server.close()]);
  // The services of the scenarios keep timers that would hold the process open.
  process.exit();
}

void takeScreenshots();
