import type { QueryState } from '@/domain/query-state';
import { type OrderDocument, watchOrder, watchOrders } from '@/services/store/order-service';

import { useLiveQuery } from '../use-live-query';

export function useOrders(maxCount: number): QueryState<OrderDocument[]> {
  return useLiveQuery(`orders/${maxCount}`, (account, observer) =>
    watchOrders(account, maxCount, observer),
  );
}

export function useOrder(orderId: string): QueryState<OrderDocument | null> {
  return useLiveQuery(`order/${orderId}`, (account, observer) =>
    watchOrder(account, orderId, observer),
  );
}
