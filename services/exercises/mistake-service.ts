import type { Exercise, ExerciseKind } from '@/domain/content/exercise';

import type { SqlReader } from '../database/database';
import type { RecordEditor } from '../database/records';

/** The mistakes of one exercise. */
export interface MistakeGroup {
  exerciseId: string;
  kind: ExerciseKind;
  questionCount: number;
  latestAt: number;
}

/** Returns the groups, most recent first. */
export function listMistakeGroups(reader: SqlReader): Promise<MistakeGroup[]> {
  return reader.getAll(
    `SELECT exerciseId, kind, count(*) AS questionCount, max(createdAt) AS latestAt
     FROM mistakes WHERE isDeleted = 0 GROUP BY exerciseId ORDER BY latestAt DESC`,
  );
}

export async function listMistakeIds(reader: SqlReader, exerciseId: string): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>(
    'SELECT id FROM mistakes WHERE exerciseId = ? AND isDeleted = 0',
    [exerciseId],
  );
  return rows.map(({ id }) => id);
}

/** Makes `questionIds` the only mistakes of the exercise. */
export async function replaceMistakes(
  editor: RecordEditor,
  { id: exerciseId, kind }: Exercise,
  questionIds: string[],
  createdAt: number,
): Promise<void> {
  await editor.remove('mistakes', await listMistakeIds(editor.transaction, exerciseId));
  await editor.putMany(
    'mistakes',
    questionIds.map((id) => [id, { exerciseId, kind, createdAt }]),
  );
}
