import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';
import { watchProfileAndWallet } from '@/services/profile-service';

/** Starting Firestore occupies the JavaScript thread, so the first screen and tap come before it. */
const LAUNCH_DELAY_MS = 2500;

export function useHasSyncStarted(): boolean {
  return useStore(useAccount().sync.activity, (activity) => activity.hasStarted);
}

/**
 * Keeps the user's database in sync with the server, starting at once if `isServerNeeded`.
 * Signs out when the account is deleted, on this phone or another.
 */
export function useServerSync(isServerNeeded: boolean): void {
  const account = useAccount();
  const hasStarted = useHasSyncStarted();

  useEffect(() => {
    if (hasStarted) return;
    const timer = setTimeout(() => account.sync.start(), isServerNeeded ? 0 : LAUNCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [account, hasStarted, isServerNeeded]);

  useEffect(() => {
    if (hasStarted) return watchProfileAndWallet(account, () => void account.signOut('deleted'));
  }, [account, hasStarted]);
}
