import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { BackHeader } from '@/components/headers';
import { Column, Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import { isActive, SESSION_DURATION_MS } from '@/domain/session';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';
import { useSession } from '@/hooks/booking/use-sessions';
import { useIsBookingAvailable } from '@/hooks/booking/use-tutors';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

import { PastSession } from './past-session';
import { JoinButton } from './session-buttons';
import { JOIN_CHECK_INTERVAL_MS, type SessionProps, StatusTag } from './session-card';
import { TutorIdentity } from './tutor-identity';
import { UpcomingSession } from './upcoming-session';

export function SessionDetailScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useSession(route.params.sessionId);
  const now = useNow(JOIN_CHECK_INTERVAL_MS);

  return (
    <Screen
      header={<BackHeader title={t('booking.detail.title')} />}
      footer={query.data && <MainAction session={query.data} now={now} />}
    >
      <QueryView query={query} skeletonHeights={[170, 80, 140]}>
        {(session) => (
          <>
            <SessionOverview session={session} now={now} />
            {isActive(session) ? (
              <UpcomingSession session={session} now={now} />
            ) : (
              <PastSession session={session} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SessionOverview({ session, now }: SessionProps): ReactElement {
  const formatDate = useDateFormat();
  const getTimeLabel = useSessionTimeLabel();
  const { startAt, tutorName, tutorAccent, topic } = session;
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading">
          {`${getTimeLabel(startAt)} – ${formatDate(startAt + SESSION_DURATION_MS, 'time')}`}
        </AppText>
        <Row gap="sm" isWrapping>
          <AppText variant="caption" color={colors.textSecondary}>
            {`${formatDate(startAt, 'date')} · ${formatDate(startAt, 'weekday')}`}
          </AppText>
          <StatusTag session={session} now={now} />
        </Row>
      </Column>
      <Divider />
      <TutorIdentity name={tutorName} accent={tutorAccent} topics={[topic]} />
    </Card>
  );
}

function MainAction({ session, now }: SessionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBookingAvailable = useIsBookingAvailable();
  const { tutorId, topic } = session;

  if (isActive(session)) return <JoinButton session={session} now={now} />;
  if (tutorId === null || !isBookingAvailable) return null;
  return (
    <Button
      label={t('booking.detail.bookAgain')}
      onPress={() => navigation.navigate('Tutor', { tutorId, topic })}
    />
  );
}
