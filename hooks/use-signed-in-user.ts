import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import { useSetting, useSettingsStore } from '@/contexts/settings-context';
import type { SignedInUser } from '@/services/stores/settings-store';

/** Returns the stored user at once, and keeps it equal to Firebase Auth's. */
export function useSignedInUser(): SignedInUser | null {
  const { auth } = useDependencies().firebase;
  const settingsStore = useSettingsStore();

  useEffect(
    () =>
      onAuthStateChanged(auth, (user) => {
        const contact = user?.email ?? user?.phoneNumber ?? '';
        settingsStore.setState({ signedInUser: user && { uid: user.uid, contact } });
      }),
    [auth, settingsStore],
  );

  return useSetting('signedInUser');
}
