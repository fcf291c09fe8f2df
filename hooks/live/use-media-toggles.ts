import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import type { LiveCall } from '@/services/tutoring/live-call';

import { type Action, useAction } from '../use-action';

interface MediaToggles {
  microphone: Action<boolean>;
  /** Explains a denied permission, and offers the system settings. */
  camera: Action<boolean>;
}

export function useMediaToggles(call: LiveCall, otherName: string): MediaToggles {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  return {
    microphone: useAction((_account, isOn: boolean) => call.setMicrophoneEnabled(isOn)),
    camera: useAction(async ({ permissions }, isOn: boolean) => {
      if (await call.setCameraEnabled(isOn)) return;
      const isConfirmed = await showDialog({
        title: t('live.cameraDeniedTitle'),
        message: t('live.cameraDeniedHint', { name: otherName }),
        confirmLabel: t('common.openSettings'),
      });
      if (isConfirmed) await permissions.openSystemSettings();
    }),
  };
}
