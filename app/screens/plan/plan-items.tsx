import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { MenuItem } from '@/components/menu';
import { Sheet } from '@/components/sheet';
import { colors } from '@/constants/theme';
import { useProfile, useStudyPlan } from '@/contexts/account-context';
import { addLocalDays } from '@/domain/local-date';
import type { ProfileChanges } from '@/domain/profile';
import { useProfileChange } from '@/hooks/settings/use-profile-change';
import { useDateFormat } from '@/hooks/use-date-format';
import { usePlanChange } from '@/hooks/use-study-plan-actions';
import { useToday } from '@/hooks/use-today';

import {
  GOAL_BADGES,
  GoalOptions,
  STAGE_BADGES,
  StageOptions,
} from '../onboarding/profile-options';
import { DateTimeItem } from '../settings/date-time-item';

/** Where the date picker opens when no future exam is set. */
const DEFAULT_EXAM_DAY_OFFSET = 30;

/** The row of the stage or the goal. Its sheet stays open until the server has the change. */
export function ProfileItem({ field }: { field: 'stage' | 'goal' }): ReactElement {
  const { t } = useTranslation();
  const { stage, goal } = useProfile();
  const profileChange = useProfileChange();
  const [isOpen, setIsOpen] = useState(false);
  const saveChanges = (changes: ProfileChanges): void =>
    profileChange.mutate(changes, { onSuccess: () => setIsOpen(false) });

  const { badge, detail, options } = {
    stage: {
      badge: STAGE_BADGES[stage ?? 'primary'],
      detail: stage && t(`common.stages.${stage}`),
      options: <StageOptions value={stage} onChange={(value) => saveChanges({ stage: value })} />,
    },
    goal: {
      badge: GOAL_BADGES[goal ?? 'exam'],
      detail: goal && t(`common.goals.${goal}`),
      options: <GoalOptions value={goal} onChange={(value) => saveChanges({ goal: value })} />,
    },
  }[field];

  return (
    <>
      <MenuItem
        {...badge}
        title={t(`plan.${field}`)}
        detail={detail ?? t('plan.notSet')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t(`plan.${field}`)}
          onClose={() => setIsOpen(false)}
          footer={
            profileChange.isPending && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            )
          }
        >
          {options}
        </Sheet>
      )}
    </>
  );
}

export function ExamDateItem(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { examDate } = useStudyPlan();
  const planChange = usePlanChange();
  const today = useToday();
  const isUpcoming = examDate !== null && examDate >= today;
  return (
    <DateTimeItem
      icon="calendar"
      tone="writing"
      title={t('plan.exam.date')}
      detail={examDate === null ? t('plan.exam.dateHint') : formatDate(examDate, 'date')}
      options={{
        mode: 'date',
        value: isUpcoming ? examDate : addLocalDays(today, DEFAULT_EXAM_DAY_OFFSET),
        minimumDate: today,
      }}
      onChange={(date) => planChange.mutate({ examDate: date })}
    />
  );
}
