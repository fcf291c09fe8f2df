import {
  collection,
  documentId,
  type DocumentSnapshot,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import type { RecordVersion } from '@/domain/sync-conflict';
import { USER_COLLECTION_SCHEMAS, type UserCollection } from '@/domain/user-collections';

import { getLocalValue, type LocalValue, setLocalValue } from '../database/local-values';
import { DOWNLOAD_TIMEOUT_MS, requestServer } from '../firebase/requests';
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
    collection(firebase.firestoreLite, 'users', uid, name),
    orderBy('syncedAt'),
    orderBy(documentId()),
    ...(cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : []),
    limit(PAGE_SIZE),
  );
  const { docs } = await requestServer(storage, () => getDocs(pageQuery), DOWNLOAD_TIMEOUT_MS);
  const lastSnapshot = docs.at(-1);
  if (!lastSnapshot) return 0;

  const versions = docs.map((snapshot) => parseRemoteVersion(name, snapshot));
  await database.write('user', async (transaction) => {
    await mergeRemoteVersions(transaction, name, versions);
    await setLocalValue(transaction, cursorValue, createCursor(lastSnapshot));
  });
  return docs.length;
}

async function pullCollection(storage: UserStorage, name: UserCollection): Promise<void> {
  let documentCount = PAGE_SIZE;
  while (documentCount === PAGE_SIZE) documentCount = await pullPage(storage, name);
}

/** Downloads and merges every document of `names` that changed since the last pull. */
export async function pullCollections(
  storage: UserStorage,
  names: UserCollection[],
): Promise<void> {
  const pulls = names.map((name) => pullCollection(storage, name));
  // A pull that outlived another's failure could store an old page over the next sync's rows.
  await Promise.allSettled(pulls);
  await Promise.all(pulls);
}
