import { signOut } from 'firebase/auth';

import { Database } from './database/database';
import { RecordEditor } from './database/records';
import type { AppDependencies } from './dependencies';
import { SyncEngine } from './sync/sync-engine';
import type { UserStorage } from './user-storage';

export type SignOutReason = 'requested' | 'deleted';

/** What a service needs to act for the signed-in user. */
export interface Account extends UserStorage, AppDependencies {
  sync: SyncEngine;
  /** Runs `task` in one transaction, and schedules its edits for upload. */
  editRecords(task: (editor: RecordEditor) => Promise<unknown>): Promise<void>;
  signOut(reason: SignOutReason): Promise<void>;
  /** Null until `signOut` is called, also when Firebase Auth has ended the sign-in itself. */
  getSignOutReason(): SignOutReason | null;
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
  let signOutReason: SignOutReason | null = null;

  return {
    ...storage,
    sync,
    async editRecords(task) {
      await database.write('user', (transaction) =>
        task(new RecordEditor(transaction, clock.now())),
      );
      sync.schedulePush();
    },
    signOut(reason) {
      signOutReason = reason;
      return signOut(dependencies.firebase.auth);
    },
    getSignOutReason: () => signOutReason,
    close() {
      sync.stop();
      return database.close();
    },
  };
}
