import { AppError } from '@/domain/app-error';

import { en } from './en';
import { getErrorMessage } from './error-message';
import { createI18n } from './i18n';
import { zhHans } from './zh-Hans';

function listPlaceholders(node: object, prefix = ''): string[] {
  return Object.entries(node)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [...value.matchAll(/{{(\w+)/g)].map((match) => `${prefix}${key}: ${match[1]}`)
        : listPlaceholders(value, `${prefix}${key}.`),
    );
}

it('uses the same placeholders in both languages', () => {
  expect(new Set(listPlaceholders(en))).toEqual(new Set(listPlaceholders(zhHans)));
});

it.each([
  ['en', '1 word'],
  ['zh-Hans', '1 词'],
] as const)(
  'writes a count of one in %s without Intl.PluralRules, which Hermes lacks',
  (language, expectedText) => {
    const pluralRules = jest.replaceProperty(
      globalThis,
      'Intl',
      Object.create(Intl, { PluralRules: {} }),
    );
    const text = createI18n(language).t('words.wordCount', { count: 1 });
    pluralRules.restore();

    expect(text).toBe(expectedText);
  },
);

it('rounds the wait of a locked contact up to minutes', () => {
  const error = new AppError('contact-locked', { retryAfterSec: 61 });

  expect(getErrorMessage(createI18n('en').t, error)).toBe(
    'Too many wrong codes. Try again in 2 min.',
  );
});

it('hides the technical message of an unexpected error', () => {
  expect(getErrorMessage(createI18n('en').t, new Error('SQLITE_FULL'))).toBe(
    "That didn't work. Please try again.",
  );
});
