import { createItemId } from '@/scripts/content/ids';

import type { RunningApp } from './app';
import { chooseFilter } from './exercise-actions';

/** The bundled task "A Book I Love", of 50 to 80 words. */
export const BOOK_TASK_ID = createItemId('writing', 'a-book-i-love');

/** Goes from Home to the editor of `BOOK_TASK_ID`, and returns its input. */
export async function openBookTask(app: RunningApp) {
  await app.pressButton(/^Writing,/);
  await chooseFilter(app, 'Exam', '分班考');
  await app.pressButton(/^A Book I Love/);
  return findDraftInput(app);
}

export function findDraftInput(app: RunningApp) {
  return app.findByPlaceholderText('Write in English here. It saves as you type.');
}
