import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { createItemId } from '@/scripts/content/ids';
import { expectUploaded, launchAsLearner, type RunningApp } from '@/test/support/app';

async function openAirportScenario() {
  const app = await launchAsLearner();
  await app.pressButton(/^Scenarios,/);
  await app.pressButton('Overseas travel');
  await app.pressButton('机场问路, Basic');
  return app;
}

async function recordLine(app: RunningApp) {
  await app.pressButton('My turn');
  await app.pressButton('Stop recording');
}

async function finishDialogue(app: RunningApp) {
  for (const buttonName of [...Array(4).fill('Next line'), 'Finish dialogue']) {
    await recordLine(app);
    await app.pressButton(buttonName);
  }
  await app.findByText('Dialogue complete');
}

async function denyMicrophone() {
  const app = await openAirportScenario();
  app.device.dependencies.permissions.request.mockResolvedValue(false);
  await app.pressButton('My turn');
  await app.findByText('Microphone access is off');
  return app;
}

it('marks a scenario done after every line is recorded offline, and syncs it later', async () => {
  const app = await openAirportScenario();
  app.device.setOnline(false);
  await finishDialogue(app);
  await app.pressButton('Back');
  await app.findByRole('button', { name: '机场问路, Basic, Done' });

  app.device.setOnline(true);

  const scenarioId = createItemId('scenarios', 'airport-basic');
  await expectUploaded(app, `users/${app.user.uid}/scenarioProgress/${scenarioId}`, { done: true });
});

it('stays complete after a double tap on "Finish dialogue"', async () => {
  const app = await openAirportScenario();
  await finishDialogue(app);

  await act(async () => fireEvent.press(app.getByRole('button', { name: 'Practise again' })));

  expect(app.getByText('Dialogue complete')).toBeOnTheScreen();
});

it('restarts a finished dialogue', async () => {
  const app = await openAirportScenario();
  await finishDialogue(app);

  await app.pressButton('Practise again');

  expect(await app.findByText('2 / 10')).toBeOnTheScreen();
});

it('shows the input level while recording', async () => {
  const app = await openAirportScenario();

  await app.pressButton('My turn');

  await waitFor(() =>
    expect(app.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 60 }),
  );
});

it.each([
  ['on backgrounding', (device) => device.setForeground(false)],
  [
    'when a reminder opens another screen',
    (device) => device.dependencies.notifications.tapNotification('daily'),
  ],
])('stops the microphone %s', async (_trigger, hideScreen) => {
  const app = await openAirportScenario();
  await app.pressButton('My turn');
  await app.findByRole('button', { name: 'Stop recording' });

  hideScreen(app.device);

  await waitFor(() => expect(app.device.dependencies.voiceRecorder.state).toBe('empty'));
});

it('deletes the recording on leaving', async () => {
  const app = await openAirportScenario();
  await recordLine(app);
  await app.findByRole('button', { name: 'Record again' });

  await app.pressButton('Back');

  await waitFor(() => expect(app.device.dependencies.voiceRecorder.state).toBe('empty'));
});

it('links to the system settings when the microphone is denied', async () => {
  const app = await denyMicrophone();

  await app.pressButton('Open system settings');

  const { openSystemSettings } = app.device.dependencies.permissions;
  await waitFor(() => expect(openSystemSettings).toHaveBeenCalledTimes(1));
});

it('offers recording again on returning with the microphone allowed', async () => {
  const app = await denyMicrophone();

  app.device.setForeground(false);
  app.device.dependencies.permissions.request.mockResolvedValue(true);
  app.device.setForeground(true);

  expect(await app.findByRole('button', { name: 'My turn' })).toBeEnabled();
});

it('does not request the microphone again after a request that backgrounds the app', async () => {
  const app = await denyMicrophone();
  const { request } = app.device.dependencies.permissions;
  request.mockClear().mockImplementationOnce(async () => {
    app.device.setForeground(false);
    app.device.setForeground(true);
    return false;
  });

  await app.pressButton('Try again');

  await app.findByText('Microphone access is still off');
  expect(request).toHaveBeenCalledTimes(1);
});
