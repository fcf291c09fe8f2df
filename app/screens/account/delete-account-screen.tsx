import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { BackHeader, SectionHeading } from '@/components/headers';
import { IconBadge } from '@/components/icon-badge';
import { Column, Spacer } from '@/components/layout';
import { Menu, MenuRow } from '@/components/menu';
import { Screen } from '@/components/screen';
import { colors, spacing } from '@/constants/theme';
import { useProfile, useWallet } from '@/contexts/account-context';
import { useSetting } from '@/contexts/settings-context';
import { formatContact } from '@/domain/contact';
import { isMember } from '@/domain/wallet';
import { useAccountDeletion } from '@/hooks/account/use-account-deletion';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = useSetting('signedInUser')?.contact ?? '';
  const { requestDeletion, isDeleting } = useAccountDeletion();

  return (
    <Screen header={<BackHeader title={t('account.title')} />}>
      <Column gap="sm" isCentered style={{ marginTop: spacing.sm }}>
        <IconBadge icon="warning" tone="writing" size={64} isRound />
        <AppText role="heading" variant="heading" isCentered>
          {t('account.heading')}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {t('account.hint')}
        </AppText>
        <AppText variant="label" isCentered>
          {formatContact(contact)}
        </AppText>
      </Column>
      <SectionHeading title={t('account.lossesHeading')} />
      <LossList />
      {/* The buttons scroll with the list, so that nobody reaches them without passing it. */}
      <Spacer />
      <Button
        variant="destructive"
        label={t('account.delete')}
        isBusy={isDeleting}
        onPress={requestDeletion}
      />
      <Button
        variant="secondary"
        label={t('account.keep')}
        isDisabled={isDeleting}
        onPress={navigation.goBack}
      />
    </Screen>
  );
}

function LossList(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { role } = useProfile();
  const { credits, memberUntil } = useWallet();
  const now = useNow();

  return (
    <Menu>
      {memberUntil !== null && isMember({ memberUntil }, now) && (
        <MenuRow
          icon="diamond"
          tone="words"
          title={t('account.membership', { date: formatDate(memberUntil, 'date') })}
          detail={t('account.notRefunded')}
        />
      )}
      {credits > 0 && (
        <MenuRow
          icon="ticket"
          tone="words"
          title={t('account.credits', { count: credits })}
          detail={t('account.notRefunded')}
        />
      )}
      <MenuRow
        icon={role === 'tutor' ? 'id-card' : 'albums'}
        tone="stats"
        title={t(`account.${role}.records`)}
        detail={t(`account.${role}.recordsHint`)}
      />
      <MenuRow
        icon="videocam"
        tone="tutor"
        title={t(`account.${role}.sessions`)}
        detail={t(`account.${role}.sessionsHint`)}
      />
    </Menu>
  );
}
