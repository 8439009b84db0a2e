import { spawnSync } from 'node:child_process';

import { exitWithMessage, runCommandOrExit } from './commands';

const PREREQUISITES = [
  {
    command: 'java',
    versionOption: '-version',
    message: 'The Firestore emulator needs Java 17 or later, and `java` does not run.',
  },
  {
    command: 'firebase',
    versionOption: '--version',
    message: 'The Firebase CLI does not run. Install it: npm install --global firebase-tools@14',
  },
];

/** Exits with a message when a prerequisite is missing, and compiles the Cloud Functions. */
export function prepareEmulators(): void {
  for (const { command, versionOption, message } of PREREQUISITES) {
    if (spawnSync(command, [versionOption]).status !== 0) exitWithMessage(message);
  }
  runCommandOrExit('npm', ['--prefix', 'functions', 'run', '--silent', 'build']);
}
