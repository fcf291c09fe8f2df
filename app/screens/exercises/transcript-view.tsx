import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { colors, spacing } from '@/constants/theme';
import type { TranscriptLine } from '@/domain/content/exercise';
import { findCurrentLineIndex } from '@/domain/exercise-audio';
import type { TrackPlayer } from '@/services/device/track-player';

import { LookupText } from '../words/lookup-text';
import { scrollStyles } from './answer-sheet-view';

/** Keeps the end of the previous line in view above the current one. */
const SCROLL_MARGIN = 56;

interface TranscriptViewProps {
  transcript: TranscriptLine[];
  player: TrackPlayer;
}

/** Highlights and scrolls to the line that is playing. */
export function TranscriptView({ transcript, player }: TranscriptViewProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const lineOffsetsRef = useRef<number[]>([]);
  const currentIndex = useStore(player.state, ({ positionSec }) =>
    findCurrentLineIndex(transcript, positionSec),
  );
  const isTimed = transcript.some(({ startSec }) => startSec !== null);

  useEffect(() => {
    const offset = lineOffsetsRef.current[currentIndex];
    if (offset !== undefined)
      scrollRef.current?.scrollTo({ y: Math.max(0, offset - SCROLL_MARGIN) });
  }, [currentIndex]);

  const replayLine = ({ startSec }: TranscriptLine): void => {
    if (startSec === null) return;
    player.seekTo(startSec);
    player.play();
  };

  return (
    <ScrollView
      ref={scrollRef}
      style={scrollStyles.view}
      contentContainerStyle={scrollStyles.content}
    >
      <AppText variant="caption" color={colors.textSecondary}>
        {t(isTimed ? 'exercises.transcriptHint' : 'exercises.lookupHint')}
      </AppText>
      {transcript.map((line, index) => (
        // Screen readers use the line's button, which lets them read its two texts separately.
        <Pressable
          key={index}
          accessible={false}
          onPress={() => replayLine(line)}
          onLayout={({ nativeEvent }) => {
            lineOffsetsRef.current[index] = nativeEvent.layout.y;
          }}
        >
          <Card isSolid isHighlighted={index === currentIndex} style={styles.line}>
            <Column gap="xs" isFlexible style={styles.text}>
              <LookupText text={line.en} />
              {line.zh !== '' && (
                <AppText variant="caption" color={colors.textSecondary}>
                  {line.zh}
                </AppText>
              )}
            </Column>
            {line.startSec !== null && (
              <IconButton
                isPlain
                icon={index === currentIndex ? 'volume-high' : 'play-circle-outline'}
                color={index === currentIndex ? colors.accent : colors.textSecondary}
                label={t('exercises.replayLine', { number: index + 1 })}
                onPress={() => replayLine(line)}
              />
            )}
          </Card>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { paddingRight: spacing.sm },
});
