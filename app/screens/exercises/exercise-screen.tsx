import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { ErrorState, Skeleton } from '@/components/query-view';
import { Screen } from '@/components/screen';
import type { QueryState } from '@/domain/query-state';
import { useAnswerSheet } from '@/hooks/exercises/use-answer-sheet';
import { useMistakeIds, useQuestionSet } from '@/hooks/exercises/use-exercise-queries';
import { usePremiumLock } from '@/hooks/use-premium-lock';
import type { AnswerTarget } from '@/services/exercises/attempt-service';

import { CatalogItemView } from '../catalog-item-view';
import { ListeningExercise } from './listening-exercise';
import { NoMistakesState } from './mistakes-screen';
import { ReadingExercise } from './reading-exercise';

type ExerciseRouteProps = StaticScreenProps<{ exerciseId: string }>;

export function ExerciseScreen({ route }: ExerciseRouteProps): ReactElement {
  return (
    <CatalogItemView catalogName="exercises" itemId={route.params.exerciseId} title="">
      {(exercise) => <MembershipGate exercise={exercise} mode="attempt" />}
    </CatalogItemView>
  );
}

/** Asks only the exercise's questions that are in the mistake book. */
export function MistakeRetryScreen({ route }: ExerciseRouteProps): ReactElement {
  return (
    <CatalogItemView catalogName="exercises" itemId={route.params.exerciseId} title="">
      {(exercise) => <MembershipGate exercise={exercise} mode="retry" />}
    </CatalogItemView>
  );
}

/** Also locks a premium exercise that is stored on the phone. */
function MembershipGate({ exercise, mode }: AnswerTarget): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = usePremiumLock();
  if (!isLocked(exercise))
    return <OpenExercise key={exercise.id} exercise={exercise} mode={mode} />;

  return (
    <StateScreen title={exercise.title}>
      <EmptyState
        icon="lock-closed"
        tone={exercise.kind}
        title={t('exercises.lockedTitle')}
        hint={t('exercises.lockedHint')}
        action={{ label: t('common.unlock'), onPress: () => navigation.navigate('Store') }}
      />
    </StateScreen>
  );
}

function OpenExercise({ exercise, mode }: AnswerTarget): ReactElement {
  const navigation = useNavigation();
  const questionSetQuery = useQuestionSet(exercise);
  const mistakeQuery = useMistakeIds(exercise.id);
  const questionSet = questionSetQuery.data;
  const questions = (questionSet?.questions ?? []).filter(
    ({ id }) => mode === 'attempt' || mistakeQuery.data?.includes(id),
  );
  const sheet = useAnswerSheet({ exercise, mode }, questions);

  if (!questionSet) return <PendingScreen title={exercise.title} query={questionSetQuery} />;
  if (!mistakeQuery.data) return <PendingScreen title={exercise.title} query={mistakeQuery} />;
  if (sheet.questions.length === 0) {
    const openWholeExercise = StackActions.replace('Exercise', { exerciseId: exercise.id });
    return (
      <StateScreen title={exercise.title}>
        <NoMistakesState onPractise={() => navigation.dispatch(openWholeExercise)} />
      </StateScreen>
    );
  }
  if (questionSet.passage !== null)
    return <ReadingExercise sheet={sheet} passage={questionSet.passage} />;
  return <ListeningExercise sheet={sheet} questionSet={questionSet} />;
}

function StateScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return <Screen header={<BackHeader title={title} />}>{children}</Screen>;
}

interface PendingScreenProps {
  title: string;
  query: Omit<QueryState<unknown>, 'data'>;
}

function PendingScreen({ title, query: { error, refetch } }: PendingScreenProps): ReactElement {
  return (
    <StateScreen title={title}>
      {error ? (
        <ErrorState error={error} onRetry={() => refetch()} />
      ) : (
        <Skeleton heights={[120, 52, 52, 52]} />
      )}
    </StateScreen>
  );
}
