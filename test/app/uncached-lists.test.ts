import { waitFor } from '@testing-library/react-native';

import { getUserState, watchProfileAndWallet } from '@/services/profile-service';
import { launchAs } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { ROOF_GARDEN, SCHOOL_GATE } from '@/test/support/exercises';
import { createLearner } from '@/test/support/learners';

/** Home downloads catalogs when it is online, so the first sync runs without the UI. */
async function openUncachedList(tile: string) {
  const device = new TestDevice();
  const user = await createLearner();
  const account = await device.openAccount(user);
  const stopWatching = watchProfileAndWallet(account, jest.fn());
  await account.sync.syncAll();
  await waitFor(async () => expect(await getUserState(account)).not.toBeNull());
  stopWatching();
  device.setOnline(false);

  const app = await launchAs(user, device);
  await app.pressButton(new RegExp(`^${tile},`));
  await app.findByText("You're offline");
  return app;
}

it.each([
  ['Listening', SCHOOL_GATE.title],
  ['Writing', 'Exam'],
  ['Scenarios', 'All'],
])('loads the %s list on retry after "You\'re offline"', async (tile, expectedText) => {
  const app = await openUncachedList(tile);
  // Reconnecting in the background does not reload the list, so only the button can.
  app.device.setForeground(false);
  app.device.setOnline(true);

  await app.pressButton('Try again');

  expect(await app.findByText(expectedText)).toBeOnTheScreen();
});

it('loads a list on reconnecting, without a retry', async () => {
  const app = await openUncachedList('Reading');

  app.device.setOnline(true);

  expect(await app.findByText(ROOF_GARDEN.title)).toBeOnTheScreen();
});
