import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { colors, sizes } from '@/constants/theme';
import type { Exercise } from '@/domain/content/exercise';
import {
  useDownloadAction,
  useDownloadRemoval,
  useDownloads,
} from '@/hooks/exercises/use-downloads';
import { downloadExercise } from '@/services/exercises/download-service';

interface DownloadButtonProps {
  exercise: Exercise;
  isPlain?: boolean;
}

/** Shows whether the recording is on the phone, and downloads or removes it. */
export function DownloadButton({ exercise, isPlain }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const { id, title } = exercise;
  const isDownloaded = useDownloads().data?.some(({ exerciseId }) => exerciseId === id);
  const download = useDownloadAction(downloadExercise);
  const removal = useDownloadRemoval();

  if (download.isPending) {
    return (
      <ActivityIndicator
        aria-label={t('exercises.downloading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return isDownloaded ? (
    <IconButton
      icon="cloud-done"
      color={colors.success}
      isPlain={isPlain}
      label={t('exercises.removeItem', { title })}
      onPress={() => removal.mutate(id)}
    />
  ) : (
    <IconButton
      icon="cloud-download-outline"
      isPlain={isPlain}
      label={t('exercises.downloadItem', { title })}
      onPress={() => download.mutate(exercise)}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
