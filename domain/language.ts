import { z } from 'zod';

export const languageSchema = z.enum(['zh-Hans', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** Maps an ISO 639 `languageCode` to a UI language: any Chinese to `zh-Hans`, all else to `en`. */
export function matchLanguage(languageCode: string | null): Language {
  return languageCode === 'zh' ? 'zh-Hans' : 'en';
}
