import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns';
import { signOut } from 'firebase/auth';

import { cancelSessionContract } from '@/domain/callables/tutoring';
import { launchApp, launchAs, launchAsLearner, type RunningApp } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { createSessionWithPlan } from '@/test/support/session-with-plan';
import { findCard } from '@/test/support/word-study';

const AT_EIGHT = { plan: { reminderTime: '20:00' } };
const DENIED_NOTE = "Notifications are off for Oriole, so it can't remind you.";

function createDevice(changes: Partial<TestDevice['dependencies']['notifications']>) {
  const device = new TestDevice();
  Object.assign(device.dependencies.notifications, changes);
  return device;
}

function expectPending({ device }: RunningApp, expected: object[]) {
  return waitFor(() => expect(device.dependencies.notifications.pending).toMatchObject(expected));
}

/** Starts the app again, and waits until Settings shows the permission. */
async function relaunchApp(device: TestDevice) {
  const app = launchApp(device);
  await app.pressTab('Me');
  await app.findByText('10 minutes before each session');
  return app;
}

async function switchDailyReminder(app: RunningApp, isOn: boolean) {
  await app.pressTab('Me');
  fireEvent(await app.findByRole('switch', { name: 'Daily reminder' }), 'valueChange', isOn);
}

async function launchWithSession(party: 'learner' | 'tutor') {
  const session = await createSessionWithPlan({ startsInMs: hoursToMilliseconds(3) });
  const app = await launchAs(session[party]);
  await expectPending(app, [{ id: `session-${session.sessionId}` }]);
  return { app, ...session };
}

describe('daily reminder', () => {
  it('asks for permission only when it is switched on, and schedules 20:00', async () => {
    const app = await launchAsLearner({}, createDevice({ permission: 'undetermined' }));
    await app.pressTab('Me');
    await app.findByText('Tap to allow notifications');

    await switchDailyReminder(app, true);

    await expectPending(app, [{ title: 'Time for your words', trigger: { dailyTime: '20:00' } }]);
  });

  it('is one reminder at 21:00 after a move from 20:00 and three restarts', async () => {
    let app: RunningApp = await launchAsLearner(AT_EIGHT);
    await app.pressTab('Me');
    await app.pressButton(/Reminder time/);
    fireEvent.changeText(await app.findByDisplayValue('20:00'), '21:00');
    await app.pressButton('Save');
    await app.findByText('21:00');

    for (let restartCount = 0; restartCount < 3; restartCount += 1) {
      app.kill();
      app = await relaunchApp(app.device);
    }

    await expectPending(app, [{ trigger: { dailyTime: '21:00' } }]);
  });

  it("takes its time from Android's dialog", async () => {
    const device = new TestDevice();
    device.dependencies.dateTimePicker = {
      presentation: 'dialog',
      openDialog: async () => '07:30',
    };
    const app = await launchAsLearner(AT_EIGHT, device);
    await app.pressTab('Me');

    await app.pressButton(/Reminder time/);

    await expectPending(app, [{ trigger: { dailyTime: '07:30' } }]);
  });

  it('is removed when switched off', async () => {
    const app = await launchAsLearner(AT_EIGHT);
    await expectPending(app, [{ id: 'daily' }]);

    await switchDailyReminder(app, false);

    await expectPending(app, []);
  });

  it('follows a change of language', async () => {
    const app = await launchAsLearner(AT_EIGHT);
    await app.pressTab('Me');

    await app.pressButton(/Language/);
    await app.pressRadio('简体中文');

    await expectPending(app, [{ title: '该背单词啦' }]);
  });

  it('opens word study from a cold start', async () => {
    const firstRun = await launchAsLearner(AT_EIGHT);
    await expectPending(firstRun, [{ id: 'daily' }]);
    firstRun.kill();

    firstRun.device.dependencies.notifications.tapNotification('daily');

    expect(await findCard(launchApp(firstRun.device), 'schoolbag')).toBeTruthy();
  });
});

