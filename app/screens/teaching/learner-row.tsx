import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/touchable';
import type { Session } from '@/domain/session';

import { SessionRow } from '../booking/session-row';

interface LearnerRowProps {
  session: Session;
  time: string;
  status?: ReactNode;
  hasChevron?: boolean;
}

/** A session's time, learner and topic. */
export function LearnerRow({ session, time, ...rowProps }: LearnerRowProps): ReactElement {
  const { t } = useTranslation();
  const { learnerName, learnerStage, topic } = session;
  const details = [learnerStage && t(`common.stages.${learnerStage}`), t(`common.topics.${topic}`)];
  return (
    <SessionRow
      name={learnerName}
      title={`${time} · ${learnerName ?? t('teaching.formerLearner')}`}
      detail={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}

/** A `LearnerRow` that opens the session's detail. */
export function SessionLink(props: LearnerRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('TutorSession', { sessionId: props.session.id })}>
      <LearnerRow {...props} hasChevron />
    </Touchable>
  );
}
