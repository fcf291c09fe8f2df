import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { BackHeader } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { List } from '@/components/list';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import type { Exercise, ExerciseKind } from '@/domain/content/exercise';
import { useExerciseFilter } from '@/hooks/exercises/use-exercise-filter';
import {
  useBestScores,
  useFamiliarHeadwords,
  useMistakeGroups,
  useScoreSummary,
  useSortedExercises,
} from '@/hooks/exercises/use-exercise-queries';
import { usePremiumLock } from '@/hooks/use-premium-lock';
import { useRefreshBySync } from '@/hooks/use-sync-status';
import type { ScoreSummary } from '@/services/exercises/score-service';

import { OfflineNotice } from '../offline-notice';
import { ExerciseCard } from './exercise-card';
import { FilterMenus, LevelFilter, NoMatchState } from './exercise-filters';
import { KIND_COLORS, KIND_ICONS } from './exercise-labels';

export function ListeningListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDownloads = (): void => navigation.navigate('Downloads');
  return (
    <ListScreen
      kind="listening"
      action={
        <IconButton
          icon="download-outline"
          label={t('exercises.downloads')}
          onPress={openDownloads}
        />
      }
    />
  );
}

export function ReadingListScreen(): ReactElement {
  return <ListScreen kind="reading" />;
}

function ListScreen({ kind, action }: { kind: ExerciseKind; action?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useScoreSummary(kind);
  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={t(`exercises.listTitles.${kind}`)} action={action} />}
    >
      <QueryView query={useSortedExercises(kind)}>
        {(exercises) => (
          <QueryView query={summaryQuery}>
            {(summary) => <FilteredList kind={kind} exercises={exercises} summary={summary} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

interface FilteredListProps {
  kind: ExerciseKind;
  exercises: Exercise[];
  summary: ScoreSummary;
}

function FilteredList({ kind, exercises, summary }: FilteredListProps): ReactElement {
  const { filter, setFilter, matches } = useExerciseFilter(kind, exercises, summary.recentScores);
  const { data: bestScores } = useBestScores();
  const { data: familiarHeadwords } = useFamiliarHeadwords();
  const isLocked = usePremiumLock();
  const filterProps = { tone: kind, items: exercises, filter, onChange: setFilter };

  return (
    <>
      <View>
        <LevelFilter {...filterProps} />
        <FilterMenus {...filterProps} />
      </View>
      <List
        // A new filter starts at the top.
        key={JSON.stringify(filter)}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ExerciseCard
            exercise={item}
            isLocked={isLocked(item)}
            bestScore={bestScores?.[item.id]}
            familiarHeadwords={familiarHeadwords}
          />
        )}
        onRefresh={useRefreshBySync()}
        ListHeaderComponent={
          matches.length === 0 ? null : (
            <Column>
              <OfflineNotice />
              {summary.attemptCount > 0 ? (
                <ProgressNotice kind={kind} summary={summary} />
              ) : (
                <FirstAttemptNotice exercise={matches.find((item) => !isLocked(item))} />
              )}
            </Column>
          )
        }
        ListEmptyComponent={<NoMatchState {...filterProps} />}
      />
    </>
  );
}

function ProgressNotice({ kind, summary }: Omit<FilteredListProps, 'exercises'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: groups = [] } = useMistakeGroups();
  const total = groups.reduce((sum, { questionCount }) => sum + questionCount, 0);
  return (
    <Notice
      icon="trophy"
      text={t('exercises.summary', { total: summary.exerciseCount, score: summary.averageScore })}
      iconColor={KIND_COLORS[kind]}
      action={
        <Button
          variant="text"
          label={t('exercises.mistakesWithCount', { total })}
          onPress={() => navigation.navigate('Mistakes')}
        />
      }
    />
  );
}

function FirstAttemptNotice({ exercise }: { exercise: Exercise | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!exercise) return null;
  return (
    <Notice
      icon={KIND_ICONS[exercise.kind]}
      iconColor={KIND_COLORS[exercise.kind]}
      text={t('exercises.noAttempts')}
      action={
        <Button
          variant="text"
          label={t('exercises.start')}
          onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
        />
      }
    />
  );
}
