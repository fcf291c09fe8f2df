import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Menu } from '@/components/menu';
import { TextField } from '@/components/text-field';
import { colors } from '@/constants/theme';
import { MAX_PRACTICE_WORD_COUNT } from '@/domain/feedback';
import type { FeedbackEditor } from '@/hooks/teaching/use-feedback-form';

import { Hint } from './hint';
import { CountedHeading } from './limited-field';

interface PracticeWordsFieldProps {
  editor: FeedbackEditor;
  /** The headwords of the learner's shared summary. */
  forgottenWords: string[];
}

export function PracticeWordsField({
  editor,
  forgottenWords,
}: PracticeWordsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { practiceWords, wordInput } = editor.draft;
  const suggestions = [...new Set(forgottenWords)].filter((word) => !practiceWords.includes(word));
  const removeWord = (word: string): void =>
    editor.changeDraft({ practiceWords: practiceWords.filter((other) => other !== word) });

  return (
    <Column gap="sm">
      <CountedHeading
        title={t('booking.feedback.practiceWords')}
        count={practiceWords.length}
        maxCount={MAX_PRACTICE_WORD_COUNT}
      />
      <TextField
        label={t('teaching.feedback.wordField')}
        value={wordInput}
        errorText={editor.wordError}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={editor.changeWordInput}
        onSubmitEditing={editor.addTypedWords}
        trailing={
          <Button
            variant="text"
            label={t('teaching.feedback.addWord')}
            isDisabled={wordInput.trim() === ''}
            onPress={editor.addTypedWords}
          />
        }
      />
      <Hint text={t('teaching.feedback.wordHint', { max: MAX_PRACTICE_WORD_COUNT })} />
      {practiceWords.length > 0 && (
        <Menu>
          {practiceWords.map((word) => (
            <Row key={word}>
              <Column isFlexible>
                <AppText variant="label">{word}</AppText>
              </Column>
              <IconButton
                isPlain
                icon="close-circle"
                color={colors.textSecondary}
                label={t('teaching.feedback.removeWord', { word })}
                onPress={() => removeWord(word)}
              />
            </Row>
          ))}
        </Menu>
      )}
      {suggestions.length > 0 && (
        <>
          <Hint text={t('teaching.feedback.suggestions')} />
          <ChipRow>
            {suggestions.map((word) => (
              <Chip
                key={word}
                icon="add"
                label={word}
                onPress={() => editor.addSuggestedWord(word)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </Column>
  );
}
