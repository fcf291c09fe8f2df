import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './app-text';
import type { ChoiceGroupProps } from './chip';
import { Gradient } from './gradient';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({
  choices,
  value,
  onChange,
  tone = 'primary',
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="tab"
            aria-label={choice.label}
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.segment}
          >
            {isSelected && <Gradient tone={tone} style={styles.fill} />}
            <AppText
              variant="label"
              color={isSelected ? colors.textOnBright : colors.text}
              isCentered
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.card },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    justifyContent: 'center',
    padding: spacing.sm,
  },
  fill: { position: 'absolute', inset: spacing.xs, borderRadius: radii.control },
});
