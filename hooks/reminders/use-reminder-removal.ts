import { useEffect } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';

import { useErrorToast } from '../use-action';

/** Removes every reminder while nobody is signed in, whatever ended the sign-in. */
export function useReminderRemoval(isSignedOut: boolean): void {
  const { notifications } = useDependencies();
  const showErrorToast = useErrorToast();
  useEffect(() => {
    if (isSignedOut) notifications.removeAll().catch(showErrorToast);
  }, [isSignedOut, notifications, showErrorToast]);
}
