import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Column, Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { ScenarioLine } from '@/domain/content/speaking';

import { LookupText } from '../words/lookup-text';

interface LineBubbleProps {
  line: ScenarioLine;
  partnerIcon: IconName;
  isPlaying: boolean;
  isPlaybackDisabled: boolean;
  isTranslationVisible: boolean;
  onPlay(): void;
}

/** A line that has been said, with a button that plays it again. */
export function LineBubble({
  line,
  partnerIcon,
  isPlaying,
  isPlaybackDisabled,
  isTranslationVisible,
  onPlay,
}: LineBubbleProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = line.speaker === 'learner';
  const idleIcon = isOwn ? 'checkmark-circle' : partnerIcon;
  const icon = isPlaying ? 'volume-high' : idleIcon;

  return (
    <Row gap="xs" style={[styles.row, isOwn && styles.ownRow]}>
      <Touchable
        aria-label={t('scenarios.playLine', { text: line.en })}
        disabled={isPlaybackDisabled}
        onPress={onPlay}
        style={styles.playButton}
      >
        {isOwn ? (
          <Icon name={icon} color={colors.success} />
        ) : (
          <IconBadge icon={icon} tone="scenarios" size={36} />
        )}
      </Touchable>
      <Column
        gap="xs"
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.partnerBubble,
          isPlaying && styles.playing,
        ]}
      >
        <LookupText text={line.en} variant="label" />
        {isTranslationVisible && (
          <AppText variant="caption" color={isOwn ? colors.text : colors.textSecondary}>
            {line.zh}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', paddingRight: spacing.xxl },
  ownRow: { justifyContent: 'flex-end', paddingRight: 0, paddingLeft: spacing.xl },
  playButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  partnerBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.solid },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.ownBubble },
  playing: { borderColor: colors.warning },
});
