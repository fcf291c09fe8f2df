import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

/** The variables that Secret Manager holds. The others come from `functions/.env.<project id>`. */
export const SECRET_NAMES = [
  'SIGN_IN_SECRET',
  'SMTP_URL',
  'SMS_GATEWAY_TOKEN',
  'APP_STORE_PRIVATE_KEY',
];

const textSchema = z.string().trim();

const baseSchema = z.object({
  SIGN_IN_SECRET: textSchema.min(MIN_SECRET_LENGTH),
  SIGN_IN_MAX_CODES_PER_ADDRESS_PER_HOUR: z.coerce.number().int().min(1).default(60),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_FROM: textSchema,
  SMS_GATEWAY_URL: z.url({ protocol: /^https$/ }),
  SMS_GATEWAY_TOKEN: textSchema,
  GOOGLE_PLAY_PACKAGE_NAME: textSchema.optional(),
  STORE_SANDBOX_USER_IDS: textSchema.default('').transform((ids) => ids.match(/[^,\s]+/g) ?? []),
});

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: textSchema,
  APP_STORE_ISSUER_ID: textSchema,
  APP_STORE_KEY_ID: textSchema,
  APP_STORE_PRIVATE_KEY: textSchema.startsWith('-----BEGIN PRIVATE KEY-----'),
});

export type Configuration = z.infer<typeof baseSchema> & {
  /** Null when `APP_STORE_BUNDLE_ID` is not set. */
  appStore: z.infer<typeof appStoreSchema> | null;
};

/** Throws an error that names every missing or invalid variable, and none of their values. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const base = baseSchema.safeParse(variables);
  const appStore = variables.APP_STORE_BUNDLE_ID ? appStoreSchema.safeParse(variables) : null;
  if (base.success && !appStore?.error) return { ...base.data, appStore: appStore?.data ?? null };

  const issues = [...(base.error?.issues ?? []), ...(appStore?.error?.issues ?? [])];
  const problems = issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid (${message})` : `${name} is missing`;
  });
  throw new Error(`Invalid functions configuration: ${problems.join('; ')}`);
}
