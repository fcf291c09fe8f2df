import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconBadge } from '@/components/icon-badge';
import { Notice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { useIsShortScreen } from '@/components/use-screen-size';
import { radii, sizes, spacing } from '@/constants/theme';
import type { Word } from '@/domain/content/word';
import { formatMeaning } from '@/domain/meaning';
import { getPhonetic } from '@/domain/phonetic';
import { usePronunciation } from '@/hooks/use-pronunciation';
import { useAutoPronunciation } from '@/hooks/words/use-auto-pronunciation';
import { useDrillAudio } from '@/hooks/words/use-drill-audio';

import { Headword } from './headword';
import { PhoneticButton } from './word-parts';

const PLAY_BUTTON_SIZE = 96;

export function HeadwordPrompt({ word }: { word: Word }): ReactElement {
  const pronunciation = usePronunciation();
  useAutoPronunciation(word);
  return (
    <Card style={styles.prompt}>
      <Headword text={word.headword} />
      <PhoneticButton word={word} pronunciation={pronunciation} />
    </Card>
  );
}

interface AudioPromptProps {
  word: Word;
  showsMeaning: boolean;
}

/** Plays `word` without showing it. Without a voice, its transcription and meaning stand in. */
export function AudioPrompt({ word, showsMeaning }: AudioPromptProps): ReactElement {
  const { t } = useTranslation();
  const pronunciation = usePronunciation();
  const isVoiceMissing = useDrillAudio(word);
  const phonetic = getPhonetic(word, pronunciation.accent);
  // One row leaves room for the keyboard, or for the options under a notice.
  const isCompact = useIsShortScreen() && (showsMeaning || isVoiceMissing);
  const playWord = (): void => void pronunciation.playWord(word);

  return (
    <>
      {isVoiceMissing && (
        <Notice
          icon="volume-mute"
          text={t('vocabulary.drills.noVoice')}
          action={
            <Button variant="text" label={t('vocabulary.drills.voiceHelp')} onPress={playWord} />
          }
        />
      )}
      <Card style={[styles.prompt, isCompact && styles.compactPrompt]}>
        {!isVoiceMissing && (
          <Touchable aria-label={t('vocabulary.drills.play')} onPress={playWord}>
            <IconBadge
              icon="volume-high"
              tone="words"
              size={isCompact ? sizes.touchTarget : PLAY_BUTTON_SIZE}
              isRound
            />
          </Touchable>
        )}
        {isVoiceMissing && phonetic !== '' && (
          <AppText variant={isCompact ? 'heading' : 'title'} face="phonetic" isCentered>
            /{phonetic}/
          </AppText>
        )}
        {(showsMeaning || isVoiceMissing) && (
          <AppText variant={isCompact ? 'subheading' : 'heading'} isCentered style={styles.meaning}>
            {formatMeaning(word)}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.sheet,
  },
  compactPrompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingVertical: spacing.xs,
  },
  meaning: { flexShrink: 1 },
});
