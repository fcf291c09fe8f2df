import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import {
  createBook,
  createContentDirectory,
  FIXTURES_DIRECTORY,
  loadFiles,
  READING,
  type Files,
} from './content-directory';

import { exerciseSchema, questionSetSchema } from '@/domain/content/exercise';
import { MANIFEST_PATH, manifestSchema } from '@/domain/content/manifest';
import { wordBookSchema, wordListSchema } from '@/domain/content/word';
import { writingTaskSchema } from '@/domain/content/writing-task';
import { readPublishedWords } from '@/scripts/content/dictionary-chunks';
import { createItemId } from '@/scripts/content/ids';
import { loadContent } from '@/scripts/content/load-content';
import { publishContent } from '@/scripts/content/publish-content';

const EXERCISE_PATH = `exercises/${createItemId('reading', 'a')}`;

let app: App;
let firestore: Firestore;

beforeEach(() => {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  app = initializeApp({ projectId }, projectId);
  firestore = getFirestore(app);
});
afterEach(() => deleteApp(app));

function publishFiles(files: Files) {
  return publishContent(firestore, loadFiles(files));
}

function publishFixture(name: string) {
  return publishContent(firestore, loadContent(path.join(FIXTURES_DIRECTORY, name)));
}

function createDictionary(...rows: string[]) {
  return { 'dictionary/a.csv': ['headword,meaningZh', ...rows].join('\n') };
}

async function readData(documentPath: string) {
  return (await firestore.doc(documentPath).get()).data();
}

async function readCollection(collectionPath: string) {
  return (await firestore.collection(collectionPath).get()).docs.map((document) => document.data());
}

async function readMeanings() {
  const words = await readPublishedWords(firestore);
  return Object.fromEntries(words.map((word) => [word.headword, word.meaningZh]));
}

describe('publishing a word book', () => {
  it('lists the book with its word count', async () => {
    await publishFixture('second-book');

    expect(wordBookSchema.parse(await readData('wordBooks/second'))).toMatchObject({
      title: '观鸟词汇',
      premium: false,
      wordCount: 8,
    });
  });

  it('publishes an entry for each listed word, bundled ones included', async () => {
    await publishFixture('second-book');

    const words = await readPublishedWords(firestore);
    const { units } = wordListSchema.parse(await readData('wordBooks/second/wordLists/current'));
    expect(units[1]?.wordIds.map((id) => words.find((word) => word.id === id)?.headword)).toEqual([
      'preen',
      'take wing',
      'bird',
    ]);
  });

  it("keeps an operator's entry when another book lists its bundled headword", async () => {
    await publishFiles(createDictionary('apple,自定义'));

    await publishFiles({ 'word-books/mine.yaml': createBook(['apple']) });

    expect(await readMeanings()).toEqual({ apple: '自定义' });
  });
});

describe('publishing past papers', () => {
  const origin = { isPastPaper: true, year: 2019, source: expect.stringContaining('2019 年') };

  it('keeps the origin of each exercise', async () => {
    await publishFixture('past-papers');

    const exercises = exerciseSchema.array().parse(await readCollection('exercises'));
    expect(exercises.sort((first, second) => first.level - second.level)).toMatchObject([
      { kind: 'listening', durationSec: 7, ...origin },
      { kind: 'reading', durationSec: null, ...origin },
    ]);
  });

  it('keeps the origin of a writing task', async () => {
    await publishFixture('past-papers');

    expect(writingTaskSchema.array().parse(await readCollection('writingTasks'))).toMatchObject([
      origin,
    ]);
  });
});

describe('publishing an exercise', () => {
  it('keeps the passage and answers out of the document that non-members read', async () => {
    await publishFiles({ 'reading/a.yaml': { ...READING, premium: true } });

    expect(JSON.stringify(await readData(EXERCISE_PATH))).not.toMatch(/Wrens sang|answerIndex/);
    expect(
      questionSetSchema.parse(await readData(`${EXERCISE_PATH}/questionSets/current`)),
    ).toMatchObject({ passage: 'Wrens sang.', questions: [{ order: 1, answerIndex: 1 }] });
  });

  it('fills vocabulary from the published dictionary', async () => {
    await publishFiles(createDictionary('wren,鹪鹩', 'heron,鹭'));

    await publishFiles({ 'reading/a.yaml': READING });

    expect(await readData(EXERCISE_PATH)).toMatchObject({ vocabulary: 'wren', wordCount: 2 });
  });
});

