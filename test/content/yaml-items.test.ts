import path from 'node:path';
import { stringify } from 'yaml';

import {
  createBook,
  createWord,
  FIXTURES_DIRECTORY,
  listErrors,
  loadFiles,
  QUESTION,
  READING,
} from './content-directory';

import { loadContent } from '@/scripts/content/load-content';

const TASK = {
  examType: '中考',
  prompt: '写一写。',
  outline: '开头\n\n结尾\n',
  modelEssay: 'Hello.',
  minWords: 1,
  maxWords: 5,
};
const SCENARIO = { title: '问路', level: 'basic', lines: [{ speaker: 'learner', en: 'Hi.', zh: '嗨。' }] };

describe('a content directory', () => {
  it('is rejected when it does not exist', () => {
    expect(() => loadContent(path.join(FIXTURES_DIRECTORY, 'none'))).toThrow('no such directory');
  });

  it('is rejected when it holds no content', () => {
    expect(listErrors({})).toEqual([expect.stringContaining('no content found')]);
  });

  it('has a warning for each ignored file, system files aside', () => {
    const { warnings } = loadFiles({
      'reading/a.yml': READING,
      'reading/.DS_Store': '',
      'dictionary/words.xlsx': '',
      'wordbooks/a.yaml': '',
    });

    expect(warnings.map((warning) => warning.file)).toEqual(['wordbooks', 'dictionary/words.xlsx']);
  });

  it('has every error reported with its file, line and field', () => {
    const errors = listErrors({
      'word-books/a.yaml': 'level: A1\nunits:\n  - title: 一\n    headwords: [apple, aple]',
      'reading/a.yaml': { ...READING, level: 4, premuim: true },
    });

    expect(errors).toEqual([
      'word-books/a.yaml, line 1, title: is required',
      'word-books/a.yaml, line 4, units[0].headwords[1]: "aple" has no valid dictionary entry (case matters)',
      'reading/a.yaml, line 3, level: must be a number from 1 to 3, received "4"',
      'reading/a.yaml, line 12, premuim: unknown field',
    ]);
  });

  it.each([
    ['reading/a.yaml', 'title: A\n  level: [1', 'invalid YAML'],
    ['reading/a.yaml', '```yaml\ntitle: A\n```', 'remove the Markdown code fence'],
    ['reading/a.yaml', 'title: A\nlevel：1\nyear: 2019', 'line 2: invalid YAML: follow the field name'],
    ['reading/a.yaml', 'title: *star', 'quote a value that starts with "*"'],
    ['reading/a.yaml', '', 'must be a mapping of fields'],
    ['reading/a.yaml', { ...READING, isPastPaper: true }, 'source: is required when isPastPaper'],
    ['reading/a.yaml', { ...READING, kind: 'listening' }, 'kind: must be one of reading'],
    ['reading/a.yaml', { ...READING, premium: 'maybe' }, 'premium: must be'],
    ['writing/a.yaml', { ...TASK, minWords: 9 }, 'maxWords: must be at least minWords, 9'],
    ['scenarios/a.yaml', { ...SCENARIO, lines: [] }, 'a line whose speaker is learner'],
    ['word-books/a.yaml', createBook(['apple', 'apple']), '"apple" is already in unit "一"'],
    ['word-books/_a.yaml', createBook(['apple']), 'the file name must be'],
    [
      'topic-cards/sport.yaml',
      { cards: [{ title: 'A', prompts: ['B'], phrases: ['C'] }] },
      'must be one of daily, travel, workplace',
    ],
  ])('is rejected for %s with %j', (file, content, expectedMessage) => {
    expect(listErrors({ [file]: content })).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('is rejected when two files have the same id', () => {
    expect(listErrors({ 'reading/a.yaml': READING, 'reading/a.yml': READING })).toEqual([
      'reading/a.yml, line 1: has the same id as reading/a.yaml; rename one file',
    ]);
  });
});

describe('a word book', () => {
  it('may list bundled and published headwords', () => {
    const { wordBooks } = loadFiles({ 'word-books/mine.yaml': createBook(['apple', 'zyzzyva']) }, [
      createWord('zyzzyva'),
    ]);

    expect(wordBooks).toMatchObject([{ book: { id: 'mine', wordCount: 2, premium: false } }]);
  });
});

describe('an exercise', () => {
  function readQuestions(questions: object[]) {
    const { exercises } = loadFiles({ 'reading/a.yaml': { ...READING, questions } });
    return exercises[0]?.questionSet.questions;
  }

  it('has ids that depend only on its kind, file name and question order', () => {
    expect(loadFiles({ 'reading/a.yaml': READING }).exercises).toMatchObject([
      { exercise: { id: 'df88c6e6-baa6-5510-8ccd-9c6c7031c37a' }, questionSet: { questions: [{ id: '303628e8-df6d-595e-b20b-4c3badd72ae5' }] } },
    ]);
  });

  it('keeps options that look like numbers or literals as typed', () => {
    const { exercises } = loadFiles({
      'reading/a.yaml': `examType: 中考\nlevel: 1\npassage: A.\nquestions:
        - { stem: B, options: [1.50, 007, 8:30, True, null], answerIndex: 0, explanation: C }`,
    });

    expect(exercises[0]?.questionSet.questions).toMatchObject([
      { options: ['1.50', '007', '8:30', 'True', 'null'] },
    ]);
  });

  it.each([
    ['CR line endings', '\n', '\r'],
    ['no-break spaces', ' ', '\u00a0'],
  ])('is read from a file with %s', (_title, character, replacement) => {
    const text = stringify(READING).replaceAll(character, replacement);

    expect(loadFiles({ 'reading/a.yaml': text }).exercises).toMatchObject([
      { questionSet: { passage: 'Wrens sang.' } },
    ]);
  });

  it('accepts null for its optional fields', () => {
    const { exercises } = loadFiles({
      'reading/a.yaml': { ...READING, kind: 'reading', edition: null, year: null, audioUrl: null },
    });

    expect(exercises).toMatchObject([{ exercise: { edition: null, year: null } }]);
  });

  it('sorts its questions by order', () => {
    const questions = readQuestions([
      { ...QUESTION, stem: 'Second', order: 2 },
      { ...QUESTION, stem: 'First', order: 1 },
    ]);

    expect(questions).toMatchObject([{ stem: 'First' }, { stem: 'Second' }]);
  });

  it.each([
    [{ answerIndex: 2 }, 'questions[1].answerIndex: counts from 0 and must be less than 2'],
    [{ answerIndex: 'B' }, 'questions[1].answerIndex: must be a number'],
    [{ options: ['Tom', 'Tom'] }, 'questions[1].options: repeats "Tom"'],
    [{ order: 1 }, 'questions[1].order: repeats 1'],
  ])('is rejected for a question with %j', (fields, expectedMessage) => {
    expect(() => readQuestions([QUESTION, { ...QUESTION, ...fields }])).toThrow(expectedMessage);
  });
});

it('reads a writing task with an outline as text and no title or notes', () => {
  expect(loadFiles({ 'writing/my-day.yaml': TASK }).writingTasks).toMatchObject([
    { title: 'my-day', outline: ['开头', '结尾'], modelEssayNotes: [], isPastPaper: false },
  ]);
});

it('reads a scenario without a situation or topic', () => {
  expect(loadFiles({ 'scenarios/a.yaml': SCENARIO }).scenarios).toMatchObject([
    { situation: '问路', topic: 'daily' },
  ]);
});

it("ignores the case of a scenario's situation", () => {
  const { scenarios } = loadFiles({ 'scenarios/a.yaml': { ...SCENARIO, situation: 'Airport' } });

  expect(scenarios).toMatchObject([{ situation: 'airport' }]);
});
