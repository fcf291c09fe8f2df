import type { z } from 'zod';

import type { SqlReader, Transaction } from './database';

/** Names a JSON value that stays on this phone, such as a cursor or a cached server document. */
export interface LocalValue<T> {
  key: string;
  schema: z.ZodType<T>;
}

export async function getLocalValue<T>(
  reader: SqlReader,
  { key, schema }: LocalValue<T>,
): Promise<T | null> {
  const [row] = await reader.getAll<{ data: string }>(
    'SELECT data FROM localValues WHERE key = ?',
    [key],
  );
  return row ? schema.parse(JSON.parse(row.data)) : null;
}

export async function setLocalValue<T>(
  transaction: Transaction,
  { key }: LocalValue<T>,
  value: T,
): Promise<void> {
  await transaction.run('REPLACE INTO localValues (key, data) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

export async function deleteLocalValue<T>(
  transaction: Transaction,
  { key }: LocalValue<T>,
): Promise<void> {
  await transaction.run('DELETE FROM localValues WHERE key = ?', [key]);
}
