import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import type { Word } from '@/domain/content/word';
import type { Drill } from '@/hooks/words/use-drill';
import { useStarToggle } from '@/hooks/words/use-starred-words';
import { useWordCard } from '@/hooks/words/use-word-card';

interface DrillFeedbackProps {
  drill: Drill;
  word: Word;
  isCorrect: boolean;
}

/** The actions after an answer. A miss also offers to star the word. */
export function DrillFeedback({ drill, word, isCorrect }: DrillFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const card = useWordCard(word.id);
  const starToggle = useStarToggle();
  const isLast = drill.questionIndex === drill.questionCount - 1;
  const verdict = t(isCorrect ? 'vocabulary.drills.correct' : 'vocabulary.drills.incorrect');
  useEffect(() => AccessibilityInfo.announceForAccessibility(verdict), [verdict]);

  return (
    <Row>
      {!isCorrect && card && (
        <Button
          variant="secondary"
          icon={card.star ? 'star' : 'star-outline'}
          label={t(card.star ? 'vocabulary.drills.starred' : 'vocabulary.drills.star')}
          isDisabled={card.star !== null}
          onPress={() => drill.acceptTap() && starToggle.mutate(card)}
          style={styles.button}
        />
      )}
      <Button
        label={t(isLast ? 'vocabulary.drills.finish' : 'words.nextCard')}
        onPress={drill.showNextQuestion}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
