import type { PracticeHistory } from '@/domain/practice-suggestion';

import type { Account } from '../account';
import { getBestScores, getScoreSummary } from '../exercises/score-service';
import { listDoneScenarioIds } from '../scenarios/scenario-progress-service';

export async function loadPracticeHistory(account: Account): Promise<PracticeHistory> {
  const { database } = account;
  const [listening, reading, bestScores, doneScenarioIds] = await Promise.all([
    getScoreSummary(database, 'listening'),
    getScoreSummary(database, 'reading'),
    getBestScores(database),
    listDoneScenarioIds(account),
  ]);
  return {
    recentScores: { listening: listening.recentScores, reading: reading.recentScores },
    bestScores,
    doneScenarioIds,
  };
}
