import { type ChildProcess, spawn } from 'node:child_process';

import { connectToEmulators } from './admin';
import { EXPO_PORT } from './emulator-config';
import { startBackend } from './emulators';
import { startJobTimer } from './job-timer';
import { REPOSITORY_DIRECTORY, waitForExit } from './processes';
import { seedTestLogins, TEST_LOGINS } from './seed';

/** Every interface, so that a phone on the same network reaches the emulators. */
const LAN_HOST = '0.0.0.0';

function printInstructions(): void {
  const loginLines = TEST_LOGINS.map(
    ({ contact, description }) => `  ${contact.padEnd(26)}${description}`,
  );
  console.log(`
Sign in with any e-mail address or mobile number. Its code is printed here.

Test logins:
${loginLines.join('\n')}

Browser preview: http://localhost:${EXPO_PORT}
Phone: scan the QR code below with Expo Go. Ctrl-C stops everything.
`);
}

function spawnExpo(): ChildProcess {
  const expoArguments = ['start', 'dev', '--port', String(EXPO_PORT)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  });
  process.once('exit', () => expo.kill('SIGTERM'));
  return expo;
}

async function runDevelopmentStack(): Promise<number> {
  console.log('Starting the Firebase emulators and publishing the content…');
  const backend = await startBackend({ host: LAN_HOST });
  try {
    const dependencies = connectToEmulators();
    await seedTestLogins(dependencies);
    startJobTimer(dependencies);
    printInstructions();
    // Expo owns the terminal, so it is Expo that receives Ctrl-C and exits.
    return (await waitForExit(spawnExpo())) ?? 0;
  } finally {
    await backend.stop();
  }
}

runDevelopmentStack().then(process.exit, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
