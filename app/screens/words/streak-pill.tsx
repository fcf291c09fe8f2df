import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoldPill } from '@/components/tag';

export function StreakPill({ streak }: { streak: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <GoldPill icon="flame" text={String(streak)} label={t('words.streak', { count: streak })} />
  );
}
