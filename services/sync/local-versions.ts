import { z } from 'zod';

import { type RecordVersion, resolveConflict, type UnsyncedVersion } from '@/domain/sync-conflict';
import { USER_COLLECTIONS, type UserCollection } from '@/domain/user-collections';

import type { SqlReader, Transaction } from '../database/database';
import { getLocalValue, type LocalValue, setLocalValue } from '../database/local-values';

export interface PendingWrite extends UnsyncedVersion {
  collection: UserCollection;
}

export interface UnsyncedCounts {
  pendingCount: number;
  /** Rows that the server refused one by one. They stay on the phone. */
  rejectedCount: number;
}

type UnsyncedRow = Omit<PendingWrite, 'data' | 'isDeleted'> & { data: string; isDeleted: number };

function selectUnsyncedRows(collections: UserCollection[]): string {
  const selects = collections.map(
    (collection) =>
      `SELECT '${collection}' AS collection, id, data, updatedAt, isDeleted, serverUpdatedAt, syncState
       FROM ${collection} WHERE syncState != 'synced'`,
  );
  return `(${selects.join(' UNION ALL ')})`;
}

function toPendingWrite(row: UnsyncedRow): PendingWrite {
  return { ...row, data: JSON.parse(row.data), isDeleted: row.isDeleted === 1 };
}

export async function listPendingWrites(reader: SqlReader, limit: number): Promise<PendingWrite[]> {
  const rows = await reader.getAll<UnsyncedRow>(
    `SELECT * FROM ${selectUnsyncedRows(USER_COLLECTIONS)} WHERE syncState = 'dirty' LIMIT ?`,
    [limit],
  );
  return rows.map(toPendingWrite);
}

export async function countUnsyncedRows(reader: SqlReader): Promise<UnsyncedCounts> {
  const [counts] = await reader.getAll<UnsyncedCounts>(
    `SELECT count(*) FILTER (WHERE syncState = 'dirty') AS pendingCount,
            count(*) FILTER (WHERE syncState = 'rejected') AS rejectedCount
     FROM ${selectUnsyncedRows(USER_COLLECTIONS)}`,
  );
  return counts ?? { pendingCount: 0, rejectedCount: 0 };
}

/** The `updatedAt` of the draft's version that this phone sent last, acknowledged or not. */
function getSentDraftValue(id: string): LocalValue<number> {
  return { key: `sentDraft/${id}`, schema: z.number() };
}

export async function markDraftsSent(
  transaction: Transaction,
  drafts: PendingWrite[],
): Promise<void> {
  for (const { id, updatedAt } of drafts) {
    await setLocalValue(transaction, getSentDraftValue(id), updatedAt);
  }
}

/** Acknowledges this phone's own drafts whose reply was lost, so that they are no conflict. */
async function acknowledgeSentDrafts(
  transaction: Transaction,
  remoteDrafts: RecordVersion[],
): Promise<void> {
  for (const { id, updatedAt } of remoteDrafts) {
    if ((await getLocalValue(transaction, getSentDraftValue(id))) !== updatedAt) continue;
    await transaction.run('UPDATE writingDrafts SET serverUpdatedAt = ? WHERE id = ?', [
      updatedAt,
      id,
    ]);
  }
}

/** Stores `remoteVersions`, resolving each against an unsynced local edit where there is one. */
export async function mergeRemoteVersions(
  transaction: Transaction,
  collection: UserCollection,
  remoteVersions: RecordVersion[],
): Promise<void> {
  if (collection === 'writingDrafts') await acknowledgeSentDrafts(transaction, remoteVersions);
  const unsyncedRows = await transaction.getAll<UnsyncedRow>(
    `SELECT * FROM ${selectUnsyncedRows([collection])} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(remoteVersions.map(({ id }) => id))],
  );
  const localVersions = new Map(unsyncedRows.map((row) => [row.id, toPendingWrite(row)]));

  const mergedRows = remoteVersions.map((remote) => {
    const local = localVersions.get(remote.id);
    const version = local ? resolveConflict(collection, local, remote) : remote;
    const syncState = version === remote ? 'synced' : 'dirty';
    return { ...version, syncState, serverUpdatedAt: remote.updatedAt };
  });
  await transaction.run(
    `REPLACE INTO ${collection} (id, data, updatedAt, isDeleted, syncState, serverUpdatedAt)
     SELECT value ->> 'id', value -> 'data', value ->> 'updatedAt', value ->> 'isDeleted',
            value ->> 'syncState', value ->> 'serverUpdatedAt'
     FROM json_each(?)`,
    [JSON.stringify(mergedRows)],
  );
}

/** Records that the server accepted `writes`. A row that was edited meanwhile stays dirty. */
export async function markWritesSynced(
  transaction: Transaction,
  writes: PendingWrite[],
): Promise<void> {
  for (const collection of new Set(writes.map((write) => write.collection))) {
    const versions = writes
      .filter((write) => write.collection === collection)
      .map(({ id, updatedAt }) => [id, updatedAt]);
    await transaction.run(
      `UPDATE ${collection}
       SET serverUpdatedAt = pushed.value ->> 1,
           syncState = iif(updatedAt = pushed.value ->> 1, 'synced', syncState)
       FROM json_each(?) AS pushed WHERE ${collection}.id = pushed.value ->> 0`,
      [JSON.stringify(versions)],
    );
  }
}

export async function markWriteRejected(
  transaction: Transaction,
  write: PendingWrite,
): Promise<void> {
  await transaction.run(
    `UPDATE ${write.collection} SET syncState = 'rejected'
     WHERE id = ? AND updatedAt = ? AND syncState = 'dirty'`,
    [write.id, write.updatedAt],
  );
}

export async function requeueRejectedRows(transaction: Transaction): Promise<void> {
  for (const collection of USER_COLLECTIONS) {
    await transaction.run(
      `UPDATE ${collection} SET syncState = 'dirty' WHERE syncState = 'rejected'`,
    );
  }
}

/** Moves each unsynced `updatedAt` that is later than `latestAllowedAt` back to `serverNow`. */
export async function restampFutureRows(
  transaction: Transaction,
  serverNow: number,
  latestAllowedAt: number,
): Promise<void> {
  for (const collection of USER_COLLECTIONS) {
    await transaction.run(
      `UPDATE ${collection} SET updatedAt = max(?, coalesce(serverUpdatedAt, 0) + 1)
       WHERE syncState != 'synced' AND updatedAt > ?`,
      [serverNow, latestAllowedAt],
    );
  }
}
