import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors } from '@/constants/theme';
import { listNextSlots, type NextSlot, type Tutor } from '@/domain/tutor';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';
import { useNow } from '@/hooks/use-now';

import { SlotButton } from './slot-button';
import { TutorIdentity } from './tutor-identity';

/** Below this window width, at the default text size, a third slot does not fit on the card. */
const THREE_SLOT_WIDTH = 360;

interface TutorCardProps {
  tutor: Tutor;
  onOpen(): void;
  onSelectSlot(slot: NextSlot): void;
}

export function TutorCard({ tutor, onOpen, onSelectSlot }: TutorCardProps): ReactElement {
  const { t } = useTranslation();
  const getTimeLabel = useSessionTimeLabel();
  const { width, fontScale } = useWindowDimensions();
  const slotCount = width / fontScale < THREE_SLOT_WIDTH ? 2 : 3;
  const slots = listNextSlots(tutor, useNow()).slice(0, slotCount);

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
            const time = getTimeLabel(slot.startAt);
            return (
              <SlotButton
                key={slot.id}
                text={time}
                label={t('booking.hub.bookSlot', { name: tutor.name, time })}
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
