import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import {
  getHangUpEffect,
  getJoinWindow,
  HARD_STOP_MS,
  NO_SHOW_DELAY_MS,
  type Party,
  type Session,
} from '@/domain/session';
import type { LiveCall } from '@/services/tutoring/live-call';

import { useDateFormat } from '../use-date-format';

interface HangUpOptions {
  call: LiveCall;
  session: Session;
  party: Party;
  otherName: string;
  /** Null until the server has admitted this participant. */
  serverNow: number | null;
}

const QUESTIONS = { complete: 'complete', 'learner-no-show': 'learnerNoShow' } as const;

/**
 * Returns the hang-up, which asks first. Android's back button and the iOS back swipe ask the
 * same question, and the hard stop hangs up without asking.
 */
export function useHangUp(options: HangUpOptions): () => Promise<void> {
  const { call, session, party, otherName, serverNow } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const overlays = useOverlays();
  const { mutate, data, isIdle, isError } = useMutation({ mutationFn: () => call.hangUp() });

  const effect = getHangUpEffect(session, party, serverNow ?? session.startAt);
  const question = effect === 'leave' ? (`${party}Leave` as const) : QUESTIONS[effect];
  const isPastHardStop = serverNow !== null && getJoinWindow(session, serverNow) === 'closed';
  // A session that ended shows its summary instead of closing the screen.
  const hasLeft = isError || data === 'booked';

  async function confirmHangUp(): Promise<void> {
    if (!isIdle) return;
    const time = formatDate(session.startAt + NO_SHOW_DELAY_MS, 'time');
    const isConfirmed = await overlays.showDialog({
      title: t(`live.hangUp.${question}.title`),
      message: t(`live.hangUp.${question}.message`, { name: otherName, time }),
      confirmLabel: t(`live.hangUp.${question}.confirm`),
      cancelLabel: t('live.hangUp.stay'),
      isDestructive: effect !== 'leave',
    });
    if (isConfirmed) mutate();
  }

  usePreventRemove(!hasLeft, () => void confirmHangUp());

  // An open question is withdrawn once it is untrue: "Leave" must not end a session that went live.
  useEffect(() => () => overlays.store.getState().dialog?.onAnswer(false), [overlays, question]);

  useEffect(() => {
    if (isPastHardStop && isIdle) mutate();
  }, [isPastHardStop, isIdle, mutate]);

  // The room unmounts once the session has ended, so a reply that is lost after that shows no error.
  const closeScreen = useEffectEvent(() => {
    const time = formatDate(session.startAt + HARD_STOP_MS, 'time');
    const text = t('live.hangUp.unconfirmed', { time });
    if (isError) overlays.showToast({ text, isError });
    navigation.goBack();
  });
  useEffect(() => {
    if (hasLeft) closeScreen();
  }, [hasLeft]);

  return confirmHangUp;
}
