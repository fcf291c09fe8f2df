import { waitFor } from '@testing-library/react-native';

import type { ChatMessage } from '@/domain/chat';
import { TestDevice } from '@/test/support/device';
import { retryListenerTests } from '@/test/support/listener-retry';
import { listMessageBodies } from '@/test/support/messages';
import { createBookedSession } from '@/test/support/tutoring';

import { sendMessage, watchMessages } from './chat-service';

retryListenerTests();

const MESSAGE = { id: 'first-message', body: 'Hello' };

async function openChat(startsInMs: number) {
  const { learner, sessionId } = await createBookedSession({ startsInMs });
  return { account: await new TestDevice().openAccount(learner), sessionId };
}

it('stores one copy when a message that arrived is sent again', async () => {
  const { account, sessionId } = await openChat(0);
  await sendMessage(account, sessionId, MESSAGE);

  await sendMessage(account, sessionId, MESSAGE);

  expect(await listMessageBodies(sessionId)).toEqual(['Hello']);
});

it('stores one copy when the resend is queued behind the first write', async () => {
  const { account, sessionId } = await openChat(0);

  await Promise.all([
    sendMessage(account, sessionId, MESSAGE),
    sendMessage(account, sessionId, MESSAGE),
  ]);

  expect(await listMessageBodies(sessionId)).toEqual(['Hello']);
});

it('rejects a message before the room opens', async () => {
  const { account, sessionId } = await openChat(3_600_000);

  await expect(sendMessage(account, sessionId, MESSAGE)).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

it('never reports a message that the server has not accepted', async () => {
  const { account, sessionId } = await openChat(3_600_000);
  const onData = jest.fn<void, [ChatMessage[]]>();
  const unsubscribe = watchMessages(account, sessionId, { onData, onError: jest.fn() });
  await waitFor(() => expect(onData).toHaveBeenCalled());

  await Promise.allSettled([sendMessage(account, sessionId, MESSAGE)]);
  unsubscribe();

  expect(onData.mock.calls.flat(2)).toEqual([]);
});
