import { useWallet } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import type { Topic } from '@/domain/content/speaking';
import type { QueryState } from '@/domain/query-state';
import { countSessionsLeft } from '@/domain/session';
import type { Tutor, TutorSlot } from '@/domain/tutor';
import { fetchTutorPage, watchFutureSlots, watchTutor } from '@/services/tutoring/booking-service';

import { useLiveQuery } from '../use-live-query';
import { useNow } from '../use-now';
import { type PagedQuery, usePagedQuery } from '../use-server-query';

/** False without a video provider, so that nobody pays for a call that cannot connect. */
export function useIsBookingAvailable(): boolean {
  return useDependencies().videoProvider !== null;
}

export function useSessionsLeft(): number {
  return countSessionsLeft(useWallet(), useNow());
}

export function useTutorList(topic: Topic | null): PagedQuery<Tutor> {
  return usePagedQuery(['tutors', topic], (account, cursor) =>
    fetchTutorPage(account, topic, cursor),
  );
}

/** Follows a tutor's card, which is null once the tutor has left. */
export function useTutor(tutorId: string): QueryState<Tutor | null> {
  return useLiveQuery<Tutor | null>(`tutor/${tutorId}`, (account, observer) =>
    watchTutor(account, tutorId, observer),
  );
}

/** Follows a tutor's open and taken slots that have not started. */
export function useTutorSlots(tutorId: string): QueryState<TutorSlot[]> {
  const now = useNow();
  const query = useLiveQuery<TutorSlot[]>(`slots/${tutorId}`, (account, observer) =>
    watchFutureSlots(account, tutorId, observer),
  );
  const data = query.data?.filter(({ startAt, status }) => startAt > now && status !== 'cancelled');
  return { ...query, data };
}
