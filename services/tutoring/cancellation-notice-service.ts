import { query, where } from 'firebase/firestore';
import { z } from 'zod';

import { getParty, type Session, sessionSchema } from '@/domain/session';

import type { Account } from '../account';
import { getLocalValue, type LocalValue, setLocalValue } from '../database/local-values';
import { type Observer, type Unsubscribe, watchQuery } from '../firebase/listeners';
import { querySessions } from './session-service';

/** The `endedAt` of the last dismissed cancellation. */
const DISMISSED_UNTIL: LocalValue<number> = {
  key: 'cancellationsDismissedUntil',
  schema: z.number(),
};

/** Reports the future sessions that the other party has cancelled, in the order of cancellation. */
export function watchCancellations(
  account: Account,
  { onData, onError }: Observer<Session[]>,
): Unsubscribe {
  const cancelledSessions = query(
    querySessions(account, ['cancelled'], 'asc'),
    where('startAt', '>', account.clock.now()),
  );
  return watchQuery(cancelledSessions, sessionSchema, {
    onData: (sessions) =>
      onData(
        sessions
          .filter((session) => session.cancelledBy !== getParty(session, account.uid))
          .sort((first, second) => (first.endedAt ?? 0) - (second.endedAt ?? 0)),
      ),
    onError,
  });
}

export async function getDismissedUntil({ database }: Account): Promise<number> {
  return (await getLocalValue(database, DISMISSED_UNTIL)) ?? 0;
}

/** Dismisses the cancellation of `session` and every earlier one. */
export function dismissCancellation({ database }: Account, session: Session): Promise<void> {
  return database.write('user', (transaction) =>
    setLocalValue(transaction, DISMISSED_UNTIL, session.endedAt ?? 0),
  );
}
