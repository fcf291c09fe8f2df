import { createItemId, createQuestionId } from '@/scripts/content/ids';

/** A free level 1 listening exercise of the bundled content. */
export const SCHOOL_GATE = {
  id: createItemId('listening', 'at-the-school-gate'),
  title: 'At the School Gate',
  correctOptions: [
    'B. 7:40.',
    'B. He thinks he is late.',
    'C. A paper boat.',
    'C. Her grandpa.',
    'C. Make another boat.',
  ],
  /** Wrong in the first question only. */
  fourCorrectOptions: [
    'C. 8:00.',
    'B. He thinks he is late.',
    'C. A paper boat.',
    'C. Her grandpa.',
    'C. Make another boat.',
  ],
};

/** A free level 1 reading exercise of the bundled content. */
export const ROOF_GARDEN = {
  id: createItemId('reading', 'a-garden-on-the-roof'),
  title: 'A Garden on the Roof',
};

/** A premium level 1 listening exercise of the bundled content. */
export const CAKE_FOR_MUM = {
  id: createItemId('listening', 'a-cake-for-mum'),
  title: 'A Cake for Mum',
};

export function createAttempt(
  exerciseId: string,
  kind: 'listening' | 'reading',
  score: number,
  createdAt = 1,
) {
  return { exerciseId, kind, score, answers: [0, 0, 0, 0, 0], durationSec: 60, createdAt };
}

/** Returns the `mistakes` records of the questions whose `order` is in `orders`. */
export function createMistakes(
  exerciseId: string,
  kind: 'listening' | 'reading',
  orders: number[],
) {
  const mistake = { exerciseId, kind, createdAt: Date.now() };
  return Object.fromEntries(orders.map((order) => [createQuestionId(exerciseId, order), mistake]));
}
