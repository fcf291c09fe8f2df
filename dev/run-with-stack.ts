import { LOOPBACK_HOST } from './emulator-config';
import { startBackend } from './emulators';
import { buildPreview, servePreview } from './preview-server';

async function runTask(task: () => Promise<void>): Promise<void> {
  await buildPreview();
  const backend = await startBackend({ host: LOOPBACK_HOST });
  try {
    const stopPreview = await servePreview();
    await task().finally(stopPreview);
  } finally {
    await backend.stop();
  }
}

/** Runs `task` with the emulators and the built preview on loopback, then exits with its result. */
export function runWithStack(task: () => Promise<void>): void {
  runTask(task).then(
    () => process.exit(0),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
