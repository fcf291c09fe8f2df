import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors } from '@/constants/theme';
import { listNextSlots, type NextSlot, type Tutor } from '@/domain/tutor';
import { useDayLabel } from '@/hooks/booking/use-session-time-label';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

import { SlotButton } from './slot-button';
import { TutorIdentity } from './tutor-identity';

const SHOWN_SLOT_COUNT = 3;

interface TutorCardProps {
  tutor: Tutor;
  onOpen(): void;
  onSelectSlot(slot: NextSlot): void;
}

export function TutorCard({ tutor, onOpen, onSelectSlot }: TutorCardProps): ReactElement {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const formatDate = useDateFormat();
  const slots = listNextSlots(tutor, useNow()).slice(0, SHOWN_SLOT_COUNT);

  return (
    <Card>
      <Touchable onPress={onOpen}>
        <TutorIdentity
          {...tutor}
          trailing={<Icon name="chevron-forward" color={colors.textSecondary} />}
        />
      </Touchable>
      {slots.length > 0 && (
        <Row gap="sm" style={styles.slots}>
          {slots.map((slot) => {
            const day = getDayLabel(slot.startAt);
            const time = formatDate(slot.startAt, 'time');
            return (
              <SlotButton
                key={slot.id}
                caption={day}
                time={time}
                label={t('booking.hub.bookSlot', { name: tutor.name, day, time })}
                onPress={() => onSelectSlot(slot)}
                style={styles.slot}
              />
            );
          })}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  slots: { alignItems: 'stretch' },
  slot: { flex: 1, maxWidth: '50%' },
});
