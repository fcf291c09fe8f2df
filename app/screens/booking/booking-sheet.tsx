import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { ErrorNotice, Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { colors } from '@/constants/theme';
import { useOverlays } from '@/contexts/overlay-context';
import { hasReason } from '@/domain/app-error';
import { isReplyLost } from '@/domain/callables/tutoring';
import {
  type BookingForm,
  type SlotSelection,
  useBookingForm,
} from '@/hooks/booking/use-booking-form';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';
import { getErrorMessage } from '@/locales/error-message';

import { RefundNotice } from './refund-notice';
import { SummaryOffer } from './summary-offer';

/** The refusals after which this slot cannot be booked. */
const SLOT_REFUSALS = ['slot-taken', 'slot-unavailable'] as const;

interface BookingSheetProps {
  selection: SlotSelection;
  /** `isSlotStale` is true when the server refused the slot that the screen offered. */
  onClose(isSlotStale: boolean): void;
}

/** Confirms a booking. It hides while the store is open, and returns with the same choices. */
export function BookingSheet({ selection, onClose }: BookingSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const form = useBookingForm(selection);
  const slotRefusal = SLOT_REFUSALS.find((reason) => hasReason(form.error, reason));
  const title = t('booking.confirmation.title');
  if (!useIsFocused()) return null;

  const closeSheet = (): void => {
    // The learner must see the outcome of a request that may charge them.
    if (!form.isPending) onClose(form.error !== null);
  };
  const openSession = (sessionId: string): void => {
    onClose(false);
    showToast({ text: t('booking.confirmation.done') });
    navigation.navigate('SessionDetail', { sessionId });
  };
  const openStore = (): void => {
    form.reset();
    navigation.navigate('Store', { product: 'credits_5' });
  };

  if (slotRefusal) {
    return (
      <Sheet title={title} onClose={closeSheet}>
        <EmptyState
          icon="time"
          tone="tutor"
          title={t(`booking.confirmation.refusalTitles.${slotRefusal}`)}
          hint={getErrorMessage(t, form.error)}
          action={{ label: t('booking.confirmation.chooseAnother'), onPress: closeSheet }}
        />
      </Sheet>
    );
  }
  const errorText = isReplyLost(form.error)
    ? t('booking.confirmation.unconfirmed')
    : getErrorMessage(t, form.error);
  const footer = form.cost ? (
    <>
      {form.error && <ErrorNotice text={errorText} />}
      <Button
        label={t('booking.confirmation.confirm')}
        isBusy={form.isPending}
        onPress={() => form.submit(openSession)}
      />
    </>
  ) : (
    <>
      <Notice icon="ticket" text={t('errors.no-credit')} />
      <Button label={t('booking.confirmation.getSessions')} tone="words" onPress={openStore} />
    </>
  );
  return (
    <Sheet title={title} onClose={closeSheet} footer={footer}>
      <BookingTerms selection={selection} form={form} />
      {form.cost && <SummaryOffer form={form} />}
    </Sheet>
  );
}

interface BookingTermsProps {
  selection: SlotSelection;
  form: BookingForm;
}

function BookingTerms({ selection: { tutor, slot }, form }: BookingTermsProps): ReactElement {
  const { t } = useTranslation();
  const getTimeLabel = useSessionTimeLabel();
  const { cost } = form;
  return (
    <>
      <Row>
        <Avatar name={tutor.name} />
        <Column gap="xs" isFlexible>
          <AppText variant="subheading">{getTimeLabel(slot.startAt)}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('booking.confirmation.tutorAndLength', { name: tutor.name })}
          </AppText>
        </Column>
      </Row>
      <Column gap="xs">
        <AppText variant="tag" color={colors.textSecondary}>
          {t('booking.confirmation.topic')}
        </AppText>
        <ChipRow>
          {(form.isLocked ? [form.topic] : tutor.topics).map((topic) => (
            <Chip
              key={topic}
              label={t(`common.topics.${topic}`)}
              tone="tutor"
              isSelected={topic === form.topic}
              onPress={() => form.setTopic(topic)}
            />
          ))}
        </ChipRow>
      </Column>
      {cost && (
        <Notice
          icon="ticket"
          text={t(`booking.confirmation.costs.${cost.source}`, { count: cost.balance })}
        />
      )}
      <RefundNotice startAt={slot.startAt} />
    </>
  );
}
