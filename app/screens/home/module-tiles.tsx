import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/animations';
import { spacing } from '@/constants/theme';
import type { DailyStatus } from '@/hooks/words/use-daily-status';

import { ScenariosTile } from '../scenarios/scenarios-tile';
import { StatsTile } from '../stats/stats-tile';
import { WritingTile } from '../writing/writing-tile';
import { TutorTile } from '../booking/tutor-tile';
import { ListeningTile, ReadingTile } from '../exercises/exercise-tiles';
import { Tile } from './tile';

export function ModuleTiles({ status }: { status: DailyStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { book, coveredCount } = status;
  return (
    <>
      <TileRow order={0}>
        <Tile
          title={t('home.tiles.words')}
          caption={`${book.title} · ${coveredCount} / ${book.wordCount}`}
          icon="albums"
          tone="words"
          onPress={() => navigation.navigate('LearnerTabs', { screen: 'Words' })}
        />
      </TileRow>
      <TileRow order={1}>
        <ListeningTile />
        <ReadingTile />
      </TileRow>
      <TileRow order={2}>
        <WritingTile />
        <ScenariosTile />
      </TileRow>
      <TileRow order={3}>
        <TutorTile />
        <StatsTile />
      </TileRow>
    </>
  );
}

function TileRow({ order, children }: { order: number; children: ReactNode }): ReactElement {
  return (
    <FadeIn order={order} style={styles.row}>
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md } });
