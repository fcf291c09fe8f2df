import type { Account } from '../account';

export async function listDoneScenarioIds({ database }: Account): Promise<string[]> {
  const rows = await database.getAll<{ id: string }>(
    'SELECT id FROM scenarioProgress WHERE done = 1 AND isDeleted = 0',
  );
  return rows.map(({ id }) => id);
}

/** A repeated completion keeps the first `completedAt`. */
export function markScenarioDone(account: Account, scenarioId: string): Promise<void> {
  return account.editRecords(async (editor) => {
    if ((await editor.get('scenarioProgress', scenarioId))?.done) return;
    const progress = { done: true, completedAt: account.clock.now() };
    await editor.put('scenarioProgress', scenarioId, progress);
  });
}
