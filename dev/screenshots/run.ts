import cluster from 'node:cluster';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { mapValues, range } from 'es-toolkit';
import { z } from 'zod';

import { startAppServer } from '../browser/appServer';
import { launchChromium } from '../browser/launchChromium';
import { exitWithMessage } from '../scripts/commands';
import { captureScenario, DEFAULT_WIDTH, NARROW_WIDTH, type Capture } from './captureScenario';
import type { Scenario } from './scenario';

const THEMES = ['light', 'dark'] as const;
const LANGUAGES = ['pl', 'en'] as const;
const WIDE_WIDTH = 430;
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const optionsSchema = z.object({
  theme: z.enum(THEMES).optional(),
  language: z.enum(LANGUAGES).optional(),
  width: z.coerce.number().int().min(NARROW_WIDTH).optional(),
  'font-scale': z.coerce.number().min(1).default(1),
  workers: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.ceil(availableParallelism() / 2)),
});

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: mapValues(optionsSchema.shape, () => ({ type: 'string' as const })),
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
  const fontScale = options['font-scale'];

  const scenarios = readdirSync(SCENARIO_DIRECTORY)
    .flatMap(loadScenarios)
    .filter(({ screen, state }) => options.namePattern.test(`${screen}-${state}`));

  function listWidths({ isMain }: Scenario): Capture['widths'] {
    if (options.width) return [options.width];
    return isMain ? [DEFAULT_WIDTH, NARROW_WIDTH, WIDE_WIDTH] : [DEFAULT_WIDTH];
  }

  return languages.flatMap((language) =>
    scenarios.map((scenario) => ({
      scenario,
      language,
      widths: listWidths(scenario),
      fontScale,
      themes,
    })),
  );
}

async function runWorker(captures: Capture[], appUrl: string): Promise<void> {
  const browser = await launchChromium();
  for (const capture of captures) {
    const name = `${capture.scenario.screen}-${capture.scenario.state} (${capture.language})`;
    try {
      await captureScenario(browser, appUrl, capture);
      console.log(`Captured ${name}`);
    } catch (error) {
      reportFailure(name, error);
    }
  }
  await browser.close();
}

async function forkWorkers(workerCount: number, appUrl: string): Promise<void> {
  const exits = range(workerCount).map(() => once(cluster.fork({ KAJET_APP_URL: appUrl }), 'exit'));
  if ((await Promise.all(exits)).some(([exitCode]) => exitCode !== 0)) process.exitCode = 1;
}

async function takeScreenshots(): Promise<void> {
  const options = parseOptions();
  const captures = listCaptures(options);
  if (captures.length === 0) exitWithMessage(`No <screen>-<state> matches ${options.namePattern}`);

  // The clock of a scenario is global, so concurrent scenarios need separate processes.
  const workerCount = Math.min(options.workers, captures.length);
  const server = await startAppServer();
  if (cluster.worker) {
    const workerIndex = cluster.worker.id - 1;
    const ownCaptures = captures.filter((_, index) => index % workerCount === workerIndex);
    await runWorker(ownCaptures, server.url);
  } else {
    await forkWorkers(workerCount, server.url);
  }
  await server.close();
  // The services of the scenarios keep timers that would hold the process open.
  process.exit();
}

void takeScreenshots();
