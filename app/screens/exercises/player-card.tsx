import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { colors, gradients, radii, sizes, spacing } from '@/constants/theme';
import { useStudyPlan } from '@/contexts/account-context';
import { hasReason } from '@/domain/app-error';
import { formatAudioTime } from '@/domain/exercise-audio';
import { PLAYBACK_SPEEDS } from '@/domain/study-plan';
import type { ExerciseAudio } from '@/hooks/exercises/use-exercise-audio';
import { usePlanChange } from '@/hooks/use-study-plan-actions';
import { getErrorMessage } from '@/locales/error-message';
import type { TrackPlayer } from '@/services/device/track-player';

const REWIND_SEC = 5;

interface PlayerCardProps {
  audio: ExerciseAudio;
  isTranscriptShown: boolean;
  /** Undefined when the exercise has no transcript. */
  onToggleTranscript?(): void;
}

export function PlayerCard({
  audio,
  isTranscriptShown,
  onToggleTranscript,
}: PlayerCardProps): ReactElement {
  const { t } = useTranslation();
  const { player, status } = audio;
  const isDisabled = status !== 'ready';
  const replayTrack = (): void => {
    player.seekTo(0);
    player.play();
  };
  const rewindTrack = (): void =>
    player.seekTo(Math.max(0, player.state.getState().positionSec - REWIND_SEC));

  return (
    <Card style={styles.card}>
      {status === 'ready' ? <SeekBar player={player} /> : <AudioStatus audio={audio} />}
      <Row gap="xs" style={styles.controls}>
        <SpeedButton />
        <IconButton
          icon="refresh"
          label={t('exercises.replay')}
          isDisabled={isDisabled}
          onPress={replayTrack}
        />
        <PlayButton player={player} isDisabled={isDisabled} />
        <IconButton
          icon="play-back"
          label={t('exercises.rewind', { seconds: REWIND_SEC })}
          isDisabled={isDisabled}
          onPress={rewindTrack}
        />
        <PillButton
          text={t('exercises.transcript')}
          aria-selected={isTranscriptShown}
          disabled={!onToggleTranscript}
          onPress={onToggleTranscript}
        />
      </Row>
    </Card>
  );
}

function AudioStatus({ audio }: { audio: ExerciseAudio }): ReactElement {
  const { t } = useTranslation();
  const { status, error, downloadAgain } = audio;
  if (status === 'loading') {
    return (
      <Row gap="sm" style={styles.status}>
        <ActivityIndicator color={colors.accent} />
        <AppText variant="caption" color={colors.textSecondary}>
          {t('exercises.loadingAudio')}
        </AppText>
      </Row>
    );
  }
  const errorText = hasReason(error, 'offline')
    ? t('exercises.audioOffline')
    : getErrorMessage(t, error);
  const hasFailed = status === 'failed';
  return (
    <Row gap="sm" style={styles.status}>
      <Icon name="alert-circle" size={18} color={colors.warning} />
      <AppText role="alert" variant="caption" style={styles.message}>
        {hasFailed ? errorText : t('exercises.audioRemoved')}
      </AppText>
      <Button
        variant="text"
        label={t(hasFailed ? 'common.retry' : 'exercises.download')}
        onPress={downloadAgain}
      />
    </Row>
  );
}

function SeekBar({ player }: { player: TrackPlayer }): ReactElement {
  const { t } = useTranslation();
  const { positionSec, durationSec } = useStore(player.state);
  /** Holds the slider's `value` during a drag, so that playback does not pull the thumb back. */
  const [dragStartSec, setDragStartSec] = useState<number | null>(null);
  return (
    <Row gap="xs">
      <AudioTime seconds={positionSec} />
      <Slider
        accessibilityLabel={t('exercises.position')}
        tapToSeek
        value={dragStartSec ?? positionSec}
        maximumValue={Math.max(durationSec, 1)}
        onSlidingStart={() => setDragStartSec(positionSec)}
        onSlidingComplete={(targetSec) => {
          player.seekTo(targetSec);
          setDragStartSec(null);
        }}
        minimumTrackTintColor={gradients.listening[1]}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
      <AudioTime seconds={durationSec} />
    </Row>
  );
}

function AudioTime({ seconds }: { seconds: number }): ReactElement {
  return (
    <AppText variant="caption" color={colors.textSecondary} isCentered style={styles.time}>
      {formatAudioTime(seconds)}
    </AppText>
  );
}

function PlayButton({
  player,
  isDisabled,
}: {
  player: TrackPlayer;
  isDisabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const action = useStore(player.state, ({ isPlaying }) => (isPlaying ? 'pause' : 'play'));
  return (
    <Touchable
      aria-label={t(`exercises.${action}`)}
      disabled={isDisabled}
      onPress={() => player[action]()}
    >
      <IconBadge icon={action} tone="listening" size={56} isRound />
    </Touchable>
  );
}

/** Steps through the speeds, and saves each in the study plan. */
function SpeedButton(): ReactElement {
  const { t } = useTranslation();
  const { speed } = useStudyPlan();
  const planChange = usePlanChange();
  const nextSpeed = PLAYBACK_SPEEDS.find((candidate) => candidate > speed) ?? PLAYBACK_SPEEDS[0];
  return (
    <PillButton
      text={`${speed}×`}
      aria-label={t('exercises.speed', { speed })}
      onPress={() => planChange.mutate({ speed: nextSpeed })}
    />
  );
}

/** Narrower than a `Chip` where needed, so that five controls fit a 320-point screen. */
function PillButton({ text, ...touchableProps }: TouchableProps & { text: string }): ReactElement {
  const isSelected = touchableProps['aria-selected'];
  return (
    <Touchable style={[styles.pill, isSelected && styles.selectedPill]} {...touchableProps}>
      <AppText
        variant="caption"
        face="semibold"
        color={isSelected ? colors.textOnBright : colors.text}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCentered
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
  controls: { justifyContent: 'space-between' },
  status: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  message: { flex: 1, paddingVertical: spacing.xs },
  slider: { flex: 1, height: sizes.touchTarget },
  time: { minWidth: 36, fontVariant: ['tabular-nums'] },
  pill: {
    flex: 1,
    maxWidth: 64,
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  selectedPill: { backgroundColor: gradients.listening[1] },
});
