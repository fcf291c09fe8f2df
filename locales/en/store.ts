export const store = {
  title: 'Membership and sessions',
  benefits: {
    books: 'Every word book',
    exercises: 'All listening and reading',
    sessions: '{{count}} tutor sessions a month',
  },
  memberUntil: 'Member until {{date}}',
  memberExpired: 'Membership ended on {{date}}',
  includedSessions: '{{count}} sessions left until {{date}}',
  includedSessions_one: '1 session left until {{date}}',
  products: {
    member_month: 'Monthly membership',
    member_year: 'Yearly membership',
    credits_5: '5 tutor sessions',
  },
  plans: { member_month: 'Monthly', member_year: 'Yearly' },
  oneMonth: '1 month',
  monthlyPrice: 'About {{price}}/mo',
  saving: 'Save {{percent}}%',
  creditsHint: 'Never expire · You have {{count}}',
  pay: 'Pay {{price}}',
  noRenewal: 'No automatic renewal',
  extendsMembership: 'Adds to your current membership. No automatic renewal.',
  oneTimePurchase: 'A one-time purchase of 5 tutor sessions',
  restore: 'Restore purchases',
  nothingToRestore: 'Nothing to restore. Your account is up to date.',
  restoreUnconfirmed: "The app store hasn't confirmed your payment. Try later, or contact support.",
  purchaseConfirmed: 'Purchase confirmed.',
  paymentCancelled: "Payment cancelled. You weren't charged.",
  orders: 'Order history',
  noOrdersTitle: 'No orders yet',
  noOrdersHint: 'Memberships and sessions that you buy appear here.',
  seePlans: 'See the plans',
  order: 'Your order',
  orderFields: {
    product: 'Item',
    amount: 'Price',
    createdAt: 'Ordered',
    tradeNo: 'Store reference',
  },
  creditBalance: 'Session credits: {{count}}',
  continue: 'Continue',
  checkAgain: 'Check again',
  backToStore: 'Back to the store',
  states: {
    confirming: {
      title: 'Confirming your payment',
      hint: "We're checking with the app store. This takes a few seconds.",
    },
    unconfirmed: {
      title: 'Not confirmed yet',
      hint: "We couldn't confirm your payment yet. Don't pay again: Oriole checks whenever you open it online.",
    },
    pending: {
      title: 'Awaiting payment',
      hint: "This order closes after {{minutes}} minutes. If a parent approves it later, you'll still get your purchase.",
    },
    paid: { title: 'Paid', hint: 'Thank you! Your purchase is ready to use.' },
    failed: {
      title: 'Payment failed',
      hint: "The app store didn't confirm a payment. If you were charged, use Restore purchases.",
    },
    closed: {
      title: 'Order closed',
      hint: "It wasn't paid within {{minutes}} minutes. If the payment goes through later, you'll still get your purchase.",
    },
    refunded: {
      title: 'Refunded',
      hint: 'The app store refunded this order, and its unused part was taken back.',
    },
  },
};

export const storeErrors = {
  'purchases-unavailable':
    'Purchases are unavailable right now. Everything that you own still works.',
  'store-unavailable': "The app store isn't answering. Please try again shortly.",
};
