import { openWallet, type WalletEditor } from '@/functions/src/billing/wallet';
import { adminFirestore } from '@/test/support/admin';
import { createUser, getWallet } from '@/test/support/users';

function editWallet<Result>(uid: string, edit: (wallet: WalletEditor) => Result) {
  return adminFirestore.runTransaction(async (transaction) =>
    edit((await openWallet(adminFirestore, transaction, uid))!),
  );
}

it('charges the last credit once', async () => {
  const { uid } = await createUser({ wallet: { credits: 1 } });

  const charges = await editWallet(uid, (wallet) => [
    wallet.chargeSession(1),
    wallet.chargeSession(2),
  ]);

  expect(charges).toEqual([{ source: 'credit' }, null]);
  expect(await getWallet(uid)).toMatchObject({ credits: 0 });
});

it('applies every refund of one transaction', async () => {
  const { uid } = await createUser();

  await editWallet(uid, (wallet) => {
    wallet.refundSession({ source: 'credit' }, 1);
    wallet.refundSession({ source: 'credit' }, 1);
  });

  expect(await getWallet(uid)).toMatchObject({ credits: 2 });
});
