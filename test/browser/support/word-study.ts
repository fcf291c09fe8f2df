import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Longer than the double-tap guard. */
export const TAP_INTERVAL_MS = 300;

export async function pressAfterInterval(phone: Phone, name: string | RegExp) {
  await phone.page.waitForTimeout(TAP_INTERVAL_MS);
  await phone.pressButton(name);
}

export async function answerCard(
  phone: Phone,
  headword: string,
  grade: 'know' | 'vague' | 'forgot',
) {
  await expect(phone.page.getByTestId('headword')).toHaveText(headword);
  await pressAfterInterval(phone, `${phone.t(`words.grades.${grade}`)},`);
}
