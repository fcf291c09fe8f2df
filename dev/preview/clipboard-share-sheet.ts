import type { ShareSheet } from '@/services/device/share-sheet';

/** Desktop browsers have no share sheet, so the preview copies the text to the clipboard. */
export function createClipboardShareSheet(): ShareSheet {
  return { shareText: (_title, text) => navigator.clipboard.writeText(text) };
}
