import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { BackHeader } from '@/components/headers';
import { IconBadge } from '@/components/icon-badge';
import { Column, Row } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { colors, spacing } from '@/constants/theme';
import { formatContact, isEmailContact } from '@/domain/contact';
import { type SentCode, useCodeEntry } from '@/hooks/use-sign-in';
import { getErrorMessage } from '@/locales/error-message';

import { CodeField } from './code-field';

export function CodeScreen({ route }: StaticScreenProps<SentCode>): ReactElement {
  const { t } = useTranslation();
  const { contact } = route.params;
  const entry = useCodeEntry(route.params);
  const mustWait = entry.resendWaitSec > 0;

  return (
    <Screen header={<BackHeader title={t('auth.codeTitle')} />}>
      {/* One row, because the keyboard is open from the start and must not cover an error. */}
      <Row gap="lg" style={{ marginVertical: spacing.sm }}>
        <IconBadge
          icon={isEmailContact(contact) ? 'mail' : 'chatbubble-ellipses'}
          tone="primary"
          size={48}
        />
        <Column gap="xs" isFlexible>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('auth.codeSentTo')}
          </AppText>
          <AppText variant="label">{formatContact(contact)}</AppText>
        </Column>
      </Row>
      <CodeField code={entry.code} onChange={entry.changeCode} />
      {entry.error && <ErrorNotice text={getErrorMessage(t, entry.error)} />}
      <Button
        label={t('auth.signIn')}
        isBusy={entry.isVerifying}
        isDisabled={!entry.isComplete}
        onPress={entry.submitCode}
      />
      {mustWait ? (
        <AppText color={colors.textSecondary} isCentered style={{ paddingVertical: spacing.md }}>
          {t('auth.resendIn', { count: entry.resendWaitSec })}
        </AppText>
      ) : (
        <Button
          variant="text"
          label={t('auth.resend')}
          isBusy={entry.isResending}
          onPress={entry.resendCode}
        />
      )}
    </Screen>
  );
}
