import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { APP_PORT, APP_URL, JOURNAL_SERVER_PORT, LOOPBACK_HOST } from '../addresses';
import { createFakeJournals } from '../journals/fakeJournals';
import { LIBRUS_LOGINS } from '../journals/librus/testLogins';
import { VULCAN_LOGINS } from '../journals/vulcan/testLogins';
import { createJournalServer } from '../server/journalServer';
import {
  DEV_DIRECTORY,
  EMULATOR_ARGUMENTS,
  EXPO_CLI_PATH,
  exitWithMessage,
  PROJECT_DIRECTORY,
} from './commands';
import { prepareEmulators } from './prepareEmulators';
import { startProcessGroup, stopProcessGroup } from './processGroups';

/** Makes loading states visible, as a mobile network does. */
const JOURNAL_LATENCY_MS = 120;

async function exitIfPortIsBusy(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Port ${port} is in use. Stop the other \`npm run dev\` or its user first.`),
  );
  await once(server.close(), 'close');
}

/** Prints every line of `output`, and resolves at the first that contains `readyText`. */
function forwardOutput(name: string, output: Readable, readyText: string): Promise<void> {
  return new Promise((resolve) => {
    createInterface(output).on('line', (line) => {
      if (line.trim()) console.log(`[${name}] ${line}`);
      if (line.includes(readyText)) resolve();
    });
  });
}

function printInstructions(): void {
  for (const [systemName, logins] of Object.entries({
    LIBRUS: LIBRUS_LOGINS,
    VULCAN: VULCAN_LOGINS,
  })) {
    console.log(`\n${systemName} test logins`);
    for (const { values, description } of Object.values(logins)) {
      console.log(`  ${Object.values(values).join(' / ').padEnd(44)} ${description}`);
    }
  }
  console.log(`\nKajet runs at ${APP_URL}. Use a phone-sized window. Ctrl-C stops everything.\n`);
}

async function startDev(): Promise<void> {
  await Promise.all([APP_PORT, JOURNAL_SERVER_PORT].map(exitIfPortIsBusy));
  prepareEmulators();

  const journals = createFakeJournals();
  journals.network.latencyMs = JOURNAL_LATENCY_MS;
  createJournalServer(journals.sendRequest).listen(JOURNAL_SERVER_PORT, LOOPBACK_HOST);

  const emulatorArguments = ['emulators:start', ...EMULATOR_ARGUMENTS];
  const emulators = startProcessGroup('firebase', emulatorArguments, PROJECT_DIRECTORY);
  const metroArguments = ['start', '--localhost', '--port', String(APP_PORT)];
  const metro = startProcessGroup(EXPO_CLI_PATH, metroArguments, DEV_DIRECTORY);

  void Promise.all([
    forwardOutput('firebase', emulators.stdout, 'All emulators ready'),
    forwardOutput('metro', metro.stdout, 'Waiting on'),
  ]).then(printInstructions);

  const exitCode = await new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
    for (const child of [emulators, metro]) child.on('exit', () => resolve(1));
  });
  await Promise.all([emulators, metro].map(stopProcessGroup));
  process.exit(exitCode);
}

void startDev();
