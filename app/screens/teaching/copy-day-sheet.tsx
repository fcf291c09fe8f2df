import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { colors } from '@/constants/theme';
import { includesAll, toggleValues, WEEKDAYS } from '@/domain/weekly-hours';
import { useHoursLabel } from '@/hooks/teaching/use-hours-label';
import { useWeekdayLabel } from '@/hooks/teaching/use-weekday-label';

import { CellRow, ToggleCell } from './toggle-cell';

const DAY_GROUPS = [
  { name: 'weekdays', days: [1, 2, 3, 4, 5] },
  { name: 'everyDay', days: WEEKDAYS },
] as const;

interface CopyDaySheetProps {
  /** The day that is copied. */
  weekday: number;
  dayTimes: string[];
  onCopy(weekdays: number[]): void;
  onClose(): void;
}

export function CopyDaySheet({
  weekday,
  dayTimes,
  onCopy,
  onClose,
}: CopyDaySheetProps): ReactElement {
  const { t } = useTranslation();
  const getWeekdayLabel = useWeekdayLabel();
  const hours = useHoursLabel()(dayTimes);
  const [targetDays, setTargetDays] = useState<number[]>([]);

  return (
    <Sheet
      title={t('teaching.availability.copyTitle', { weekday: getWeekdayLabel(weekday) })}
      onClose={onClose}
      footer={
        <Button
          label={t('teaching.availability.copy')}
          isDisabled={targetDays.length === 0}
          onPress={() => {
            onClose();
            onCopy(targetDays);
          }}
        />
      }
    >
      <AppText color={colors.textSecondary}>
        {t('teaching.availability.copyHint', { hours })}
      </AppText>
      <CellRow>
        {DAY_GROUPS.map(({ name, days }) => {
          const otherDays = days.filter((day) => day !== weekday);
          return (
            <ToggleCell
              key={name}
              text={t(`teaching.availability.${name}`)}
              isOn={includesAll(targetDays, otherDays)}
              onPress={() => setTargetDays(toggleValues(targetDays, otherDays))}
            />
          );
        })}
      </CellRow>
      <CellRow>
        {WEEKDAYS.map((day) => (
          <ToggleCell
            key={day}
            text={getWeekdayLabel(day)}
            isOn={targetDays.includes(day)}
            isDisabled={day === weekday}
            onPress={() => setTargetDays(toggleValues(targetDays, [day]))}
          />
        ))}
      </CellRow>
    </Sheet>
  );
}
