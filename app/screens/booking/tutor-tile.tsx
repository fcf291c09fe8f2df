import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionsLeft } from '@/hooks/booking/use-tutors';

import { Tile } from '../home/tile';

export function TutorTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSessionsLeft();
  return (
    <Tile
      title={t('common.tabs.tutor')}
      caption={count > 0 ? t('booking.sessionsLeft', { count }) : t('booking.tileHint')}
      icon="videocam"
      tone="tutor"
      onPress={() => navigation.navigate('LearnerTabs', { screen: 'Tutors' })}
    />
  );
}
