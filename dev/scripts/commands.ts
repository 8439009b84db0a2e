import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { FIREBASE_PROJECT_ID } from '../addresses';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
export const EXPO_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo');

/** Keeps Expo and the emulators from contacting their vendors' servers. */
export const TOOL_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
};

export const EMULATOR_ARGUMENTS = [
  ...['--project', FIREBASE_PROJECT_ID],
  ...['--only', 'auth,firestore,functions'],
];

/** Runs `command` in the project directory, and exits with its status if it fails. */
export function runCommandOrExit(command: string, commandArguments: string[]): void {
  const { status, error } = spawnSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: TOOL_ENVIRONMENT,
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}
