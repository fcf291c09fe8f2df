import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Gradient } from '@/components/gradient';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { addLocalDays, countDaysBetween } from '@/domain/local-date';
import { useDateFormat } from '@/hooks/use-date-format';
import { useToday } from '@/hooks/use-today';

interface WeekStripProps {
  /** The local date of each open slot, ascending. */
  openSlotDates: string[];
  selectedDate: string;
  onSelect(date: string): void;
}

/** Shows the seven days around `selectedDate`, in weeks that count from today. */
export function WeekStrip({ openSlotDates, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const weekIndex = Math.floor(countDaysBetween(today, selectedDate) / daysInWeek);
  const firstDate = addLocalDays(today, weekIndex * daysInWeek);
  const dates = Array.from({ length: daysInWeek }, (_, index) => addLocalDays(firstDate, index));
  const lastDate = addLocalDays(firstDate, daysInWeek - 1);

  /** Selects the first free day of the week that starts `dayOffset` days from this one. */
  const selectWeek = (dayOffset: number): void => {
    const startDate = addLocalDays(firstDate, dayOffset);
    const endDate = addLocalDays(lastDate, dayOffset);
    onSelect(openSlotDates.find((date) => startDate <= date && date <= endDate) ?? startDate);
  };

  return (
    <Column gap="xs">
      <Row gap="xs">
        <AppText role="heading" variant="subheading" style={styles.range}>
          {`${formatDate(firstDate, 'day')} – ${formatDate(lastDate, 'day')}`}
        </AppText>
        <IconButton
          icon="chevron-back"
          label={t('booking.tutor.previousWeek')}
          isPlain
          isDisabled={weekIndex === 0}
          onPress={() => selectWeek(-daysInWeek)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('booking.tutor.nextWeek')}
          isPlain
          isDisabled={!openSlotDates.some((date) => date > lastDate)}
          onPress={() => selectWeek(daysInWeek)}
        />
      </Row>
      <View role="tablist" style={styles.days}>
        {dates.map((date) => (
          <DayTab
            key={date}
            date={date}
            openSlotCount={openSlotDates.filter((slotDate) => slotDate === date).length}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </Column>
  );
}

interface DayTabProps {
  date: string;
  openSlotCount: number;
  isSelected: boolean;
  onPress(): void;
}

function DayTab({ date, openSlotCount, isSelected, onPress }: DayTabProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const weekday = formatDate(date, 'weekday');
  const unselectedColor = openSlotCount > 0 ? colors.text : colors.textSecondary;
  const color = isSelected ? colors.textOnBright : unselectedColor;
  const dotStyle = { backgroundColor: isSelected ? colors.textOnBright : colors.accent };

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={t('booking.tutor.freeSlots', {
        date: `${weekday} ${formatDate(date, 'day')}`,
        count: openSlotCount,
      })}
      onPress={onPress}
      style={styles.day}
    >
      {isSelected && <Gradient tone="tutor" style={styles.fill} />}
      <AppText variant="tag" color={color} maxFontSizeMultiplier={1.2}>
        {weekday}
      </AppText>
      <AppText variant="subheading" color={color}>
        {Number(date.slice(-2))}
      </AppText>
      <View style={[styles.dot, openSlotCount > 0 && dotStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  range: { flex: 1 },
  // On a narrow phone the days keep their touch size and extend evenly into the gutters.
  days: { flexDirection: 'row', justifyContent: 'center' },
  day: {
    flex: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: radii.control },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
