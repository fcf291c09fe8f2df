import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ChipGroup } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { Column } from '@/components/layout';
import { List } from '@/components/list';
import { ProgressBar } from '@/components/progress-bar';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors, spacing } from '@/constants/theme';
import type { Scenario, Topic } from '@/domain/content/speaking';
import { groupBySituation } from '@/domain/scenario';
import { useDoneScenarioIds } from '@/hooks/scenarios/use-done-scenarios';
import { useCatalog } from '@/hooks/use-catalog';
import { useRefreshBySync } from '@/hooks/use-sync-status';

import { OfflineNotice } from '../offline-notice';
import { SituationCard } from './situation-card';

export function ScenarioListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('scenarios.title')} />} isScrollable={false}>
      <QueryView query={useCatalog('scenarios')} skeletonHeights={[44, 224, 224]}>
        {(scenarios) => <SituationGrid scenarios={scenarios} />}
      </QueryView>
    </Screen>
  );
}

function SituationGrid({ scenarios }: { scenarios: Scenario[] }): ReactElement {
  const { t } = useTranslation();
  const refreshBySync = useRefreshBySync();
  const doneIds = useDoneScenarioIds();
  const [selectedTopic, setSelectedTopic] = useState<Topic | null>(null);
  const situations = groupBySituation(scenarios);
  const topicChoices = [...new Set(situations.map(({ topic }) => topic))].map((topic) => ({
    value: topic,
    label: t(`common.topics.${topic}`),
  }));
  const doneCount = scenarios.filter(({ id }) => doneIds.includes(id)).length;
  const progress = t('scenarios.progress', { doneCount, totalCount: scenarios.length });

  return (
    <List
      numColumns={2}
      columnWrapperStyle={styles.row}
      data={situations.filter(({ topic }) => selectedTopic === null || topic === selectedTopic)}
      renderItem={({ item }) => <SituationCard situation={item} doneIds={doneIds} />}
      onRefresh={refreshBySync}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <OfflineNotice />
          <ChipGroup
            tone="scenarios"
            choices={[{ value: null, label: t('common.all') }, ...topicChoices]}
            value={selectedTopic}
            onChange={setSelectedTopic}
          />
          <AppText variant="caption" color={colors.textSecondary}>
            {progress}
          </AppText>
          <ProgressBar tone="scenarios" value={doneCount} max={scenarios.length} label={progress} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="chatbubbles"
          tone="scenarios"
          title={t('scenarios.emptyTitle')}
          hint={t('scenarios.emptyHint')}
          action={{ label: t('common.retry'), onPress: refreshBySync }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
  row: { gap: spacing.md },
});
