import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import type { Product } from '@/domain/store';
import { buyProduct } from '@/services/store/purchase-service';

import { type Action, useAction } from '../use-action';

/** Buys a product and opens its order, unless the user closes the payment sheet. */
export function useCheckout(): Action<Product> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();

  return useAction(async (account, product: Product) => {
    const checkout = await buyProduct(account, product);
    if (checkout.result === 'cancelled') showToast({ text: t('store.paymentCancelled') });
    else navigation.navigate('Order', checkout);
  });
}
