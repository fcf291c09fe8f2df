import { z } from 'zod';
import { createStore } from 'zustand';

import type { AppError } from '@/domain/app-error';
import { USER_COLLECTIONS } from '@/domain/user-collections';

import type { Clock } from '../clock';
import { updateContent } from '../content/content-service';
import { updateWordLists } from '../content/word-list-service';
import { type LocalValue, setLocalValue } from '../database/local-values';
import { reconnectAfterOutages } from '../firebase/connectivity';
import { toAppError } from '../firebase/requests';
import { TaskQueue } from '../task-queue';
import type { UserStorage } from '../user-storage';
import { pullCollections } from './pull';
import { pushPendingWrites } from './push';

/** Edits within this time share one batch. */
const PUSH_DELAY_MS = 10_000;
/** The delay doubles with each failure in a row. */
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

/** When the last full sync completed; absent until the first one on this phone. */
export const LAST_SYNCED_AT: LocalValue<number> = { key: 'lastSyncedAt', schema: z.number() };

export interface SyncActivity {
  hasStarted: boolean;
  isSyncing: boolean;
  /** The latest failure since a full sync last started. */
  error: AppError | null;
}

/** Decides when to pull and push. Runs never overlap, and report failure through `activity`. */
export class SyncEngine {
  readonly activity = createStore<SyncActivity>(() => ({
    hasStarted: false,
    isSyncing: false,
    error: null,
  }));
  private readonly queue = new TaskQueue();
  private pushTimer?: ReturnType<typeof setTimeout>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  /** A full sync that has not started yet, and so also serves later requests. */
  private queuedSync?: Promise<void>;
  private unsubscribeStatus?: () => void;
  private unsubscribeOutages?: () => void;
  private isStopped = false;

  constructor(
    private readonly storage: UserStorage,
    private readonly clock: Clock,
  ) {}

  /** Syncs now and on each reconnect or return to the foreground, and pushes on backgrounding. */
  start(): void {
    this.activity.setState({ hasStarted: true });
    this.unsubscribeOutages = reconnectAfterOutages(this.storage);
    this.unsubscribeStatus = this.storage.deviceStatus.subscribe((status, previous) => {
      const isBackgrounded = previous.isForeground && !status.isForeground;
      const isForegrounded = !previous.isForeground && status.isForeground;
      const isReconnected = !previous.isOnline && status.isOnline;
      if (isBackgrounded) void this.pushChanges();
      else if (isForegrounded || isReconnected) void this.syncAll();
    });
    void this.syncAll();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeStatus?.();
    this.unsubscribeOutages?.();
    clearTimeout(this.pushTimer);
    clearTimeout(this.retryTimer);
  }

  schedulePush(): void {
    if (this.isStopped) return;
    // A backgrounded app can be suspended before a timer fires.
    if (!this.storage.deviceStatus.getState().isForeground) void this.pushChanges();
    else this.pushTimer ??= setTimeout(() => void this.pushChanges(), PUSH_DELAY_MS);
  }

  pushChanges(): Promise<void> {
    clearTimeout(this.pushTimer);
    this.pushTimer = undefined;
    return this.runTask(() => pushPendingWrites(this.storage));
  }

  /** Pulls, pushes and updates the downloaded content. */
  syncAll(): Promise<void> {
    const { storage, clock } = this;
    this.queuedSync ??= this.runTask(async () => {
      this.queuedSync = undefined;
      clearTimeout(this.retryTimer);
      this.activity.setState({ error: null });
      await pullCollections(storage, USER_COLLECTIONS);
      await pushPendingWrites(storage);
      await updateContent(storage);
      await updateWordLists(storage);
      await storage.database.write('user', (transaction) =>
        setLocalValue(transaction, LAST_SYNCED_AT, clock.now()),
      );
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
    });
    return this.queuedSync;
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    return this.queue.run(async () => {
      if (this.isStopped) return;
      this.activity.setState({ isSyncing: true });
      try {
        await task();
        this.activity.setState({ isSyncing: false });
      } catch (error) {
        this.activity.setState({ isSyncing: false, error: toAppError(error) });
        this.scheduleRetry();
      }
    });
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.isStopped || !this.storage.deviceStatus.getState().isOnline) return;
    this.retryTimer = setTimeout(() => void this.syncAll(), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }
}
