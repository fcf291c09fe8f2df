import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { colors, sizes } from '@/constants/theme';
import { MAX_RATING, MIN_RATING, type RatedSkill } from '@/domain/feedback';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => MIN_RATING + index);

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
        {RATINGS.map((rating) => {
          const isFilled = value !== null && rating <= value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-label={t('booking.feedback.rating', { skill: name, rating })}
              aria-checked={rating === value}
              onPress={() => onChange(rating)}
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={30}
                color={isFilled ? colors.warning : colors.outline}
              />
            </Touchable>
          );
        })}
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
