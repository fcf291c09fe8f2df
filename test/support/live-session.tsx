import { render, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '@/app/app';

import { createUserActions, launchAs } from './app';
import { TestDevice } from './device';
import { createSessionWithPlan } from './session-with-plan';
import type { SessionOptions } from './tutoring';

type AppUnderTest = ReturnType<typeof createUserActions<ReturnType<typeof within>>>;

/** Goes from the learner's Home to the live screen. */
export async function joinAsLearner(app: AppUnderTest) {
  await app.pressButton(/Emma/);
  await app.pressButton('Join session');
}

export async function sendChatMessage(app: AppUnderTest, body: string) {
  await app.typeText('Message', body);
  await app.pressButton('Send');
}

/** Starts both participants' apps in one tree, as Testing Library drives only its last render. */
export async function launchBothApps(options: SessionOptions = {}) {
  const session = await createSessionWithPlan(options);
  const devices = { learner: new TestDevice(), tutor: new TestDevice() };
  await Promise.all([devices.learner.signIn(session.learner), devices.tutor.signIn(session.tutor)]);
  const view = render(
    <>
      {Object.entries(devices).map(([party, { dependencies }]) => (
        <View key={party} testID={party}>
          <App dependencies={dependencies} />
        </View>
      ))}
    </>,
  );
  devices.learner.cleanups.push(view.unmount);
  const getApp = (party: keyof typeof devices) =>
    createUserActions(within(view.getByTestId(party)), devices[party]);
  return { ...session, learnerApp: getApp('learner'), tutorApp: getApp('tutor') };
}

interface RoomOptions extends SessionOptions {
  device?: TestDevice;
}

/** Starts the learner's app and opens the live screen of a session that starts now. */
export async function openRoomAsLearner({ device, ...options }: RoomOptions = {}) {
  const session = await createSessionWithPlan(options);
  const app = await launchAs(session.learner, device);
  await joinAsLearner(app);
  return { ...session, app };
}

/** Starts the tutor's app and opens the live screen of a session that starts now. */
export async function openRoomAsTutor({ device, ...options }: RoomOptions = {}) {
  const session = await createSessionWithPlan(options);
  const app = await launchAs(session.tutor, device);
  await app.pressButton('Join session');
  return { ...session, app };
}

export async function openWaitingRoom(options: RoomOptions = {}) {
  const room = await openRoomAsLearner(options);
  await room.app.findByText('Waiting for Emma to join');
  return room;
}
