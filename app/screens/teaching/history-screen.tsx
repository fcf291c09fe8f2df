import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { BadgeHeader } from '@/components/headers';
import { Screen } from '@/components/screen';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';
import { useTaughtSessions } from '@/hooks/teaching/use-tutor-sessions';
import { useNow } from '@/hooks/use-now';

import { PagedList } from '../booking/paged-list';
import { StatusTag } from '../booking/session-card';
import { SessionLink } from './learner-row';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTimeLabel = useSessionTimeLabel();
  const now = useNow();

  return (
    <Screen
      isScrollable={false}
      header={
        <BadgeHeader
          icon="time"
          tone="tutor"
          title={t('teaching.tabs.history')}
          subtitle={t('teaching.history.subtitle')}
        />
      }
    >
      <PagedList
        query={useTaughtSessions()}
        itemHeight={88}
        renderItem={({ item: session }) => (
          <Card>
            <SessionLink
              session={session}
              time={getTimeLabel(session.startAt)}
              status={<StatusTag session={session} now={now} />}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="time"
            tone="tutor"
            title={t('teaching.history.emptyTitle')}
            hint={t('teaching.history.emptyHint')}
            action={{
              label: t('teaching.history.openSchedule'),
              onPress: () => navigation.navigate('TutorTabs', { screen: 'Schedule' }),
            }}
          />
        }
      />
    </Screen>
  );
}
