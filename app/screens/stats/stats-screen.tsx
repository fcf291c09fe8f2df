import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '@/components/deferred';
import { EmptyState } from '@/components/empty-state';
import { BadgeHeader } from '@/components/headers';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useRecentFeedback } from '@/hooks/booking/use-sessions';
import { useStats } from '@/hooks/stats/use-stats';
import { useRefreshBySync } from '@/hooks/use-sync-status';
import type { Stats } from '@/services/stats/stats-service';

import { StreakPill } from '../words/streak-pill';
import { CheckInCalendar } from './check-in-calendar';
import { DueReviewsCard, StageCard } from './memory-cards';
import { MinutesCard } from './minutes-card';
import { RatingsCard } from './ratings-card';
import { TotalCards } from './total-cards';

const CHARTED_FEEDBACK_COUNT = 12;

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useStats();
  const feedback = useRecentFeedback(CHARTED_FEEDBACK_COUNT);
  const refreshBySync = useRefreshBySync();
  const { weekMinutes = 0, streak = 0 } = query.data ?? {};

  return (
    <Screen
      onRefresh={() => Promise.all([refreshBySync(), feedback.refetch()])}
      header={
        <BadgeHeader
          icon="stats-chart"
          tone="stats"
          title={t('stats.title')}
          subtitle={t('stats.weekMinutes', { count: weekMinutes })}
          action={<StreakPill streak={streak} />}
        />
      }
    >
      <QueryView query={query} skeletonHeights={[260, 76, 76, 260]}>
        {(stats) => (stats.hasHistory ? <StudyCards {...stats} /> : <NoStats />)}
      </QueryView>
      {feedback.data && <RatingsCard feedback={feedback.data} />}
    </Screen>
  );
}

function StudyCards(stats: Stats): ReactElement {
  return (
    <>
      <MinutesCard {...stats} />
      <TotalCards {...stats} />
      <Deferred>
        <CheckInCalendar {...stats} />
        {stats.learnedCount > 0 && (
          <>
            <StageCard {...stats} />
            <DueReviewsCard {...stats} />
          </>
        )}
      </Deferred>
    </>
  );
}

function NoStats(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="stats-chart"
      tone="stats"
      title={t('stats.emptyTitle')}
      hint={t('stats.emptyHint')}
      action={{ label: t('words.goStudy'), onPress: () => navigation.navigate('WordStudy') }}
    />
  );
}
