import { launchAsLearner, type RunningApp } from './app';
import { TestDevice } from './device';
import { createProgress, createWordId } from './learners';

export const LIBRARY_DUE = {
  records: { wordProgress: { [createWordId('library')]: createProgress({ stage: 4 }) } },
};

export async function startRound(options = {}, device = new TestDevice()) {
  const app = await launchAsLearner(options, device);
  await app.pressButton('Start studying');
  return app;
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
