import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { List } from '@/components/list';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import { formatFileSize } from '@/domain/exercise-audio';
import {
  useDownloadRemoval,
  useDownloads,
  useDownloadsSize,
} from '@/hooks/exercises/use-downloads';
import { useWithExercises } from '@/hooks/exercises/use-exercise-queries';

import { ExerciseRow } from './exercise-row';

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useWithExercises(useDownloads());
  const removal = useDownloadRemoval();
  const count = query.data?.length ?? 0;
  const size = formatFileSize(useDownloadsSize() ?? 0);

  return (
    <Screen isScrollable={false} header={<BackHeader title={t('exercises.downloads')} />}>
      {count > 0 && (
        <Notice
          icon="cloud-done"
          iconColor={colors.success}
          text={t('exercises.downloadsSummary', { count, size })}
          action={
            <Button
              variant="text"
              label={t('exercises.removeAll')}
              onPress={() => removal.mutate(null)}
            />
          }
        />
      )}
      <QueryView query={query}>
        {(downloads) => (
          <List
            data={downloads}
            keyExtractor={({ fileName }) => fileName}
            renderItem={({ item: { exercise, exerciseId, sizeBytes } }) => (
              <ExerciseRow
                exercise={exercise}
                caption={`${exercise.examType} · ${formatFileSize(sizeBytes)}`}
                onPress={() => navigation.navigate('Exercise', { exerciseId })}
                action={
                  <IconButton
                    isPlain
                    icon="trash-outline"
                    label={t('exercises.removeItem', { title: exercise.title })}
                    onPress={() => removal.mutate(exerciseId)}
                  />
                }
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="cloud-download"
                tone="listening"
                title={t('exercises.noDownloadsTitle')}
                hint={t('exercises.noDownloadsHint')}
                action={{
                  label: t('exercises.goPractise'),
                  onPress: () => navigation.navigate('ListeningList', undefined, { pop: true }),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
