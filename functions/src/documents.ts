import type { DocumentSnapshot, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

const PAGE_SIZE = 100;

/** Parses the fields of `snapshot`, with its `id` added. Returns null for a missing document. */
export function parseDocument<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

/** Runs `handler` for each result of `query`. One failure does not stop the other documents. */
export async function processDocuments(
  query: Query,
  handler: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<number> {
  const { docs } = await query.get();
  const results = await Promise.allSettled(docs.map(handler));
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    const message = `${errors.length} of ${docs.length} documents failed, the first with ${errors[0]}`;
    throw new AggregateError(errors, message);
  }
  return docs.length;
}

/** Processes `query` page by page. `handler` must remove its document from the query's results. */
export async function drainQuery(
  query: Query,
  handler: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  let processedCount = PAGE_SIZE;
  while (processedCount === PAGE_SIZE) {
    processedCount = await processDocuments(query.limit(PAGE_SIZE), handler);
  }
}
