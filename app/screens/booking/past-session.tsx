import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/headers';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { colors } from '@/constants/theme';
import type { Feedback } from '@/domain/feedback';
import { getEndCause, JOIN_LEAD_MS, type Session } from '@/domain/session';
import { useSessionFeedback } from '@/hooks/booking/use-sessions';

import { ChatHistory } from '../live/chat-history';
import { FeedbackCard } from './feedback-card';
import { PracticeWords } from './practice-words';

export function PastSession({ session }: { session: Session }): ReactElement {
  return (
    <>
      {session.status === 'completed' ? (
        <FeedbackSection session={session} />
      ) : (
        <OutcomeNotice session={session} />
      )}
      <ChatSection session={session} />
    </>
  );
}

/** Renders nothing for a session that ended before its chat opened. */
export function ChatSection({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  if ((session.endedAt ?? session.startAt) < session.startAt - JOIN_LEAD_MS) return null;
  return (
    <>
      <SectionHeading title={t('booking.detail.chat')} />
      <ChatHistory sessionId={session.id} />
    </>
  );
}

/** Says why a session did not take place, and whether it was refunded. */
function OutcomeNotice({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const cause = t(`booking.outcomes.${getEndCause(session)}`);
  if (!session.isRefunded) {
    return <Notice icon="information-circle" text={t('booking.outcomes.forfeited', { cause })} />;
  }
  return (
    <Notice
      icon="checkmark-circle"
      iconColor={colors.success}
      text={t('booking.outcomes.refunded', { cause })}
    />
  );
}

function FeedbackSection({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const missingText = t(`booking.feedback.${session.tutorId === null ? 'none' : 'pending'}`);
  return (
    <>
      <SectionHeading title={t('booking.feedback.title')} />
      <QueryView query={useSessionFeedback(session.id)} skeletonHeights={[180]}>
        {(feedback) =>
          feedback ? (
            <FeedbackDetails feedback={feedback} />
          ) : (
            <Notice icon="hourglass" text={missingText} />
          )
        }
      </QueryView>
    </>
  );
}

function FeedbackDetails({ feedback }: { feedback: Feedback }): ReactElement {
  const { practiceWords } = feedback;
  return (
    <>
      <FeedbackCard feedback={feedback} />
      {practiceWords.length > 0 && <PracticeWords headwords={practiceWords} />}
    </>
  );
}
