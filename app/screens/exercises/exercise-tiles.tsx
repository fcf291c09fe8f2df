import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScoreSummary } from '@/hooks/exercises/use-exercise-queries';

import { Tile } from '../home/tile';
import { KIND_ICONS } from './exercise-labels';

export function ListeningTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const score = useScoreSummary('listening').data?.averageScore ?? null;
  return (
    <Tile
      title={t('exercises.kinds.listening')}
      caption={
        score === null ? t('exercises.tileStart.listening') : t('exercises.tileAverage', { score })
      }
      icon={KIND_ICONS.listening}
      tone="listening"
      onPress={() => navigation.navigate('ListeningList')}
    />
  );
}

export function ReadingTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useScoreSummary('reading').data?.exerciseCount ?? 0;
  return (
    <Tile
      title={t('exercises.kinds.reading')}
      caption={count === 0 ? t('exercises.tileStart.reading') : t('exercises.tileRead', { count })}
      icon={KIND_ICONS.reading}
      tone="reading"
      onPress={() => navigation.navigate('ReadingList')}
    />
  );
}
