import { launchAsLearner, type RunningApp } from './app';
import { SCHOOL_GATE } from './exercises';
import type { LearnerOptions } from './learners';

export async function openList(tile: 'Listening' | 'Reading', options?: LearnerOptions) {
  const app = await launchAsLearner(options);
  await app.pressButton(new RegExp(`^${tile},`));
  return app;
}

export async function openSchoolGate(options?: LearnerOptions) {
  const app = await launchAsLearner(options);
  await openExercise(app, 'Listening', SCHOOL_GATE.title);
  await app.findByRole('button', { name: 'Play', disabled: false });
  return app;
}

export async function chooseFilter(app: RunningApp, menuName: string, value: string) {
  await app.pressButton(menuName);
  await app.pressRadio(value);
}

/** Opens an exercise that is among the first rows of its list, starting from Home. */
export async function openExercise(app: RunningApp, tile: 'Listening' | 'Reading', title: string) {
  await app.pressButton(new RegExp(`^${tile},`));
  await pressExercise(app, title);
}

export async function pressExercise(app: RunningApp, title: string) {
  await app.pressButton(new RegExp(`^${title}`));
}

export async function chooseOptions(app: RunningApp, options: string[]) {
  for (const option of options) await app.pressRadio(option);
}

/** Submits "At the School Gate" with a score of 80, starting from Home. */
export async function submitFourCorrect(app: RunningApp) {
  await openExercise(app, 'Listening', SCHOOL_GATE.title);
  await chooseOptions(app, SCHOOL_GATE.fourCorrectOptions);
  await app.pressButton('Submit (5 / 5)');
  await app.findByText('4 of 5 correct');
}

/** Returns the fake player of the exercise that was opened last. */
export function getTrackPlayer(app: RunningApp) {
  return app.device.dependencies.createTrackPlayer.mock.results.at(-1)?.value;
}
