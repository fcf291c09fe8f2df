import { z } from 'zod';

/** Returns a schema for a string that `decode` turns into JSON data. A throw fails the parse. */
export function createEncodedJsonSchema<Schema extends z.ZodType>(
  decode: (text: string) => unknown,
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((text, context) => {
    try {
      return decode(z.string().parse(text));
    } catch (error) {
      context.addIssue(`Cannot decode the value: ${error}`);
      return z.NEVER;
    }
  }, schema);
}
