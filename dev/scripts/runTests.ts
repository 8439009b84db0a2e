import { EMULATOR_ARGUMENTS, runCommandOrExit } from './commands';
import { prepareEmulators } from './prepareEmulators';

function quoteForShell(argument: string): string {
  return `'${argument.replaceAll("'", `'\\''`)}'`;
}

// emulators:exec takes the whole command as one shell string.
const jestCommand = ['jest', ...process.argv.slice(2).map(quoteForShell)].join(' ');

prepareEmulators();
runCommandOrExit('firebase', [
  'emulators:exec',
  ...EMULATOR_ARGUMENTS,
  // At any other level, each function call prints a line between the test results.
  ...['--log-verbosity', 'SILENT'],
  jestCommand,
]);
