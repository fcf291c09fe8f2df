import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { MenuRow } from '@/components/menu';
import { Touchable } from '@/components/touchable';
import { colors } from '@/constants/theme';
import { useSetting, useSettingsStore } from '@/contexts/settings-context';
import { languageSchema } from '@/domain/language';
import { useDateFormat } from '@/hooks/use-date-format';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { getErrorMessage } from '@/locales/error-message';
import { LANGUAGE_NAMES } from '@/locales/i18n';

import { ChoiceItem } from './choice-item';

export function LanguageItem(): ReactElement {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const languages = languageSchema.options.map((value) => ({
    value,
    label: LANGUAGE_NAMES[value],
  }));
  return (
    <ChoiceItem
      icon="language"
      tone="stats"
      title={t('settings.language')}
      choices={[{ value: null, label: t('settings.systemLanguage') }, ...languages]}
      value={useSetting('language')}
      onChange={(language) => settingsStore.setState({ language })}
    />
  );
}

export function SyncItem(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { isSyncing, error, pendingCount, rejectedCount, lastSyncedAt, syncNow } = useSyncStatus();

  const describeStatus = (): string => {
    if (isSyncing || lastSyncedAt === null) return t('settings.sync.syncing');
    if (rejectedCount > 0) return t('settings.sync.rejected', { count: rejectedCount });
    const problems = [
      pendingCount > 0 && t('settings.sync.pending', { count: pendingCount }),
      error && getErrorMessage(t, error),
    ].filter(Boolean);
    if (problems.length > 0) return problems.join('\n');
    const time = `${formatDate(lastSyncedAt, 'day')} ${formatDate(lastSyncedAt, 'time')}`;
    return t('settings.sync.synced', { time });
  };

  return (
    <Touchable onPress={syncNow}>
      <MenuRow icon="cloud" tone="tutor" title={t('settings.sync.title')} detail={describeStatus()}>
        <Icon name="refresh" color={colors.textSecondary} />
      </MenuRow>
    </Touchable>
  );
}
