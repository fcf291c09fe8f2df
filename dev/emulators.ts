import * as esbuild from 'esbuild';
import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import path from 'node:path';

import {
  AUTH_PORT,
  FIRESTORE_PORT,
  FUNCTIONS_PORT,
  HTTP_INBOX_PORT,
  LOOPBACK_HOST,
  PROJECT_ID,
  SMTP_INBOX_PORT,
} from './emulator-config';
import { EMULATOR_ENVIRONMENT } from './emulator-environment';
import { spawnEmulators, waitForEmulators } from './firebase-cli';
import { startInboxes } from './inboxes';
import { checkEmulatorTools, checkPortIsFree } from './prerequisites';
import { REPOSITORY_DIRECTORY, stopProcess, waitForExit } from './processes';

import { createBundleOptions } from '@/functions/bundle-options';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface Backend {
  /** Resolves once every process and server of the backend has ended. */
  stop(): Promise<void>;
}

async function checkPrerequisites(host: string): Promise<void> {
  await Promise.all([
    checkEmulatorTools(),
    ...[AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT].map((port) => checkPortIsFree(host, port)),
    ...[SMTP_INBOX_PORT, HTTP_INBOX_PORT].map((port) => checkPortIsFree(LOOPBACK_HOST, port)),
  ]);
}

async function publishContent(): Promise<void> {
  const child = spawn('npm', ['run', '-s', 'content:publish', '--', '--project', PROJECT_ID], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...EMULATOR_ENVIRONMENT },
  });
  const exitCode = await waitForExit(child);
  if (exitCode !== 0) throw new Error(`\`npm run content:publish\` exited with code ${exitCode}`);
}

/**
 * Starts the inboxes and the emulators, bound to `host`, and publishes the bundled content.
 * The functions and the rules reload on save. A stop signal stops the backend and exits.
 */
export async function startBackend({ host }: { host: string }): Promise<Backend> {
  await checkPrerequisites(host);

  const cleanups: (() => Promise<void>)[] = [];
  let stopping: Promise<unknown> | undefined;

  async function stopBackend(): Promise<void> {
    stopping ??= Promise.all(cleanups.map((cleanup) => cleanup()));
    await stopping;
  }

  for (const signal of STOP_SIGNALS) {
    process.on(signal, () =>
      stopBackend().finally(() => process.exit(128 + constants.signals[signal])),
    );
  }

  try {
    const bundler = await esbuild.context(
      createBundleOptions(path.join(__dirname, 'functions'), 'index.ts'),
    );
    cleanups.push(() => bundler.dispose());
    await bundler.rebuild();
    await bundler.watch();

    cleanups.push(await startInboxes());

    const cli = await spawnEmulators(host);
    cleanups.push(() => stopProcess(cli));
    // Covers an uncaught exception. On SIGTERM the CLI stops Java and its workers itself.
    process.once('exit', () => cli.kill('SIGTERM'));
    await waitForEmulators(cli);

    await publishContent();
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return { stop: stopBackend };
}
