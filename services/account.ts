import { Database } from './database/database';
import { RecordEditor } from './database/records';
import type { AppDependencies } from './dependencies';
import { SyncEngine } from './sync/sync-engine';
import type { UserStorage } from './user-storage';

/** What a service needs to act for the signed-in user. */
export interface Account extends UserStorage, AppDependencies {
  sync: SyncEngine;
  /** Runs `task` in one transaction, and schedules its edits for upload. */
  editRecords(task: (editor: RecordEditor) => Promise<unknown>): Promise<void>;
  close(): Promise<void>;
}

export function getDatabaseFileName(uid: string): string {
  return `user-${uid}.db`;
}

/** Opens the user's database. Nothing uses the network until `sync.start()`. */
export async function openAccount(dependencies: AppDependencies, uid: string): Promise<Account> {
  const { clock, databaseFiles } = dependencies;
  const database = await Database.open(await databaseFiles.open(getDatabaseFileName(uid)));
  const storage = { ...dependencies, uid, database };
  const sync = new SyncEngine(storage, clock);

  return {
    ...storage,
    sync,
    async editRecords(task) {
      await database.write('user', (transaction) =>
        task(new RecordEditor(transaction, clock.now())),
      );
      sync.schedulePush();
    },
    close() {
      sync.stop();
      return database.close();
    },
  };
}
