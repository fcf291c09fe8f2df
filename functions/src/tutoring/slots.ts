import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import {
  type DocumentReference,
  type Firestore,
  type Query,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { parseDocument } from '../documents';

import { SLOT_MINUTES, type TutorSlot, tutorSlotSchema } from '@/domain/tutor';

export const SLOT_MS = minutesToMilliseconds(SLOT_MINUTES);
/** A TTL policy on `deleteAt` removes a slot this long after its start. */
const SLOT_RETENTION_MS = hoursToMilliseconds(24);

export function getSlotReference(firestore: Firestore, slotId: string): DocumentReference {
  return firestore.collection('tutorSlots').doc(slotId);
}

export function querySlots(firestore: Firestore, tutorId: string): Query {
  return firestore.collection('tutorSlots').where('tutorId', '==', tutorId);
}

export async function readSlot(
  firestore: Firestore,
  transaction: Transaction,
  slotId: string,
): Promise<TutorSlot | null> {
  return parseDocument(await transaction.get(getSlotReference(firestore, slotId)), tutorSlotSchema);
}

/** Returns the slot's id, which is derived so that one start time cannot be published twice. */
export function createOpenSlot(
  firestore: Firestore,
  transaction: Transaction,
  { tutorId, startAt }: Pick<TutorSlot, 'tutorId' | 'startAt'>,
): string {
  const id = `${tutorId}_${startAt}`;
  const slot: Omit<TutorSlot, 'id'> = { tutorId, startAt, status: 'open', isWithdrawn: false };
  const deleteAt = Timestamp.fromMillis(startAt + SLOT_RETENTION_MS);
  transaction.create(getSlotReference(firestore, id), { ...slot, deleteAt });
  return id;
}

/**
 * Locks each result of `query`, but not its range. That suffices while `transaction` has read the
 * tutor's card, because every transaction that creates a slot also writes the card.
 */
async function readSlots(transaction: Transaction, query: Query): Promise<TutorSlot[]> {
  const { docs } = await query.select().get();
  if (docs.length === 0) return [];
  const snapshots = await transaction.getAll(...docs.map(({ ref }) => ref));
  return snapshots.flatMap((snapshot) => parseDocument(snapshot, tutorSlotSchema) ?? []);
}

/**
 * Makes the tutor's slots from `rangeStart` on match `startInstants`, except that a taken slot
 * always stays. Call it after `transaction` has read the card, and before its first write.
 * Returns the number of open slots in the range.
 */
export async function reconcileSlots(
  firestore: Firestore,
  transaction: Transaction,
  range: { tutorId: string; rangeStart: number; startInstants: number[] },
): Promise<number> {
  const { tutorId, rangeStart, startInstants } = range;
  const slots = await readSlots(
    transaction,
    querySlots(firestore, tutorId).where('startAt', '>', rangeStart - SLOT_MS),
  );
  const missingInstants = new Set(startInstants);
  let openSlotCount = 0;

  for (const slot of slots.filter(({ startAt }) => startAt >= rangeStart)) {
    const reference = getSlotReference(firestore, slot.id);
    const isWithdrawn = !missingInstants.delete(slot.startAt);
    if (slot.status === 'taken') transaction.update(reference, { isWithdrawn });
    else if (isWithdrawn) transaction.delete(reference);
    else if (slot.status === 'open') openSlotCount += 1;
  }

  // A change of time zone can shift the grid by 15 minutes against a taken slot.
  const takenSlots = slots.filter(({ status }) => status === 'taken');
  for (const startAt of missingInstants) {
    if (takenSlots.some((slot) => Math.abs(slot.startAt - startAt) < SLOT_MS)) continue;
    createOpenSlot(firestore, transaction, { tutorId, startAt });
    openSlotCount += 1;
  }
  return openSlotCount;
}
