import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { BackHeader } from '@/components/headers';
import { IconBadge } from '@/components/icon-badge';
import { Column } from '@/components/layout';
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
      <Column gap="sm" isCentered style={{ marginVertical: spacing.md }}>
        <IconBadge
          icon={isEmailContact(contact) ? 'mail' : 'chatbubble-ellipses'}
          tone="primary"
          size={64}
          isRound
        />
        <AppText color={colors.textSecondary} isCentered>
          {t('auth.codeSentTo')}
        </AppText>
        <AppText variant="subheading" isCentered>
          {formatContact(contact)}
        </AppText>
      </Column>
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
