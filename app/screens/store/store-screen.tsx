import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { BackHeader } from '@/components/headers';
import { Column, Row } from '@/components/layout';
import { Menu, MenuItem } from '@/components/menu';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import { useWallet } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import { formatPrice, getOrderState } from '@/domain/purchase';
import { type Order, type Product, PRODUCTS } from '@/domain/store';
import { isMember } from '@/domain/wallet';
import { useCheckout } from '@/hooks/store/use-checkout';
import { useOrders } from '@/hooks/store/use-orders';
import { usePurchaseRestore } from '@/hooks/store/use-purchase-confirmation';
import { useNow } from '@/hooks/use-now';

import { MembershipCard } from './membership-card';
import { ProductPicker } from './product-picker';

/** `product` is selected at first. */
type StoreScreenProps = StaticScreenProps<{ product: Product } | undefined>;

export function StoreScreen({ route }: StoreScreenProps): ReactElement {
  const { t } = useTranslation();
  const canPurchase = useDependencies().billing !== null;
  const latestOrders = useOrders(1);
  const checkout = useCheckout();
  const [product, setProduct] = useState(route.params?.product ?? 'member_year');

  const footer = canPurchase ? (
    <Column gap="sm">
      <Button
        label={t('store.pay', { price: formatPrice(PRODUCTS[product].priceFen) })}
        isBusy={checkout.isPending}
        onPress={() => checkout.mutate(product)}
      />
      <RenewalNote product={product} />
    </Column>
  ) : (
    <Notice icon="information-circle" text={t('errors.purchases-unavailable')} />
  );

  return (
    <Screen header={<BackHeader title={t('store.title')} />} footer={latestOrders.data && footer}>
      <QueryView query={latestOrders} skeletonHeights={[172, 128, 78, 78]}>
        {([latestOrder]) => (
          <>
            <MembershipCard />
            <ProductPicker selectedProduct={product} onSelect={setProduct} />
            <OrderHistoryItem latestOrder={latestOrder} />
            <StoreLinks canRestore={canPurchase} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RenewalNote({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const isExtension = isMember(useWallet(), useNow());
  const membershipNote = t(isExtension ? 'store.extendsMembership' : 'store.noRenewal');
  return (
    <AppText variant="caption" color={colors.textSecondary} isCentered>
      {PRODUCTS[product].monthCount > 0 ? membershipNote : t('store.oneTimePurchase')}
    </AppText>
  );
}

function OrderHistoryItem({ latestOrder }: { latestOrder?: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeOrder = (order: Order): string =>
    `${t(`store.products.${order.product}`)} · ${t(`store.states.${getOrderState(order)}.title`)}`;
  return (
    <Menu>
      <MenuItem
        icon="receipt"
        tone="stats"
        title={t('store.orders')}
        detail={latestOrder && describeOrder(latestOrder)}
        onPress={() => navigation.navigate('Orders')}
      />
    </Menu>
  );
}

function StoreLinks({ canRestore }: { canRestore: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restore = usePurchaseRestore();
  return (
    <Row gap="xs" isWrapping style={styles.links}>
      {canRestore && (
        <Button
          variant="text"
          label={t('store.restore')}
          isBusy={restore.isPending}
          onPress={() => restore.mutate()}
        />
      )}
      <Button
        variant="text"
        label={t('legal.terms.title')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
