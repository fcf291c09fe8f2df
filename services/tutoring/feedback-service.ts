import { hoursToMilliseconds } from 'date-fns';
import { collection, doc, orderBy, query, setDoc, where } from 'firebase/firestore';

import {
  type Feedback,
  type FeedbackForm,
  feedbackSchema,
  headwordSchema,
  MAX_PRACTICE_WORD_COUNT,
} from '@/domain/feedback';
import { acceptsFeedback, type Session, sessionSchema } from '@/domain/session';

import type { Account } from '../account';
import type { SqlReader } from '../database/database';
import { type Observer, type Unsubscribe, watchQuery } from '../firebase/listeners';
import { requestServer } from '../firebase/requests';
import { getFeedbackDraftValue, saveDraft } from './draft-service';
import { findPracticeEntries } from './practice-service';

/** How far back the schedule looks for missing feedback, which bounds its document reads. */
const REMINDER_RANGE_MS = hoursToMilliseconds(24 * 14);

export interface WordAddition {
  practiceWords: string[];
  /** The terms without a dictionary entry. */
  unknownTerms: string[];
  /** The terms that would exceed `MAX_PRACTICE_WORD_COUNT`. */
  excessTerms: string[];
}

/** Appends each of `terms` that has a dictionary entry, unless that entry is already listed. */
export async function addPracticeWords(
  reader: SqlReader,
  practiceWords: string[],
  terms: string[],
): Promise<WordAddition> {
  const result: WordAddition = {
    practiceWords: [...practiceWords],
    unknownTerms: [],
    excessTerms: [],
  };
  const listedEntries = await findPracticeEntries(reader, practiceWords);
  const listedIds = new Set(listedEntries.map((word) => word?.id));
  for (const term of terms) {
    if (result.practiceWords.length >= MAX_PRACTICE_WORD_COUNT) {
      result.excessTerms.push(term);
      continue;
    }
    const isValid = headwordSchema.safeParse(term).success;
    const [word] = isValid ? await findPracticeEntries(reader, [term]) : [];
    if (!word) {
      result.unknownTerms.push(term);
    } else if (!listedIds.has(word.id)) {
      listedIds.add(word.id);
      result.practiceWords.push(term);
    }
  }
  return result;
}

/** Writes the feedback and then deletes its draft. An edit keeps the date of `sentFeedback`. */
export async function sendFeedback(
  account: Account,
  session: Session,
  { form, sentFeedback }: { form: FeedbackForm; sentFeedback: Feedback | null },
): Promise<void> {
  const { firebase, clock, uid } = account;
  // `watchRecentSentFeedback` relies on `createdAt >= startAt`, even when the phone's clock is slow.
  const createdAt = sentFeedback?.createdAt ?? Math.max(clock.now(), session.startAt);
  const feedback = { ...form, learnerId: session.learnerId, tutorId: uid, createdAt };
  await requestServer(account, () =>
    setDoc(doc(firebase.firestore, 'feedback', session.id), feedback),
  );
  await saveDraft(account, getFeedbackDraftValue(session.id), null);
}

/** Reports the sessions within `REMINDER_RANGE_MS` that accept feedback, the latest first. */
export function watchRecentCompletedSessions(
  { firebase, clock, uid }: Account,
  { onData, onError }: Observer<Session[]>,
): Unsubscribe {
  const completedSessions = query(
    collection(firebase.firestore, 'sessions'),
    where('participantIds', 'array-contains', uid),
    where('status', '==', 'completed'),
    where('startAt', '>=', clock.now() - REMINDER_RANGE_MS),
    orderBy('startAt', 'desc'),
  );
  return watchQuery(completedSessions, sessionSchema, {
    onData: (sessions) => onData(sessions.filter(acceptsFeedback)),
    onError,
  });
}

/** Reports the feedback that the tutor wrote within `REMINDER_RANGE_MS`. */
export function watchRecentSentFeedback(
  { firebase, clock, uid }: Account,
  observer: Observer<Feedback[]>,
): Unsubscribe {
  const sentFeedback = query(
    collection(firebase.firestore, 'feedback'),
    where('tutorId', '==', uid),
    where('createdAt', '>=', clock.now() - REMINDER_RANGE_MS),
    orderBy('createdAt', 'desc'),
  );
  return watchQuery(sentFeedback, feedbackSchema, observer);
}
