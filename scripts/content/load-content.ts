import { statSync } from 'node:fs';
import path from 'node:path';

import type { Scenario, TopicCardSet } from '@/domain/content/speaking';
import type { Word } from '@/domain/content/word';
import type { WritingTask } from '@/domain/content/writing-task';

import { readDictionary } from './dictionary-csv';
import { getExerciseText, readExercises, type ExerciseContent } from './exercises';
import { ContentError, createReport, type Problem } from './report';
import { listVisibleNames, type Source } from './source-files';
import { readScenarios, readTopicCardSets } from './speaking';
import { readWordBooks, type WordBookContent } from './word-books';
import { createWordLookup, measureCoverage, type Coverage } from './word-lookup';
import { readWritingTasks } from './writing-tasks';

export const BUNDLED_CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

const SUBDIRECTORIES = [
  'dictionary',
  'word-books',
  'listening',
  'reading',
  'writing',
  'scenarios',
  'topic-cards',
  'audio',
];

/** A validated content directory. */
export interface Content {
  /** The directory's own entries, which replace published entries with the same headword. */
  words: Word[];
  /** The other bundled entries that its books list, published only where the project lacks them. */
  fallbackWords: Word[];
  wordBooks: WordBookContent[];
  exercises: ExerciseContent[];
  writingTasks: Omit<WritingTask, 'publishedAt'>[];
  scenarios: Omit<Scenario, 'publishedAt'>[];
  topicCardSets: Omit<TopicCardSet, 'publishedAt'>[];
  /** Of passages, transcripts, model essays and scenario lines. */
  coverage: Coverage;
  warnings: Problem[];
}

/** Throws a `ContentError` unless `directory` exists. */
export function openSource(directory: string): Source {
  const report = createReport();
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    report.errors.push({ file: directory, message: 'no such directory' });
    throw new ContentError(report);
  }
  return { directory: path.resolve(directory), report };
}

let cachedBundledWords: Word[] | undefined;

function getBundledWords(): Word[] {
  cachedBundledWords ??= readDictionary(openSource(BUNDLED_CONTENT_DIRECTORY));
  return cachedBundledWords;
}

/** Merges `dictionaries` by id. A later entry replaces an earlier one. */
export function mergeWords(...dictionaries: Word[][]): Word[] {
  return [...new Map(dictionaries.flat().map((word) => [word.id, word])).values()];
}

/**
 * Reads and validates `directory`. Its books may list its own headwords, the bundled ones and
 * those of `publishedWords`. Throws a `ContentError` that lists every error.
 */
export function loadContent(directory: string, publishedWords: Word[] = []): Content {
  const source = openSource(directory);
  const { report } = source;
  const expectation = `expected the subdirectories ${SUBDIRECTORIES.join(', ')}`;
  for (const name of listVisibleNames(directory).filter((name) => !SUBDIRECTORIES.includes(name))) {
    report.warnings.push({ file: name, message: `ignored; ${expectation}` });
  }

  const words = readDictionary(source);
  const bundledWords = source.directory === BUNDLED_CONTENT_DIRECTORY ? [] : getBundledWords();
  const dictionary = mergeWords(bundledWords, publishedWords, words);
  const items = {
    words,
    wordBooks: readWordBooks(source, new Set(dictionary.map((word) => word.headword))),
    exercises: readExercises(source),
    writingTasks: readWritingTasks(source),
    scenarios: readScenarios(source),
    topicCardSets: readTopicCardSets(source),
  };
  if (report.errors.length === 0 && Object.values(items).every((list) => list.length === 0)) {
    report.errors.push({ file: directory, message: `no content found; ${expectation}` });
  }
  if (report.errors.length > 0) throw new ContentError(report);

  const listedWordIds = new Set(
    items.wordBooks.flatMap(({ wordList }) => wordList.units.flatMap((unit) => unit.wordIds)),
  );
  const texts = [
    ...items.exercises.map(({ questionSet }) => getExerciseText(questionSet)),
    ...items.writingTasks.map((task) => task.modelEssay),
    ...items.scenarios.flatMap((scenario) => scenario.lines.map((line) => line.en)),
  ];
  return {
    ...items,
    fallbackWords: bundledWords.filter((word) => listedWordIds.has(word.id)),
    coverage: measureCoverage(texts, createWordLookup(dictionary)),
    warnings: report.warnings,
  };
}
