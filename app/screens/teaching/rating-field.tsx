import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { sizes } from '@/constants/theme';
import { type RatedSkill, RATINGS } from '@/domain/feedback';

import { RatingStar } from '../booking/feedback-card';

interface RatingFieldProps {
  skill: RatedSkill;
  value: number | null;
  /** Shows an error while `value` is null. */
  isValidated: boolean;
  onChange(rating: number): void;
}

export function RatingField({
  skill,
  value,
  isValidated,
  onChange,
}: RatingFieldProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`booking.feedback.skills.${skill}`);
  return (
    <View>
      <AppText variant="label">{name}</AppText>
      <Row gap="xs" role="radiogroup" aria-label={name}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('booking.feedback.rating', { skill: name, rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            <RatingStar isFilled={value !== null && rating <= value} size={30} />
          </Touchable>
        ))}
      </Row>
      {isValidated && value === null && (
        <ErrorNotice text={t('teaching.feedback.ratingRequired')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  star: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
