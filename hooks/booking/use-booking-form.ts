import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount, useProfile, useWallet } from '@/contexts/account-context';
import { hasReason } from '@/domain/app-error';
import { isReplyLost } from '@/domain/callables/tutoring';
import type { Topic } from '@/domain/content/speaking';
import type { QueryState } from '@/domain/query-state';
import { getChargeSource, type LearnerSummary } from '@/domain/session';
import type { NextSlot, Tutor } from '@/domain/tutor';
import { countIncludedSessions, type SessionCharge, type Wallet } from '@/domain/wallet';
import { bookSlot } from '@/services/tutoring/booking-service';
import { loadLearnerSummary } from '@/services/tutoring/learner-summary-service';

import { useServerQuery } from '../use-server-query';

export interface SlotSelection {
  tutor: Tutor;
  slot: NextSlot;
  /** The hub's topic filter. */
  preferredTopic?: Topic | null;
}

export interface BookingCost {
  source: SessionCharge['source'];
  /** The sessions that `source` holds before the booking. */
  balance: number;
}

export interface BookingForm {
  topic: Topic;
  setTopic(topic: Topic): void;
  /** Null when the wallet cannot pay. */
  cost: BookingCost | null;
  summaryQuery: QueryState<LearnerSummary>;
  isSummaryShared: boolean;
  setIsSummaryShared(isShared: boolean): void;
  isPending: boolean;
  /** True while the server may hold a booking with these choices, which a retry cannot change. */
  isLocked: boolean;
  error: Error | null;
  submit(onBooked: (sessionId: string) => void): void;
  /** Clears the last attempt and its error. */
  reset(): void;
}

function getCost(wallet: Wallet, startAt: number): BookingCost | null {
  const source = getChargeSource(wallet, startAt);
  if (!source) return null;
  const balance = source === 'credit' ? wallet.credits : countIncludedSessions(wallet, startAt);
  return { source, balance };
}

export function useBookingForm({ tutor, slot, preferredTopic }: SlotSelection): BookingForm {
  const account = useAccount();
  const profile = useProfile();
  const currentCost = getCost(useWallet(), slot.startAt);
  const [chosenTopic, setTopic] = useState(preferredTopic);
  const [isSummaryShared, setIsSummaryShared] = useState(false);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const summaryQuery = useServerQuery(['learnerSummary'], () =>
    loadLearnerSummary(account, profile),
  );
  const topic = tutor.topics.find((item) => item === chosenTopic) ?? tutor.topics[0] ?? 'daily';
  const learnerSummary = (isSummaryShared && summaryQuery.data) || null;

  const booking = useMutation<{ sessionId: string }, Error, { cost: BookingCost | null }>({
    mutationFn: () => bookSlot(account, { slotId: slot.id, topic, learnerSummary }),
    onError(error) {
      // An offline attempt sends nothing, so it leaves the previous attempt unconfirmed.
      if (hasReason(error, 'offline')) return;
      setIsUnconfirmed(isReplyLost(error));
    },
  });
  // The wallet can show the charge before the reply arrives, or when the reply is lost. Keeping
  // the submitted cost lets the learner repeat the call instead of being sent to the store.
  const cost = booking.variables?.cost ?? currentCost;
  const isOutOfCredit = hasReason(booking.error, 'no-credit');

  return {
    topic,
    setTopic,
    cost: isOutOfCredit ? null : cost,
    summaryQuery,
    isSummaryShared,
    setIsSummaryShared,
    isPending: booking.isPending,
    isLocked: booking.isPending || isUnconfirmed,
    error: isOutOfCredit ? null : booking.error,
    submit: (onBooked) =>
      booking.mutate({ cost }, { onSuccess: ({ sessionId }) => onBooked(sessionId) }),
    reset: booking.reset,
  };
}
