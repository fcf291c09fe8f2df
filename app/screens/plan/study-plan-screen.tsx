import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { BackHeader, SectionHeading } from '@/components/headers';
import { Menu } from '@/components/menu';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useStudyPlan } from '@/contexts/account-context';
import { addLocalDays } from '@/domain/local-date';
import { forecastExam } from '@/domain/plan-forecast';
import { getDailyQuota } from '@/domain/study-plan';
import { usePlanChange } from '@/hooks/use-study-plan-actions';
import { useRefreshBySync } from '@/hooks/use-sync-status';
import { type DailyStatus, useDailyStatus } from '@/hooks/words/use-daily-status';

import { BookItem, QuotaItem } from '../settings/study-items';
import { ExamCard } from './exam-card';
import { ExamDateItem, ProfileItem } from './plan-items';
import { PracticeSuggestion } from './practice-suggestion';
import { ProgressCard } from './progress-card';

export function StudyPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { examDate } = useStudyPlan();
  const planChange = usePlanChange();
  return (
    <Screen header={<BackHeader title={t('plan.title')} />} onRefresh={useRefreshBySync()}>
      <QueryView query={useDailyStatus()} skeletonHeights={[240]}>
        {(status) => <Forecast status={status} />}
      </QueryView>
      <PracticeSuggestion />
      <SectionHeading title={t('plan.settingsSection')} />
      <Menu>
        <ProfileItem field="stage" />
        <ProfileItem field="goal" />
        <BookItem />
        <QuotaItem />
        <ExamDateItem />
      </Menu>
      {examDate !== null && (
        <Button
          variant="text"
          label={t('plan.exam.remove')}
          onPress={() => planChange.mutate({ examDate: null })}
        />
      )}
    </Screen>
  );
}

function Forecast({ status }: { status: DailyStatus }): ReactElement {
  const plan = useStudyPlan();
  const { today, unseenCount, newWordsLeft, isBookLocked } = status;
  const dailyNew = getDailyQuota(plan, addLocalDays(today, 1));
  const pace = { today, unseenCount, newWordsLeft, dailyNew };
  return (
    <>
      <ProgressCard status={status} pace={pace} />
      {plan.examDate !== null && (
        <ExamCard forecast={forecastExam(pace, plan.examDate)} isBookLocked={isBookLocked} />
      )}
    </>
  );
}
