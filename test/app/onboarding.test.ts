import { launchApp } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { createUser } from '@/test/support/users';
import { pressAsSecondTap } from '@/test/support/word-study';

/** The profile has its name, stage and goal, so each step needs only Next. */
async function openBookStep() {
  const device = new TestDevice();
  await device.signIn(await createUser({ profile: { stage: 'junior_secondary', goal: 'exam' } }));
  const app = launchApp(device);
  await app.pressButton('Next');
  await app.pressButton('Next');
  return app;
}

async function openQuotaStep() {
  const app = await openBookStep();
  await app.findByText('For you');
  await app.pressButton('Next');
  return app;
}

it('lists the recommended book first', async () => {
  const app = await openBookStep();

  const [firstBook] = await app.findAllByRole('radio');

  expect(firstBook).toHaveTextContent(/中考词汇For you/);
});

it('stays on the quota step after a double tap on Next', async () => {
  const app = await openQuotaStep();

  await pressAsSecondTap(app, 'Start learning');
  await app.pressTab('10');
  await app.pressButton('Start learning');

  expect(await app.findByLabelText('New words 10')).toBeOnTheScreen();
});

it('keeps the answers for a retry when saving fails offline', async () => {
  const app = await openQuotaStep();
  await app.pressTab('10');
  app.device.setOnline(false);
  await app.pressButton('Start learning');
  await app.findByText(/offline/);

  app.device.setOnline(true);
  await app.pressButton('Start learning');

  expect(await app.findByLabelText('New words 10')).toBeOnTheScreen();
});
