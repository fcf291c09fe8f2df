import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftCount } from '@/hooks/writing/use-draft-summaries';

import { Tile } from '../home/tile';

export function WritingTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useDraftCount();
  return (
    <Tile
      title={t('writing.title')}
      caption={count > 0 ? t('writing.draftCount', { count }) : t('writing.tileHint')}
      icon="create"
      tone="writing"
      onPress={() => navigation.navigate('WritingList')}
    />
  );
}
