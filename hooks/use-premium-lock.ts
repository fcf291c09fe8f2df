import { useWallet } from '@/contexts/account-context';
import { isLocked } from '@/domain/wallet';

import { useNow } from './use-now';

/** Returns a function that tells whether a book or exercise needs a membership that the user lacks. */
export function usePremiumLock(): (item: { premium: boolean }) => boolean {
  const wallet = useWallet();
  const now = useNow();
  return (item) => isLocked(item, wallet, now);
}
