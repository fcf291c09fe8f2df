import { fireEvent, render, waitFor, type within } from '@testing-library/react-native';

import { App } from '@/app/app';

import { readDocument } from './admin';
import { TestDevice } from './device';
import { createLearner, type LearnerOptions } from './learners';
import { retryListenerTests } from './listener-retry';
import type { TestUser } from './users';

// The whole app always listens to the profile and the wallet.
retryListenerTests();

/** Longer than the study round's double-tap guard. */
const TAP_INTERVAL_MS = 500;

/** Adds a user's actions to the queries of one app. */
export function createUserActions<View extends ReturnType<typeof within>>(
  view: View,
  device: TestDevice,
) {
  async function pressByRole(role: string, name: string | RegExp) {
    const element = await view.findByRole(role, { name, disabled: false });
    device.clock.advance(TAP_INTERVAL_MS);
    fireEvent.press(element);
  }

  return {
    ...view,
    device,
    pressButton: (name: string | RegExp) => pressByRole('button', name),
    pressTab: (name: string | RegExp) => pressByRole('tab', name),
    pressRadio: (name: string | RegExp) => pressByRole('radio', name),
    pressCheckbox: (name: string | RegExp) => pressByRole('checkbox', name),
    async typeText(label: string | RegExp, text: string) {
      fireEvent.changeText(await view.findByLabelText(label), text);
    },
  };
}

/** Starts the whole app. The result has Testing Library's queries and a user's actions. */
export function launchApp(device: TestDevice) {
  const view = render(<App dependencies={device.dependencies} />);
  device.cleanups.push(view.unmount);

  return {
    ...createUserActions(view, device),
    /** Ends the app without the chance to upload. Its files and sign-in stay for `launchApp`. */
    kill() {
      device.cleanups.splice(device.cleanups.indexOf(view.unmount), 1);
      view.unmount();
    },
  };
}

export type RunningApp = ReturnType<typeof launchApp>;

/** Starts the app signed in as `user`, and waits for its tabs. */
export async function launchAs(user: TestUser, device = new TestDevice()) {
  await device.signIn(user);
  const app = launchApp(device);
  await app.findByRole('tab', { name: 'Me' });
  return { ...app, user };
}

/** Creates a learner who has finished onboarding, and starts the app on Home. */
export async function launchAsLearner(options: LearnerOptions = {}, device = new TestDevice()) {
  return launchAs(await createLearner(options), device);
}

/** Backgrounds the app, which uploads its edits, and waits until `path` has `expectedFields`. */
export async function expectUploaded(app: RunningApp, path: string, expectedFields: object) {
  app.device.setForeground(false);
  await waitFor(async () => expect(await readDocument(path)).toMatchObject(expectedFields));
}
