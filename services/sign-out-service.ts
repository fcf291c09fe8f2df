import { hasReason } from '@/domain/app-error';

import type { Account } from './account';
import { countUnsyncedRows } from './sync/local-versions';
import { withTimeout } from './timeout';

/** A push waits behind any running sync, whose requests can each take 15 s to fail. */
const PUSH_TIMEOUT_MS = 5000;

/** Uploads what it can within `PUSH_TIMEOUT_MS`, and returns the number of rows still unsynced. */
export async function pushBeforeSignOut({ database, sync }: Account): Promise<number> {
  const hasPendingRows = (await countUnsyncedRows(database)).pendingCount > 0;
  try {
    if (hasPendingRows) await withTimeout(sync.pushChanges(), PUSH_TIMEOUT_MS);
  } catch (error) {
    if (!hasReason(error, 'timeout')) throw error;
  }
  const { pendingCount, rejectedCount } = await countUnsyncedRows(database);
  return pendingCount + rejectedCount;
}
