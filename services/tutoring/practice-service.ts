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

export async function lookUpPracticeWords(
  reader: SqlReader,
  headwords: string[],
): Promise<PracticeWords> {
  const matches = await Promise.all(headwords.map((headword) => findWordIds(reader, [headword])));
  return {
    cards: await listWordCards(reader, [...new Set(matches.flat())]),
    unmatchedHeadwords: headwords.filter((_, index) => matches[index]?.length === 0),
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
