import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BackHeader } from '@/components/headers';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen';
import { useOverlays } from '@/contexts/overlay-context';
import type { AnswerSheet } from '@/hooks/exercises/use-answer-sheet';
import { useExerciseAudio } from '@/hooks/exercises/use-exercise-audio';
import { useStudyTimer } from '@/hooks/use-study-timer';
import type { SubmissionResult } from '@/services/exercises/attempt-service';
import type { StoredQuestionSet } from '@/services/exercises/question-set-service';

import { AnswerSheetActions, AnswerSheetView } from './answer-sheet-view';
import { DownloadButton } from './download-button';
import { PlayerCard } from './player-card';
import { TranscriptView } from './transcript-view';

interface ListeningExerciseProps {
  sheet: AnswerSheet;
  questionSet: StoredQuestionSet;
}

export function ListeningExercise({ sheet, questionSet }: ListeningExerciseProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { exercise, result } = sheet;
  const { transcript } = questionSet;
  const audio = useExerciseAudio(exercise, questionSet);
  const { player } = audio;
  const recordActivity = useStudyTimer(useStore(player.state, ({ isPlaying }) => isPlaying));
  /** The result for which the transcript was opened, so that a restart hides it again. */
  const [transcriptResult, setTranscriptResult] = useState<SubmissionResult>();
  const isTranscriptShown = result !== undefined && transcriptResult === result;
  const toggleTranscript = (): void => {
    if (result) setTranscriptResult(isTranscriptShown ? undefined : result);
    else showToast({ text: t('exercises.transcriptLocked') });
  };

  // Submitting and restarting both return the recording to its start.
  useEffect(() => {
    player.pause();
    player.seekTo(0);
  }, [player, result]);

  return (
    <Screen
      isScrollable={false}
      onTouchStart={recordActivity}
      header={
        <BackHeader
          title={exercise.title}
          action={audio.status === 'ready' && <DownloadButton exercise={exercise} />}
        />
      }
      footer={<AnswerSheetActions sheet={sheet} />}
    >
      <PlayerCard
        audio={audio}
        isTranscriptShown={isTranscriptShown}
        onToggleTranscript={transcript.length > 0 ? toggleTranscript : undefined}
      />
      <Column isFlexible>
        {/* Stays mounted behind the transcript, which keeps its scroll position. */}
        <View
          aria-hidden={isTranscriptShown}
          collapsable={false}
          style={[StyleSheet.absoluteFill, isTranscriptShown && styles.hidden]}
        >
          <AnswerSheetView sheet={sheet} />
        </View>
        {isTranscriptShown && <TranscriptView transcript={transcript} player={player} />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
