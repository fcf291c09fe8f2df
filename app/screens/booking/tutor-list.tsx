import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { type Topic, topicSchema } from '@/domain/content/speaking';
import type { SlotSelection } from '@/hooks/booking/use-booking-form';
import { useTutorList } from '@/hooks/booking/use-tutors';

import { BookingSheet } from './booking-sheet';
import { PagedList } from './paged-list';
import { TutorCard } from './tutor-card';

export function TutorList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [topic, setTopic] = useState<Topic | null>(null);
  const [selection, setSelection] = useState<SlotSelection | null>(null);
  const query = useTutorList(topic);
  const topicChoices = [
    { value: null, label: t('common.all') },
    ...topicSchema.options.map((value) => ({ value, label: t(`booking.shortTopics.${value}`) })),
  ];

  const closeSheet = (isSlotStale: boolean): void => {
    setSelection(null);
    if (isSlotStale) void query.refetch();
  };
  const emptyState = topic ? (
    <EmptyState
      icon="search"
      tone="tutor"
      title={t('booking.hub.noMatchTitle')}
      hint={t('booking.hub.noMatchHint')}
      action={{ label: t('booking.hub.showAll'), onPress: () => setTopic(null) }}
    />
  ) : (
    <NothingToBook cause="noTutors" />
  );

  return (
    <>
      <ChipGroup choices={topicChoices} value={topic} onChange={setTopic} tone="tutor" />
      <PagedList
        key={topic}
        query={query}
        itemHeight={150}
        emptyState={emptyState}
        renderItem={({ item: tutor }) => (
          <TutorCard
            tutor={tutor}
            onOpen={() => navigation.navigate('Tutor', { tutorId: tutor.id, topic })}
            onSelectSlot={(slot) => setSelection({ tutor, slot, preferredTopic: topic })}
          />
        )}
      />
      {selection && <BookingSheet selection={selection} onClose={closeSheet} />}
    </>
  );
}

/** Offers scenarios as the speaking practice that needs no tutor. */
export function NothingToBook({ cause }: { cause: 'noTutors' | 'unavailable' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={cause === 'unavailable' ? 'videocam-off' : 'people'}
      tone="tutor"
      title={t(`booking.hub.${cause}Title`)}
      hint={t(`booking.hub.${cause}Hint`)}
      action={{
        label: t('booking.hub.practiseScenarios'),
        onPress: () => navigation.navigate('ScenarioList'),
      }}
    />
  );
}
