import { joinAsLearner, launchBothApps, sendChatMessage } from '@/test/support/live-session';
import { getSession } from '@/test/support/tutoring';

const DELIVERY_LIMIT = { timeout: 2000 };

async function joinBothParties() {
  const call = await launchBothApps();
  await Promise.all([joinAsLearner(call.learnerApp), call.tutorApp.pressButton('Join session')]);
  await call.learnerApp.findByText('Connected');
  await call.tutorApp.findByText('Connected');
  return call;
}

it('acceptance 10: video connects when both parties join at the start time', async () => {
  const { learnerApp, tutorApp, sessionId } = await joinBothParties();

  for (const app of [learnerApp, tutorApp]) {
    expect(app.getByTestId('remote-video')).toBeOnTheScreen();
    expect(app.getByTestId('local-video')).toBeOnTheScreen();
  }
  expect(await getSession(sessionId)).toMatchObject({ status: 'live' });
});

it('acceptance 10: chat messages appear on both sides within 2 seconds', async () => {
  const { learnerApp, tutorApp } = await joinBothParties();
  await learnerApp.pressButton('Chat');
  await tutorApp.pressButton('Chat');

  await sendChatMessage(learnerApp, 'How do you say 靠窗?');
  await tutorApp.findByText('How do you say 靠窗?', {}, DELIVERY_LIMIT);
  await sendChatMessage(tutorApp, 'A window seat');
  await learnerApp.findByText('A window seat', {}, DELIVERY_LIMIT);

  expect(learnerApp.getByText('How do you say 靠窗?')).toBeOnTheScreen();
  expect(tutorApp.getByText('A window seat')).toBeOnTheScreen();
});

it("shows the other party's mute and camera toggles", async () => {
  const { learnerApp, tutorApp } = await joinBothParties();

  await tutorApp.pressButton('Mute');
  await tutorApp.pressButton('Turn camera off');

  expect(await learnerApp.findByText('Emma is muted')).toBeOnTheScreen();
  expect(await learnerApp.findByText("Emma's camera is off")).toBeOnTheScreen();
});

it('ends the call for both parties when one hangs up', async () => {
  const { learnerApp, tutorApp } = await joinBothParties();

  await learnerApp.pressButton('Hang up');
  await learnerApp.pressButton('End session');

  expect(await learnerApp.findByRole('button', { name: 'View session' })).toBeOnTheScreen();
  expect(await tutorApp.findByRole('button', { name: 'Write feedback' })).toBeOnTheScreen();
  expect(tutorApp.device.dependencies.videoProvider.lastCall?.media).toBeNull();
});
