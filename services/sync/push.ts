import { minutesToMilliseconds } from 'date-fns';
import {
  doc,
  type DocumentReference,
  getDoc,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore/lite';

import { hasReason } from '@/domain/app-error';

import { fetchServerTime } from '../auth-service';
import { requestServer } from '../firebase/requests';
import type { UserStorage } from '../user-storage';
import {
  listPendingWrites,
  markDraftsSent,
  markWriteRejected,
  markWritesSynced,
  mergeRemoteVersions,
  type PendingWrite,
  restampFutureRows,
} from './local-versions';
import { parseRemoteVersion, pullCollections } from './pull';

const BATCH_SIZE = 400;
/** How far ahead of the server `firestore.rules` lets `updatedAt` be. */
const MAX_CLOCK_SKEW_MS = minutesToMilliseconds(5);

function getReference({ firebase, uid }: UserStorage, write: PendingWrite): DocumentReference {
  return doc(firebase.firestoreLite, 'users', uid, write.collection, write.id);
}

function isDraft(write: PendingWrite): boolean {
  return write.collection === 'writingDrafts';
}

/** Returns false when the rules deny the batch. */
async function commitBatch(storage: UserStorage, writes: PendingWrite[]): Promise<boolean> {
  const batch = writeBatch(storage.firebase.firestoreLite);
  for (const write of writes) {
    const { data, updatedAt, isDeleted } = write;
    const fields = { ...data, updatedAt, isDeleted, syncedAt: serverTimestamp() };
    batch.set(getReference(storage, write), fields);
  }
  const drafts = writes.filter(isDraft);
  if (drafts.length > 0) {
    await storage.database.write('user', (transaction) => markDraftsSent(transaction, drafts));
  }
  try {
    await requestServer(storage, () => batch.commit());
  } catch (error) {
    if (hasReason(error, 'forbidden')) return false;
    throw error;
  }
  await storage.database.write('user', (transaction) => markWritesSynced(transaction, writes));
  return true;
}

/** Gives way to the server's version if that wins; otherwise sets `write` aside as rejected. */
async function resolveDeniedWrite(storage: UserStorage, write: PendingWrite): Promise<void> {
  const snapshot = await requestServer(storage, () => getDoc(getReference(storage, write)));
  const versions = snapshot.exists() ? [parseRemoteVersion(write.collection, snapshot)] : [];
  await storage.database.write('user', async (transaction) => {
    await mergeRemoteVersions(transaction, write.collection, versions);
    await markWriteRejected(transaction, write);
  });
}

/** One stale, future-dated or invalid row denies its whole batch; this isolates each cause. */
async function retryDeniedBatch(storage: UserStorage, deniedWrites: PendingWrite[]): Promise<void> {
  const serverNow = await fetchServerTime(storage);
  await storage.database.write('user', (transaction) =>
    restampFutureRows(transaction, serverNow, serverNow + MAX_CLOCK_SKEW_MS),
  );
  await pullCollections(storage, [...new Set(deniedWrites.map((write) => write.collection))]);

  const writes = await listPendingWrites(storage.database, BATCH_SIZE);
  if (await commitBatch(storage, writes)) return;
  for (const write of writes) {
    if (!(await commitBatch(storage, [write]))) await resolveDeniedWrite(storage, write);
  }
}

/** Uploads dirty rows until none is left. */
export async function pushPendingWrites(storage: UserStorage): Promise<void> {
  let writes = await listPendingWrites(storage.database, BATCH_SIZE);
  while (writes.length > 0) {
    // The rules accept a later draft over another phone's text, so only a pull finds the conflict.
    if (writes.some(isDraft)) {
      await pullCollections(storage, ['writingDrafts']);
      writes = await listPendingWrites(storage.database, BATCH_SIZE);
    }
    if (!(await commitBatch(storage, writes))) await retryDeniedBatch(storage, writes);
    // A short batch emptied the queue; edits made since then have scheduled their own push.
    if (writes.length < BATCH_SIZE) return;
    writes = await listPendingWrites(storage.database, BATCH_SIZE);
  }
}
