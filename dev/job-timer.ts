import { minutesToMilliseconds } from 'date-fns';

import { offerJoinableSession } from './seed/joinable-session';

import { JOBS } from '@/functions/src/create-functions';
import type { ServerDependencies } from '@/functions/src/dependencies';
import type { Job } from '@/functions/src/job';

const DEVELOPMENT_JOBS: Job[] = [
  { name: 'offerJoinableSession', intervalMinutes: 1, run: offerJoinableSession },
];

/** Runs each job now and then at its interval, because the emulator never fires a schedule. */
export function startJobTimer(dependencies: ServerDependencies): void {
  for (const job of [...JOBS, ...DEVELOPMENT_JOBS]) {
    const runJob = (): Promise<void> =>
      job
        .run(dependencies, dependencies.now())
        .catch((error: unknown) => console.error(`Job ${job.name} failed:`, error));
    void runJob();
    setInterval(runJob, minutesToMilliseconds(job.intervalMinutes));
  }
}
