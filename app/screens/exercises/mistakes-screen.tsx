import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { List } from '@/components/list';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import { useMistakeGroups, useWithExercises } from '@/hooks/exercises/use-exercise-queries';
import { useDateFormat } from '@/hooks/use-date-format';
import { useRefreshBySync } from '@/hooks/use-sync-status';

import { OfflineNotice } from '../offline-notice';
import { joinDetails } from './exercise-labels';
import { ExerciseRow } from './exercise-row';

export function MistakesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const refreshBySync = useRefreshBySync();
  const query = useWithExercises(useMistakeGroups());

  return (
    <Screen isScrollable={false} header={<BackHeader title={t('exercises.mistakes')} />}>
      <OfflineNotice />
      {!!query.data?.length && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('exercises.mistakesHint')}
        </AppText>
      )}
      <QueryView query={query}>
        {(groups) => (
          <List
            data={groups}
            keyExtractor={({ exerciseId }) => exerciseId}
            renderItem={({ item: { exercise, exerciseId, questionCount, latestAt } }) => (
              <ExerciseRow
                exercise={exercise}
                caption={joinDetails([
                  t(`exercises.kinds.${exercise.kind}`),
                  t('exercises.mistakeCount', { count: questionCount }),
                  formatDate(latestAt, 'day'),
                ])}
                onPress={() => navigation.navigate('MistakeRetry', { exerciseId })}
              />
            )}
            onRefresh={refreshBySync}
            ListEmptyComponent={
              <NoMistakesState
                onPractise={() => navigation.navigate('ListeningList', undefined, { pop: true })}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function NoMistakesState({ onPractise }: { onPractise(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="checkmark-done"
      tone="reading"
      title={t('exercises.noMistakesTitle')}
      hint={t('exercises.noMistakesHint')}
      action={{ label: t('exercises.goPractise'), onPress: onPractise }}
    />
  );
}
