import { memo, type ReactElement } from 'react';

import { Deferred } from '@/components/deferred';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useNextSession } from '@/hooks/booking/use-next-session';
import { useRefreshBySync } from '@/hooks/use-sync-status';
import { type DailyStatus, useDailyStatus } from '@/hooks/words/use-daily-status';

import { CancellationNotice } from '../booking/cancellation-notice';
import { SessionCard } from '../booking/session-card';
import { OfflineNotice } from '../offline-notice';
import { PracticeSuggestion } from '../plan/practice-suggestion';
import { TodayCard } from '../words/today-card';
import { Greeting } from './greeting';
import { ModuleTiles } from './module-tiles';

export function HomeScreen(): ReactElement {
  return (
    <Screen onRefresh={useRefreshBySync()}>
      <QueryView query={useDailyStatus()} skeletonHeights={[64, 184, 76, 76, 76]}>
        {(status) => <HomeContent status={status} />}
      </QueryView>
    </Screen>
  );
}

const HomeContent = memo(function HomeContent({ status }: { status: DailyStatus }): ReactElement {
  return (
    <>
      <Greeting status={status} />
      <OfflineNotice />
      <TodayCard status={status} />
      <Deferred>
        <Destinations status={status} />
      </Deferred>
    </>
  );
});

/** A booked session takes the suggestion's row, so that the tiles stay put when it arrives. */
function Destinations({ status }: { status: DailyStatus }): ReactElement {
  const session = useNextSession();
  return (
    <>
      <CancellationNotice />
      {session ? <SessionCard session={session} /> : <PracticeSuggestion />}
      <ModuleTiles status={status} />
      {session && <PracticeSuggestion />}
    </>
  );
}
