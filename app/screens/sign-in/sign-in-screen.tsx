import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Column, Row, Spacer } from '@/components/layout';
import { Logo } from '@/components/logo';
import { ErrorNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useIsShortScreen } from '@/components/use-screen-size';
import { colors, spacing } from '@/constants/theme';
import { useOverlays } from '@/contexts/overlay-context';
import { useSettingsStore } from '@/contexts/settings-context';
import { useContactForm } from '@/hooks/use-contact-form';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useLanguage } from '@/hooks/use-language';
import { useCodeRequest } from '@/hooks/use-sign-in';
import { getErrorMessage } from '@/locales/error-message';
import { LANGUAGE_NAMES } from '@/locales/i18n';

import { ConsentField } from './consent-field';
import { ContactField } from './contact-field';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useContactForm();
  const codeRequest = useCodeRequest();
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const [hasConsent, setHasConsent] = useState(false);

  const requestConsent = (): Promise<boolean> =>
    showDialog({
      title: t('auth.consent.title'),
      message: t('auth.consent.message'),
      confirmLabel: t('auth.consent.agree'),
      cancelLabel: t('auth.consent.decline'),
    });

  const handleSubmit = async (): Promise<void> => {
    // The keyboard's return key stays active while the button is busy.
    if (codeRequest.isPending) return;
    if (form.contact === null) return setInvalidText(form.text);
    if (!hasConsent && !(await requestConsent())) return;
    setHasConsent(true);
    codeRequest.mutate(form.contact, {
      onSuccess: (sentCode) => navigation.navigate('Code', sentCode),
    });
  };

  const isInvalid = form.contact === null && invalidText === form.text;
  const hasFailed = codeRequest.isError && codeRequest.variables === form.contact;

  return (
    <Screen>
      {!isKeyboardVisible && <LanguageSwitch />}
      <Spacer />
      {!isKeyboardVisible && <Brand />}
      <SegmentedControl
        choices={[
          { value: 'phone', label: t('auth.phone') },
          { value: 'email', label: t('auth.email') },
        ]}
        value={form.kind}
        onChange={form.setKind}
      />
      <ContactField form={form} isInvalid={isInvalid} onSubmit={handleSubmit} />
      {hasFailed && <ErrorNotice text={getErrorMessage(t, codeRequest.error)} />}
      <Button label={t('auth.requestCode')} isBusy={codeRequest.isPending} onPress={handleSubmit} />
      <ConsentField hasConsent={hasConsent} onChange={setHasConsent} />
      <Spacer />
      <Spacer />
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('auth.newAccountHint')}
      </AppText>
    </Screen>
  );
}

function LanguageSwitch(): ReactElement {
  const settingsStore = useSettingsStore();
  const otherLanguage = useLanguage() === 'en' ? 'zh-Hans' : 'en';
  return (
    <Row>
      <Spacer />
      <Chip
        icon="language"
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => settingsStore.setState({ language: otherLanguage })}
      />
    </Row>
  );
}

function Brand(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsShortScreen();
  return (
    <Column gap="xs" isCentered style={!isCompact && styles.brand}>
      <Logo size={isCompact ? 72 : 120} />
      <AppText
        role="heading"
        variant={isCompact ? 'display' : 'hero'}
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        Oriole
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {t('auth.tagline')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: { marginBottom: spacing.gutter },
  name: { letterSpacing: 2 },
});
