import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import type { Topic } from '@/domain/content/speaking';
import type { NextSlot, Tutor } from '@/domain/tutor';
import type { SlotSelection } from '@/hooks/booking/use-booking-form';
import { useTutor, useTutorSlots } from '@/hooks/booking/use-tutors';

import { BookingSheet } from './booking-sheet';
import { SlotPicker } from './slot-picker';
import { TutorIdentity } from './tutor-identity';

type TutorScreenProps = StaticScreenProps<{ tutorId: string; topic: Topic | null }>;

export function TutorScreen({ route }: TutorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { tutorId, topic } = route.params;
  const [selection, setSelection] = useState<SlotSelection | null>(null);

  return (
    <Screen header={<BackHeader title={t('booking.tutor.title')} />}>
      <QueryView query={useTutor(tutorId)} skeletonHeights={[150, 120, 140]}>
        {(tutor) =>
          tutor ? (
            <TutorSchedule
              tutor={tutor}
              onSelectSlot={(slot) => setSelection({ tutor, slot, preferredTopic: topic })}
            />
          ) : (
            <OtherTutorsOffer cause="missing" />
          )
        }
      </QueryView>
      {selection && <BookingSheet selection={selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}

interface TutorScheduleProps {
  tutor: Tutor;
  onSelectSlot(slot: NextSlot): void;
}

function TutorSchedule({ tutor, onSelectSlot }: TutorScheduleProps): ReactElement {
  return (
    <>
      <Card>
        <TutorIdentity {...tutor} />
        {tutor.bio !== '' && <AppText color={colors.textSecondary}>{tutor.bio}</AppText>}
      </Card>
      <QueryView query={useTutorSlots(tutor.id)} skeletonHeights={[120, 140]}>
        {(slots) =>
          slots.length > 0 ? (
            <SlotPicker slots={slots} onSelect={onSelectSlot} />
          ) : (
            <OtherTutorsOffer cause="noSlots" />
          )
        }
      </QueryView>
    </>
  );
}

function OtherTutorsOffer({ cause }: { cause: 'missing' | 'noSlots' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={cause === 'missing' ? 'person' : 'calendar'}
      tone="tutor"
      title={t(`booking.tutor.${cause}Title`)}
      hint={t(`booking.tutor.${cause}Hint`)}
      action={{
        label: t('booking.tutor.findAnother'),
        onPress: () =>
          navigation.navigate(
            'LearnerTabs',
            { screen: 'Tutors', params: { section: 'tutors' } },
            { pop: true },
          ),
      }}
    />
  );
}
