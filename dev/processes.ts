import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves with the exit code of `child`, which is null when a signal ended it. */
export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (!hasExited(child)) await once(child, 'exit');
  return child.exitCode;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGTERM');
  await waitForExit(child);
}
