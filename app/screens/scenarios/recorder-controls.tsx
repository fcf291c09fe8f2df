import { millisecondsToSeconds } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import type { IconName } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { LevelMeter } from '@/components/level-meter';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { formatAudioTime } from '@/domain/exercise-audio';
import { useRecordingMeter } from '@/hooks/scenarios/use-recording-meter';
import type { PracticeState, ScenarioPractice } from '@/services/scenarios/scenario-practice';

export interface PracticeProps {
  state: PracticeState;
  practice: ScenarioPractice;
}

export function RecorderControls({ state, practice }: PracticeProps): ReactElement {
  const { t } = useTranslation();
  const { lineIndex, recorder, playbackSource } = state;
  const isRecording = recorder.phase === 'recording';
  const isRecorded = recorder.phase === 'recorded';
  const { level, durationMs } = useRecordingMeter(isRecording ? recorder.startedAt : null);
  const startLabel = t(isRecorded ? 'scenarios.recordAgain' : 'scenarios.myTurn');
  const duration = formatAudioTime(millisecondsToSeconds(durationMs));

  return (
    <Column gap="sm">
      <LevelMeter tone="scenarios" level={level} label={t('scenarios.inputLevel')} />
      <Row gap="xs" style={styles.controls}>
        <PlaybackButton
          icon="volume-high"
          label={t('scenarios.playModel')}
          isPlaying={playbackSource === lineIndex}
          isDisabled={practice.isMicrophoneInUse}
          onPlay={() => void practice.playLines(lineIndex)}
          onStop={() => practice.stopPlayback()}
        />
        <Column gap="xs" isCentered style={styles.recordControl}>
          <Touchable
            aria-label={isRecording ? t('scenarios.stopRecording') : startLabel}
            disabled={recorder.phase === 'pending'}
            onPress={() =>
              void (isRecording ? practice.stopRecording() : practice.startRecording())
            }
            style={styles.recordButton}
          >
            <IconBadge icon={isRecording ? 'stop' : 'mic'} tone="scenarios" size={68} isRound />
          </Touchable>
          <AppText variant="caption" face="semibold" isCentered>
            {isRecording ? t('scenarios.recording', { duration }) : startLabel}
          </AppText>
        </Column>
        <PlaybackButton
          icon="play"
          label={t('scenarios.playRecording')}
          isPlaying={playbackSource === 'recording'}
          isDisabled={!isRecorded}
          onPlay={() => void practice.playRecording()}
          onStop={() => practice.stopPlayback()}
        />
      </Row>
    </Column>
  );
}

interface PlaybackButtonProps {
  icon: IconName;
  label: string;
  isPlaying: boolean;
  isDisabled: boolean;
  onPlay(): void;
  onStop(): void;
}

function PlaybackButton(props: PlaybackButtonProps): ReactElement {
  const { icon, label, isPlaying, isDisabled, onPlay, onStop } = props;
  return (
    <Column gap="xs" isFlexible isCentered style={styles.playbackControl}>
      <IconButton
        icon={isPlaying ? 'stop' : icon}
        color={isPlaying ? colors.warning : colors.text}
        label={label}
        isDisabled={isDisabled}
        onPress={isPlaying ? onStop : onPlay}
      />
      <AppText aria-hidden variant="caption" color={colors.textSecondary} isCentered>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start' },
  playbackControl: { marginTop: 18 },
  recordControl: { flex: 1.4 },
  recordButton: {
    padding: spacing.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
