import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from './required-context';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface OpenDialog extends DialogOptions {
  onAnswer(isConfirmed: boolean): void;
}

export interface ToastMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface OverlayState {
  dialog: OpenDialog | null;
  toast: ToastMessage | null;
  /** Tells a toast from an earlier one with the same text. */
  toastId: number;
  sheetCount: number;
}

export interface Overlays {
  store: StoreApi<OverlayState>;
  /** Resolves to true when the user confirms. */
  showDialog(options: DialogOptions): Promise<boolean>;
  showToast(toast: ToastMessage): void;
  hideToast(): void;
  /** Counts a sheet as open until the returned function is called. */
  registerSheet(): () => void;
}

export function createOverlays(): Overlays {
  const store = createStore<OverlayState>(() => ({
    dialog: null,
    toast: null,
    toastId: 0,
    sheetCount: 0,
  }));
  return {
    store,
    showDialog: (options) =>
      new Promise((resolve) => {
        store.getState().dialog?.onAnswer(false);
        const onAnswer = (isConfirmed: boolean): void => {
          store.setState({ dialog: null });
          resolve(isConfirmed);
        };
        store.setState({ dialog: { ...options, onAnswer } });
      }),
    showToast: (toast) => store.setState(({ toastId }) => ({ toast, toastId: toastId + 1 })),
    hideToast: () => store.setState({ toast: null }),
    registerSheet() {
      store.setState(({ sheetCount }) => ({ sheetCount: sheetCount + 1 }));
      return () => store.setState(({ sheetCount }) => ({ sheetCount: sheetCount - 1 }));
    },
  };
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

export function useOverlayState(): OverlayState {
  return useStore(useOverlays().store);
}
