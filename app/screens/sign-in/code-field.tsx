import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { colors, radii } from '@/constants/theme';
import { VERIFICATION_CODE_LENGTH } from '@/domain/contact';

/** Six boxes under one transparent input, so that autofill and paste work. */
export function CodeField({
  code,
  onChange,
}: {
  code: string;
  onChange(input: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => (
          <Card key={index} isHighlighted={index === code.length} style={styles.box}>
            <AppText variant="title" isCentered>
              {code[index]}
            </AppText>
          </Card>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code')}
        value={code}
        onChangeText={onChange}
        keyboardType="number-pad"
        keyboardAppearance="dark"
        textContentType="oneTimeCode"
        autoComplete="sms-otp"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    padding: 0,
    borderRadius: radii.control,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
});
