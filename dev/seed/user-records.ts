import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { UserCollection, UserRecord } from '@/domain/user-collections';

export type UserRecords = { [C in UserCollection]?: Record<string, UserRecord<C>> };

const BATCH_SIZE = 500;

/** Writes `records`, keyed by collection and document id, as a phone's sync would have. */
export async function writeUserRecords(
  firestore: Firestore,
  uid: string,
  records: UserRecords,
): Promise<void> {
  const syncFields = { updatedAt: 1, isDeleted: false, syncedAt: FieldValue.serverTimestamp() };
  const documents = Object.entries(records).flatMap(([collection, recordsById]) =>
    Object.entries(recordsById).map(([id, record]) => ({
      path: `users/${uid}/${collection}/${id}`,
      record,
    })),
  );
  for (let start = 0; start < documents.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { path, record } of documents.slice(start, start + BATCH_SIZE)) {
      batch.set(firestore.doc(path), { ...record, ...syncFields });
    }
    await batch.commit();
  }
}
