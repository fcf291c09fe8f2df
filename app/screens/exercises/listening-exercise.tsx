import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { BackHeader } from '@/components/headers';
import { Screen } from '@/components/screen';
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
  const { exercise, result } = sheet;
  const { transcript } = questionSet;
  const audio = useExerciseAudio(exercise, questionSet);
  const recordActivity = useStudyTimer(useStore(audio.player.state, ({ isPlaying }) => isPlaying));
  /** The result for which the transcript was opened, so that a restart hides it again. */
  const [transcriptResult, setTranscriptResult] = useState<SubmissionResult>();
  const hasTranscript = result !== undefined && transcript.length > 0;
  const isTranscriptShown = hasTranscript && transcriptResult === result;
  const toggleTranscript = (): void => setTranscriptResult(isTranscriptShown ? undefined : result);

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
        onToggleTranscript={hasTranscript ? toggleTranscript : undefined}
      />
      {isTranscriptShown ? (
        <TranscriptView transcript={transcript} player={audio.player} />
      ) : (
        <AnswerSheetView sheet={sheet} />
      )}
    </Screen>
  );
}
