import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';
import { z } from 'zod';

import { AppError, hasReason } from '@/domain/app-error';
import { exerciseSchema } from '@/domain/content/exercise';
import {
  type CatalogName,
  catalogNameSchema,
  DETAIL_DOCUMENT_ID,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
} from '@/domain/content/manifest';
import { scenarioSchema, topicCardSetSchema } from '@/domain/content/speaking';
import { wordBookSchema } from '@/domain/content/word';
import { writingTaskSchema } from '@/domain/content/writing-task';

import type { SqlReader, Transaction } from '../database/database';
import { getLocalValue, type LocalValue, setLocalValue } from '../database/local-values';
import { DOWNLOAD_TIMEOUT_MS, requestServer } from '../firebase/requests';
import type { UserStorage } from '../user-storage';
import { fetchDictionary, replaceDictionary } from './dictionary-download';

const CATALOG_SCHEMAS = {
  wordBooks: wordBookSchema,
  exercises: exerciseSchema,
  writingTasks: writingTaskSchema,
  scenarios: scenarioSchema,
  topicCards: topicCardSetSchema,
} satisfies Record<CatalogName, z.ZodType>;

export type CatalogItem<Name extends CatalogName> = z.infer<(typeof CATALOG_SCHEMAS)[Name]>;

interface CatalogUpdate {
  name: CatalogName;
  version: number;
  items: CatalogItem<CatalogName>[];
}

const STORED_MANIFEST: LocalValue<Manifest> = { key: 'manifest', schema: manifestSchema };

function getCatalogVersionValue(name: CatalogName): LocalValue<number> {
  return { key: `catalogVersion/${name}`, schema: z.number() };
}

async function fetchManifest(storage: UserStorage): Promise<Manifest> {
  const reference = doc(storage.firebase.firestoreLite, MANIFEST_PATH);
  const snapshot = await requestServer(storage, () => getDoc(reference));
  if (!snapshot.exists()) throw new AppError('content-unavailable');
  return manifestSchema.parse(snapshot.data());
}

async function fetchCatalogUpdate(
  storage: UserStorage,
  name: CatalogName,
  storedVersion: number,
  manifest: Manifest,
): Promise<CatalogUpdate> {
  const changedItems = query(
    collection(storage.firebase.firestoreLite, name),
    where('publishedAt', '>', storedVersion),
  );
  const { docs } = await requestServer(storage, () => getDocs(changedItems), DOWNLOAD_TIMEOUT_MS);
  const items = docs.map((item) => CATALOG_SCHEMAS[name].parse({ ...item.data(), id: item.id }));
  return { name, items, version: manifest.catalogVersions[name] };
}

async function saveCatalogUpdate(transaction: Transaction, update: CatalogUpdate): Promise<void> {
  await transaction.run(
    "REPLACE INTO catalogItems (catalog, id, data) SELECT ?, value ->> 'id', value FROM json_each(?)",
    [update.name, JSON.stringify(update.items)],
  );
  await setLocalValue(transaction, getCatalogVersionValue(update.name), update.version);
}

/** Brings the dictionary, the word books and each catalog opened so far up to date, atomically. */
export async function updateContent(storage: UserStorage): Promise<void> {
  const { database } = storage;
  const manifest = await fetchManifest(storage);
  const storedManifest = await getLocalValue(database, STORED_MANIFEST);
  if (JSON.stringify(manifest) === JSON.stringify(storedManifest)) return;

  const updates: CatalogUpdate[] = [];
  for (const name of catalogNameSchema.options) {
    const storedVersion = await getLocalValue(database, getCatalogVersionValue(name));
    const isNeeded = storedVersion !== null || name === 'wordBooks';
    if (isNeeded && storedVersion !== manifest.catalogVersions[name]) {
      updates.push(await fetchCatalogUpdate(storage, name, storedVersion ?? 0, manifest));
    }
  }
  const isDictionaryCurrent = manifest.dictionaryVersion === storedManifest?.dictionaryVersion;
  const chunks = isDictionaryCurrent ? null : await fetchDictionary(storage, manifest.dictionaryChunkIds);

  await database.write('content', async (transaction) => {
    if (chunks) await replaceDictionary(transaction, chunks);
    for (const update of updates) await saveCatalogUpdate(transaction, update);
    await setLocalValue(transaction, STORED_MANIFEST, manifest);
  });
}

/** Returns the items that are already on the phone, without using the network. */
export async function listStoredCatalog<Name extends CatalogName>(
  reader: SqlReader,
  name: Name,
): Promise<CatalogItem<Name>[]> {
  const rows = await reader.getAll<{ data: string }>(
    'SELECT data FROM catalogItems WHERE catalog = ? ORDER BY id',
    [name],
  );
  return rows.map(({ data }) => JSON.parse(data));
}

/** Returns a catalog's items, downloading them on first use. */
export async function loadCatalog<Name extends CatalogName>(
  storage: UserStorage,
  name: Name,
): Promise<CatalogItem<Name>[]> {
  const { database } = storage;
  if ((await getLocalValue(database, getCatalogVersionValue(name))) === null) {
    const manifest = (await getLocalValue(database, STORED_MANIFEST)) ?? (await fetchManifest(storage));
    const update = await fetchCatalogUpdate(storage, name, 0, manifest);
    await database.write('content', (transaction) => saveCatalogUpdate(transaction, update));
  }
  return listStoredCatalog(database, name);
}

/** Fetches the word list or question set under `collectionPath`. A non-member gets `locked`. */
export async function fetchContentDetail<T>(
  storage: UserStorage,
  collectionPath: string,
  schema: z.ZodType<T>,
): Promise<T> {
  const reference = doc(storage.firebase.firestoreLite, collectionPath, DETAIL_DOCUMENT_ID);
  try {
    const snapshot = await requestServer(storage, () => getDoc(reference));
    return schema.parse(snapshot.data());
  } catch (error) {
    throw hasReason(error, 'forbidden') ? new AppError('locked', {}, error) : error;
  }
}
