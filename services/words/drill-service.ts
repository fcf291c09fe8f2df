import type { Word } from '@/domain/content/word';
import {
  createChoiceQuestion,
  type DrillKind,
  type DrillQuestion,
  type DrillSource,
  MAX_DRILL_WORD_COUNT,
  rankBySound,
  shuffleItems,
} from '@/domain/drill';
import { normalizeSearchText } from '@/domain/text';

import type { Account } from '../account';
import { getToday } from '../clock';
import type { SqlReader } from '../database/database';
import { getStudyPlan } from '../study-plan-service';
import { BOOK_WORDS } from './word-book-service';
import {
  listMostForgottenCards,
  listWordCards,
  selectWordCards,
  selectWords,
  type WordCard,
} from './word-cards';

/** Enough for three distractors to remain after synonyms and homophones are skipped. */
const CANDIDATE_COUNT = 12;
const RHYME_LENGTH = 3;

/** Returns the words of one drill: a random sample when `source` has more than a drill holds. */
export function listDrillCards(account: Account, source: DrillSource): Promise<WordCard[]> {
  const { clock, database } = account;
  if (source === 'forgotten') return listMostForgottenCards(database, MAX_DRILL_WORD_COUNT);

  const sampleWords = (idQuery: string): string =>
    `words WHERE id IN (SELECT id FROM (${idQuery}) ORDER BY random() LIMIT ${MAX_DRILL_WORD_COUNT})
     ORDER BY searchHeadword`;
  if (source === 'starred') {
    return selectWordCards(
      database,
      sampleWords('SELECT id FROM starredWords WHERE isDeleted = 0'),
      [],
    );
  }
  return selectWordCards(
    database,
    sampleWords(
      `SELECT id FROM wordProgress WHERE isDeleted = 0 AND firstAnsweredOn = $today
       UNION SELECT id FROM wordProgress WHERE isDeleted = 0 AND lastReviewedOn = $today`,
    ),
    { $today: getToday(clock) },
  );
}

/** Returns the alphabetical neighbours of `word`, and words of similar length with its ending. */
function listSimilarWords(reader: SqlReader, word: Word): Promise<Word[]> {
  const selectRowIds = (clause: string): string =>
    `SELECT * FROM (SELECT rowid FROM words WHERE ${clause} LIMIT ${CANDIDATE_COUNT})`;
  return selectWords(
    reader,
    `words WHERE rowid IN (
       ${selectRowIds('searchHeadword > $headword ORDER BY searchHeadword')}
       UNION ${selectRowIds('searchHeadword < $headword ORDER BY searchHeadword DESC')}
       UNION ${selectRowIds(
         `substr(searchHeadword, -${RHYME_LENGTH}) = substr($headword, -${RHYME_LENGTH})
          ORDER BY abs(length(searchHeadword) - length($headword))`,
       )})`,
    { $headword: normalizeSearchText(word.headword) },
  );
}

/** Returns random words of the active book, which are at the learner's level, with `pos` first. */
async function sampleBookWords(reader: SqlReader, pos: string, limit: number): Promise<Word[]> {
  const { wordBookId } = await getStudyPlan(reader);
  return selectWords(
    reader,
    `${BOOK_WORDS} WHERE bookId = ? ORDER BY words.data ->> 'pos' = ? DESC, random() LIMIT ?`,
    [wordBookId, pos, limit],
  );
}

async function createMeaningQuestions(reader: SqlReader, words: Word[]): Promise<DrillQuestion[]> {
  const questions: DrillQuestion[] = [];
  for (const pos of new Set(words.map((word) => word.pos))) {
    const wordsOfPos = words.filter((word) => word.pos === pos);
    const bookWords = await sampleBookWords(reader, pos, CANDIDATE_COUNT * wordsOfPos.length);
    for (const word of wordsOfPos) {
      const candidates = [...shuffleItems(bookWords), ...(await listSimilarWords(reader, word))];
      const samePosCandidates = candidates.filter((candidate) => candidate.pos === pos);
      questions.push(createChoiceQuestion(word, [...samePosCandidates, ...candidates]));
    }
  }
  return questions;
}

async function createListeningQuestion(reader: SqlReader, word: Word): Promise<DrillQuestion> {
  return createChoiceQuestion(word, rankBySound(word, await listSimilarWords(reader, word)));
}

/** Returns one question for each of `wordIds`, in random order. A drill writes no progress. */
export async function createDrillQuestions(
  reader: SqlReader,
  kind: DrillKind,
  wordIds: string[],
): Promise<DrillQuestion[]> {
  const words = shuffleItems((await listWordCards(reader, wordIds)).map(({ word }) => word));
  switch (kind) {
    case 'meaning':
      return shuffleItems(await createMeaningQuestions(reader, words));
    case 'listening':
      return Promise.all(words.map((word) => createListeningQuestion(reader, word)));
    case 'spelling':
      return words.map((word) => ({ word, options: [] }));
  }
}
