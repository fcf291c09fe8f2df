import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { Question } from '@/domain/content/exercise';

interface QuestionViewProps {
  question: Question;
  chosenIndex: number | undefined;
  /** Shows the correct answer and the explanation, and accepts no more choices. */
  isGraded: boolean;
  onChoose(optionIndex: number): void;
}

export function QuestionView({
  question,
  chosenIndex,
  isGraded,
  onChoose,
}: QuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const { order, stem, options, answerIndex, explanation } = question;
  return (
    <Column gap="sm" style={styles.question}>
      <AppText role="heading" variant="subheading">
        {order}. {stem}
      </AppText>
      {isGraded && chosenIndex === undefined && (
        <Row>
          <Tag icon="close-circle" label={t('exercises.unanswered')} color={colors.error} />
        </Row>
      )}
      {options.map((text, index) => {
        const option = {
          letter: String.fromCharCode('A'.charCodeAt(0) + index),
          text,
          isChosen: index === chosenIndex,
        };
        return isGraded ? (
          <GradedOption key={index} {...option} isCorrect={index === answerIndex} />
        ) : (
          <OpenOption key={index} {...option} onPress={() => onChoose(index)} />
        );
      })}
      {isGraded && (
        <Card isSolid style={styles.explanation}>
          <Row gap="xs">
            <Icon name="bulb" size={16} color={colors.accent} />
            <AppText variant="label" color={colors.accent}>
              {t('exercises.explanation')}
            </AppText>
          </Row>
          <AppText>{explanation}</AppText>
        </Card>
      )}
    </Column>
  );
}

interface OptionProps {
  letter: string;
  text: string;
  isChosen: boolean;
}

function OpenOption({ onPress, ...option }: OptionProps & { onPress(): void }): ReactElement {
  const { letter, text, isChosen } = option;
  return (
    <Touchable
      role="radio"
      aria-label={`${letter}. ${text}`}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen]}
    >
      <OptionContent {...option} />
    </Touchable>
  );
}

const VERDICTS = {
  correctAnswer: {
    icon: 'checkmark-circle',
    color: colors.success,
    surface: colors.successSurface,
  },
  wrongAnswer: { icon: 'close-circle', color: colors.error, surface: colors.errorSurface },
} as const;

function GradedOption({
  isCorrect,
  ...option
}: OptionProps & { isCorrect: boolean }): ReactElement {
  const { t } = useTranslation();
  const { letter, text, isChosen } = option;
  if (!isCorrect && !isChosen) {
    return (
      <View accessible style={styles.option}>
        <OptionContent {...option} />
      </View>
    );
  }
  const verdict = isCorrect ? 'correctAnswer' : 'wrongAnswer';
  const { icon, color, surface } = VERDICTS[verdict];
  return (
    <View
      accessible
      aria-label={`${letter}. ${text} ${t(`exercises.${verdict}`)}`}
      style={[styles.option, { borderColor: color, backgroundColor: surface }]}
    >
      <OptionContent {...option} chosenColor={color} />
      <Icon name={icon} color={color} />
    </View>
  );
}

function OptionContent({
  letter,
  text,
  isChosen,
  chosenColor = colors.accent,
}: OptionProps & { chosenColor?: string }): ReactElement {
  return (
    <>
      <Column isCentered style={[styles.letter, isChosen && { backgroundColor: chosenColor }]}>
        <AppText variant="caption" face="bold" color={isChosen ? colors.textOnBright : colors.text}>
          {letter}
        </AppText>
      </Column>
      <AppText style={styles.optionText}>{text}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  question: { marginBottom: spacing.sm },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.solid,
  },
  chosen: { borderColor: colors.accent },
  letter: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  optionText: { flex: 1 },
  explanation: { gap: spacing.xs },
});
