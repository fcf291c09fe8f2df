import { adminFirestore } from './admin';
import { getTutor } from './tutoring';

/**
 * Puts `tutors` at the top of the hub while `task` runs, however many other tutors exist. The hub
 * sorts by `nextFreeAt`, and this value is below every real instant and every earlier call's.
 */
export async function withTutorsListedFirst(
  tutors: { uid: string }[],
  task: () => Promise<unknown>,
) {
  const setNextFreeAt = (uid: string, nextFreeAt: number | null) =>
    adminFirestore.doc(`tutors/${uid}`).update({ nextFreeAt });

  // Each call has a later `Date.now()`, so the first of `tutors` is set last.
  for (const { uid } of [...tutors].reverse()) await setNextFreeAt(uid, 1 / Date.now());
  try {
    await task();
  } finally {
    for (const { uid } of tutors) {
      await setNextFreeAt(uid, (await getTutor(uid)).nextSlots[0]?.startAt ?? null);
    }
  }
}
