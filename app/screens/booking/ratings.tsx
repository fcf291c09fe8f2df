import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { colors } from '@/constants/theme';
import { MAX_RATING, RATED_SKILLS, type RatedSkill } from '@/domain/feedback';

/** The three ratings of a piece of feedback, as rows of stars. */
export function Ratings({ ratings }: { ratings: Record<RatedSkill, number> }): ReactElement[] {
  const { t } = useTranslation();
  return RATED_SKILLS.map((skill) => {
    const name = t(`booking.feedback.skills.${skill}`);
    const rating = ratings[skill];
    return (
      <Row
        key={skill}
        gap="xs"
        accessible
        aria-label={t('booking.feedback.rating', { skill: name, rating })}
      >
        <Column isFlexible>
          <AppText variant="label">{name}</AppText>
        </Column>
        {Array.from({ length: MAX_RATING }, (_, index) => (
          <Icon
            key={index}
            name={index < rating ? 'star' : 'star-outline'}
            color={index < rating ? colors.warning : colors.outline}
          />
        ))}
      </Row>
    );
  });
}
