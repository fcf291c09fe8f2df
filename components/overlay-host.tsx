import type { ReactElement } from 'react';

import { useOverlays, useOverlayState } from '@/contexts/overlay-context';

import { Dialog } from './dialog';
import { Toast } from './toast';

/** Shows the current dialog and toast. A sheet is a separate native window, so it has its own. */
export function OverlayHost({ isInSheet = false }: { isInSheet?: boolean }): ReactElement | null {
  const { dialog, toast, sheetCount } = useOverlayState();
  const { hideToast } = useOverlays();
  if (sheetCount > 0 && !isInSheet) return null;

  return (
    <>
      {dialog && <Dialog {...dialog} />}
      {toast && <Toast key={toast.text} {...toast} onHide={hideToast} />}
    </>
  );
}
