import { createDictionaryChunks } from './dictionary-chunks';

import { createWord } from '@/test/content/content-directory';

const words = Array.from({ length: 1200 }, (_, index) => createWord(`word${index}`));

it('puts at most 500 entries in a chunk', () => {
  const chunks = createDictionaryChunks(words);

  expect(chunks.map((chunk) => JSON.parse(chunk.entriesJson).length)).toEqual([500, 500, 200]);
});

it('keeps chunks of very long entries far below 1 MiB', () => {
  const longWords = words.map((word) => ({ ...word, meaningZh: '义'.repeat(1500) }));

  const byteCounts = createDictionaryChunks(longWords).map((chunk) =>
    Buffer.byteLength(chunk.entriesJson),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(510_000);
});

it('changes one chunk id when one entry is corrected, whatever the row order', () => {
  const previousIds = createDictionaryChunks(words).map((chunk) => chunk.id);

  const chunks = createDictionaryChunks([...words.slice(1), createWord('word0', { pos: 'v.' })]);

  expect(chunks.filter((chunk) => !previousIds.includes(chunk.id))).toHaveLength(1);
});
