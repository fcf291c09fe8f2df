import type { RunningApp } from './app';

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
