import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Column } from '@/components/layout';
import { OptionCard } from '@/components/option-card';
import { useIsNarrowScreen } from '@/components/use-screen-size';
import type { Tone } from '@/constants/theme';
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

function OptionBadge(badge: { icon: IconName; tone: Tone }): ReactElement {
  return <IconBadge {...badge} size={useIsNarrowScreen() ? 40 : 52} />;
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
          leading={<OptionBadge {...STAGE_BADGES[stage]} />}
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
          leading={<OptionBadge {...GOAL_BADGES[goal]} />}
          isSelected={goal === value}
          onPress={() => onChange(goal)}
        />
      ))}
    </Column>
  );
}
