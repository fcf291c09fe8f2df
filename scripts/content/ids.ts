import { createHash } from 'node:crypto';

import { v5 as createUuid } from 'uuid';

/** Learners' records refer to the ids in this namespace, so it must never change. */
const ID_NAMESPACE = '6f1c0b7e-52d4-4a39-9c55-0e8a7d3b41f2';
const HASH_LENGTH = 32;

export function createWordId(headword: string): string {
  return createUuid(`word/${headword}`, ID_NAMESPACE);
}

/** `name` is the item's file name without its extension. */
export function createItemId(
  kind: 'listening' | 'reading' | 'writing' | 'scenarios',
  name: string,
): string {
  return createUuid(`${kind}/${name}`, ID_NAMESPACE);
}

export function createQuestionId(exerciseId: string, order: number): string {
  return createUuid(`question/${exerciseId}/${order}`, ID_NAMESPACE);
}

export function hashContent(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}
