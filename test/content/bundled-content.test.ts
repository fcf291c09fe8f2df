import { findWordInSentence } from '@/domain/inflection';
import { countWords } from '@/domain/text';
import { BUNDLED_CONTENT_DIRECTORY, loadContent } from '@/scripts/content/load-content';

const content = loadContent(BUNDLED_CONTENT_DIRECTORY);

const IPA_PATTERN = /^[a-zæɑɒɔəɜɪʊʌðθʃʒŋɡˈˌː ]+$/;
const POS_PATTERN = /^(n|v|adj|adv|prep|conj|pron|num|art|interj|aux|abbr|phr)\.$/;
const HAN_PATTERN = /\p{Script=Han}/u;

function calculateShare<T>(items: T[], predicate: (item: T) => boolean): number {
  return items.filter(predicate).length / items.length;
}

function listDistinct<T>(values: T[]): T[] {
  return [...new Set(values)].sort();
}

it('has no ignored file or column', () => {
  expect(content.warnings).toEqual([]);
});

it('resolves over 99% of the words in its texts', () => {
  expect(content.coverage.resolvedCount / content.coverage.tokenCount).toBeGreaterThan(0.99);
});

it('labels nothing as a past paper', () => {
  const items = [...content.exercises.map(({ exercise }) => exercise), ...content.writingTasks];

  expect(items.filter((item) => item.isPastPaper || item.year === null)).toEqual([]);
});

describe('the dictionary', () => {
  it('has only complete entries', () => {
    const incompleteWords = content.words.filter(
      (word) =>
        !IPA_PATTERN.test(word.phoneticUs) ||
        !IPA_PATTERN.test(word.phoneticUk) ||
        !POS_PATTERN.test(word.pos) ||
        !HAN_PATTERN.test(word.exampleZh),
    );

    expect(incompleteWords).toEqual([]);
  });

  it('has a form of the headword in every example', () => {
    const words = content.words.filter((word) => !findWordInSentence(word.example, word));

    expect(words.map((word) => `${word.headword}: ${word.example}`)).toEqual([]);
  });

  it('has at least 98% distinct examples with the headword masked', () => {
    const maskedExamples = content.words.map((word) => {
      const range = findWordInSentence(word.example, word);
      return `${word.example.slice(0, range?.start)}_${word.example.slice(range?.end)}`;
    });

    expect(new Set(maskedExamples).size / maskedExamples.length).toBeGreaterThanOrEqual(0.98);
  });
});

describe.each([
  ['primary', 583, false],
  ['zhongkao', 1686, false],
  ['everyday', 600, false],
  ['gaokao', 3004, true],
  ['cet4', 3849, true],
  ['workplace', 600, true],
])('the %s book', (id, minWordCount, premium) => {
  const wordBook = content.wordBooks.find(({ book }) => book.id === id);

  it(`has at least ${minWordCount} words`, () => {
    expect(wordBook?.book.wordCount).toBeGreaterThanOrEqual(minWordCount);
  });

  it(`is ${premium ? 'premium' : 'free'}`, () => {
    expect(wordBook?.book.premium).toBe(premium);
  });

  it('is not in alphabetical order', () => {
    const headwordsById = new Map(content.words.map((word) => [word.id, word.headword]));
    const headwords = (wordBook?.wordList.units ?? [])
      .flatMap((unit) => unit.wordIds)
      .map((wordId) => headwordsById.get(wordId) ?? '');

    const ascendingWords = headwords.filter((word, index) => word > (headwords[index - 1] ?? ''));

    expect(ascendingWords.length / headwords.length).toBeLessThan(0.7);
  });
});

