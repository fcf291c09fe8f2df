import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { SectionHeading } from '@/components/headers';
import { Column } from '@/components/layout';
import { List } from '@/components/list';
import { QueryView } from '@/components/query-view';
import { Tag } from '@/components/tag';
import { useDependencies } from '@/contexts/dependencies-context';
import { formatLocalDate } from '@/domain/local-date';
import type { QueryState } from '@/domain/query-state';
import { getJoinWindow, JOIN_LEAD_MS, type Session } from '@/domain/session';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';
import type { Schedule } from '@/hooks/teaching/use-tutor-sessions';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

import { JoinButton } from '../booking/session-buttons';
import { JOIN_CHECK_INTERVAL_MS, StatusTag } from '../booking/session-card';
import { SessionLink } from './learner-row';
import { WordTags } from './word-tags';

type Section = 'today' | 'awaitingFeedback' | 'later';

interface ScheduleRow {
  section: Section;
  isFirstInSection: boolean;
  session: Session;
}

function listRows(section: Section, sessions: Session[]): ScheduleRow[] {
  return sessions.map((session, index) => ({ section, session, isFirstInSection: index === 0 }));
}

interface ScheduleListProps {
  query: QueryState<Schedule>;
  hasWeeklyHours: boolean;
}

export function ScheduleList({ query, hasWeeklyHours }: ScheduleListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const now = useNow(JOIN_CHECK_INTERVAL_MS);
  const { upcoming = [], awaitingFeedback = [] } = query.data ?? {};
  // A session at midnight opens on the day before.
  const isDueToday = (session: Session): boolean =>
    getJoinWindow(session, now) !== 'early' ||
    formatLocalDate(clock.toDate(session.startAt)) === formatLocalDate(clock.toDate(now));
  const rows = [
    ...listRows('today', upcoming.filter(isDueToday)),
    ...listRows('awaitingFeedback', awaitingFeedback),
    ...listRows(
      'later',
      upcoming.filter((session) => !isDueToday(session)),
    ),
  ];

  return (
    <List
      data={rows}
      keyExtractor={({ section, session }) => `${section}/${session.id}`}
      renderItem={({ item: { section, session, isFirstInSection } }) => (
        <Column>
          {isFirstInSection && (
            <SectionHeading title={t(`teaching.schedule.sections.${section}`)} />
          )}
          {section === 'today' ? (
            <TodayCard session={session} now={now} />
          ) : (
            <DatedCard session={session} />
          )}
        </Column>
      )}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="calendar"
              tone="tutor"
              title={t('teaching.schedule.emptyTitle')}
              hint={t(`teaching.schedule.${hasWeeklyHours ? 'emptyHint' : 'noHoursHint'}`)}
              action={{
                label: t(`teaching.schedule.${hasWeeklyHours ? 'changeHours' : 'setHours'}`),
                onPress: () => navigation.navigate('Availability', {}),
              }}
            />
          )}
        </QueryView>
      }
    />
  );
}

function TodayCard({ session, now }: { session: Session; now: number }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const joinWindow = getJoinWindow(session, now);
  const opensAt = formatDate(session.startAt - JOIN_LEAD_MS, 'time');
  return (
    <Card isHighlighted={joinWindow === 'open'}>
      <SessionLink
        session={session}
        time={formatDate(session.startAt, 'time')}
        status={
          joinWindow === 'early' ? (
            <Tag label={t('teaching.schedule.opensAt', { time: opensAt })} />
          ) : (
            <StatusTag session={session} now={now} />
          )
        }
      />
      <WordTags
        title={t('teaching.schedule.practiceTogether')}
        headwords={session.learnerSummary?.forgottenWords ?? []}
      />
      {joinWindow === 'open' && <JoinButton session={session} now={now} />}
    </Card>
  );
}

/** A session on a later day, or a completed one that has no feedback yet. */
function DatedCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <SessionLink session={session} time={useSessionTimeLabel()(session.startAt)} />
      {session.status === 'completed' && (
        <Button
          label={t('teaching.schedule.write')}
          icon="create"
          tone="tutor"
          isCompact
          onPress={() => navigation.navigate('FeedbackForm', { sessionId: session.id })}
        />
      )}
    </Card>
  );
}
