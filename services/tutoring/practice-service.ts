import type { Scenario, Topic } from '@/domain/content/speaking';
import { suggestScenario } from '@/domain/rehearsal';

import type { Account } from '../account';
import { loadCatalog } from '../content/content-service';
import type { SqlReader } from '../database/database';
import { listDoneScenarioIds } from '../scenarios/scenario-progress-service';
import { findWordIds } from '../words/lookup-service';
import { listWordCards, type WordCard } from '../words/word-cards';

export interface PracticeWords {
  cards: WordCard[];
  /** The tutor's words that the dictionary lacks. */
  unmatchedHeadwords: string[];
}

function countParts(headword: string): number {
  return headword.split(/[\s-]+/).length;
}

async function findCard(reader: SqlReader, headword: string): Promise<WordCard | null> {
  const [card] = await listWordCards(reader, await findWordIds(reader, [headword]));
  // The lookup falls back to a part of a compound, but "red" is not what "red-eye" asks for.
  return card && countParts(card.word.headword) >= countParts(headword) ? card : null;
}

export async function lookUpPracticeWords(
  reader: SqlReader,
  headwords: string[],
): Promise<PracticeWords> {
  const matches = await Promise.all(headwords.map((headword) => findCard(reader, headword)));
  const cardsById = new Map(
    matches.filter((card) => card !== null).map((card) => [card.word.id, card]),
  );
  return {
    cards: [...cardsById.values()],
    unmatchedHeadwords: headwords.filter((_, index) => matches[index] === null),
  };
}

export async function findRehearsalScenario(
  account: Account,
  topic: Topic,
): Promise<Scenario | null> {
  const scenarios = await loadCatalog(account, 'scenarios');
  const doneIds = new Set(await listDoneScenarioIds(account));
  return suggestScenario(
    scenarios.map((scenario) => ({ ...scenario, isDone: doneIds.has(scenario.id) })),
    topic,
  );
}
