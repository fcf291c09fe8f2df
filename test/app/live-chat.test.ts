import { waitFor } from '@testing-library/react-native';

import { launchApp, type RunningApp } from '@/test/support/app';
import { joinAsLearner, openWaitingRoom, sendChatMessage } from '@/test/support/live-session';
import { listMessageBodies } from '@/test/support/messages';
import { createMessage } from '@/test/support/tutoring';

const RESEND_LABEL = 'Not sent. Tap to resend';

async function openChat() {
  const room = await openWaitingRoom();
  await room.app.pressButton('Chat');
  return room;
}

async function restartInChat(app: RunningApp) {
  app.kill();
  app.device.setOnline(true);
  const restartedApp = launchApp(app.device);
  await joinAsLearner(restartedApp);
  await restartedApp.findByText('Waiting for Emma to join');
  await restartedApp.pressButton('Chat');
  return restartedApp;
}

it('counts unread messages until the panel is opened', async () => {
  const { app, tutor, sessionId } = await openWaitingRoom();
  await createMessage(sessionId, tutor, 'Hello');
  await createMessage(sessionId, tutor, 'One moment');

  await app.pressButton('Chat, 2 unread');
  await app.pressButton('Close chat');

  expect(await app.findByRole('button', { name: 'Chat' })).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: /unread/ })).not.toBeOnTheScreen();
});

it('keeps a message that failed offline, and stores it once on resending', async () => {
  const { app, sessionId } = await openChat();
  app.device.setOnline(false);
  await sendChatMessage(app, 'Can you hear me?');
  await app.findByRole('button', { name: RESEND_LABEL });
  app.device.setOnline(true);

  await app.pressButton(RESEND_LABEL);

  await waitFor(() => expect(app.queryByText(/Sending|Not sent/)).not.toBeOnTheScreen());
  expect(app.getAllByText('Can you hear me?')).toHaveLength(1);
  expect(await listMessageBodies(sessionId)).toEqual(['Can you hear me?']);
});

it('lets pinyin run past the limit, and sends the 500 composed characters', async () => {
  const { app, sessionId } = await openChat();
  const text = '好'.repeat(498);

  await app.typeText('Message', `${text}xiexie`);
  expect(app.getByLabelText('Message')).not.toHaveProp('maxLength');
  expect(app.getByLabelText('Message')).toHaveDisplayValue(`${text}xiexie`);
  expect(app.getByRole('button', { name: 'Send' })).toBeDisabled();
  await sendChatMessage(app, `${text}谢谢`);

  await waitFor(async () => expect(await listMessageBodies(sessionId)).toEqual([`${text}谢谢`]));
});

it('keeps the draft when the panel is closed', async () => {
  const { app } = await openChat();
  await app.typeText('Message', 'I would like');

  await app.pressButton('Close chat');
  await app.pressButton('Chat');

  expect(await app.findByLabelText('Message')).toHaveDisplayValue('I would like');
});

it('restores the draft after a restart', async () => {
  const { app } = await openChat();
  await app.typeText('Message', 'I would like');

  const restartedApp = await restartInChat(app);

  expect(await restartedApp.findByLabelText('Message')).toHaveDisplayValue('I would like');
});

it('offers to resend only the undelivered message after a restart', async () => {
  const { app, sessionId } = await openChat();
  await sendChatMessage(app, 'Hello');
  await waitFor(async () => expect(await listMessageBodies(sessionId)).toEqual(['Hello']));
  app.device.setOnline(false);
  await sendChatMessage(app, 'Can you hear me?');
  const restartedApp = await restartInChat(app);

  await restartedApp.pressButton(RESEND_LABEL);

  await waitFor(async () =>
    expect(await listMessageBodies(sessionId)).toEqual(['Hello', 'Can you hear me?']),
  );
});
