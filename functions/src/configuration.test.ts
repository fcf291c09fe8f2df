import { parseConfiguration } from './configuration';

const ENVIRONMENT = {
  SIGN_IN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  SMTP_FROM: 'Oriole <no-reply@example.com>',
  SMS_GATEWAY_URL: 'https://sms.example.com/send',
  SMS_GATEWAY_TOKEN: 'token\n',
};

it('applies the defaults and trims the values', () => {
  expect(parseConfiguration(ENVIRONMENT)).toMatchObject({
    SMS_GATEWAY_TOKEN: 'token',
    SIGN_IN_MAX_CODES_PER_ADDRESS_PER_HOUR: 60,
    TRUSTED_PROXY_COUNT: 0,
    STORE_SANDBOX_USER_IDS: [],
    appStore: null,
  });
});

it('splits STORE_SANDBOX_USER_IDS at commas', () => {
  const config = parseConfiguration({ ...ENVIRONMENT, STORE_SANDBOX_USER_IDS: 'a, b,' });

  expect(config.STORE_SANDBOX_USER_IDS).toEqual(['a', 'b']);
});

it('names every missing or blank variable', () => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, SMTP_URL: undefined, SMTP_FROM: ' ' })).toThrow(
    'Invalid functions configuration: SMTP_URL is missing; SMTP_FROM is missing',
  );
});

it('requires the other App Store variables once APP_STORE_BUNDLE_ID is set', () => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, APP_STORE_BUNDLE_ID: 'com.example' })).toThrow(
    'APP_STORE_ISSUER_ID is missing; APP_STORE_KEY_ID is missing; APP_STORE_PRIVATE_KEY is missing',
  );
});

it.each([
  ['SIGN_IN_SECRET', 'short'],
  ['SMS_GATEWAY_URL', 'http://sms.example.com'],
  ['TRUSTED_PROXY_COUNT', 'one'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid`);
});
