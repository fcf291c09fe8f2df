import { useNavigation } from '@react-navigation/native';
import { minutesToMilliseconds } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/card';
import { Tag } from '@/components/tag';
import { colors, spacing } from '@/constants/theme';
import { getJoinWindow, type Session, type SessionStatus } from '@/domain/session';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';
import { useNow } from '@/hooks/use-now';

import { SessionRow } from './session-row';

/** How often a screen checks whether a session has opened. */
export const JOIN_CHECK_INTERVAL_MS = 5000;
const MAX_COUNTDOWN_MINUTES = 60;

const STATUS_COLORS: Record<SessionStatus, string> = {
  booked: colors.accent,
  live: colors.accent,
  completed: colors.success,
  cancelled: colors.textSecondary,
  no_show: colors.warning,
};

export interface SessionProps {
  session: Session;
  now: number;
}

/** The status of a session, or a countdown in the hour before it. */
export function StatusTag({ session, now }: SessionProps): ReactElement {
  const { t } = useTranslation();
  const { status, startAt } = session;
  const color = STATUS_COLORS[status];
  const joinWindow = getJoinWindow(session, now);
  const minuteCount = Math.ceil((startAt - now) / minutesToMilliseconds(1));

  if (status === 'booked' && joinWindow === 'open') {
    return <Tag icon="videocam" label={t('booking.sessions.open')} color={color} />;
  }
  if (joinWindow === 'early' && minuteCount <= MAX_COUNTDOWN_MINUTES) {
    const label = t('booking.sessions.startsInMinutes', { count: minuteCount });
    return <Tag icon="time" label={label} color={color} />;
  }
  return <Tag label={t(`booking.statuses.${status}`)} color={color} />;
}

/** One of the learner's sessions, which opens its detail. */
export function SessionCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useSessionTimeLabel()(session.startAt);
  const now = useNow(JOIN_CHECK_INTERVAL_MS);

  return (
    <TouchableCard
      isHighlighted={getJoinWindow(session, now) === 'open'}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      style={styles.card}
    >
      <SessionRow
        name={session.tutorName}
        title={`${time} · ${session.tutorName ?? t('booking.formerTutor')}`}
        detail={t(`common.topics.${session.topic}`)}
        status={<StatusTag session={session} now={now} />}
        hasChevron
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
