import type { Scenario, Topic } from '@/domain/content/speaking';
import type { Word } from '@/domain/content/word';
import { suggestScenario } from '@/domain/rehearsal';

import type { Account } from '../account';
import { loadCatalog } from '../content/content-service';
import type { SqlReader } from '../database/database';
import { listDoneScenarioIds } from '../scenarios/scenario-progress-service';
import { lookUpTerms } from '../words/lookup-service';
import { listWordCards, type WordCard } from '../words/word-cards';

export interface PracticeWords {
  cards: WordCard[];
  /** The tutor's words that the dictionary lacks. */
  unmatchedHeadwords: string[];
}

function countParts(headword: string): number {
  return headword.split(/[\s-]+/).length;
}

/** Returns each term's entry, or null. The tutor's form and the learner's list both use it. */
export async function findPracticeEntries(
  reader: SqlReader,
  terms: string[],
): Promise<(Word | null)[]> {
  const matches = await lookUpTerms(reader, terms);
  return terms.map((term, index) => {
    const word = matches[index]?.[0];
    // The lookup falls back to a part of a compound, but "red" is not what "red-eye" asks for.
    return word && countParts(word.headword) >= countParts(term) ? word : null;
  });
}

export async function lookUpPracticeWords(
  reader: SqlReader,
  headwords: string[],
): Promise<PracticeWords> {
  const entries = await findPracticeEntries(reader, headwords);
  const wordIds = new Set(entries.flatMap((word) => word?.id ?? []));
  return {
    cards: await listWordCards(reader, [...wordIds]),
    unmatchedHeadwords: headwords.filter((_, index) => entries[index] === null),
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
