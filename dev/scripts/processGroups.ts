import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { TOOL_ENVIRONMENT } from './commands';

/** In a group of its own, the command gets no Ctrl-C from the terminal, and so only one signal. */
export function startProcessGroup(command: string, commandArguments: string[], directory: string) {
  return spawn(command, commandArguments, {
    cwd: directory,
    env: TOOL_ENVIRONMENT,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function interruptProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGINT');
  } catch (error) {
    const hasGroupEnded = (error as NodeJS.ErrnoException).code === 'ESRCH';
    if (!hasGroupEnded) throw error;
  }
}

/** The Firebase CLI stops its Java emulator only when it can shut down in order. */
export async function stopProcessGroup(leader: ChildProcess): Promise<void> {
  if (leader.pid === undefined) return;

  const isRunning = leader.exitCode === null && leader.signalCode === null;
  interruptProcessGroup(leader.pid);
  if (isRunning) await once(leader, 'exit');
}
