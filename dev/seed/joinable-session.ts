import { seedPurchase } from './account-data';
import { TUTOR_CONTACT } from './tutors';

import { profileSchema } from '@/domain/profile';
import { ACTIVE_STATUSES, getChargeSource, JOIN_LEAD_MS } from '@/domain/session';
import { walletSchema } from '@/domain/wallet';
import { getWalletReference } from '@/functions/src/billing/wallet';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { drainQuery } from '@/functions/src/documents';
import { bookSlot } from '@/functions/src/tutoring/book-slot';
import { queryUserSessions } from '@/functions/src/tutoring/session-store';
import { createOpenSlot, getSlotReference, SLOT_MS } from '@/functions/src/tutoring/slots';

const MEMBER_CONTACT = 'member@oriole.test';

/** Books the member a session with the tutor login that is open now, unless one is in its way. */
export async function offerJoinableSession(
  dependencies: ServerDependencies,
  now: number,
): Promise<void> {
  const { auth, firestore } = dependencies;
  const { users } = await auth.getUsers([{ email: MEMBER_CONTACT }, { email: TUTOR_CONTACT }]);
  const uid = users.find(({ email }) => email === MEMBER_CONTACT)?.uid;
  const tutorId = users.find(({ email }) => email === TUTOR_CONTACT)?.uid;
  // A developer may have deleted either account.
  if (!uid || !tutorId) return;

  const startAt = now + JOIN_LEAD_MS;
  const sessionsQuery = queryUserSessions(firestore, uid);
  const overlaps = await sessionsQuery
    .where('status', 'in', ACTIVE_STATUSES)
    .where('startAt', '<', startAt + SLOT_MS)
    .get();
  if (!overlaps.empty) return;

  // The offers that nobody joined would otherwise fill both histories.
  await drainQuery(sessionsQuery.where('absentParty', '==', 'both'), ({ ref }) =>
    firestore.recursiveDelete(ref),
  );

  const wallet = walletSchema.parse((await getWalletReference(firestore, uid).get()).data());
  if (!getChargeSource(wallet, startAt)) await seedPurchase(dependencies, uid, 'credits_5');

  const slotId = await firestore.runTransaction(async (transaction) =>
    createOpenSlot(firestore, transaction, { tutorId, startAt }),
  );
  // The slot is outside the weekly availability, so a cancellation must not reopen it.
  await getSlotReference(firestore, slotId).update({ isWithdrawn: true });
  const profile = profileSchema.parse((await firestore.doc(`users/${uid}`).get()).data());
  await bookSlot(dependencies, { slotId, topic: 'daily', learnerSummary: null }, { uid, profile });
}
