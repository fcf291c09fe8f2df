import {
  getDocsFromServer,
  limit,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
} from 'firebase/firestore';
import type { z } from 'zod';

import { parseSnapshot } from './listeners';
import { requestServer, type ServerAccess } from './requests';

/** The last document of the previous page; null requests the first page. */
export type PageCursor = QueryDocumentSnapshot | null;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor;
}

/** Reads at most `pageSize` documents of `orderedQuery` from the server. */
export async function fetchPage<Item>(
  access: ServerAccess,
  orderedQuery: Query,
  { schema, pageSize, cursor }: { schema: z.ZodType<Item>; pageSize: number; cursor: PageCursor },
): Promise<Page<Item>> {
  const pageQuery = query(orderedQuery, ...(cursor ? [startAfter(cursor)] : []), limit(pageSize));
  const { docs } = await requestServer(access, () => getDocsFromServer(pageQuery));
  return {
    items: docs.map((snapshot) => parseSnapshot(snapshot, schema)),
    nextCursor: docs[pageSize - 1] ?? null,
  };
}
