import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { Column, Row } from '@/components/layout';
import { List } from '@/components/list';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Tag } from '@/components/tag';
import { colors } from '@/constants/theme';
import { formatPrice, getOrderState } from '@/domain/purchase';
import { useOrders } from '@/hooks/store/use-orders';
import { useDateFormat } from '@/hooks/use-date-format';
import type { OrderDocument } from '@/services/store/order-service';

import { ORDER_APPEARANCES } from './order-appearance';

const MAX_ORDER_COUNT = 100;

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<BackHeader title={t('store.orders')} />} isScrollable={false}>
      <QueryView query={useOrders(MAX_ORDER_COUNT)}>
        {(orders) => (
          <List
            data={orders}
            renderItem={({ item }) => <OrderCard order={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="receipt"
                tone="stats"
                title={t('store.noOrdersTitle')}
                hint={t('store.noOrdersHint')}
                action={{ label: t('store.seePlans'), onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function OrderCard({ order }: { order: OrderDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const state = getOrderState(order);
  const { icon, color } = ORDER_APPEARANCES[state];

  return (
    <TouchableCard onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Row>
        <Column isFlexible>
          <AppText variant="label">{t(`store.products.${order.product}`)}</AppText>
        </Column>
        <AppText variant="subheading" color={colors.warning}>
          {formatPrice(order.amountFen)}
        </AppText>
      </Row>
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color={colors.textSecondary}>
            {`${formatDate(order.createdAt, 'date')} ${formatDate(order.createdAt, 'time')}`}
          </AppText>
        </Column>
        <Tag icon={icon} color={color} label={t(`store.states.${state}.title`)} />
      </Row>
    </TouchableCard>
  );
}
