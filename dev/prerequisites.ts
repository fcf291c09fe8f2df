import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

async function checkCommand(command: string, flag: string, remedy: string): Promise<void> {
  try {
    await promisify(execFile)(command, [flag]);
  } catch (cause) {
    throw new Error(`\`${command} ${flag}\` failed. ${remedy}`, { cause });
  }
}

/** Rejects with installation advice when the Firebase CLI or Java is missing. */
export async function checkEmulatorTools(): Promise<void> {
  await Promise.all([
    checkCommand('firebase', '--version', 'Install it with `npm install -g firebase-tools@14`.'),
    checkCommand(
      'java',
      '-version',
      'The Firestore emulator needs Java: install version 17 or later.',
    ),
  ]);
}

export async function checkPortIsFree(host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(
      `Cannot listen on ${host}:${port}. Stop the program that uses port ${port}, such as another \`npm run dev\` or \`npm test\`.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}
