import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { DETAIL_DOCUMENT_ID, type CatalogName } from '@/domain/content/manifest';

import { hashContent } from './ids';

/** An item may approach 1 MiB, and a commit is limited to 10 MiB. */
const BATCH_ITEM_COUNT = 8;

const storedItemSchema = z.object({ publishedAt: z.number(), contentHash: z.string().optional() });

export interface CatalogItem {
  document: { id: string };
  /** Stored as `<catalog>/<id>/<collection>/current`. */
  detail?: { collection: string; document: object };
}

/**
 * Writes the new and changed `items`, each atomically with its detail document, and keeps all
 * others. `version` is the greatest `publishedAt` in the catalog afterwards.
 */
export async function publishCatalog(
  firestore: Firestore,
  catalogName: CatalogName,
  items: CatalogItem[],
): Promise<{ changedCount: number; version: number }> {
  const collection = firestore.collection(catalogName);
  const snapshot = await collection.select('publishedAt', 'contentHash').get();
  const storedItems = new Map(
    snapshot.docs.map((document) => [document.id, storedItemSchema.parse(document.data())]),
  );
  const changedItems = items
    .map((item) => ({ ...item, contentHash: hashContent(JSON.stringify(item)) }))
    .filter((item) => item.contentHash !== storedItems.get(item.document.id)?.contentHash);

  let version = Math.max(0, ...[...storedItems.values()].map((item) => item.publishedAt));
  for (let offset = 0; offset < changedItems.length; offset += BATCH_ITEM_COUNT) {
    const batch = firestore.batch();
    for (const item of changedItems.slice(offset, offset + BATCH_ITEM_COUNT)) {
      const { document, detail, contentHash } = item;
      // Strictly ascending, so a client's cursor misses nothing, even in the middle of a publish.
      version = Math.max(Date.now(), version + 1);
      const reference = collection.doc(document.id);
      batch.set(reference, { ...document, contentHash, publishedAt: version });
      if (detail) {
        batch.set(reference.collection(detail.collection).doc(DETAIL_DOCUMENT_ID), detail.document);
      }
    }
    await batch.commit();
  }
  return { changedCount: changedItems.length, version };
}
