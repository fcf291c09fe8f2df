import { isDeepStrictEqual } from 'node:util';

import { GrpcStatus, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

import {
  catalogNameSchema,
  MANIFEST_PATH,
  manifestSchema,
  type CatalogName,
} from '@/domain/content/manifest';
import type { Word } from '@/domain/content/word';

import { CHUNK_COLLECTION, createDictionaryChunks, readChunkWords } from './dictionary-chunks';
import { getExerciseText } from './exercises';
import { hashContent } from './ids';
import { mergeWords, type Content } from './load-content';
import { publishCatalog, type CatalogItem } from './publish-catalog';
import { publishRecordings } from './publish-recordings';
import { createVocabulary, createWordLookup } from './word-lookup';

function createCatalogItems(content: Content, words: Word[]): Record<CatalogName, CatalogItem[]> {
  const lookUpWord = createWordLookup(words);
  return {
    wordBooks: content.wordBooks.map(({ book, wordList }) => ({
      document: book,
      detail: { collection: 'wordLists', document: wordList },
    })),
    exercises: content.exercises.map(({ exercise, questionSet }) => ({
      document: {
        ...exercise,
        vocabulary: createVocabulary(getExerciseText(questionSet), lookUpWord),
      },
      detail: { collection: 'questionSets', document: questionSet },
    })),
    writingTasks: content.writingTasks.map((document) => ({ document })),
    scenarios: content.scenarios.map((document) => ({ document })),
    topicCards: content.topicCardSets.map((document) => ({ document })),
  };
}

/** Replaces the manifest, unless another publish has replaced it since `snapshot` was read. */
async function replaceManifest(snapshot: DocumentSnapshot, manifest: object): Promise<void> {
  try {
    await (snapshot.exists
      ? snapshot.ref.update(manifest, { lastUpdateTime: snapshot.updateTime })
      : snapshot.ref.create(manifest));
  } catch (error) {
    const code = error instanceof Object && 'code' in error ? error.code : undefined;
    if (code !== GrpcStatus.FAILED_PRECONDITION && code !== GrpcStatus.ALREADY_EXISTS) throw error;
    throw new Error(`another publish changed ${MANIFEST_PATH}; publish again`, { cause: error });
  }
}

/**
 * Merges `content` into the project by id. It deletes no word or item, writes only what changed,
 * and writes the manifest last, so running it again completes an interrupted publish.
 */
export async function publishContent(
  firestore: Firestore,
  content: Content,
  logProgress: (message: string) => void = () => {},
): Promise<void> {
  const manifestSnapshot = await firestore.doc(MANIFEST_PATH).get();
  const previousManifest = manifestSchema.optional().parse(manifestSnapshot.data());
  const previousChunkIds = previousManifest?.dictionaryChunkIds ?? [];

  const publishedWords = await readChunkWords(firestore, previousChunkIds);
  const words = mergeWords(content.fallbackWords, publishedWords, content.words);
  const chunks = createDictionaryChunks(words);
  const newChunks = chunks.filter(({ id }) => !previousChunkIds.includes(id));
  const chunkCollection = firestore.collection(CHUNK_COLLECTION);
  await Promise.all(
    newChunks.map(({ id, entriesJson }) => chunkCollection.doc(id).set({ entriesJson })),
  );
  logProgress(`dictionary: ${newChunks.length} of ${chunks.length} chunks written`);

  const recordings = content.exercises.flatMap(({ recording }) => recording ?? []);
  const uploadedCount = await publishRecordings(firestore, recordings, logProgress);
  logProgress(`recordings: ${uploadedCount} of ${recordings.length} written`);

  const itemsByCatalog = createCatalogItems(content, words);
  const catalogVersions: Partial<Record<CatalogName, number>> = {};
  for (const catalogName of catalogNameSchema.options) {
    const items = itemsByCatalog[catalogName];
    const { changedCount, version } = await publishCatalog(firestore, catalogName, items);
    catalogVersions[catalogName] = version;
    logProgress(`${catalogName}: ${changedCount} of ${items.length} written`);
  }

  const dictionaryChunkIds = chunks.map(({ id }) => id);
  const manifest = manifestSchema.parse({
    dictionaryVersion: hashContent(dictionaryChunkIds.join()),
    dictionaryChunkIds,
    catalogVersions,
  });
  if (isDeepStrictEqual(manifest, previousManifest)) return;
  await replaceManifest(manifestSnapshot, manifest);
  logProgress('manifest: written');
}
