import { type ReactElement, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { colors, radii, sizes, spacing, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Gradient } from './gradient';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  tone = 'primary',
}: ChipProps): ReactElement {
  const color = isSelected ? colors.textOnBright : colors.text;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Gradient tone={tone} style={styles.fill} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="caption" face="semibold" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

export interface ChoiceGroupProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  tone?: Tone;
}

/** A single choice among chips, scrolling sideways to the screen's edges. */
export function ChipGroup<Value>({
  choices,
  value,
  onChange,
  tone,
}: ChoiceGroupProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const screenWidth = useWindowDimensions().width;
  const revealChip = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const overflow = layout.x + layout.width + spacing.gutter - screenWidth;
    if (overflow > 0) scrollRef.current?.scrollTo({ x: overflow, animated: false });
  };
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.groupContent}
    >
      {choices.map((choice) => (
        <View key={choice.label} onLayout={choice.value === value ? revealChip : undefined}>
          <Chip
            label={choice.label}
            tone={tone}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.transparent },
  fill: { position: 'absolute', inset: -1, borderRadius: radii.pill },
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  groupContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
