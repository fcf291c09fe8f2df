import type { Route } from '@playwright/test';
import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { type Order, type Product, PRODUCTS } from '@/domain/store';
import { adminFirestore } from '@/test/support/admin';

import { type Phone, test } from '../support/phone';

async function openStore(phone: Phone) {
  const { t } = phone;
  await phone.pressTab(t('common.tabs.words'));
  await phone.pressButton(t('words.booksHint'));
  await phone.pressButton('职场英语');
  await phone.expectText('Oriole Plus');
}

async function choosePaymentOutcome(phone: Phone, outcomeLabel: string) {
  await phone.pressButton(phone.t('store.pay', { price: '¥' }));
  await phone.pressButton(outcomeLabel);
}

function addOrder(userId: string, product: Product, ageDays: number, fields: Partial<Order>) {
  const order: Order = {
    userId,
    product,
    store: 'app_store',
    amountFen: PRODUCTS[product].priceFen,
    status: 'closed',
    providerTradeNo: null,
    createdAt: addDays(Date.now(), -ageDays).getTime(),
    refundedAt: null,
    ...fields,
  };
  return adminFirestore.doc(`orders/${randomUUID()}`).create(order);
}

test('purchase', async ({ phone }) => {
  const { t, page } = phone;
  await phone.signInAsLearner({ wallet: { credits: 4 } });
  await openStore(phone);
  await phone.captureScreen('store', 'default');

  await choosePaymentOutcome(phone, 'Decline the card');
  await phone.expectText(t('store.states.failed.title'));
  await phone.captureScreen('order', 'failed');
  await phone.pressButton(t('store.backToStore'));

  const heldRoute = new Promise<Route>((resolve) => {
    void page.route('**/confirmPayment', resolve, { times: 1 });
  });
  await choosePaymentOutcome(phone, 'Approve the payment');
  await phone.expectText(t('store.states.confirming.title'));
  await phone.captureScreen('order', 'confirming');
  await (await heldRoute).continue();
  await phone.expectText(t('store.states.paid.hint'));
  await phone.captureScreen('order', 'paid');
  await phone.pressButton(t('common.back'));
  await phone.pressRadio(t('store.products.credits_5'));
  await phone.captureScreen('store', 'member');

  await choosePaymentOutcome(phone, 'Approve during a store outage');
  await phone.expectText(t('store.states.unconfirmed.title'));
  await phone.captureScreen('order', 'unconfirmed');
  await phone.pressButton(t('common.back'));

  await choosePaymentOutcome(phone, 'Ask a parent');
  await phone.expectText(t('store.states.pending.hint', { minutes: 15 }));
  await phone.captureScreen('order', 'pending');
  await phone.pressButton(t('common.back'));

  await phone.pressButton(t('store.pay', { price: '¥' }));
  await phone.expectText('Approve the payment');
  await phone.setOffline(true);
  await phone.pressButton('Approve the payment');
  await phone.expectText(t('store.states.unconfirmed.title'));
  await phone.captureScreen('order', 'offline');
  await phone.pressButton(t('common.back'));
  await phone.captureScreen('store', 'offline');
});

test('order history', async ({ phone }) => {
  const { t } = phone;
  const memberUntil = addDays(Date.now(), -9).getTime();
  const { uid } = await phone.signInAsLearner({ wallet: { memberUntil } });
  await openStore(phone);
  await phone.captureScreen('store', 'expired');
  await phone.pressButton(t('store.orders'));
  await phone.expectText(t('store.noOrdersTitle'));
  await phone.captureScreen('orders', 'empty');

  await addOrder(uid, 'member_month', 40, { status: 'paid', providerTradeNo: '2000000871234567' });
  await addOrder(uid, 'credits_5', 21, {
    providerTradeNo: '2000000879876543',
    refundedAt: Date.now(),
  });
  await addOrder(uid, 'member_year', 2, {});
  await phone.expectText(t('store.states.closed.title'));
  await phone.captureScreen('orders', 'default');

  for (const state of ['closed', 'refunded'] as const) {
    await phone.pressButton(t(`store.states.${state}.title`));
    await phone.expectText(t('store.orderFields.createdAt'));
    await phone.captureScreen('order', state);
    await phone.pressButton(t('common.back'));
  }
});
