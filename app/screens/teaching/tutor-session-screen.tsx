import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { BackHeader, SectionHeading } from '@/components/headers';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import {
  acceptsFeedback,
  getEndCause,
  isActive,
  type LearnerSummary,
  type Session,
} from '@/domain/session';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';
import { useSession, useSessionFeedback } from '@/hooks/booking/use-sessions';
import { useNow } from '@/hooks/use-now';

import { FeedbackCard } from '../booking/feedback-card';
import { ChatSection } from '../booking/past-session';
import { CancelButton, JoinButton } from '../booking/session-buttons';
import { JOIN_CHECK_INTERVAL_MS, StatusTag } from '../booking/session-card';
import { Hint } from './hint';
import { LearnerRow } from './learner-row';
import { LoadingScreen } from './loading-screen';
import { WordTags } from './word-tags';

export function TutorSessionScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const getTimeLabel = useSessionTimeLabel();
  const now = useNow(JOIN_CHECK_INTERVAL_MS);
  const query = useSession(route.params.sessionId);
  const session = query.data;
  if (!session) return <LoadingScreen title={t('booking.detail.title')} query={query} />;

  return (
    <Screen
      header={<BackHeader title={t('booking.detail.title')} />}
      footer={isActive(session) && <JoinButton session={session} now={now} />}
    >
      <Card>
        <LearnerRow
          session={session}
          time={getTimeLabel(session.startAt)}
          status={<StatusTag session={session} now={now} />}
        />
      </Card>
      {isActive(session) ? (
        <UpcomingDetails session={session} />
      ) : (
        <PastDetails session={session} />
      )}
    </Screen>
  );
}

function UpcomingDetails({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {session.learnerSummary ? (
        <SharedSummary summary={session.learnerSummary} />
      ) : (
        <Hint text={t('teaching.detail.noSummary')} />
      )}
      {session.status === 'booked' && <CancelButton session={session} />}
    </>
  );
}

function SharedSummary({ summary }: { summary: LearnerSummary }): ReactElement {
  const { t } = useTranslation();
  const { goal, forgottenWords, lastFeedback } = summary;
  return (
    <>
      <SectionHeading title={t('teaching.detail.summary')} />
      {goal && <AppText>{t('teaching.detail.goal', { goal: t(`common.goals.${goal}`) })}</AppText>}
      <WordTags title={t('teaching.schedule.practiceTogether')} headwords={forgottenWords} />
      {lastFeedback && (
        <>
          <SectionHeading title={t('teaching.detail.lastFeedback')} />
          <FeedbackCard feedback={lastFeedback} />
        </>
      )}
    </>
  );
}

function PastDetails({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  if (session.learnerId === null) {
    return <Notice icon="information-circle" text={t('teaching.detail.learnerDeleted')} />;
  }
  return (
    <>
      {acceptsFeedback(session) ? (
        <SentFeedback sessionId={session.id} />
      ) : (
        <Notice
          icon="information-circle"
          text={t(`teaching.detail.outcomes.${getEndCause(session)}`)}
        />
      )}
      <ChatSection session={session} />
    </>
  );
}

function SentFeedback({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t('teaching.detail.feedback')} />
      <QueryView query={useSessionFeedback(sessionId)} skeletonHeights={[180]}>
        {(feedback) => (
          <>
            {feedback ? (
              <FeedbackCard feedback={feedback}>
                <WordTags
                  title={t('booking.feedback.practiceWords')}
                  headwords={feedback.practiceWords}
                />
              </FeedbackCard>
            ) : (
              <Hint text={t('teaching.detail.noFeedback')} />
            )}
            <Button
              label={t(feedback ? 'teaching.detail.editFeedback' : 'teaching.schedule.write')}
              variant={feedback ? 'secondary' : 'primary'}
              isCompact
              onPress={() => navigation.navigate('FeedbackForm', { sessionId })}
            />
          </>
        )}
      </QueryView>
    </>
  );
}