describe.each([
  ['listening', [1, 2, 3, 4], ['中考', '分班考', '四级', '小升初']],
  ['reading', [1, 2, 3], ['中考', '分班考', '小升初']],
])('the %s exercises', (kind, levels, examTypes) => {
  const items = content.exercises.filter(({ exercise }) => exercise.kind === kind);
  const exercises = items.map(({ exercise }) => exercise);
  const questions = items.flatMap(({ questionSet }) => questionSet.questions);

  it('number at least 48', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(48);
  });

  it('have 5 questions each', () => {
    expect(listDistinct(exercises.map((exercise) => exercise.questionCount))).toEqual([5]);
  });

  it('include free ones at every level and exam type', () => {
    const freeExercises = exercises.filter((exercise) => !exercise.premium);

    expect(listDistinct(freeExercises.map((exercise) => exercise.level))).toEqual(levels);
    expect(listDistinct(freeExercises.map((exercise) => exercise.examType))).toEqual(examTypes);
  });

  it('are about one third premium', () => {
    expect(calculateShare(exercises, (exercise) => exercise.premium)).toBeCloseTo(1 / 3, 1);
  });

  it('explain every answer in Chinese with English evidence', () => {
    expect(
      questions.filter(
        ({ explanation }) => !HAN_PATTERN.test(explanation) || !/[a-z]{2}/.test(explanation),
      ),
    ).toEqual([]);
  });

  it.each(listDistinct(questions.map(({ options }) => options.length)))(
    'spread the answers evenly over %i options',
    (optionCount) => {
      const group = questions.filter(({ options }) => options.length === optionCount);

      const deviations = Array.from({ length: optionCount }, (_, index) =>
        Math.abs(calculateShare(group, ({ answerIndex }) => answerIndex === index) - 1 / optionCount),
      );

      expect(Math.max(...deviations)).toBeLessThan(0.08);
    },
  );

  it('have the longest option as the answer in at most a third of the questions', () => {
    const share = calculateShare(questions, ({ options, answerIndex }) =>
      options.every(
        (option, index) => index === answerIndex || option.length < options[answerIndex]!.length,
      ),
    );

    expect(share).toBeLessThanOrEqual(1 / 3);
  });
});

it('has half of its listening exercises for 小升初', () => {
  const items = content.exercises.filter(({ exercise }) => exercise.kind === 'listening');

  expect(calculateShare(items, ({ exercise }) => exercise.examType === '小升初')).toBeCloseTo(0.5, 1);
});

it('has a translation and timings for every transcript line', () => {
  const lines = content.exercises.flatMap(({ questionSet }) => questionSet.transcript);

  expect(lines.filter((line) => !HAN_PATTERN.test(line.zh) || line.endSec === null)).toEqual([]);
});

it('has reading passages for four textbook editions', () => {
  const editions = content.exercises.flatMap(({ exercise }) => exercise.edition ?? []);

  expect(listDistinct(editions)).toEqual(['人教版', '北师大版', '外研版', '译林版']);
});

describe('the writing tasks', () => {
  it('number at least 24', () => {
    expect(content.writingTasks.length).toBeGreaterThanOrEqual(24);
  });

  it('cover three exam types', () => {
    const examTypes = content.writingTasks.map((task) => task.examType);

    expect(listDistinct(examTypes)).toEqual(['中考', '分班考', '小升初']);
  });

  it('have model essays inside their word ranges', () => {
    const tasks = content.writingTasks.filter(
      ({ modelEssay, minWords, maxWords }) =>
        countWords(modelEssay) < minWords || countWords(modelEssay) > maxWords,
    );

    expect(tasks).toEqual([]);
  });
});

describe('the scenarios', () => {
  it.each(['basic', 'advanced'])('cover 10 situations at the %s level', (level) => {
    const scenarios = content.scenarios.filter((scenario) => scenario.level === level);

    expect(listDistinct(scenarios.map((scenario) => scenario.situation))).toHaveLength(10);
  });

  it('have at least 8 lines each', () => {
    expect(content.scenarios.filter((scenario) => scenario.lines.length < 8)).toEqual([]);
  });
});

it('has topic cards for every tutoring topic', () => {
  expect(content.topicCardSets.map((set) => set.id)).toEqual(['daily', 'travel', 'workplace']);
});
