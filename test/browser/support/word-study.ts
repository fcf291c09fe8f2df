import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Longer than the study round's double-tap guard. */
export const TAP_INTERVAL_MS = 300;

export async function answerCard(
  phone: Phone,
  headword: string,
  grade: 'know' | 'vague' | 'forgot',
) {
  await expect(phone.page.getByTestId('headword')).toHaveText(headword);
  await phone.page.waitForTimeout(TAP_INTERVAL_MS);
  await phone.pressButton(`${phone.t(`words.grades.${grade}`)},`);
}
