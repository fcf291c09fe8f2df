import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { colors, sizes, spacing } from '@/constants/theme';
import { useOverlays } from '@/contexts/overlay-context';
import { addLocalDays, listWeekDates } from '@/domain/local-date';
import { MAX_DAY_OFF_COUNT } from '@/domain/tutor';
import { toggleValues, WEEKDAYS } from '@/domain/weekly-hours';
import { useWeekdayLabel } from '@/hooks/teaching/use-weekday-label';
import { useDateFormat } from '@/hooks/use-date-format';
import { useToday } from '@/hooks/use-today';

import { Hint } from './hint';
import { CellRow, MAX_CELL_FONT_SCALE, ToggleCell } from './toggle-cell';

const WEEKS_PER_PAGE = 4;

interface DaysOffEditorProps {
  /** Ascending. */
  daysOff: string[];
  onChange(daysOff: string[]): void;
}

/** Pages through the weeks from the current one, so that the days ahead are always in view. */
export function DaysOffEditor({ daysOff, onChange }: DaysOffEditorProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const formatDate = useDateFormat();
  const getWeekdayLabel = useWeekdayLabel();
  const today = useToday();
  const [pageIndex, setPageIndex] = useState(0);
  const weeks = Array.from({ length: WEEKS_PER_PAGE }, (_, index) =>
    listWeekDates(addLocalDays(today, (pageIndex * WEEKS_PER_PAGE + index) * WEEKDAYS.length)),
  );
  const monthNames = new Set(weeks.flat().map((date) => formatDate(date, 'month')));

  const toggleDate = (date: string): void => {
    const dates = toggleValues(daysOff, [date]).sort();
    if (dates.length <= MAX_DAY_OFF_COUNT) return onChange(dates);
    const text = t('teaching.availability.tooManyDaysOff', { max: MAX_DAY_OFF_COUNT });
    showToast({ text, isError: true });
  };

  return (
    <>
      <Hint text={t('teaching.availability.daysOffHint')} />
      <Row gap="xs">
        <IconButton
          isPlain
          icon="chevron-back"
          label={t('teaching.availability.earlierWeeks')}
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <AppText role="heading" variant="label" isCentered style={styles.months}>
          {[...monthNames].join(' – ')}
        </AppText>
        <IconButton
          isPlain
          icon="chevron-forward"
          label={t('teaching.availability.laterWeeks')}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </Row>
      <View>
        <CellRow>
          {WEEKDAYS.map((weekday) => (
            <AppText
              key={weekday}
              aria-hidden
              variant="tag"
              color={colors.textSecondary}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              isCentered
              style={styles.weekday}
            >
              {getWeekdayLabel(weekday)}
            </AppText>
          ))}
        </CellRow>
        {weeks.map((dates) => (
          <CellRow key={dates[0]}>
            {dates.map((date) => (
              <ToggleCell
                key={date}
                text={String(Number(date.slice(-2)))}
                label={`${formatDate(date, 'weekday')} ${formatDate(date, 'day')}`}
                isOn={daysOff.includes(date)}
                isDisabled={date < today && !daysOff.includes(date)}
                onPress={() => toggleDate(date)}
              />
            ))}
          </CellRow>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  months: { flex: 1 },
  weekday: { flex: 1, minWidth: sizes.touchTarget, marginBottom: spacing.sm },
});
