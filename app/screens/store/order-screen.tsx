import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { BackHeader } from '@/components/headers';
import { IconBadge } from '@/components/icon-badge';
import { Column, Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors, spacing } from '@/constants/theme';
import { useWallet } from '@/contexts/account-context';
import {
  formatPrice,
  getOrderState,
  type OrderState,
  type PurchaseResult,
} from '@/domain/purchase';
import type { QueryState } from '@/domain/query-state';
import { type Order, ORDER_LIFETIME_MINUTES, type Product, PRODUCTS } from '@/domain/store';
import { useOrder } from '@/hooks/store/use-orders';
import { usePaymentProgress } from '@/hooks/store/use-purchase-confirmation';
import { useDateFormat } from '@/hooks/use-date-format';
import { useLastData } from '@/hooks/use-last-data';
import type { Checkout } from '@/services/store/purchase-service';

import { ORDER_APPEARANCES } from './order-appearance';

/** This screen and the Store, below which lies the item that was locked. */
const CHECKOUT_SCREEN_COUNT = 2;

/** `result` is set after a checkout, and absent when the order is opened from the history. */
type OrderScreenProps = StaticScreenProps<{ orderId: string; result?: PurchaseResult }>;

export function OrderScreen({ route }: OrderScreenProps): ReactElement {
  const { orderId, result } = route.params;
  const query = useLastData(useOrder(orderId));
  if (result) return <CheckoutResult orderId={orderId} result={result} query={query} />;

  return (
    <OrderFrame>
      <QueryView query={query} skeletonHeights={[260, 130]}>
        {(order) =>
          order && (
            <>
              <OrderStatus state={getOrderState(order)} />
              <OrderDetails order={order} />
            </>
          )
        }
      </QueryView>
    </OrderFrame>
  );
}

/** Shows the payment's progress without the order too, so that nobody offline pays again. */
function CheckoutResult({
  orderId,
  result,
  query,
}: Checkout & { query: QueryState<Order | null> }): ReactElement {
  const { progress, retryConfirmation } = usePaymentProgress(orderId, result);
  const order = query.data;
  const state = order ? getOrderState(order, progress) : progress;
  const checkAgain = (): void => {
    retryConfirmation();
    if (query.error) query.refetch();
  };

  return (
    <OrderFrame
      footer={state !== 'confirming' && <CheckoutActions state={state} onRetry={checkAgain} />}
    >
      <OrderStatus state={state} />
      {order && state === 'paid' && <NewBalance product={order.product} />}
      {order && <OrderDetails order={order} />}
    </OrderFrame>
  );
}

function OrderFrame(props: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<BackHeader title={t('store.order')} />} {...props} />;
}

function OrderStatus({ state }: { state: OrderState }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = ORDER_APPEARANCES[state];
  return (
    <Column isCentered aria-live="polite" style={styles.status}>
      <IconBadge icon={icon} tone={tone} size={96} isRound />
      <AppText role="heading" variant="title" isCentered>
        {t(`store.states.${state}.title`)}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {t(`store.states.${state}.hint`, { minutes: ORDER_LIFETIME_MINUTES })}
      </AppText>
      {state === 'confirming' && <ActivityIndicator size="large" color={colors.accent} />}
    </Column>
  );
}

function NewBalance({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { credits, memberUntil } = useWallet();
  const isMembership = PRODUCTS[product].monthCount > 0;
  if (isMembership && memberUntil === null) return null;

  return (
    <Card isSolid>
      <AppText variant="label" color={colors.warning} isCentered>
        {isMembership && memberUntil !== null
          ? t('store.memberUntil', { date: formatDate(memberUntil, 'date') })
          : t('store.creditBalance', { count: credits })}
      </AppText>
    </Card>
  );
}

function OrderDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { product, amountFen, createdAt, providerTradeNo } = order;
  return (
    <Card>
      <DetailRow label={t('store.orderFields.product')} value={t(`store.products.${product}`)} />
      <DetailRow label={t('store.orderFields.amount')} value={formatPrice(amountFen)} />
      <DetailRow
        label={t('store.orderFields.createdAt')}
        value={`${formatDate(createdAt, 'date')} ${formatDate(createdAt, 'time')}`}
      />
      {providerTradeNo !== null && (
        <DetailRow label={t('store.orderFields.tradeNo')} value={providerTradeNo} />
      )}
    </Card>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row>
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
      <AppText variant="label" selectable style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

function CheckoutActions({ state, onRetry }: { state: OrderState; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveStore = (): void => navigation.dispatch(StackActions.pop(CHECKOUT_SCREEN_COUNT));

  switch (state) {
    case 'unconfirmed':
      return <Button label={t('store.checkAgain')} onPress={onRetry} />;
    case 'paid':
      return <Button label={t('store.continue')} onPress={leaveStore} />;
    case 'pending':
      return <Button variant="secondary" label={t('common.ok')} onPress={leaveStore} />;
    default:
      return <Button label={t('store.backToStore')} onPress={navigation.goBack} />;
  }
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  value: { flex: 1, textAlign: 'right' },
});
