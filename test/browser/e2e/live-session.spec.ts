import { expect } from '@playwright/test';

import type { Phone } from '../support/phone';
import { rateAllSkills, selectJoinableSlot, signInAsTutor, test } from '../support/tutoring';

// While other tests write, the Firestore emulator can drop a listener's change; see docs/testing.md.
test.describe.configure({ retries: 1 });

async function sendMessage(phone: Phone, body: string) {
  await phone.typeText('Message', body);
  await phone.pressButton(/^Send$/);
}

function countPlayingVideos({ page }: Phone) {
  return page
    .locator('video')
    .evaluateAll(
      (videos: HTMLVideoElement[]) => videos.filter(({ currentTime }) => currentTime > 0).length,
    );
}

test('a learner and a tutor go from booking through a call to feedback', async ({
  phone: learnerPhone,
  tutorPhone,
}) => {
  const [tutor] = await Promise.all([
    signInAsTutor(tutorPhone),
    learnerPhone.signInAsLearner({ wallet: { credits: 1 } }),
  ]);

  await test.step('booking', async () => {
    await selectJoinableSlot(learnerPhone, tutor);
    await learnerPhone.pressButton('Confirm booking');
  });

  await test.step('joining', async () => {
    await learnerPhone.expectText('Session booked');
    await learnerPhone.pressButton('Join session');
    await learnerPhone.expectText(`Waiting for ${tutor.name} to join`);
    await tutorPhone.pressButton('Join session');
    for (const phone of [learnerPhone, tutorPhone]) {
      await phone.expectText(/^Connected$/);
      await expect.poll(() => countPlayingVideos(phone)).toBe(2);
    }
  });

  await test.step('chat', async () => {
    await learnerPhone.pressButton('Chat');
    await sendMessage(learnerPhone, 'How do you say 靠窗?');
    await tutorPhone.pressButton('Chat, 1 unread');
    await tutorPhone.expectText('How do you say 靠窗?');
    await sendMessage(tutorPhone, 'A window seat');
    await learnerPhone.expectText('A window seat');
  });

  await test.step('hang-up', async () => {
    await learnerPhone.pressButton('Close chat');
    await learnerPhone.pressButton('Hang up');
    await learnerPhone.pressButton('End session');
    await learnerPhone.pressButton('View session');
    await learnerPhone.expectText("Your tutor hasn't written feedback yet.");
  });

  await test.step('feedback', async () => {
    await tutorPhone.pressButton('Write feedback');
    await rateAllSkills(tutorPhone);
    await tutorPhone.typeText('Comment', 'Clear and confident.');
    await tutorPhone.pressButton('Send feedback');

    await learnerPhone.expectText('Clear and confident.');
    await expect(learnerPhone.page.getByLabel('Fluency 4 out of 5')).toBeVisible();
    await learnerPhone.expectText('A window seat');
  });
});
