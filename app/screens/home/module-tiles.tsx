import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FadeIn } from '@/components/animations';
import { Row } from '@/components/layout';
import type { DailyStatus } from '@/hooks/words/use-daily-status';

import { Tile } from './tile';

export function ModuleTiles({ status }: { status: DailyStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { book, coveredCount } = status;
  return (
    <FadeIn>
      <Row>
        <Tile
          title={t('home.tiles.words')}
          caption={`${book.title} · ${coveredCount} / ${book.wordCount}`}
          icon="albums"
          tone="words"
          onPress={() => navigation.navigate('LearnerTabs', { screen: 'Words' })}
        />
      </Row>
    </FadeIn>
  );
}
