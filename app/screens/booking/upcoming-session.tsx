import { useNavigation } from '@react-navigation/native';
import { millisecondsToMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { SectionHeading } from '@/components/headers';
import { Menu, MenuItem } from '@/components/menu';
import { Notice } from '@/components/notice';
import type { Topic } from '@/domain/content/speaking';
import { NO_SHOW_DELAY_MS } from '@/domain/session';
import { useRehearsalScenario } from '@/hooks/booking/use-practice';

import { RefundNotice } from './refund-notice';
import { RetryNotice } from './retry-notice';
import { CancelButton } from './session-buttons';
import type { SessionProps } from './session-card';
import { SummaryDetails } from './summary-details';

export function UpcomingSession({ session, now }: SessionProps): ReactElement {
  const { t } = useTranslation();
  const isTutorLate = now >= session.startAt && !session.hasJoined.tutor;
  return (
    <>
      {isTutorLate && (
        <Notice
          icon="time"
          text={t('booking.detail.tutorLate', { count: millisecondsToMinutes(NO_SHOW_DELAY_MS) })}
        />
      )}
      <Rehearsal topic={session.topic} />
      {session.status === 'booked' && (
        <>
          <SectionHeading title={t('booking.cancellation.heading')} />
          <RefundNotice startAt={session.startAt} />
          <CancelButton session={session} />
        </>
      )}
      {session.learnerSummary && (
        <>
          <SectionHeading title={t('booking.summary.sharedTitle')} />
          <Card>
            <SummaryDetails summary={session.learnerSummary} />
          </Card>
        </>
      )}
    </>
  );
}

function Rehearsal({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRehearsalScenario(topic);
  const scenario = query.data;
  if (!scenario) return <RetryNotice query={query} />;
  return (
    <>
      <SectionHeading title={t('booking.detail.rehearse')} />
      <Menu>
        <MenuItem
          icon="chatbubbles"
          tone="scenarios"
          title={scenario.title}
          detail={t(`booking.detail.scenarioLevels.${scenario.level}`, {
            count: scenario.lines.length,
          })}
          onPress={() => navigation.navigate('Scenario', { scenarioId: scenario.id })}
        />
      </Menu>
    </>
  );
}
