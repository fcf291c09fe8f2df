import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu, MenuItem } from '@/components/menu';
import { useWallet } from '@/contexts/account-context';
import { formatFileSize } from '@/domain/exercise-audio';
import { isMember } from '@/domain/wallet';
import { useDownloadsSize } from '@/hooks/exercises/use-downloads';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

import { DOCUMENT_BADGES, LEGAL_DOCUMENTS } from '../legal/documents';

export function PlanItem(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuItem
      icon="map"
      tone="primary"
      title={t('plan.title')}
      detail={t('settings.planHint')}
      onPress={() => navigation.navigate('StudyPlan')}
    />
  );
}

export function StoreItem(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const wallet = useWallet();
  const memberUntil = isMember(wallet, useNow()) ? wallet.memberUntil : null;
  return (
    <MenuItem
      icon="diamond"
      tone="words"
      title={t('settings.store')}
      detail={
        memberUntil === null
          ? t('settings.storeHint')
          : t('settings.memberUntil', { date: formatDate(memberUntil, 'date') })
      }
      onPress={() => navigation.navigate('Store')}
    />
  );
}

export function DownloadsItem(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sizeBytes = useDownloadsSize();
  const describeSize = (): string | undefined => {
    if (sizeBytes === undefined) return undefined;
    return sizeBytes === 0 ? t('settings.noDownloads') : formatFileSize(sizeBytes);
  };
  return (
    <MenuItem
      icon="download"
      tone="listening"
      title={t('settings.downloads')}
      detail={describeSize()}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}

export function AboutMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Menu>
      {LEGAL_DOCUMENTS.map((document) => (
        <MenuItem
          key={document}
          {...DOCUMENT_BADGES[document]}
          title={t(`legal.${document}.title`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
      <MenuItem
        icon="trash"
        tone="writing"
        title={t('settings.deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Menu>
  );
}
