import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeekMinutes } from '@/hooks/stats/use-stats';

import { Tile } from '../home/tile';

export function StatsTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      title={t('home.tiles.stats')}
      caption={t('stats.weekMinutes', { count: useWeekMinutes() ?? 0 })}
      icon="stats-chart"
      tone="stats"
      onPress={() => navigation.navigate('LearnerTabs', { screen: 'Stats' })}
    />
  );
}
