import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Word } from '@/domain/content/word';
import { findWordInSentence } from '@/domain/inflection';
import { splitMeaning } from '@/domain/meaning';
import { getPhonetic } from '@/domain/phonetic';
import { FINAL_STAGE } from '@/domain/review';
import type { Pronunciation } from '@/hooks/use-pronunciation';

interface SpokenWordProps {
  word: Word;
  pronunciation: Pronunciation;
}

export function StarButton({
  isStarred,
  onPress,
}: {
  isStarred: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      isPlain
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? colors.warning : colors.textSecondary}
      label={t(isStarred ? 'words.unstar' : 'words.star')}
      onPress={onPress}
    />
  );
}

export function PhoneticButton({ word, pronunciation }: SpokenWordProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = pronunciation;
  const phonetic = getPhonetic(word, accent);
  return (
    <Touchable
      aria-label={t('words.pronounce', { headword: word.headword })}
      onPress={() => pronunciation.playWord(word)}
      style={styles.phoneticButton}
    >
      <Icon name="volume-high" color={colors.warning} />
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`words.accentMarks.${accent}`)}
      </AppText>
      {phonetic !== '' && (
        <AppText variant="phonetic" style={styles.shrinking}>
          /{phonetic}/
        </AppText>
      )}
    </Touchable>
  );
}

export function WordMeaning({ word, pronunciation }: SpokenWordProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Column gap="sm">
        {splitMeaning(word).map(({ pos, meaningZh }, index) => (
          <Row key={index}>
            {pos !== '' && <Tag label={pos} color={colors.warning} />}
            <AppText variant="heading" style={styles.shrinking}>
              {meaningZh}
            </AppText>
          </Row>
        ))}
      </Column>
      {word.example !== '' && (
        <TouchableCard
          isSolid
          accessibilityHint={t('words.playExample')}
          onPress={() => pronunciation.playText(word.example)}
          style={styles.example}
        >
          <Row gap="sm" style={styles.sentence}>
            <Column isFlexible>
              <HighlightedSentence sentence={word.example} word={word} />
            </Column>
            <Icon name="volume-medium-outline" size={22} color={colors.textSecondary} />
          </Row>
          <AppText color={colors.textSecondary}>{word.exampleZh}</AppText>
        </TouchableCard>
      )}
    </Column>
  );
}

export function HighlightedSentence({
  sentence,
  word,
}: {
  sentence: string;
  word: Word;
}): ReactElement {
  const { start, end } = findWordInSentence(sentence, word) ?? { start: 0, end: 0 };
  return (
    <AppText variant="reading">
      {sentence.slice(0, start)}
      <AppText variant="reading" face="bold" color={colors.warning}>
        {sentence.slice(start, end)}
      </AppText>
      {sentence.slice(end)}
    </AppText>
  );
}

export const MemoryStage = memo(function MemoryStage({ stage }: { stage: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" accessible aria-label={t('words.stageOf', { stage, total: FINAL_STAGE })}>
      <AppText variant="caption" color={colors.textSecondary}>
        {t('words.memoryStage')}
      </AppText>
      <Row gap="xs" isFlexible>
        {Array.from({ length: FINAL_STAGE }, (_, index) => (
          <View key={index} style={[styles.segment, index < stage && styles.reachedSegment]} />
        ))}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  phoneticButton: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  shrinking: { flexShrink: 1 },
  example: { gap: spacing.xs },
  sentence: { alignItems: 'flex-start' },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  reachedSegment: { backgroundColor: colors.warning },
});
