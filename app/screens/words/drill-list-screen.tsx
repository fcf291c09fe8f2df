import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { BackHeader, SectionHeading } from '@/components/headers';
import type { IconName } from '@/components/icon';
import { Menu, MenuItem } from '@/components/menu';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { colors, type Tone } from '@/constants/theme';
import { DRILL_KINDS, DRILL_SOURCES, type DrillKind, type DrillSource } from '@/domain/drill';
import { useDrillCards } from '@/hooks/words/use-drill';
import type { WordCard } from '@/services/words/word-cards';

const KIND_BADGES: Record<DrillKind, { icon: IconName; tone: Tone }> = {
  meaning: { icon: 'list', tone: 'words' },
  listening: { icon: 'headset', tone: 'listening' },
  spelling: { icon: 'create', tone: 'writing' },
};

export function DrillListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [source, setSource] = useState<DrillSource>('today');

  return (
    <Screen header={<BackHeader title={t('vocabulary.drills.title')} />}>
      <SegmentedControl
        tone="words"
        choices={DRILL_SOURCES.map((value) => ({
          value,
          label: t(`vocabulary.drills.sources.${value}`),
        }))}
        value={source}
        onChange={setSource}
      />
      <QueryView query={useDrillCards(source)} skeletonHeights={[120, 210]}>
        {(cards) =>
          cards.length > 0 ? (
            <DrillChoices cards={cards} />
          ) : (
            <EmptyState
              icon="barbell"
              tone="words"
              title={t('vocabulary.drills.emptyTitle')}
              hint={t(`vocabulary.drills.emptyHints.${source}`)}
              action={{
                label: t('words.goStudy'),
                onPress: () => navigation.navigate('WordStudy'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function DrillChoices({ cards }: { cards: WordCard[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordIds = cards.map(({ word }) => word.id);

  return (
    <>
      <Card>
        <AppText variant="subheading">
          {t('vocabulary.drills.wordCount', { count: cards.length })}
        </AppText>
        <AppText color={colors.textSecondary} numberOfLines={3}>
          {cards.map(({ word }) => word.headword).join(', ')}
        </AppText>
      </Card>
      <SectionHeading title={t('vocabulary.drills.kindHeading')} />
      <Menu>
        {DRILL_KINDS.map((kind) => (
          <MenuItem
            key={kind}
            {...KIND_BADGES[kind]}
            title={t(`vocabulary.drills.kinds.${kind}`)}
            detail={t(`vocabulary.drills.kindHints.${kind}`)}
            onPress={() => navigation.navigate('Drill', { kind, wordIds })}
          />
        ))}
      </Menu>
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('vocabulary.drills.note')}
      </AppText>
    </>
  );
}
