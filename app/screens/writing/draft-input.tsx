import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { colors, spacing } from '@/constants/theme';
import { FACES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import type { WritingTask } from '@/domain/content/writing-task';
import type { DraftEditor } from '@/services/writing/draft-editor';

import { DraftStatus } from './draft-status';

const MIN_INPUT_HEIGHT = 200;
const MIN_INPUT_HEIGHT_ABOVE_KEYBOARD = 72;

export interface DraftInputProps {
  task: WritingTask;
  editor: DraftEditor;
  isKeyboardVisible: boolean;
  onType(): void;
}

/** Fills the free height. Long text scrolls inside the input, so the status stays in view. */
export function DraftInput({
  task,
  editor,
  isKeyboardVisible,
  onType,
}: DraftInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const text = useStore(editor.store, (state) => state.text);
  const minHeight = isKeyboardVisible ? MIN_INPUT_HEIGHT_ABOVE_KEYBOARD : MIN_INPUT_HEIGHT;

  const handleChangeText = (newText: string): void => {
    editor.setText(newText);
    onType();
  };

  return (
    <Card isSolid isHighlighted={isFocused} style={styles.card}>
      <View style={[styles.inputFrame, { minHeight }]}>
        {/* `maxLength` would cut off a paste or a pinyin composition. */}
        <TextInput
          multiline
          aria-label={t('writing.tabs.draft')}
          placeholder={t('writing.placeholder')}
          placeholderTextColor={colors.textPlaceholder}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <DraftStatus task={task} editor={editor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md },
  inputFrame: { flexGrow: 1 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    color: colors.text,
    fontFamily: FACES.regular.fontFamily,
    fontSize: TEXT_VARIANTS.reading.fontSize,
    lineHeight: TEXT_VARIANTS.reading.lineHeight,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
