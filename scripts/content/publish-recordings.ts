import { readFile } from 'node:fs/promises';

import type { Firestore } from 'firebase-admin/firestore';

import { RECORDING_COLLECTION, RECORDING_PART_COLLECTION } from '@/domain/recording';

import type { Recording } from './listening-audio';

const PART_BYTE_COUNT = 900_000;

/** Uploads the `recordings` that the project lacks, and returns their count. */
export async function publishRecordings(
  firestore: Firestore,
  recordings: Recording[],
  logProgress: (message: string) => void,
): Promise<number> {
  const collection = firestore.collection(RECORDING_COLLECTION);
  const storedNames = new Set((await collection.select().get()).docs.map(({ id }) => id));
  const newRecordings = recordings.filter(({ fileName }) => !storedNames.has(fileName));

  for (const [recordingIndex, { fileName, filePath }] of newRecordings.entries()) {
    logProgress(`Uploading recording ${recordingIndex + 1} of ${newRecordings.length}`);
    const bytes = await readFile(filePath);
    const reference = collection.doc(fileName);
    for (let index = 0; index * PART_BYTE_COUNT < bytes.length; index += 1) {
      const part = bytes.subarray(index * PART_BYTE_COUNT, (index + 1) * PART_BYTE_COUNT);
      await reference.collection(RECORDING_PART_COLLECTION).doc(`${index}`).set({ index, bytes: part });
    }
    await reference.set({ byteCount: bytes.length });
  }
  return newRecordings.length;
}
