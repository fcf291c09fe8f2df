import { type ReactElement, useId } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { colors, gradients, type Tone } from '@/constants/theme';

export interface Bar {
  value: number;
  /** Shown under the bar. */
  axisLabel: string | null;
  /** The bar's name and value, for screen readers. */
  description: string;
}

interface BarChartProps {
  bars: Bar[];
  tone: Tone;
  highlightedIndex?: number;
  /** Makes the bars pressable. */
  onSelect?(index: number): void;
}

const PLOT_HEIGHT = 104;
const LABEL_HEIGHT = 22;
/** Wider than a narrow bar's column, so that its label is not cut. */
const LABEL_WIDTH = 72;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.64;
/** With more bars than this, only the highlighted one shows its value. */
const MAX_LABELLED_BAR_COUNT = 10;

export function BarChart({ bars, tone, highlightedIndex, onSelect }: BarChartProps): ReactElement {
  const chartId = useId();
  const isDense = bars.length > MAX_LABELLED_BAR_COUNT;
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const getHeight = (value: number): number =>
    Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT);
  const getFill = (value: number, index: number): string => {
    if (index === highlightedIndex) return `url(#${chartId}primary)`;
    return value === 0 ? colors.controlBorder : `url(#${chartId}${tone})`;
  };
  const columnPercent = 100 / bars.length;

  return (
    <View style={styles.chart}>
      <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
        <Defs>
          {(['primary', tone] as const).map((name) => (
            <LinearGradient key={name} id={`${chartId}${name}`} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={gradients[name][0]} />
              <Stop offset="1" stopColor={gradients[name][1]} />
            </LinearGradient>
          ))}
        </Defs>
        {bars.map(({ value }, index) => (
          <Rect
            key={index}
            x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
            y={PLOT_HEIGHT - getHeight(value)}
            width={`${BAR_WIDTH_RATIO * columnPercent}%`}
            height={getHeight(value)}
            rx={Math.min(isDense ? 3 : 7, getHeight(value) / 2)}
            fill={getFill(value, index)}
          />
        ))}
      </Svg>
      <View style={styles.columns}>
        {bars.map((bar, index) => (
          <BarColumn
            key={index}
            bar={bar}
            valueHeight={isDense ? PLOT_HEIGHT : getHeight(bar.value)}
            isHighlighted={index === highlightedIndex}
            isValueShown={!isDense || index === highlightedIndex}
            onPress={onSelect && (() => onSelect(index))}
          />
        ))}
      </View>
    </View>
  );
}

interface BarColumnProps {
  bar: Bar;
  /** How far above the axis the value stands. */
  valueHeight: number;
  isHighlighted: boolean;
  isValueShown: boolean;
  onPress?(): void;
}

/** The labels and the touch target that lie over one bar. */
function BarColumn(props: BarColumnProps): ReactElement {
  const { bar, valueHeight, isHighlighted, isValueShown, onPress } = props;
  const renderLabel = (text: string | number, bottom: number, isStrong: boolean): ReactElement => (
    <AppText
      variant="tag"
      face={isStrong ? 'semibold' : 'regular'}
      color={isStrong ? colors.text : colors.textSecondary}
      maxFontSizeMultiplier={1.1}
      isCentered
      style={[styles.label, { bottom }]}
    >
      {text}
    </AppText>
  );
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={bar.description}
      onPress={onPress}
      style={styles.column}
    >
      {isValueShown && renderLabel(bar.value, LABEL_HEIGHT + valueHeight + 3, true)}
      {bar.axisLabel !== null && renderLabel(bar.axisLabel, 0, isHighlighted)}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: LABEL_HEIGHT },
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1 },
  label: {
    position: 'absolute',
    left: '50%',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    pointerEvents: 'none',
  },
});
