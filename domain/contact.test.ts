import { normalizeContact, normalizeVerificationCode } from './contact';

it.each([
  '13800138000',
  '138 0013 8000',
  '138-0013-8000',
  '１３８００１３８０００',
  '+86 138 0013 8000',
  '＋８６ 13800138000',
  '008613800138000',
  '8613800138000',
  '\u202d138 0013 8000\u202c',
])('reads %j as a Chinese mobile number', (input) => {
  expect(normalizeContact(input)).toBe('+8613800138000');
});

it('keeps the calling code of a foreign number', () => {
  expect(normalizeContact('+44 7400 123456')).toBe('+447400123456');
});

it.each([' Mei@Example.COM ', 'ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'mei@example。com'])(
  'reads %j as an e-mail address',
  (input) => {
    expect(normalizeContact(input)).toBe('mei@example.com');
  },
);

it.each([
  '',
  '1380013800',
  '010-65529988',
  'call 13800138000',
  'mei@',
  'mei@example',
  'a@example.com, b@example.com',
])('rejects %j', (input) => {
  expect(normalizeContact(input)).toBeNull();
});

it.each([
  ['123 456', '123456'],
  ['123-456', '123456'],
  ['１２３４５６', '123456'],
  ['1234567', '123456'],
  ['12', '12'],
])('normalizes the code %j to %j', (input, expectedCode) => {
  expect(normalizeVerificationCode(input)).toBe(expectedCode);
});
