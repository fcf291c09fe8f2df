import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import { en } from './en';
import { zhHans } from './zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zhHans };
  }
}

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = { 'zh-Hans': '简体中文', en: 'English' };

/**
 * A key with a `count` holds the plural, and English adds `<key>_one` for the singular.
 * `{{count, grouped}}` adds thousands separators.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { 'zh-Hans': { translation: zhHans }, en: { translation: en } },
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('grouped', (value: number) => value.toLocaleString('en-US'));
  return instance;
}
