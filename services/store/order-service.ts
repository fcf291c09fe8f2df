import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { z } from 'zod';

import { orderSchema } from '@/domain/store';

import type { Account } from '../account';
import { type Observer, type Unsubscribe, watchDocument, watchQuery } from '../firebase/listeners';

const orderDocumentSchema = orderSchema.extend({ id: z.string() });
export type OrderDocument = z.infer<typeof orderDocumentSchema>;

/** Follows the user's latest `maxCount` orders, newest first. */
export function watchOrders(
  { firebase, uid }: Account,
  maxCount: number,
  observer: Observer<OrderDocument[]>,
): Unsubscribe {
  const ordersQuery = query(
    collection(firebase.firestore, 'orders'),
    where('userId', '==', uid),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return watchQuery(ordersQuery, orderDocumentSchema, observer);
}

export function watchOrder(
  { firebase }: Account,
  orderId: string,
  observer: Observer<OrderDocument | null>,
): Unsubscribe {
  return watchDocument(doc(firebase.firestore, 'orders', orderId), orderDocumentSchema, observer);
}
