import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Menu, MenuItem } from '@/components/menu';
import { Touchable } from '@/components/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useDependencies } from '@/contexts/dependencies-context';
import type { Tutor } from '@/domain/tutor';
import { formatTimeRange, getDayTimes, listTimeRanges, WEEKDAYS } from '@/domain/weekly-hours';
import { useHoursLabel } from '@/hooks/teaching/use-hours-label';
import { useWeekdayLabel } from '@/hooks/teaching/use-weekday-label';
import { useDateFormat } from '@/hooks/use-date-format';
import { useToday } from '@/hooks/use-today';

import { TutorIdentity } from '../booking/tutor-identity';
import { TimeZoneNotice } from './time-zone-notice';

/** The saved week, days off and card, each of which opens its editor. */
export function AvailabilitySummary({ tutor }: { tutor: Tutor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const phoneTimeZone = useDependencies().clock.getTimeZone();
  const today = useToday();
  const daysOff = tutor.daysOff.filter((date) => date >= today).sort();

  return (
    <>
      {tutor.timeZone !== phoneTimeZone && <TimeZoneNotice timeZone={tutor.timeZone} />}
      <Menu>
        {WEEKDAYS.map((weekday) => (
          <DayRow
            key={weekday}
            weekday={weekday}
            dayTimes={getDayTimes(tutor.weeklySlots, weekday)}
          />
        ))}
      </Menu>
      <Menu>
        <MenuItem
          icon="sunny"
          tone="words"
          title={t('teaching.availability.daysOff')}
          detail={
            daysOff.map((date) => formatDate(date, 'day')).join(', ') ||
            t('teaching.availability.noDaysOff')
          }
          onPress={() => navigation.navigate('Availability', { section: 'daysOff' })}
        />
      </Menu>
      <TouchableCard onPress={() => navigation.navigate('CardEditor')}>
        <TutorIdentity
          {...tutor}
          trailing={<Icon name="chevron-forward" color={colors.textSecondary} />}
        />
      </TouchableCard>
    </>
  );
}

function DayRow({ weekday, dayTimes }: { weekday: number; dayTimes: string[] }): ReactElement {
  const navigation = useNavigation();
  const name = useWeekdayLabel()(weekday);
  const hours = useHoursLabel()(dayTimes);
  return (
    <Touchable
      aria-label={`${name} ${hours}`}
      onPress={() => navigation.navigate('Availability', { weekday })}
    >
      <Row style={styles.day}>
        <AppText variant="label" style={styles.weekday}>
          {name}
        </AppText>
        <Row isFlexible isWrapping style={styles.hours}>
          {dayTimes.length === 0 && <AppText color={colors.textSecondary}>{hours}</AppText>}
          {listTimeRanges(dayTimes).map((range) => (
            <AppText key={range.startTime} color={colors.accent}>
              {formatTimeRange(range)}
            </AppText>
          ))}
        </Row>
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  weekday: { minWidth: sizes.touchTarget + spacing.xs },
  hours: { rowGap: 0 },
});
