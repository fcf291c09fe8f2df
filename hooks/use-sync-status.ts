import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';
import { getLocalValue } from '@/services/database/local-values';
import {
  countUnsyncedRows,
  requeueRejectedRows,
  type UnsyncedCounts,
} from '@/services/sync/local-versions';
import { LAST_SYNCED_AT, type SyncActivity } from '@/services/sync/sync-engine';

import { useAction } from './use-action';
import { useLocalQuery } from './use-local-query';

export interface SyncStatus extends SyncActivity, UnsyncedCounts {
  lastSyncedAt: number | null;
  /** Also retries the rows that the server rejected. */
  syncNow(): void;
}

export function useSyncStatus(): SyncStatus {
  const activity = useStore(useAccount().sync.activity);
  const { data } = useLocalQuery(['syncStatus'], async ({ database }) => ({
    ...(await countUnsyncedRows(database)),
    lastSyncedAt: await getLocalValue(database, LAST_SYNCED_AT),
  }));
  const manualSync = useAction(async ({ database, sync }) => {
    await database.write('user', requeueRejectedRows);
    await sync.syncAll();
  });
  return {
    pendingCount: 0,
    rejectedCount: 0,
    lastSyncedAt: null,
    ...data,
    ...activity,
    syncNow: () => manualSync.mutate(),
  };
}

/** Returns the `onRefresh` of a screen that shows synced data. */
export function useRefreshBySync(): () => Promise<void> {
  const { sync } = useAccount();
  return () => sync.syncAll();
}
