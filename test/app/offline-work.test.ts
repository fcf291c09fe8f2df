import { fireEvent, waitFor } from '@testing-library/react-native';

import { adminFirestore } from '@/test/support/admin';
import { launchApp, launchAs, launchAsLearner, type RunningApp } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { createLearner, FIRST_HEADWORDS } from '@/test/support/learners';
import { answerKnow, LIBRARY_DUE, startRound } from '@/test/support/word-study';

async function signOut(app: RunningApp) {
  await app.pressTab('Me');
  await app.pressButton('Sign out');
  await app.findByText('Sign out?');
  fireEvent.press(app.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await app.findByRole('button', { name: 'Send code' });
}

async function expectProgressCount(uid: string, expectedCount: number) {
  const progress = adminFirestore.collection(`users/${uid}/wordProgress`);
  await waitFor(async () => expect((await progress.get()).size).toBe(expectedCount));
}

it('uploads ten offline answers after the app is killed and reopened offline', async () => {
  const app = await launchAsLearner({ plan: { dailyNew: 10 } });
  app.device.setOnline(false);
  await app.pressButton('Start studying');
  await answerKnow(app, FIRST_HEADWORDS);
  await app.findByRole('button', { name: 'Check in' });
  app.kill();

  await launchApp(app.device).findByLabelText('New words 0');
  app.device.setOnline(true);

  await expectProgressCount(app.user.uid, 10);
});

describe('a new phone', () => {
  it("opens on Home with the returning learner's progress", async () => {
    const app = await launchAsLearner(LIBRARY_DUE);

    expect(await app.findByLabelText('Reviews 1')).toBeOnTheScreen();
  });

  it('does not offer onboarding while it cannot reach the server', async () => {
    const device = new TestDevice();
    await device.signIn(await createLearner());
    device.setOnline(false);

    expect(await launchApp(device).findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('signing out with unsynced work', () => {
  async function answerOffline() {
    const app = await startRound();
    app.device.setOnline(false);
    await answerKnow(app, ['schoolbag']);
    await app.pressButton('Close');
    return app;
  }

  async function signInAfterSigningOut(app: RunningApp, user) {
    await signOut(app);
    app.kill();
    app.device.setOnline(true);
    return launchAs(user, app.device);
  }

  it('warns first', async () => {
    const app = await answerOffline();

    await app.pressTab('Me');
    await app.pressButton('Sign out');

    expect(
      await app.findByText(/synced yet\. (It stays|They stay) on this phone/),
    ).toBeOnTheScreen();
  });

  it("uploads the work at the same user's next sign-in", async () => {
    const app = await answerOffline();

    await signInAfterSigningOut(app, app.user);

    await expectProgressCount(app.user.uid, 1);
  });

  it('hides the work from another user', async () => {
    const app = await signInAfterSigningOut(await answerOffline(), await createLearner());

    expect(await app.findByLabelText('New words 5')).toBeOnTheScreen();
  });
});
