import { collection, doc, orderBy, query, where } from 'firebase/firestore';

import { bookSlotContract } from '@/domain/callables/tutoring';
import type { Topic } from '@/domain/content/speaking';
import type { LearnerSummary } from '@/domain/session';
import {
  type Tutor,
  TUTOR_PAGE_SIZE,
  tutorSchema,
  type TutorSlot,
  tutorSlotSchema,
} from '@/domain/tutor';

import type { Account } from '../account';
import { type Observer, type Unsubscribe, watchDocument, watchQuery } from '../firebase/listeners';
import { fetchPage, type Page, type PageCursor } from '../firebase/pages';
import { callFunction, type ServerAccess } from '../firebase/requests';

export interface BookingRequest {
  slotId: string;
  topic: Topic;
  /** Null unless the learner chose to share it. */
  learnerSummary: LearnerSummary | null;
}

/** Returns tutors with an open slot, the soonest first, at one document read for each. */
export function fetchTutorPage(
  access: ServerAccess,
  topic: Topic | null = null,
  cursor: PageCursor = null,
): Promise<Page<Tutor>> {
  const freeTutors = query(
    collection(access.firebase.firestore, 'tutors'),
    ...(topic ? [where('topics', 'array-contains', topic)] : []),
    where('nextFreeAt', '>', 0),
    orderBy('nextFreeAt'),
  );
  return fetchPage(access, freeTutors, { schema: tutorSchema, pageSize: TUTOR_PAGE_SIZE, cursor });
}

export function watchTutor(
  { firebase }: Account,
  tutorId: string,
  observer: Observer<Tutor | null>,
): Unsubscribe {
  return watchDocument(doc(firebase.firestore, 'tutors', tutorId), tutorSchema, observer);
}

/** Reports the tutor's slots that start after this call, open or not, the earliest first. */
export function watchFutureSlots(
  { firebase, clock }: Account,
  tutorId: string,
  observer: Observer<TutorSlot[]>,
): Unsubscribe {
  const futureSlots = query(
    collection(firebase.firestore, 'tutorSlots'),
    where('tutorId', '==', tutorId),
    where('startAt', '>', clock.now()),
    orderBy('startAt'),
  );
  return watchQuery(futureSlots, tutorSlotSchema, observer);
}

/** Safe to repeat after a timeout: the server returns the same session and charges once. */
export function bookSlot(
  account: Account,
  request: BookingRequest,
): Promise<{ sessionId: string }> {
  return callFunction(account, bookSlotContract, request);
}
