import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { FACES, MAX_FONT_SCALE } from '@/constants/typography';

import { Column, Row } from './layout';
import { ErrorNotice } from './notice';

export interface TextFieldProps extends TextInputProps {
  /** Read by screen readers, and shown while the field is empty unless `placeholder` is set. */
  label: string;
  errorText?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  errorText,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <Row
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, !!errorText && styles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textPlaceholder}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {!!errorText && <ErrorNotice text={errorText} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 4,
    color: colors.text,
    fontFamily: FACES.regular.fontFamily,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
});
