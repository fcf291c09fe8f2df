import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/animations';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { spacing } from '@/constants/theme';
import { countUnanswered } from '@/domain/exercise';
import type { AnswerSheet } from '@/hooks/exercises/use-answer-sheet';
import { useNextExercise } from '@/hooks/exercises/use-exercise-queries';
import { useTapGuard } from '@/hooks/use-tap-guard';

import { ExerciseOverview } from './exercise-overview';
import { QuestionView } from './question-view';
import { ScoreCard } from './score-card';

/** The styles of a `ScrollView` that reaches the edges of a `Screen`. */
export const scrollStyles = StyleSheet.create({
  view: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

interface AnswerSheetViewProps {
  sheet: AnswerSheet;
  /** The passage, which stands above the score and the questions. */
  children?: ReactNode;
}

/** Scrolls to the score after a submission, and to the top after a restart. */
export function AnswerSheetView({ sheet, children }: AnswerSheetViewProps): ReactElement {
  const { exercise, mode, questions, choices, result } = sheet;
  const scrollRef = useRef<ScrollView>(null);
  const hasShownScoreRef = useRef(false);

  useEffect(() => {
    if (result) return;
    hasShownScoreRef.current = false;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [result]);

  const showScore = (y: number): void => {
    if (!hasShownScoreRef.current) scrollRef.current?.scrollTo({ y, animated: false });
    hasShownScoreRef.current = true;
  };

  return (
    <ScrollView
      ref={scrollRef}
      style={scrollStyles.view}
      contentContainerStyle={scrollStyles.content}
    >
      {!result && mode === 'attempt' && <ExerciseOverview exercise={exercise} />}
      {children}
      {result && (
        <View onLayout={({ nativeEvent }) => showScore(nativeEvent.layout.y)}>
          <FadeIn>
            <ScoreCard mode={mode} questions={questions} result={result} />
          </FadeIn>
        </View>
      )}
      {questions.map((question) => (
        <QuestionView
          key={question.id}
          question={question}
          chosenIndex={choices[question.id]}
          isGraded={result !== undefined}
          onChoose={(optionIndex) => sheet.chooseOption(question.id, optionIndex)}
        />
      ))}
    </ScrollView>
  );
}

export function AnswerSheetActions({ sheet }: { sheet: AnswerSheet }): ReactElement {
  const { t } = useTranslation();
  // The result's buttons replace Submit, so a double tap would dismiss the explanations.
  const acceptTap = useTapGuard();
  const guardPress = (onPress: () => unknown) => (): void => {
    if (acceptTap()) onPress();
  };
  const { questions, choices, result } = sheet;
  if (result)
    return (
      <ResultActions
        sheet={sheet}
        hasMistakes={result.wrongIds.length > 0}
        guardPress={guardPress}
      />
    );

  const total = questions.length;
  const answered = total - countUnanswered(questions, choices);
  return (
    <Button
      label={t('exercises.submit', { answered, total })}
      isBusy={sheet.isSubmitting}
      onPress={guardPress(sheet.submit)}
    />
  );
}

interface ResultActionsProps {
  sheet: AnswerSheet;
  hasMistakes: boolean;
  guardPress(onPress: () => void): () => void;
}

function ResultActions({ sheet, hasMistakes, guardPress }: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextExercise = useNextExercise(sheet.exercise);
  const isAttempt = sheet.mode === 'attempt';
  const openExercise = (exerciseId: string): void =>
    navigation.dispatch(StackActions.replace('Exercise', { exerciseId }));

  return (
    <Row>
      {(isAttempt || hasMistakes) && (
        <Button
          variant="secondary"
          label={t(isAttempt ? 'exercises.again' : 'exercises.retryRemaining')}
          onPress={guardPress(sheet.restart)}
          style={styles.action}
        />
      )}
      {isAttempt && nextExercise ? (
        <Button
          label={t('exercises.next')}
          onPress={guardPress(() => openExercise(nextExercise.id))}
          style={styles.action}
        />
      ) : (
        <Button
          label={t('exercises.done')}
          onPress={guardPress(navigation.goBack)}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
