import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { useIsShortScreen } from '@/components/use-screen-size';
import { colors, spacing } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { type Onboarding, ONBOARDING_STEPS, useOnboarding } from '@/hooks/use-onboarding';
import { useSignOut } from '@/hooks/use-sign-out';

import { QuotaSummary } from '../words/quota-summary';
import { BookStep, GoalStep, ProfileStep, QuotaStep } from './onboarding-steps';

const STEP_COMPONENTS = { profile: ProfileStep, goal: GoalStep, book: BookStep, quota: QuotaStep };

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const onboarding = useOnboarding();
  const { step, selectedBook, answers } = onboarding;
  const isShort = useIsShortScreen();
  // On a short screen the keyboard would push the footer over the name field.
  const isFooterHidden = useIsKeyboardVisible() && isShort;
  const Step = STEP_COMPONENTS[step];

  return (
    <Screen
      key={step}
      header={<StepHeader {...onboarding} />}
      footer={
        !isFooterHidden && (
          <>
            {step === 'book' && !isShort && selectedBook && (
              <QuotaSummary wordCount={selectedBook.wordCount} dailyNew={answers.dailyNew} />
            )}
            <Button
              label={step === 'quota' ? t('onboarding.start') : t('common.next')}
              isDisabled={!onboarding.canContinue}
              isBusy={onboarding.isSaving}
              onPress={onboarding.goForward}
            />
          </>
        )
      }
    >
      <Column gap="xs" style={!isShort && styles.title}>
        <AppText role="heading" variant="title" isCentered>
          {t(`onboarding.${step}.title`)}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {t(`onboarding.${step}.hint`)}
        </AppText>
      </Column>
      <Step {...onboarding} />
    </Screen>
  );
}

function StepHeader({ stepIndex, goBack }: Onboarding): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [step, total] = [stepIndex + 1, ONBOARDING_STEPS.length];

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex, goBack]);

  return (
    <Row>
      {stepIndex === 0 ? (
        <IconButton icon="close" label={t('auth.signOut')} onPress={() => signOut.mutate()} />
      ) : (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      )}
      <Column isFlexible>
        <ProgressBar value={step} max={total} label={t('onboarding.progress', { step, total })} />
      </Column>
      <AppText variant="caption" face="semibold">
        {step} / {total}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.md, marginBottom: spacing.sm } });
