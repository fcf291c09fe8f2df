import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { BadgeHeader, SectionHeading } from '@/components/headers';
import { Menu } from '@/components/menu';
import { Screen } from '@/components/screen';
import { useProfile } from '@/contexts/account-context';
import { useSetting } from '@/contexts/settings-context';
import { formatContact } from '@/domain/contact';
import { useSignOut } from '@/hooks/use-sign-out';

import { LanguageItem, SyncItem } from './general-items';
import { AccentItem, AutoPronounceItem, BookItem, QuotaItem } from './study-items';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const contact = useSetting('signedInUser')?.contact ?? '';
  const signOut = useSignOut();

  return (
    <Screen
      header={
        <BadgeHeader
          icon="person"
          tone="tutor"
          title={displayName}
          subtitle={formatContact(contact)}
        />
      }
    >
      <SectionHeading title={t('settings.studySection')} />
      <Menu>
        <QuotaItem />
        <BookItem />
        <AccentItem />
        <AutoPronounceItem />
      </Menu>
      <SectionHeading title={t('settings.appSection')} />
      <Menu>
        <LanguageItem />
        <SyncItem />
      </Menu>
      <Button
        variant="secondary"
        label={t('auth.signOut')}
        isBusy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Screen>
  );
}
