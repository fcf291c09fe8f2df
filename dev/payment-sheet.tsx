import { type ReactElement, useEffect, useState } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { colors } from '@/constants/theme';
import { formatPrice } from '@/domain/purchase';
import { type Product, PRODUCTS } from '@/domain/store';
import type { Billing } from '@/services/store/billing';
import { FakeBilling, type FakeOutcome } from '@/test/fakes/billing';

const APPROVAL_DELAY_SEC = 20;

const CHOICES: { outcome: FakeOutcome; label: string }[] = [
  { outcome: 'success', label: 'Approve the payment' },
  { outcome: 'pending', label: `Ask a parent (approves in ${APPROVAL_DELAY_SEC} s)` },
  { outcome: 'failed', label: 'Decline the card' },
  { outcome: 'unknown-receipt', label: 'Return an unknown receipt' },
  { outcome: 'store-outage', label: 'Approve during a store outage' },
];

interface PaymentRequest {
  product: Product;
  resolve(outcome: FakeOutcome): void;
}

function PaymentSheet({ billing }: { billing: FakeBilling }): ReactElement | null {
  const [request, setRequest] = useState<PaymentRequest | null>(null);
  useEffect(() => {
    billing.setPaymentSheet(
      (product) => new Promise((resolve) => setRequest({ product, resolve })),
    );
  }, [billing]);
  if (!request) return null;

  const handleOutcome = (outcome: FakeOutcome): void => {
    setRequest(null);
    request.resolve(outcome);
    if (outcome !== 'pending') return;
    setTimeout(() => billing.approvePendingPurchases(), APPROVAL_DELAY_SEC * 1000);
  };

  return (
    <Sheet title="Development store" onClose={() => handleOutcome('cancelled')}>
      <AppText color={colors.textSecondary}>
        {request.product} · {formatPrice(PRODUCTS[request.product].priceFen)} · no money moves
      </AppText>
      {CHOICES.map(({ outcome, label }) => (
        <Button
          key={outcome}
          label={label}
          variant={outcome === 'success' ? 'primary' : 'secondary'}
          isCompact
          onPress={() => handleOutcome(outcome)}
        />
      ))}
    </Sheet>
  );
}

/** Returns the fake store, and the overlay in which a developer chooses each payment's outcome. */
export function createDevBilling(): { billing: Billing; paymentSheet: ReactElement } {
  const billing = new FakeBilling();
  return { billing, paymentSheet: <PaymentSheet billing={billing} /> };
}
