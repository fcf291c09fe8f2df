import { waitFor } from '@testing-library/react-native';

import { deleteAccount } from '@/functions/src/account/delete-account';
import { adminAuth, readDocument, serverDependencies } from '@/test/support/admin';
import { launchApp, launchAs, launchAsLearner } from '@/test/support/app';
import { createUser } from '@/test/support/users';

type SignedInApp = Awaited<ReturnType<typeof launchAs>>;

async function openDeletionScreen(app: SignedInApp) {
  await app.pressTab('Me');
  await app.pressButton(/Delete account/);
}

async function confirmDeletion(app: SignedInApp) {
  await openDeletionScreen(app);
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');
}

async function launchWithDeletionSpy() {
  const app = await launchAsLearner();
  // Home's first requests must finish before a write, or the emulator can corrupt their stream.
  await app.findByText(/Listening · /);
  jest.spyOn(app.device.dependencies.audioFiles, 'deleteAll');
  return app;
}

async function expectLocalDataErased({ device, user, findByRole }: SignedInApp) {
  const { databaseFiles, audioFiles } = device.dependencies;
  await findByRole('button', { name: 'Send code' });
  await waitFor(() => expect(databaseFiles.listFileNames()).toEqual([]));
  expect(audioFiles.deleteAll).toHaveBeenCalledWith(user.uid);
}

it('shows the membership and the credits that will be lost', async () => {
  const memberUntil = Date.parse('2099-03-15T12:00:00Z');
  const app = await launchAsLearner({ wallet: { credits: 3, memberUntil } });

  await openDeletionScreen(app);

  expect(await app.findByText('3 session credits')).toBeOnTheScreen();
  expect(app.getByText(/^Membership until 1[56] Mar 2099$/)).toBeOnTheScreen();
});

it("erases the phone's database and downloads, and returns to sign-in", async () => {
  const app = await launchWithDeletionSpy();

  await confirmDeletion(app);

  await app.findByText('Your account has been deleted.');
  await expectLocalDataErased(app);
});

it('erases the database at the next start when the app is killed after the sign-out', async () => {
  const app = await launchWithDeletionSpy();
  const { databaseFiles } = app.device.dependencies;
  const deleteSpy = jest.spyOn(databaseFiles, 'delete').mockReturnValueOnce(new Promise(() => {}));
  await confirmDeletion(app);
  await waitFor(() => expect(deleteSpy).toHaveBeenCalled());
  app.kill();

  await expectLocalDataErased({ ...app, ...launchApp(app.device) });
});

it("deletes a tutor's profile", async () => {
  const app = await launchAs(await createUser({ role: 'tutor' }));

  await confirmDeletion(app);

  await app.findByText('Your account has been deleted.');
  expect(await readDocument(`users/${app.user.uid}`)).toBeUndefined();
});

it('deletes nothing while offline', async () => {
  const app = await launchAsLearner();
  app.device.setOnline(false);

  await confirmDeletion(app);

  expect(await app.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(await readDocument(`users/${app.user.uid}`)).toBeDefined();
});

describe('a second phone', () => {
  it('erases its data when the profile disappears', async () => {
    const app = await launchWithDeletionSpy();

    await deleteAccount(serverDependencies, app.user.uid);

    await expectLocalDataErased(app);
  });

  it('erases its data when Firebase Auth finds the user gone first', async () => {
    const app = await launchWithDeletionSpy();
    await adminAuth.deleteUser(app.user.uid);

    await expect(app.device.dependencies.firebase.auth.currentUser?.reload()).rejects.toThrow();

    await expectLocalDataErased(app);
  });
});
