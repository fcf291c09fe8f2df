import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';

import { AppText } from '@/components/app-text';
import { ChoiceSheet } from '@/components/choice-sheet';
import { Icon } from '@/components/icon';
import { TextField } from '@/components/text-field';
import { Touchable } from '@/components/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { CALLING_CODES, type ContactForm, type ContactKind } from '@/hooks/use-contact-form';

const KEYBOARDS: Record<ContactKind, TextInputProps> = {
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
  email: { keyboardType: 'email-address', autoComplete: 'email', autoCapitalize: 'none' },
};

interface ContactFieldProps {
  form: ContactForm;
  isInvalid: boolean;
  onSubmit(): void;
}

export function ContactField({ form, isInvalid, onSubmit }: ContactFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      key={form.kind}
      {...KEYBOARDS[form.kind]}
      label={t(`auth.fields.${form.kind}`)}
      value={form.text}
      onChangeText={form.setText}
      onSubmitEditing={onSubmit}
      returnKeyType="send"
      autoCorrect={false}
      errorText={isInvalid ? t(`auth.invalid.${form.kind}`) : null}
      leading={form.kind === 'phone' && <CallingCodePicker form={form} />}
      trailing={
        form.contact !== null && <Icon name="checkmark-circle" size={22} color={colors.success} />
      }
    />
  );
}

function CallingCodePicker({ form }: { form: ContactForm }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('auth.callingCode')} ${form.callingCode}`}
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      >
        <AppText variant="subheading">{form.callingCode}</AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          title={t('auth.callingCode')}
          hint={t('auth.otherRegionHint')}
          choices={CALLING_CODES.map((code) => ({
            value: code,
            label: `${t(`auth.regions.${code}`)} ${code}`,
          }))}
          value={form.callingCode}
          onChange={form.setCallingCode}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
