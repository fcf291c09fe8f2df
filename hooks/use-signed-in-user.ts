import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import { useSetting, useSettingsStore } from '@/contexts/settings-context';
import { resumeErasure } from '@/services/account-removal-service';
import type { SignedInUser } from '@/services/stores/settings-store';

import { useErrorToast } from './use-action';

/**
 * Returns the stored user at once, and keeps it equal to Firebase Auth's. On mounting, it also
 * erases what a deleted earlier user left on the phone.
 */
export function useSignedInUser(): SignedInUser | null {
  const dependencies = useDependencies();
  const { auth } = dependencies.firebase;
  const settingsStore = useSettingsStore();
  const user = useSetting('signedInUser');
  const showErrorToast = useErrorToast();
  const eraseDeletedUser = useEffectEvent(() =>
    resumeErasure(dependencies, user?.uid ?? null).catch(showErrorToast),
  );

  useEffect(() => void eraseDeletedUser(), []);
  useEffect(
    () =>
      onAuthStateChanged(auth, (authUser) => {
        const contact = authUser?.email ?? authUser?.phoneNumber ?? '';
        settingsStore.setState({ signedInUser: authUser && { uid: authUser.uid, contact } });
      }),
    [auth, settingsStore],
  );

  return user;
}
