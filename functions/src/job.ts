import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionMap } from './callable';
import type { ServerDependencies } from './dependencies';

const JOB_TIMEOUT_SEC = 300;

/** Periodic work. Runs can overlap or repeat, so `run` must be idempotent. */
export interface Job {
  /** The name of the deployed function. */
  name: string;
  intervalMinutes: number;
  run: (dependencies: ServerDependencies, now: number) => Promise<void>;
}

export function createJobFunctions(dependencies: ServerDependencies, jobs: Job[]): FunctionMap {
  return Object.fromEntries(
    jobs.map((job) => [
      job.name,
      onSchedule(
        { schedule: `every ${job.intervalMinutes} minutes`, timeoutSeconds: JOB_TIMEOUT_SEC },
        () => job.run(dependencies, dependencies.now()),
      ),
    ]),
  );
}
