import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { List } from '@/components/list';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import type { WritingTask } from '@/domain/content/writing-task';
import { type ExerciseFilter, filterExercises } from '@/domain/exercise-list';
import { sortWritingTasks } from '@/domain/writing';
import { useCatalog } from '@/hooks/use-catalog';
import { useRefreshBySync } from '@/hooks/use-sync-status';
import { useDraftWordCounts } from '@/hooks/writing/use-draft-summaries';

import { FilterMenus, NoMatchState } from '../exercises/exercise-filters';
import { OfflineNotice } from '../offline-notice';
import { TaskCard } from './task-card';

export function WritingListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('writing.title')} />} isScrollable={false}>
      <QueryView query={useCatalog('writingTasks')} skeletonHeights={[44, 124, 124, 124]}>
        {(tasks) => <TaskList tasks={tasks} />}
      </QueryView>
    </Screen>
  );
}

function TaskList({ tasks }: { tasks: WritingTask[] }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ExerciseFilter>({});
  const draftWordCounts = useDraftWordCounts();
  const refreshBySync = useRefreshBySync();

  if (tasks.length === 0) {
    return (
      <EmptyState
        icon="create"
        tone="writing"
        title={t('writing.emptyTitle')}
        hint={t('writing.emptyHint')}
        action={{ label: t('common.retry'), onPress: refreshBySync }}
      />
    );
  }
  return (
    <>
      <FilterMenus tone="writing" items={tasks} filter={filter} onChange={setFilter} />
      <OfflineNotice />
      <List
        // A new filter starts at the top.
        key={JSON.stringify(filter)}
        data={sortWritingTasks(filterExercises(tasks, filter))}
        renderItem={({ item }) => (
          <TaskCard task={item} draftWordCount={draftWordCounts.get(item.id)} />
        )}
        onRefresh={refreshBySync}
        ListEmptyComponent={<NoMatchState tone="writing" onChange={setFilter} />}
      />
    </>
  );
}
