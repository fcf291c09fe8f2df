import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { SectionHeading } from '@/components/headers';
import { Column, Row } from '@/components/layout';
import { TextField, type TextFieldProps } from '@/components/text-field';
import { colors } from '@/constants/theme';

interface CountedHeadingProps {
  title: string;
  count: number;
  maxCount: number;
}

export function CountedHeading({ title, count, maxCount }: CountedHeadingProps): ReactElement {
  return (
    <Row style={styles.heading}>
      <SectionHeading title={title} />
      <AppText variant="caption" color={count > maxCount ? colors.warning : colors.textSecondary}>
        {`${count} / ${maxCount}`}
      </AppText>
    </Row>
  );
}

interface LimitedFieldProps extends TextFieldProps {
  value: string;
  maxCharacterCount: number;
}

/** Reports too long a text instead of setting `maxLength`, which cuts off pastes and IME input. */
export function LimitedField({
  maxCharacterCount,
  errorText,
  ...fieldProps
}: LimitedFieldProps): ReactElement {
  const { t } = useTranslation();
  const characterCount = fieldProps.value.trim().length;
  const excessCount = characterCount - maxCharacterCount;
  const lengthError = t('teaching.tooLong', { max: maxCharacterCount, count: excessCount });
  return (
    <Column gap="sm">
      <CountedHeading
        title={fieldProps.label}
        count={characterCount}
        maxCount={maxCharacterCount}
      />
      <TextField
        {...fieldProps}
        errorText={excessCount > 0 ? lengthError : errorText}
        style={fieldProps.multiline && styles.multiline}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-end', justifyContent: 'space-between' },
  multiline: { minHeight: 116, maxHeight: 170 },
});
