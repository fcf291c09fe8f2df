import { act, fireEvent } from '@testing-library/react-native';

import { launchAsLearner, type RunningApp } from './app';
import { TestDevice } from './device';
import { createProgress, createWordId, type LearnerOptions } from './learners';

export const LIBRARY_DUE = {
  records: { wordProgress: { [createWordId('library')]: createProgress({ stage: 4 }) } },
};

export async function startRound(options = {}, device = new TestDevice()) {
  const app = await launchAsLearner(options, device);
  await app.pressButton('Start studying');
  return app;
}

export async function openFromWordsTab(rowName: RegExp, records: LearnerOptions['records'] = {}) {
  const app = await launchAsLearner({ records });
  await app.pressTab('Words');
  await app.pressButton(rowName);
  return app;
}

/** Presses the first button named `name` 80 ms after the previous tap, as a double tap does. */
export async function pressAsSecondTap(app: RunningApp, name: string | RegExp) {
  const [button] = await app.findAllByRole('button', { name });
  app.device.clock.advance(80);
  await act(async () => fireEvent.press(button!));
}

export async function findCard(app: RunningApp, headword: string) {
  return app.findByRole('heading', { name: headword });
}

/** Waits for each word's card in turn, and answers it with Know. */
export async function answerKnow(app: RunningApp, headwords: string[]) {
  for (const headword of headwords) {
    await findCard(app, headword);
    await app.pressButton(/^Know,/);
  }
}
