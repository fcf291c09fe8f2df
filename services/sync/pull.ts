import {
  collection,
  documentId,
  type DocumentSnapshot,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import { z } from 'zod';

import type { RecordVersion } from '@/domain/sync-conflict';
import { USER_COLLECTION_SCHEMAS, type UserCollection } from '@/domain/user-collections';

import { getLocalValue, type LocalValue, setLocalValue } from '../database/local-values';
import { requestServer } from '../firebase/requests';
import type { UserStorage } from '../user-storage';
import { mergeRemoteVersions } from './local-versions';

const PAGE_SIZE = 500;

/** A batch shares one `syncedAt`, so the cursor needs the document id as well. */
const cursorSchema = z.object({ seconds: z.number(), nanoseconds: z.number(), id: z.string() });
type Cursor = z.infer<typeof cursorSchema>;

const versionFieldsSchema = z.object({ updatedAt: z.number(), isDeleted: z.boolean() });

export function parseRemoteVersion(
  name: UserCollection,
  snapshot: DocumentSnapshot,
): RecordVersion {
  const fields = snapshot.data();
  return {
    id: snapshot.id,
    data: USER_COLLECTION_SCHEMAS[name].parse(fields),
    ...versionFieldsSchema.parse(fields),
  };
}

function createCursor(snapshot: DocumentSnapshot): Cursor {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('syncedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

/** Returns the number of documents in the page. */
async function pullPage(storage: UserStorage, name: UserCollection): Promise<number> {
  const { database, firebase, uid } = storage;
  const cursorValue: LocalValue<Cursor> = { key: `syncCursor/${name}`, schema: cursorSchema };
  const cursor = await getLocalValue(database, cursorValue);
  const pageQuery = query(
    collection(firebase.firestore, 'users', uid, name),
    orderBy('syncedAt'),
    orderBy(documentId()),
    ...(cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : []),
    limit(PAGE_SIZE),
  );
  const { docs } = await requestServer(storage, () => getDocsFromServer(pageQuery));

  // The SDK overlays a timed-out write that it still holds; such a document has no `syncedAt`.
  const snapshots = docs.filter(({ metadata }) => !metadata.hasPendingWrites);
  const lastSnapshot = snapshots.at(-1);
  if (!lastSnapshot) return 0;

  const versions = snapshots.map((snapshot) => parseRemoteVersion(name, snapshot));
  await database.write('user', async (transaction) => {
    await mergeRemoteVersions(transaction, name, versions);
    await setLocalValue(transaction, cursorValue, createCursor(lastSnapshot));
  });
  return docs.length;
}

/** Downloads and merges every document of `names` that changed since the last pull. */
export async function pullCollections(
  storage: UserStorage,
  names: UserCollection[],
): Promise<void> {
  await Promise.all(
    names.map(async (name) => {
      let documentCount = PAGE_SIZE;
      while (documentCount === PAGE_SIZE) documentCount = await pullPage(storage, name);
    }),
  );
}
