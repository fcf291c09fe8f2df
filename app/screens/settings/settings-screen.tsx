import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Deferred } from '@/components/deferred';
import { BadgeHeader, SectionHeading } from '@/components/headers';
import { Menu } from '@/components/menu';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import { useProfile } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import { useSetting } from '@/contexts/settings-context';
import { formatContact } from '@/domain/contact';
import { useSignOut } from '@/hooks/use-sign-out';

import { LanguageItem, SyncItem } from './general-items';
import { AboutMenu, DownloadsItem, PlanItem, StoreItem } from './link-items';
import { NameItem } from './name-item';
import { ReminderSection } from './reminder-section';
import { AccentItem, AutoPronounceItem, BookItem, QuotaItem, SpeedItem } from './study-items';

/** The `Me` tab of both roles. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useDependencies();
  const { displayName, role } = useProfile();
  const contact = useSetting('signedInUser')?.contact ?? '';
  const signOut = useSignOut();
  const isLearner = role === 'learner';
  // A tutor's name is on the tutor card.
  const learnerName = isLearner ? displayName : '';

  return (
    <Screen
      header={
        <BadgeHeader
          icon="person"
          tone="tutor"
          title={learnerName || t('common.tabs.me')}
          subtitle={formatContact(contact)}
        />
      }
    >
      {isLearner && <StudySection />}
      <Deferred>
        <ReminderSection />
        <SectionHeading title={t('settings.appSection')} />
        <Menu>
          {isLearner && <NameItem />}
          <LanguageItem />
          {isLearner && <DownloadsItem />}
          {isLearner && <SyncItem />}
        </Menu>
        <SectionHeading title={t('settings.aboutSection')} />
        <AboutMenu />
        <Button
          variant="secondary"
          label={t('auth.signOut')}
          isBusy={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </Deferred>
    </Screen>
  );
}

function StudySection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Menu>
        <PlanItem />
        <StoreItem />
      </Menu>
      <SectionHeading title={t('settings.studySection')} />
      <Menu>
        <QuotaItem />
        <BookItem />
        <SpeedItem />
        <AccentItem />
        <AutoPronounceItem />
      </Menu>
    </>
  );
}
