import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { MenuItem, MenuSwitch } from '@/components/menu';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useStudyPlan } from '@/contexts/account-context';
import { useSetting, useSettingsStore } from '@/contexts/settings-context';
import { accentSchema, getDailyQuota, PLAYBACK_SPEEDS } from '@/domain/study-plan';
import { useCatalog } from '@/hooks/use-catalog';
import { usePlanChange, useQuotaChange } from '@/hooks/use-study-plan-actions';
import { useToday } from '@/hooks/use-today';

import { QuotaPicker } from '../words/quota-picker';
import { ChoiceItem } from './choice-item';

export function QuotaItem(): ReactElement {
  const { t } = useTranslation();
  const plan = useStudyPlan();
  const [isOpen, setIsOpen] = useState(false);
  const todayQuota = getDailyQuota(plan, useToday());
  const tomorrowQuota = plan.pendingDailyNew ?? todayQuota;
  const detail =
    tomorrowQuota === todayQuota
      ? t('settings.quotaValue', { count: todayQuota })
      : t('settings.quotaPending', { today: todayQuota, tomorrow: tomorrowQuota });

  return (
    <>
      <MenuItem
        icon="flag"
        tone="words"
        title={t('settings.quota')}
        detail={detail}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <QuotaSheet initialQuota={tomorrowQuota} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function QuotaSheet({
  initialQuota,
  onClose,
}: {
  initialQuota: number;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const quotaChange = useQuotaChange();
  const [quota, setQuota] = useState(initialQuota);
  return (
    <Sheet
      title={t('settings.quota')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          onPress={() => quotaChange.mutate(quota, { onSuccess: onClose })}
        />
      }
    >
      <QuotaPicker value={quota} onChange={setQuota} />
      <Notice icon="time" text={t('settings.quotaStartsTomorrow')} />
    </Sheet>
  );
}

export function BookItem(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wordBookId } = useStudyPlan();
  const book = useCatalog('wordBooks').data?.find(({ id }) => id === wordBookId);
  return (
    <MenuItem
      icon="library"
      tone="listening"
      title={t('settings.book')}
      detail={book?.title}
      onPress={() => navigation.navigate('BookList')}
    />
  );
}

export function SpeedItem(): ReactElement {
  const { t } = useTranslation();
  const planChange = usePlanChange();
  return (
    <ChoiceItem
      icon="speedometer"
      tone="stats"
      title={t('settings.speed')}
      choices={PLAYBACK_SPEEDS.map((value) => ({ value, label: `${value}×` }))}
      value={useStudyPlan().speed}
      onChange={(speed) => planChange.mutate({ speed })}
    />
  );
}

export function AccentItem(): ReactElement {
  const { t } = useTranslation();
  const planChange = usePlanChange();
  return (
    <ChoiceItem
      icon="mic"
      tone="scenarios"
      title={t('settings.accent')}
      choices={accentSchema.options.map((value) => ({
        value,
        label: t(`common.accents.${value}`),
      }))}
      value={useStudyPlan().accent}
      onChange={(accent) => planChange.mutate({ accent })}
    />
  );
}

export function AutoPronounceItem(): ReactElement {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  return (
    <MenuSwitch
      icon="volume-high"
      tone="reading"
      title={t('settings.autoPronounce')}
      detail={t('settings.autoPronounceHint')}
      isOn={useSetting('isAutoPronounceOn')}
      onChange={(isAutoPronounceOn) => settingsStore.setState({ isAutoPronounceOn })}
    />
  );
}
