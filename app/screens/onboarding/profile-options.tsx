import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/icon-badge';
import { Column } from '@/components/layout';
import { OptionCard } from '@/components/option-card';
import { type Goal, goalSchema, type LearnerStage, learnerStageSchema } from '@/domain/profile';

export const STAGE_BADGES = {
  primary: { icon: 'color-palette', tone: 'words' },
  junior_secondary: { icon: 'school', tone: 'listening' },
  adult: { icon: 'cafe', tone: 'stats' },
} as const;

export const GOAL_BADGES = {
  exam: { icon: 'trophy', tone: 'words' },
  daily: { icon: 'chatbubbles', tone: 'scenarios' },
  workplace: { icon: 'briefcase', tone: 'tutor' },
} as const;

interface OptionsProps<Value> {
  value: Value | null;
  onChange(value: Value): void;
}

export function StageOptions({ value, onChange }: OptionsProps<LearnerStage>): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup">
      {learnerStageSchema.options.map((stage) => (
        <OptionCard
          key={stage}
          title={t(`common.stages.${stage}`)}
          subtitle={t(`onboarding.stageHints.${stage}`)}
          leading={<IconBadge {...STAGE_BADGES[stage]} size={52} />}
          isSelected={stage === value}
          onPress={() => onChange(stage)}
        />
      ))}
    </Column>
  );
}

export function GoalOptions({ value, onChange }: OptionsProps<Goal>): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup">
      {goalSchema.options.map((goal) => (
        <OptionCard
          key={goal}
          title={t(`common.goals.${goal}`)}
          subtitle={t(`onboarding.goalHints.${goal}`)}
          leading={<IconBadge {...GOAL_BADGES[goal]} size={52} />}
          isSelected={goal === value}
          onPress={() => onChange(goal)}
        />
      ))}
    </Column>
  );
}
