import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import type { Word } from '@/domain/content/word';
import { useStarToggle } from '@/hooks/words/use-starred-words';
import { useWordCard } from '@/hooks/words/use-word-card';

interface DrillFeedbackProps {
  word: Word;
  isCorrect: boolean;
  isLast: boolean;
  onContinue(): void;
}

/** The actions after an answer. A miss also offers to star the word. */
export function DrillFeedback({
  word,
  isCorrect,
  isLast,
  onContinue,
}: DrillFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const card = useWordCard(word.id);
  const starToggle = useStarToggle();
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
          onPress={() => starToggle.mutate(card)}
          style={styles.button}
        />
      )}
      <Button
        label={t(isLast ? 'vocabulary.drills.finish' : 'words.nextCard')}
        onPress={onContinue}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
