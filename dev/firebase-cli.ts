import { type ChildProcess, spawn } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  AUTH_PORT,
  FIRESTORE_PORT,
  FUNCTIONS_ORIGIN,
  FUNCTIONS_PORT,
  PROJECT_ID,
} from './emulator-config';
import { EMULATOR_ENVIRONMENT } from './emulator-environment';
import { hasExited, REPOSITORY_DIRECTORY } from './processes';

import { requestCodeContract } from '@/domain/callables/auth';
import devConfig from '@/firebase.dev.json';

/** The CLI takes hosts only from a config file, which must lie in the project's root. */
const GENERATED_CONFIG_PATH = path.join(REPOSITORY_DIRECTORY, 'firebase.generated.json');

/** Long enough for the CLI to download the Firestore emulator on its first run. */
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 500;

/** Without a limit, the emulator starts one worker process for each concurrent call. */
const MAX_PARALLEL_CALL_COUNT = 4;

/** Every call logs such a line, which would push the sign-in codes off the screen. */
const DEBUG_LOG_MARKER = '"severity":"DEBUG"';

export async function spawnEmulators(host: string): Promise<ChildProcess> {
  const emulators = {
    ...devConfig.emulators,
    auth: { host, port: AUTH_PORT },
    firestore: { host, port: FIRESTORE_PORT },
    functions: { host, port: FUNCTIONS_PORT },
  };
  await writeFile(GENERATED_CONFIG_PATH, JSON.stringify({ ...devConfig, emulators }));
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${GENERATED_CONFIG_PATH}`,
      '--log-verbosity=QUIET',
    ],
    {
      cwd: REPOSITORY_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: EMULATOR_ENVIRONMENT.METADATA_SERVER_DETECTION,
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_CALL_COUNT),
        // In seconds. The default of 10 is too short on a busy machine.
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );
  createInterface(cli.stdout).on('line', (line) => {
    if (!line.includes(DEBUG_LOG_MARKER)) console.log(line);
  });
  return cli;
}

/** The functions load last. A loaded callable refuses an empty request with status 400. */
function areFunctionsLoaded(): Promise<boolean> {
  return fetch(`${FUNCTIONS_ORIGIN}/${requestCodeContract.name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  }).then(
    (response) => response.status === 400,
    () => false,
  );
}

export async function waitForEmulators(cli: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  try {
    while (!(await areFunctionsLoaded())) {
      if (hasExited(cli)) throw new Error(`The Firebase CLI exited with code ${cli.exitCode}`);
      if (Date.now() > deadline) {
        throw new Error(`The emulators did not start within ${START_TIMEOUT_MS} ms`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  } finally {
    await rm(GENERATED_CONFIG_PATH, { force: true });
  }
}
