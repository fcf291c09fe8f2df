import { FIRST_HEADWORDS } from '@/test/support/learners';
import { createEmailAddress } from '@/test/support/users';

import { test } from '../support/phone';
import { answerCard, pressAfterInterval } from '../support/word-study';

test('a newcomer signs in with an e-mailed code and reaches check-in', async ({ phone }) => {
  await phone.signIn(createEmailAddress());

  await phone.typeText('Your name', 'Xiaoyu');
  await phone.pressRadio('Primary school');
  await phone.pressButton('Next');
  await phone.pressRadio('Pass an exam');
  await pressAfterInterval(phone, 'Next');
  await pressAfterInterval(phone, 'Next');
  await phone.pressTab(/^5$/);
  await pressAfterInterval(phone, 'Start learning');

  await phone.pressButton('Start studying');
  for (const headword of FIRST_HEADWORDS.slice(0, 5)) await answerCard(phone, headword, 'know');
  await phone.pressButton('Check in');

  await phone.expectText('1-day streak');
});

test('a signed-in learner restarts and studies while the server is unreachable', async ({
  phone,
}) => {
  await phone.signInAsLearner();
  await phone.page.route(/:(9099|8080|5001)\//, (route) => route.abort());

  await phone.page.reload();
  await phone.pressButton('Start studying');
  await answerCard(phone, 'schoolbag', 'know');
  await phone.pressButton('Close');

  await phone.expectText('Keep going');
});
