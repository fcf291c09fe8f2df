import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { colors } from '@/constants/theme';
import { useDependencies } from '@/contexts/dependencies-context';
import { formatLocalDate } from '@/domain/local-date';
import type { TutorSlot } from '@/domain/tutor';
import { useDateFormat } from '@/hooks/use-date-format';
import { useToday } from '@/hooks/use-today';

import { SlotButton } from './slot-button';
import { WeekStrip } from './week-strip';

interface SlotPickerProps {
  /** Ascending by `startAt`. */
  slots: TutorSlot[];
  onSelect(slot: TutorSlot): void;
}

/** A week strip above the selected day's slots. It starts on the first day with an open slot. */
export function SlotPicker({ slots, onSelect }: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const formatDate = useDateFormat();
  const today = useToday();
  const getDate = ({ startAt }: TutorSlot): string => formatLocalDate(clock.toDate(startAt));
  const openSlotDates = slots.filter(({ status }) => status === 'open').map(getDate);
  const [chosenDate, setChosenDate] = useState(openSlotDates[0] ?? today);
  const selectedDate = chosenDate < today ? today : chosenDate;
  const daySlots = slots.filter((slot) => getDate(slot) === selectedDate);
  const noteKey = openSlotDates.includes(selectedDate) ? 'timeZoneNote' : 'noSlotsOnDay';

  return (
    <>
      <WeekStrip
        openSlotDates={openSlotDates}
        selectedDate={selectedDate}
        onSelect={setChosenDate}
      />
      <Card>
        {daySlots.length > 0 && (
          <Row gap="sm" isWrapping style={styles.grid}>
            {daySlots.map((slot) => {
              const time = formatDate(slot.startAt, 'time');
              const isTaken = slot.status === 'taken';
              return (
                <SlotButton
                  key={slot.id}
                  time={time}
                  caption={isTaken ? t('booking.tutor.taken') : undefined}
                  label={isTaken ? t('booking.tutor.takenSlot', { time }) : time}
                  isTaken={isTaken}
                  onPress={() => onSelect(slot)}
                  style={styles.slot}
                />
              );
            })}
          </Row>
        )}
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t(`booking.tutor.${noteKey}`)}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  slot: { flexBasis: '30%', flexGrow: 1, maxWidth: '32%' },
});
