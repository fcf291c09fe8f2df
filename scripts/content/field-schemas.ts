import { z } from 'zod';

// Every scalar of a CSV or YAML file arrives as a string, so an option such as `1.50` and a
// headword such as `true` stay as typed. These schemas convert the fields of other types.

const NULL_LITERALS = ['', 'null', '~'];
const MAX_URL_LENGTH = 1000;
/** Soft hyphens, zero-width spaces and direction marks, which copied text carries. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.normalize('NFC').replace(INVISIBLE_CHARACTERS, ''))
    .trim()
    .min(1, { error: 'is required', abort: true })
    .max(maxLength, `must have at most ${maxLength} characters`)
    .regex(/^[^\ufffd]*$/, 'contains U+FFFD, which an earlier encoding error left; retype it')
    .regex(/^[\P{Cc}\t\n]*$/u, 'contains a control character; retype it');
}

export const labelSchema = createTextSchema(200);
export const paragraphSchema = createTextSchema(2000);
export const longTextSchema = createTextSchema(20_000);

export function createNumberSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .refine((text) => text.trim() !== '' && Number(text) >= min && Number(text) <= max, {
      error: ({ input }) => `must be a number from ${min} to ${max}, received "${input}"`,
    })
    .transform(Number);
}

export function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return createNumberSchema(min, max).refine(Number.isInteger, {
    error: ({ input }) => `must be an integer, received ${input}`,
  });
}

/** Makes a field optional: when it is absent, empty or `null`, its value is `fallback`. */
export function withFallback<T, const F>(schema: z.ZodType<T>, fallback: F): z.ZodType<T | F> {
  return z
    .preprocess(
      (value) => (typeof value === 'string' && NULL_LITERALS.includes(value) ? null : value),
      schema.nullable(),
    )
    .optional()
    .transform((value) => value ?? fallback);
}

export function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

/** A list of strings, which may also be written as text with one element on each line. */
export const textListSchema = z.preprocess(
  (value) => (typeof value === 'string' ? splitLines(value) : value),
  z.array(paragraphSchema),
);

export const flagSchema = withFallback(z.stringbool(), false);

export const httpsUrlSchema = z
  .url({
    protocol: /^https$/,
    error: ({ input }) => `must be an https URL, received ${JSON.stringify(input)}`,
  })
  .max(MAX_URL_LENGTH);

/** Straightens apostrophes and collapses whitespace, since a word's id derives from this text. */
export const headwordSchema = createTextSchema(100)
  .overwrite((text) => text.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' '))
  .regex(/^[\p{Script=Latin}\d .,'&/()!?:+–-]*$/u, {
    error: ({ input }) =>
      `must have only Latin letters, digits and punctuation, received ${JSON.stringify(input)}`,
  });

const TYPE_NAMES: Record<string, string> = {
  string: 'text (quote a value that contains ": " or starts with "[" or "{")',
  array: 'a list',
  object: 'a mapping of fields',
};

/** Words zod's generic issues in terms of the source file. Pass it as `error` to `safeParse`. */
export function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'is required';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}, received ${JSON.stringify(issue.input)}`;
    case 'too_small':
      return `must have a length of at least ${issue.minimum}`;
    case 'too_big':
      return `must have a length of at most ${issue.maximum}`;
    default:
      return undefined;
  }
}
