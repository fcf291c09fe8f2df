import { useEffect, useEffectEvent, useRef } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import type { PermissionKind } from '@/services/device/permissions';

import { type Action, useAction } from './use-action';

export interface PermissionRecovery {
  openSettings: Action;
  /** Its `data` is false after a request that was denied again. */
  retry: Action<void, boolean>;
}

/** Requests a denied permission again on each return to the foreground. */
export function usePermissionRecovery(
  kind: PermissionKind,
  onGranted: () => void,
): PermissionRecovery {
  const { deviceStatus } = useDependencies();
  const isRequestingRef = useRef(false);
  const openSettings = useAction(({ permissions }) => permissions.openSystemSettings());
  const retry = useAction(async ({ permissions }) => {
    isRequestingRef.current = true;
    const isGranted = await permissions.request(kind).finally(() => {
      isRequestingRef.current = false;
    });
    if (isGranted) onGranted();
    return isGranted;
  });
  const requestAgain = useEffectEvent(() => retry.mutate());

  useEffect(() => {
    let hasUserLeft = false;
    return deviceStatus.subscribe(({ isForeground }, previous) => {
      if (isForeground === previous.isForeground) return;
      // A request itself backgrounds the app briefly, so retrying after one would never end.
      if (!isForeground) hasUserLeft = !isRequestingRef.current;
      else if (hasUserLeft) requestAgain();
    });
  }, [deviceStatus]);

  return { openSettings, retry };
}
