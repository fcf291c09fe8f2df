import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Word } from '@/domain/content/word';
import type { DrillQuestion } from '@/domain/drill';
import { formatMeaning } from '@/domain/meaning';
import type { Drill } from '@/hooks/words/use-drill';

const VERDICT_STYLES = {
  correct: { icon: 'checkmark-circle', color: colors.success, fill: colors.successSurface },
  incorrect: { icon: 'close-circle', color: colors.error, fill: colors.errorSurface },
} as const;
type Verdict = keyof typeof VERDICT_STYLES;

export function DrillOptions({
  drill: { kind, answer, submitResponse },
  question,
}: {
  drill: Drill;
  question: DrillQuestion;
}): ReactElement {
  const getVerdict = (option: Word): Verdict | undefined => {
    if (answer && option.id === question.word.id) return 'correct';
    return answer?.response === option.id ? 'incorrect' : undefined;
  };

  return (
    <Column gap="sm">
      {question.options.map((option) => {
        const meaning = formatMeaning(option);
        return (
          <DrillOption
            key={option.id}
            text={kind === 'meaning' ? meaning : option.headword}
            counterpart={kind === 'meaning' ? option.headword : meaning}
            verdict={getVerdict(option)}
            onPress={() => submitResponse(option.id)}
          />
        );
      })}
    </Column>
  );
}

interface DrillOptionProps {
  text: string;
  /** The word of a meaning, or the meaning of a word. Shown when this option was the mistake. */
  counterpart: string;
  verdict?: Verdict;
  onPress(): void;
}

function DrillOption({ text, counterpart, verdict, onPress }: DrillOptionProps): ReactElement {
  const { t } = useTranslation();
  const style = verdict && VERDICT_STYLES[verdict];
  return (
    <TouchableCard
      isSolid
      testID="drill-option"
      aria-label={verdict ? t(`vocabulary.drills.${verdict}Option`, { option: text }) : text}
      onPress={onPress}
      style={[styles.option, style && { borderColor: style.color, backgroundColor: style.fill }]}
    >
      <Row isFlexible isWrapping style={styles.texts}>
        <AppText variant="reading" style={styles.text}>
          {text}
        </AppText>
        {verdict === 'incorrect' && (
          <AppText variant="caption" color={colors.textSecondary} style={styles.text}>
            {counterpart}
          </AppText>
        )}
      </Row>
      {style && <Icon name={style.icon} size={22} color={style.color} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  texts: { rowGap: 0 },
  text: { flexShrink: 1 },
});
