import { spawn } from 'node:child_process';

import { EMULATOR_ENVIRONMENT } from './emulator-environment';
import { REPOSITORY_DIRECTORY, waitForExit } from './processes';

/** Runs a package's command against the emulators, and rejects if it fails. */
export async function runTool(command: string, commandArguments: string[]): Promise<void> {
  const child = spawn('npx', [command, ...commandArguments], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...EMULATOR_ENVIRONMENT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const exitCode = await waitForExit(child);
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}`);
}
