import {
  USER_COLLECTION_SCHEMAS,
  type UserCollection,
  type UserRecord,
} from '@/domain/user-collections';

import type { SqlReader, Transaction } from './database';

export async function getRecord<C extends UserCollection>(
  reader: SqlReader,
  collection: C,
  id: string,
): Promise<UserRecord<C> | null> {
  const [row] = await reader.getAll<{ data: string }>(
    `SELECT data FROM ${collection} WHERE id = ? AND isDeleted = 0`,
    [id],
  );
  return row ? JSON.parse(row.data) : null;
}

/** Edits synced records within one transaction, marking each for the next push. */
export class RecordEditor {
  constructor(
    readonly transaction: Transaction,
    private readonly now: number,
  ) {}

  get<C extends UserCollection>(collection: C, id: string): Promise<UserRecord<C> | null> {
    return getRecord(this.transaction, collection, id);
  }

  put<C extends UserCollection>(collection: C, id: string, record: UserRecord<C>): Promise<void> {
    return this.putMany(collection, [[id, record]]);
  }

  async putMany<C extends UserCollection>(
    collection: C,
    entries: [id: string, record: UserRecord<C>][],
  ): Promise<void> {
    const schema = USER_COLLECTION_SCHEMAS[collection];
    const validEntries = entries.map(([id, record]) => [id, schema.parse(record)]);
    // SQLite needs the WHERE clause to tell the upsert from a join constraint.
    await this.transaction.run(
      `INSERT INTO ${collection} (id, data, updatedAt, isDeleted, syncState)
       SELECT value ->> 0, value -> 1, $now, 0, 'dirty' FROM json_each($entries) WHERE true
       ON CONFLICT (id) DO UPDATE SET
         data = excluded.data, updatedAt = max($now, updatedAt + 1), isDeleted = 0, syncState = 'dirty'`,
      { $entries: JSON.stringify(validEntries), $now: this.now },
    );
  }

  /** Flags the rows instead of deleting them, so that the removal syncs. */
  async remove(collection: UserCollection, ids: string[]): Promise<void> {
    await this.transaction.run(
      `UPDATE ${collection} SET updatedAt = max($now, updatedAt + 1), isDeleted = 1, syncState = 'dirty'
       WHERE id IN (SELECT value FROM json_each($ids)) AND isDeleted = 0`,
      { $ids: JSON.stringify(ids), $now: this.now },
    );
  }
}
