import { STUDY_PLAN_ID } from '@/domain/study-plan';
import { expectUploaded, launchAsLearner } from '@/test/support/app';
import { getOnlyOrder, openStoreFromLockedBook, runClosingJobAfter } from '@/test/support/store';
import { getWallet } from '@/test/support/users';

async function closePaymentSheet() {
  const app = await launchAsLearner();
  app.device.dependencies.billing.setPaymentSheet(async () => 'cancelled');
  await openStoreFromLockedBook(app);
  await app.pressButton('Pay ¥1,888');
  await app.findByText("Payment cancelled. You weren't charged.");
  return app;
}

it('acceptance 12: closing the payment sheet leaves the order pending and unlocks nothing', async () => {
  const app = await closePaymentSheet();

  expect(await app.findByText('Yearly membership · Awaiting payment')).toBeOnTheScreen();
  expect((await getOnlyOrder(app.user.uid)).get('status')).toBe('pending');
  expect(await getWallet(app.user.uid)).toEqual({ credits: 0, memberUntil: null, periods: [] });
});

it('acceptance 12: the unpaid order is closed after 15 minutes', async () => {
  const app = await closePaymentSheet();

  await runClosingJobAfter(app.user.uid, 15);

  expect(await app.findByText('Yearly membership · Order closed')).toBeOnTheScreen();
  expect((await getOnlyOrder(app.user.uid)).get('status')).toBe('closed');
});

it('acceptance 12: a membership bought from a locked word book opens it without a restart', async () => {
  const app = await launchAsLearner();
  await openStoreFromLockedBook(app);
  await app.pressRadio(/Monthly/);
  await app.pressButton('Pay ¥198');
  await app.findByRole('heading', { name: 'Paid' });

  await app.pressButton('Continue');
  await app.pressButton(/^职场英语/);

  expect(await app.findByRole('button', { name: /^职场英语/, selected: true })).toBeOnTheScreen();
  await expectUploaded(app, `users/${app.user.uid}/studyPlans/${STUDY_PLAN_ID}`, {
    wordBookId: 'workplace',
  });
});
