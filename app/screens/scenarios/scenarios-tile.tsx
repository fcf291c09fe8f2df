import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoneScenarioIds } from '@/hooks/scenarios/use-done-scenarios';

import { Tile } from '../home/tile';

export function ScenariosTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useDoneScenarioIds().length;
  return (
    <Tile
      title={t('scenarios.title')}
      caption={count > 0 ? t('scenarios.doneCount', { count }) : t('scenarios.tileHint')}
      icon="chatbubbles"
      tone="scenarios"
      onPress={() => navigation.navigate('ScenarioList')}
    />
  );
}
