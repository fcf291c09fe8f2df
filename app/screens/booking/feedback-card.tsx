import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Card, Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { colors } from '@/constants/theme';
import { type FeedbackForm, RATED_SKILLS, type RatedSkill, RATINGS } from '@/domain/feedback';

interface FeedbackCardProps {
  feedback: Omit<FeedbackForm, 'practiceWords'>;
  children?: ReactNode;
}

/** The three ratings and the comment, above `children`. */
export function FeedbackCard({ feedback, children }: FeedbackCardProps): ReactElement {
  return (
    <Card>
      {RATED_SKILLS.map((skill) => (
        <RatingRow key={skill} skill={skill} rating={feedback[skill]} />
      ))}
      {feedback.comment !== '' && (
        <>
          <Divider />
          <AppText selectable>{feedback.comment}</AppText>
        </>
      )}
      {children}
    </Card>
  );
}

function RatingRow({ skill, rating }: { skill: RatedSkill; rating: number }): ReactElement {
  const { t } = useTranslation();
  const name = t(`booking.feedback.skills.${skill}`);
  return (
    <Row gap="xs" accessible aria-label={t('booking.feedback.rating', { skill: name, rating })}>
      <Column isFlexible>
        <AppText variant="label">{name}</AppText>
      </Column>
      {RATINGS.map((value) => (
        <RatingStar key={value} isFilled={value <= rating} />
      ))}
    </Row>
  );
}

export function RatingStar({ isFilled, size }: { isFilled: boolean; size?: number }): ReactElement {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? colors.warning : colors.outline}
    />
  );
}
