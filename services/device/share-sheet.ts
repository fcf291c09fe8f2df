import { Share } from 'react-native';

export interface ShareSheet {
  /** Offers `text` to other apps. Dismissing the sheet is not an error. */
  shareText(title: string, text: string): Promise<void>;
}

export function createShareSheet(): ShareSheet {
  return {
    async shareText(title, text) {
      await Share.share({ title, message: text }, { dialogTitle: title, subject: title });
    },
  };
}
