import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MANIFEST_PATH, manifestSchema } from '@/domain/content/manifest';
import { dictionaryChunkSchema, wordSchema, type Word } from '@/domain/content/word';

import { hashContent } from './ids';

export const CHUNK_COLLECTION = 'dictionaryChunks';

const MAX_CHUNK_ENTRY_COUNT = 500;
const MAX_CHUNK_BYTE_COUNT = 500_000;

export interface DictionaryChunk {
  id: string;
  entriesJson: string;
}

/** Splits `words` in id order, so that correcting an entry changes only the chunk that holds it. */
export function createDictionaryChunks(words: Word[]): DictionaryChunk[] {
  const groups: { entries: string[]; byteCount: number }[] = [];
  for (const word of [...words].sort((first, second) => (first.id < second.id ? -1 : 1))) {
    // Parsing puts the keys in the schema's order, so equal entries give equal hashes.
    const entry = JSON.stringify(wordSchema.parse(word));
    const byteCount = Buffer.byteLength(entry);
    const group = groups.at(-1);
    if (
      group &&
      group.entries.length < MAX_CHUNK_ENTRY_COUNT &&
      group.byteCount + byteCount <= MAX_CHUNK_BYTE_COUNT
    ) {
      group.entries.push(entry);
      group.byteCount += byteCount;
    } else {
      groups.push({ entries: [entry], byteCount });
    }
  }
  return groups.map(({ entries }) => {
    const entriesJson = `[${entries.join(',')}]`;
    return { id: hashContent(entriesJson), entriesJson };
  });
}

export async function readChunkWords(firestore: Firestore, chunkIds: string[]): Promise<Word[]> {
  const chunks = await Promise.all(
    chunkIds.map((id) => firestore.collection(CHUNK_COLLECTION).doc(id).get()),
  );
  return chunks.flatMap((chunk) => {
    if (!chunk.exists) throw new Error(`${MANIFEST_PATH} lists ${chunk.ref.path}, which is missing`);
    const { entriesJson } = dictionaryChunkSchema.parse(chunk.data());
    return z.array(wordSchema).parse(JSON.parse(entriesJson));
  });
}

/** Returns the entries of the project's current dictionary. */
export async function readPublishedWords(firestore: Firestore): Promise<Word[]> {
  const manifest = manifestSchema.optional().parse((await firestore.doc(MANIFEST_PATH).get()).data());
  return readChunkWords(firestore, manifest?.dictionaryChunkIds ?? []);
}
