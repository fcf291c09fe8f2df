import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';

import type { Word } from '@/domain/content/word';
import { createWordId } from '@/scripts/content/ids';
import { loadContent } from '@/scripts/content/load-content';
import { ContentError } from '@/scripts/content/report';

/** The content of each file by its relative path. An object is written as YAML. */
export type Files = Record<string, string | Buffer | object>;

export const FIXTURES_DIRECTORY = path.resolve(__dirname, '../fixtures');

export const QUESTION = { stem: 'Who?', options: ['Tom', 'Amy'], answerIndex: 1, explanation: '解析' };
export const READING = {
  title: 'Wrens',
  examType: '中考',
  level: 1,
  passage: 'Wrens sang.',
  questions: [QUESTION],
};
export const LISTENING = { title: 'Hello', examType: '中考', level: 1, questions: [QUESTION] };

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'oriole-content-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createContentDirectory(files: Files): string {
  const directory = mkdtempSync(path.join(rootDirectory, 'case-'));
  for (const [file, content] of Object.entries(files)) {
    const filePath = path.join(directory, file);
    mkdirSync(path.dirname(filePath), { recursive: true });
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    writeFileSync(filePath, isRaw ? content : stringify(content));
  }
  return directory;
}

export function loadFiles(files: Files, publishedWords: Word[] = []) {
  return loadContent(createContentDirectory(files), publishedWords);
}

/** Returns the error lines that the commands print for `files`, without the closing count. */
export function listErrors(files: Files): string[] {
  try {
    loadFiles(files);
    return [];
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    return error.message.split('\n').slice(0, -1);
  }
}

export function createWord(headword: string, fields: Partial<Word> = {}): Word {
  return {
    id: createWordId(headword),
    headword,
    phoneticUs: '',
    phoneticUk: '',
    pos: '',
    meaningZh: '词',
    example: '',
    exampleZh: '',
    inflections: [],
    ...fields,
  };
}

export function createBook(headwords: string[]) {
  return { title: '词书', level: 'A1', units: [{ title: '一', headwords }] };
}

/** Returns `byteCount` bytes that start like an MP3 file and differ from part to part. */
export function createMp3Bytes(byteCount: number): Buffer {
  return Buffer.alloc(byteCount, 'ID3 and a filler of odd length.');
}
