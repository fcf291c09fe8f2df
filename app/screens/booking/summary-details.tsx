import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/layout';
import { colors } from '@/constants/theme';
import { RATED_SKILLS } from '@/domain/feedback';
import type { LearnerSummary } from '@/domain/session';

const SEPARATOR = ' · ';

/** Every value of `summary`, so that the learner reads all that the tutor would. */
export function SummaryDetails({ summary }: { summary: LearnerSummary }): ReactElement {
  const { t } = useTranslation();
  const { stage, goal, forgottenWords, lastFeedback } = summary;
  const ratings =
    lastFeedback &&
    RATED_SKILLS.map((skill) => `${t(`booking.feedback.skills.${skill}`)} ${lastFeedback[skill]}`);
  return (
    <Column>
      <SummaryField
        label={t('booking.summary.stageAndGoal')}
        values={[stage && t(`common.stages.${stage}`), goal && t(`common.goals.${goal}`)]}
      />
      <SummaryField label={t('booking.summary.forgottenWords')} values={forgottenWords} />
      <SummaryField
        label={t('booking.summary.lastFeedback')}
        values={ratings ?? []}
        comment={lastFeedback?.comment}
      />
    </Column>
  );
}

interface SummaryFieldProps {
  label: string;
  values: (string | null)[];
  /** A paragraph below `values`. */
  comment?: string;
}

function SummaryField({ label, values, comment }: SummaryFieldProps): ReactElement | null {
  const text = values.filter(Boolean).join(SEPARATOR);
  if (text === '') return null;
  return (
    <Column gap="xs">
      <AppText variant="tag" color={colors.textSecondary}>
        {label}
      </AppText>
      <AppText variant="caption">{text}</AppText>
      {!!comment && <AppText variant="caption">{comment}</AppText>}
    </Column>
  );
}
