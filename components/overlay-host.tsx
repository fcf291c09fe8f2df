import type { ReactElement } from 'react';

import { useOverlays, useOverlayState } from '@/contexts/overlay-context';

import { Dialog } from './dialog';
import { ModalWindow } from './modal-window';
import { Toast } from './toast';

/**
 * Shows the current dialog and toast. An open sheet draws them in its own window, because iOS
 * cannot dismiss two stacked windows at once.
 */
export function OverlayHost({ isInSheet = false }: { isInSheet?: boolean }): ReactElement | null {
  const { dialog, toast, toastId, sheetCount } = useOverlayState();
  const { hideToast } = useOverlays();
  if (sheetCount > 0 && !isInSheet) return null;

  return (
    <>
      {dialog && isInSheet && <Dialog {...dialog} />}
      {dialog && !isInSheet && (
        <ModalWindow onRequestClose={() => dialog.onAnswer(false)}>
          <Dialog {...dialog} />
        </ModalWindow>
      )}
      {toast && <Toast key={toastId} {...toast} onHide={hideToast} />}
    </>
  );
}
