import { collection, doc, orderBy, type Query, query, where } from 'firebase/firestore';
import { doc as liteDoc, getDoc } from 'firebase/firestore/lite';

import { cancelSessionContract, isReplyLost } from '@/domain/callables/tutoring';
import { type Feedback, feedbackSchema } from '@/domain/feedback';
import {
  ACTIVE_STATUSES,
  ENDED_STATUSES,
  type Session,
  sessionSchema,
  type SessionStatus,
} from '@/domain/session';

import type { Account } from '../account';
import { type Observer, type Unsubscribe, watchDocument, watchQuery } from '../firebase/listeners';
import { fetchPage, type Page, type PageCursor } from '../firebase/pages';
import { callFunction, requestServer } from '../firebase/requests';

const SESSION_PAGE_SIZE = 20;

export function querySessions(
  { firebase, uid }: Account,
  statuses: SessionStatus[],
  direction: 'asc' | 'desc',
): Query {
  return query(
    collection(firebase.firestore, 'sessions'),
    where('participantIds', 'array-contains', uid),
    where('status', 'in', statuses),
    orderBy('startAt', direction),
  );
}

export function watchSession(
  { firebase }: Account,
  sessionId: string,
  observer: Observer<Session | null>,
): Unsubscribe {
  return watchDocument(doc(firebase.firestore, 'sessions', sessionId), sessionSchema, observer);
}

/** Uses the Lite client, because the full one answers from a listener that may be behind. */
async function fetchSession(account: Account, id: string): Promise<Session> {
  const reference = liteDoc(account.firebase.firestoreLite, 'sessions', id);
  const snapshot = await requestServer(account, () => getDoc(reference));
  return sessionSchema.parse({ id, ...snapshot.data() });
}

/** Reports the user's booked and live sessions, the earliest first. */
export function watchUpcomingSessions(
  account: Account,
  observer: Observer<Session[]>,
): Unsubscribe {
  return watchQuery(querySessions(account, ACTIVE_STATUSES, 'asc'), sessionSchema, observer);
}

/** Returns a page of the user's ended sessions, the latest first. */
export function fetchPastSessions(account: Account, cursor: PageCursor): Promise<Page<Session>> {
  return fetchPage(account, querySessions(account, ENDED_STATUSES, 'desc'), {
    schema: sessionSchema,
    pageSize: SESSION_PAGE_SIZE,
    cursor,
  });
}

/** Reports null until the tutor has written the feedback. */
export function watchFeedback(
  { firebase }: Account,
  sessionId: string,
  observer: Observer<Feedback | null>,
): Unsubscribe {
  return watchDocument(doc(firebase.firestore, 'feedback', sessionId), feedbackSchema, observer);
}

/** Returns the last `count` pieces of feedback that the learner received, the newest first. */
export async function fetchRecentFeedback(account: Account, count: number): Promise<Feedback[]> {
  const ownFeedback = query(
    collection(account.firebase.firestore, 'feedback'),
    where('learnerId', '==', account.uid),
    orderBy('createdAt', 'desc'),
  );
  const options = { schema: feedbackSchema, pageSize: count, cursor: null };
  return (await fetchPage(account, ownFeedback, options)).items;
}

/** With `requireRefund`, a cancellation that is too late for a refund rejects with `refund-expired`. */
export async function cancelSession(
  account: Account,
  request: { sessionId: string; requireRefund: boolean },
): Promise<{ isRefunded: boolean }> {
  try {
    return await callFunction(account, cancelSessionContract, request);
  } catch (error) {
    if (!isReplyLost(error)) throw error;
    // The screen's listener may already show the cancellation, which an error would contradict.
    const { status, isRefunded } = await fetchSession(account, request.sessionId);
    if (status !== 'cancelled') throw error;
    return { isRefunded };
  }
}
