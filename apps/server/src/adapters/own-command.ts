import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';

/** Runs this program again, with other words, in a process that gives way to the server. */
export async function runOwnCommand(words: string[], signal: AbortSignal) {
  const program = [...process.execArgv, ...process.argv.slice(1, 2)];
  const running = promisify(execFile)(process.execPath, [...program, ...words], { signal });
  if (running.child.pid) lowerPriority(running.child.pid);
  await running.catch((error: unknown) => {
    const { stderr, message } = error as Error & { stderr?: string };
    throw new Error(stderr?.trim() || message);
  });
}

function lowerPriority(pid: number) {
  try {
    setPriority(pid, constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // The server's own is lower still.
  }
}
