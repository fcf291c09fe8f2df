import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { TextField } from '@/components/text-field';
import { colors } from '@/constants/theme';
import { MAX_TERM_LENGTH } from '@/domain/pasted-list';
import { compareSpelling, type MarkedLetter } from '@/domain/spelling';

/** Latin keyboards without suggestions, which would give the spelling away. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/** Belongs in the screen's footer, where the keyboard cannot cover the field. */
export function SpellingForm({ onSubmit }: { onSubmit(spelling: string): void }): ReactElement {
  const { t } = useTranslation();
  const [spelling, setSpelling] = useState('');
  const isEmpty = spelling.trim() === '';
  return (
    <>
      <TextField
        label={t('vocabulary.drills.spellingField')}
        value={spelling}
        onChangeText={setSpelling}
        onSubmitEditing={() => !isEmpty && onSubmit(spelling)}
        maxLength={MAX_TERM_LENGTH}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      <Button
        label={t(isEmpty ? 'vocabulary.drills.skip' : 'vocabulary.drills.check')}
        variant={isEmpty ? 'secondary' : 'primary'}
        onPress={() => onSubmit(spelling)}
      />
    </>
  );
}

interface SpellingCorrectionProps {
  answer: string;
  headword: string;
}

export function SpellingCorrection({ answer, headword }: SpellingCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const { isCorrect, typedLetters, expectedLetters } = compareSpelling(answer, headword);
  const color = isCorrect ? colors.success : colors.error;

  return (
    <Card isSolid style={{ borderColor: color }}>
      <Row gap="sm">
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={22} color={color} />
        <AppText variant="label" color={color}>
          {t(isCorrect ? 'vocabulary.drills.correct' : 'vocabulary.drills.incorrect')}
        </AppText>
      </Row>
      {!isCorrect && typedLetters.length > 0 && <MarkedWord side="typed" letters={typedLetters} />}
      <MarkedWord side="expected" letters={expectedLetters} />
    </Card>
  );
}

interface MarkedWordProps {
  side: 'typed' | 'expected';
  letters: MarkedLetter[];
}

function MarkedWord({ side, letters }: MarkedWordProps): ReactElement {
  const { t } = useTranslation();
  const wrongLetters = letters.filter(({ isWrong }) => isWrong).map(({ letter }) => letter);
  const label = t(`vocabulary.drills.${side}Label`, {
    text: letters.map(({ letter }) => letter).join(''),
    letters: wrongLetters.join(', ') || t('vocabulary.drills.noLetters'),
  });

  return (
    <Column gap="xs" accessible aria-label={label}>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`vocabulary.drills.${side}`)}
      </AppText>
      <AppText variant="title" style={styles.word}>
        {letters.map(({ letter, isWrong }, index) => (
          <Text key={index} style={isWrong && styles[side]}>
            {letter}
          </Text>
        ))}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  word: { letterSpacing: 1 },
  typed: {
    color: colors.error,
    backgroundColor: colors.errorSurface,
    textDecorationLine: 'line-through',
  },
  expected: {
    color: colors.success,
    backgroundColor: colors.successSurface,
    textDecorationLine: 'underline',
  },
});
