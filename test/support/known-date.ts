import { launchAsLearner } from './app';
import { TestDevice } from './device';
import type { LearnerOptions } from './learners';

/** Starts the app on Monday 2 March 2026. */
export function launchOnKnownDate(options: LearnerOptions) {
  const device = new TestDevice();
  Object.assign(device.clock, {
    timeZone: 'Asia/Shanghai',
    instant: Date.parse('2026-03-02T12:00+08:00'),
  });
  return launchAsLearner(options, device);
}