describe('publishing again', () => {
  it('writes nothing when nothing changed', async () => {
    const content = loadContent(path.join(FIXTURES_DIRECTORY, 'past-papers'));
    await publishFixture('second-book');
    await publishContent(firestore, content);
    const logProgress = jest.fn();

    await publishContent(firestore, content, logProgress);

    expect(logProgress.mock.calls.flat()).toEqual([
      'dictionary: 0 of 1 chunks written',
      'recordings: 0 of 1 written',
      'wordBooks: 0 of 0 written',
      'exercises: 0 of 2 written',
      'writingTasks: 0 of 1 written',
      'scenarios: 0 of 0 written',
      'topicCards: 0 of 0 written',
    ]);
  });

  it('corrects and adds words, and deletes none', async () => {
    await publishFiles(createDictionary('wren,错', 'heron,鹭'));

    await publishFiles(createDictionary('wren,鹪鹩', 'oriole,黄鹂'));

    expect(await readMeanings()).toEqual({ wren: '鹪鹩', heron: '鹭', oriole: '黄鹂' });
  });

  it('changes dictionaryVersion after a correction', async () => {
    await publishFiles(createDictionary('wren,错'));
    const previousManifest = await readData(MANIFEST_PATH);

    await publishFiles(createDictionary('wren,鹪鹩'));

    expect((await readData(MANIFEST_PATH))?.dictionaryVersion).not.toBe(
      previousManifest?.dictionaryVersion,
    );
  });

  it("puts only a corrected item past a client's cursor", async () => {
    await publishFiles({ 'reading/a.yaml': READING, 'reading/b.yaml': READING });
    const cursor = manifestSchema.parse(await readData(MANIFEST_PATH)).catalogVersions.exercises;

    await publishFiles({
      'reading/a.yaml': { ...READING, passage: 'Wrens flew.' },
      'reading/b.yaml': READING,
    });

    const { docs } = await firestore.collection('exercises').where('publishedAt', '>', cursor).get();
    expect(docs.map((document) => document.ref.path)).toEqual([EXERCISE_PATH]);
  });

  it('completes a publish that stopped before the manifest', async () => {
    const content = loadFiles({ 'reading/a.yaml': READING });
    const interruptedPublish = publishContent(firestore, content, (message) => {
      if (message.startsWith('topicCards')) throw new Error('interrupted');
    });
    await expect(interruptedPublish).rejects.toThrow('interrupted');
    expect(await readData(MANIFEST_PATH)).toBeUndefined();

    await publishContent(firestore, content);

    expect(await readData(MANIFEST_PATH)).toMatchObject({
      catalogVersions: { exercises: (await readData(EXERCISE_PATH))?.publishedAt },
    });
  });

  it('refuses the second of two simultaneous publishes instead of losing words', async () => {
    await publishFiles(createDictionary('wren,鹪鹩'));
    const contents = ['heron,鹭', 'oriole,黄鹂'].map((row) => loadFiles(createDictionary(row)));

    const results = await Promise.allSettled(
      contents.map((content) => publishContent(firestore, content)),
    );

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { message: 'another publish changed contentManifests/current; publish again' } },
    ]);
  });
});

describe('npm run content:publish', () => {
  function runPublishCommand(files: Files) {
    const options = [createContentDirectory(files), '--project', app.name];
    return promisify(execFile)('npm', ['run', 'content:publish', '--', ...options], {
      env: process.env,
    });
  }

  it('accepts a published headword and names the target project', async () => {
    await publishFiles(createDictionary('zyzzyva,象鼻虫'));

    const { stdout } = await runPublishCommand({ 'word-books/a.yaml': createBook(['zyzzyva']) });

    expect(stdout).toContain(`Published to project ${app.name} (emulator at`);
  });

  it('writes nothing when any file is invalid', async () => {
    const command = runPublishCommand({ ...createDictionary('wren,鹪鹩'), 'reading/a.yaml': '' });

    await expect(command).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('reading/a.yaml, line 1'),
    });
    expect(await firestore.listCollections()).toEqual([]);
  });
});
