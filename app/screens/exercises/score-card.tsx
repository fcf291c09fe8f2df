import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { colors } from '@/constants/theme';
import type { Question } from '@/domain/content/exercise';
import type { AnswerMode, SubmissionResult } from '@/services/exercises/attempt-service';

const RING_SIZE = 68;
const RING_WIDTH = 6;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

interface ScoreCardProps {
  mode: AnswerMode;
  questions: Question[];
  result: SubmissionResult;
}

/** The outcome of a submission. A retry shows no score, because it records none. */
export function ScoreCard({ mode, questions, result }: ScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const { score, correctIds, wrongIds, isNewBest } = result;
  const hasRemovedMistakes = mode === 'retry' && correctIds.length > 0;
  return (
    <Card aria-live="polite">
      <Row>
        {mode === 'attempt' && <ScoreRing score={score} />}
        <Column gap="xs" isFlexible>
          <Row gap="sm" isWrapping>
            <AppText variant="subheading">
              {t('exercises.correctCount', { correct: correctIds.length, total: questions.length })}
            </AppText>
            {isNewBest && <Tag label={t('exercises.newBest')} color={colors.warning} />}
          </Row>
          <Row gap="xs" isWrapping>
            {questions.map(({ id }) =>
              correctIds.includes(id) ? (
                <Icon key={id} name="checkmark-circle" size={24} color={colors.success} />
              ) : (
                <Icon key={id} name="close-circle" size={24} color={colors.error} />
              ),
            )}
          </Row>
          {(hasRemovedMistakes || wrongIds.length > 0) && (
            <AppText variant="caption" color={colors.textSecondary}>
              {t(hasRemovedMistakes ? 'exercises.mistakesRemoved' : 'exercises.mistakesAdded')}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function ScoreRing({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isCentered accessible aria-label={t('exercises.score', { score })} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
        <Circle {...RING} stroke={colors.control} />
        <Circle
          {...RING}
          stroke={colors.success}
          strokeDasharray={[(RING_LENGTH * score) / 100, RING_LENGTH]}
        />
      </Svg>
      <AppText variant="figure" maxFontSizeMultiplier={1.2}>
        {score}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE },
  // A circle's stroke starts at 3 o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
