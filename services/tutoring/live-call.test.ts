import { waitFor } from '@testing-library/react-native';

import { JOIN_LEAD_MS } from '@/domain/session';
import { TestDevice } from '@/test/support/device';
import { createBookedSession, getSession, moveSession } from '@/test/support/tutoring';

import { type CallStatus, LiveCall } from './live-call';

async function openCall({ startsInMs = 0, device = new TestDevice() } = {}) {
  const { learner, sessionId } = await createBookedSession({ startsInMs });
  const { videoProvider } = device.dependencies;
  const call = new LiveCall(await device.openAccount(learner), videoProvider, sessionId, jest.fn());
  const closeCall = call.open();
  device.cleanups.push(closeCall);
  const waitForStatus = (status: CallStatus) =>
    waitFor(() => expect(call.store.getState().status).toBe(status), { interval: 1 });
  return { call, closeCall, device, videoProvider, sessionId, waitForStatus };
}

it('joins by itself when the room opens', async () => {
  const { sessionId, waitForStatus } = await openCall({ startsInMs: JOIN_LEAD_MS + 3000 });

  await waitForStatus('connected');

  expect((await getSession(sessionId)).hasJoined.learner).toBe(true);
});

it('joins on returning to the foreground after the room opened', async () => {
  const { device, sessionId, waitForStatus } = await openCall({ startsInMs: 3_600_000 });
  await waitForStatus('early');
  device.setForeground(false);
  await moveSession(sessionId, 0);

  device.setForeground(true);

  await waitForStatus('connected');
});

it('reports a session that is past the hard stop as ended', async () => {
  const { waitForStatus } = await openCall({ startsInMs: -1_800_000 });

  await waitForStatus('ended');
});

it('reports a provider that cannot connect as unreachable', async () => {
  const device = new TestDevice();
  device.dependencies.videoProvider.connect.mockRejectedValueOnce(new Error('ICE failed'));
  const { call, waitForStatus } = await openCall({ device });

  await waitForStatus('disconnected');

  expect(call.store.getState().error).toMatchObject({ reason: 'unreachable' });
});

it('stays muted after a rejoin', async () => {
  const { call, videoProvider, waitForStatus } = await openCall();
  await waitForStatus('connected');
  await call.setMicrophoneEnabled(false);
  videoProvider.lastCall?.listener.onConnectionChange('disconnected');

  await call.join();

  expect(videoProvider.lastCall?.media).toEqual({ isMicrophoneOn: false, isCameraOn: true });
});

it('ignores the events of a call that it has replaced', async () => {
  const { call, videoProvider, waitForStatus } = await openCall();
  await waitForStatus('connected');
  const replacedCall = videoProvider.lastCall;
  await call.join();

  replacedCall?.listener.onConnectionChange('disconnected');

  expect(call.store.getState().status).toBe('connected');
});

it('counts as absent after hanging up while the join is in flight', async () => {
  const { call, sessionId, waitForStatus } = await openCall();
  await waitForStatus('connecting');

  await call.hangUp();

  expect((await getSession(sessionId)).hasJoined.learner).toBe(false);
});

it('stops the media when it is closed', async () => {
  const { closeCall, videoProvider, waitForStatus } = await openCall();
  await waitForStatus('connected');

  closeCall();

  expect(videoProvider.lastCall?.media).toBeNull();
});