describe('denied notifications', () => {
  it('disable the switch, with a note and a link to system settings', async () => {
    const app = await launchAsLearner(AT_EIGHT, createDevice({ permission: 'denied' }));
    await app.pressTab('Me');
    await app.findByText(DENIED_NOTE);

    await app.pressButton('Open system settings');

    expect(app.getByRole('switch', { name: 'Daily reminder' }).props).toMatchObject({
      disabled: true,
      value: false,
    });
    await waitFor(() =>
      expect(app.device.dependencies.permissions.openSystemSettings).toHaveBeenCalledTimes(1),
    );
  });

  it('are not requested again after a refusal that Android would let the app repeat', async () => {
    const device = createDevice({
      permission: 'undetermined',
      permissionAfterRequest: 'undetermined',
    });
    const firstRun = await launchAsLearner(AT_EIGHT, device);
    await firstRun.pressTab('Me');
    await firstRun.findByText(DENIED_NOTE);
    firstRun.kill();

    const app = launchApp(device);
    await app.pressTab('Me');
    await app.findByText(DENIED_NOTE);

    expect(device.dependencies.notifications.requestCount).toBe(1);
  });

  it('give way to the stored reminder once allowed in system settings', async () => {
    const app = await launchAsLearner(AT_EIGHT, createDevice({ permission: 'denied' }));
    await app.pressTab('Me');
    await app.findByText(DENIED_NOTE);

    app.device.setForeground(false);
    app.device.dependencies.notifications.permission = 'granted';
    app.device.setForeground(true);

    await expectPending(app, [{ trigger: { dailyTime: '20:00' } }]);
  });
});

describe('session reminder', () => {
  it.each([
    ['learner', 'Daily life with Emma'],
    ['tutor', 'Daily life with Mei'],
  ] as const)('is due for the %s 10 minutes before the start', async (party, body) => {
    const { app, startAt } = await launchWithSession(party);

    await expectPending(app, [{ body, trigger: { instant: startAt - 600_000 } }]);
  });

  it('is removed when the other party cancels', async () => {
    const { app, tutor, sessionId } = await launchWithSession('learner');

    await tutor.call(cancelSessionContract, { sessionId, requireRefund: false });

    await expectPending(app, []);
  });

  it('survives closing the app and reopening it offline', async () => {
    const { app, sessionId } = await launchWithSession('learner');
    app.kill();
    app.device.setOnline(false);

    await expectPending(await relaunchApp(app.device), [{ id: `session-${sessionId}` }]);
  });

  it.each([
    ['learner', 'Session'],
    ['tutor', "The room isn't open yet"],
  ] as const)("opens the %s's session screen", async (party, expectedText) => {
    const { app, sessionId } = await launchWithSession(party);

    app.device.dependencies.notifications.tapNotification(`session-${sessionId}`);

    expect(await app.findByText(expectedText)).toBeTruthy();
  });

  it('leaves the open room alone when it is tapped for the next session', async () => {
    const { app, learner, sessionId } = await launchWithSession('tutor');
    const { notifications } = app.device.dependencies;
    notifications.tapNotification(`session-${sessionId}`);
    await app.findByText("The room isn't open yet");

    await act(async () => notifications.tapNotification('session-next'));

    // Only a room that still follows the first session shows its cancellation.
    await learner.call(cancelSessionContract, { sessionId, requireRefund: false });
    expect(await app.findByText('Session cancelled')).toBeOnTheScreen();
  });

  it('is removed by a sign-out that the user did not start', async () => {
    const { app } = await launchWithSession('learner');

    await signOut(app.device.dependencies.firebase.auth);

    await expectPending(app, []);
  });
});

it('removes the daily reminder on signing out in Settings', async () => {
  const app = await launchAsLearner(AT_EIGHT);
  await expectPending(app, [{ id: 'daily' }]);
  await app.pressTab('Me');

  await app.pressButton('Sign out');
  await app.findByText('Sign out?');
  await app.pressButton('Sign out');

  await expectPending(app, []);
});
