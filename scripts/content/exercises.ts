import type { Exercise, Question, QuestionSet } from '@/domain/content/exercise';
import { countWords } from '@/domain/text';

import { getExamFields } from './exam-origin';
import {
  listeningSourceSchema,
  readingSourceSchema,
  type ListeningSource,
  type ReadingSource,
} from './exercise-schemas';
import { createItemId, createQuestionId } from './ids';
import { getListeningAudio, type ListeningAudio, type Recording } from './listening-audio';
import type { Source } from './source-files';
import { readYamlItems, type SourceItem } from './yaml-items';

type ExerciseItem = SourceItem<ListeningSource | ReadingSource>;

export interface ExerciseContent {
  /** `vocabulary` depends on the target project's dictionary, so a publish adds it. */
  exercise: Omit<Exercise, 'publishedAt' | 'vocabulary'>;
  questionSet: QuestionSet;
  recording: Recording | null;
}

const NO_AUDIO: ListeningAudio = { recording: null, durationSec: null, transcript: [] };

/** Returns the passage or the English transcript. */
export function getExerciseText(
  questionSet: Pick<QuestionSet, 'passage' | 'transcript'>,
): string {
  return questionSet.passage ?? questionSet.transcript.map((line) => line.en).join('\n');
}

/** Numbers the questions from 1 unless they have an `order`, and sorts them by it. */
function createQuestions(item: ExerciseItem, exerciseId: string): Question[] {
  const orders = new Set<number>();
  const questions = item.fields.questions.map((question, index) => {
    const order = question.order ?? index + 1;
    if (orders.has(order)) item.reportError(['questions', index, 'order'], `repeats ${order}`);
    orders.add(order);
    return { ...question, id: createQuestionId(exerciseId, order), order };
  });
  return questions.sort((first, second) => first.order - second.order);
}

function createExercise(item: ExerciseItem, audio: ListeningAudio): ExerciseContent {
  const { kind, edition, level, premium, passage, audioUrl } = item.fields;
  const { recording, durationSec, transcript } = audio;
  const id = createItemId(kind, item.name);
  const questions = createQuestions(item, id);
  return {
    exercise: {
      id,
      kind,
      ...getExamFields(item),
      edition,
      level,
      premium,
      questionCount: questions.length,
      durationSec,
      wordCount: countWords(getExerciseText({ passage, transcript })),
    },
    questionSet: {
      questions,
      passage,
      transcript,
      audioUrl,
      audioFileName: recording?.fileName ?? null,
    },
    recording,
  };
}

export function readExercises(source: Source): ExerciseContent[] {
  return [
    ...readYamlItems(source, 'listening', listeningSourceSchema).map((item) =>
      createExercise(item, getListeningAudio(source.directory, item)),
    ),
    ...readYamlItems(source, 'reading', readingSourceSchema).map((item) =>
      createExercise(item, NO_AUDIO),
    ),
  ];
}
