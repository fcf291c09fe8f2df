import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { acceptsFeedback, type Session } from '@/domain/session';

import type { Participation } from './room';

const OUTCOMES = {
  completed: { icon: 'checkmark-circle', title: 'title' },
  closed: { icon: 'time', title: 'title' },
  cancelled: { icon: 'close-circle', title: 'cancelledTitle' },
  tutorAbsent: { icon: 'time', title: 'missedTitle' },
  learnerAbsent: { icon: 'time', title: 'missedTitle' },
} as const;

/** The room can close a moment before the session's final status arrives. */
function getOutcome({ status, absentParty }: Session): keyof typeof OUTCOMES {
  if (status === 'no_show') return absentParty === 'learner' ? 'learnerAbsent' : 'tutorAbsent';
  if (status === 'live') return 'completed';
  return status === 'booked' ? 'closed' : status;
}

export function SessionEnded({ session, party, otherName }: Participation): ReactElement {
  const { t } = useTranslation();
  const outcome = getOutcome(session);
  const { icon, title } = OUTCOMES[outcome];
  return (
    <Screen footer={<NextSteps session={session} party={party} />}>
      <EmptyState
        icon={icon}
        tone="tutor"
        title={t(`live.ended.${title}`)}
        hint={t(`live.ended.${party}.${outcome}`, { name: otherName })}
      />
    </Screen>
  );
}

function NextSteps({ session, party }: Omit<Participation, 'otherName'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // `popTo` returns to the screen if the room was opened from it, and else replaces the room.
  const popToRoute = (routeName: keyof ReactNavigation.RootParamList): void =>
    navigation.dispatch(StackActions.popTo(routeName, { sessionId: session.id }));

  if (party === 'learner') {
    return (
      <Button label={t('live.ended.viewSession')} onPress={() => popToRoute('SessionDetail')} />
    );
  }
  if (!acceptsFeedback(session)) {
    return <Button label={t('live.ended.done')} onPress={navigation.goBack} />;
  }
  return (
    <>
      <Button
        icon="create"
        label={t('live.ended.writeFeedback')}
        onPress={() => popToRoute('FeedbackForm')}
      />
      <Button variant="secondary" label={t('live.ended.later')} onPress={navigation.goBack} />
    </>
  );
}
