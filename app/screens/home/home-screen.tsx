import type { ReactElement } from 'react';

import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useRefreshBySync } from '@/hooks/use-sync-status';
import { useDailyStatus } from '@/hooks/words/use-daily-status';

import { NextSessionCard } from '../booking/next-session-card';
import { OfflineNotice } from '../offline-notice';
import { PracticeSuggestion } from '../plan/practice-suggestion';
import { TodayCard } from '../words/today-card';
import { Greeting } from './greeting';
import { ModuleTiles } from './module-tiles';

export function HomeScreen(): ReactElement {
  return (
    <Screen onRefresh={useRefreshBySync()}>
      <QueryView query={useDailyStatus()} skeletonHeights={[64, 184, 76, 76, 76]}>
        {(status) => (
          <>
            <Greeting status={status} />
            <OfflineNotice />
            <TodayCard status={status} />
            <NextSessionCard />
            <PracticeSuggestion />
            <ModuleTiles status={status} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
