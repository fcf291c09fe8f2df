import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import type { WordBook } from '@/domain/content/word';
import { changeDailyQuota, type StudyPlan } from '@/domain/study-plan';
import { getToday } from '@/services/clock';
import { activateWordBook, updateStudyPlan } from '@/services/study-plan-service';

import { type Action, useAction } from './use-action';

export type PlanPreferences = Pick<StudyPlan, 'accent' | 'speed' | 'reminderTime' | 'examDate'>;

export function usePlanChange(): Action<Partial<PlanPreferences>> {
  return useAction((account, changes) =>
    updateStudyPlan(account, (plan) => ({ ...plan, ...changes })),
  );
}

/** The new quota applies from tomorrow. */
export function useQuotaChange(): Action<number> {
  return useAction((account, dailyNew) =>
    updateStudyPlan(account, (plan) => changeDailyQuota(plan, dailyNew, getToday(account.clock))),
  );
}

export function useBookActivation(): Action<WordBook> {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  return useAction(async (account, book) => {
    const isActivated = await activateWordBook(account, book);
    if (isActivated) showToast({ text: t('words.bookActivated', { title: book.title }) });
  });
}
