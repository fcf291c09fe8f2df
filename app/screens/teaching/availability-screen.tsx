import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { BackHeader } from '@/components/headers';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useOverlays } from '@/contexts/overlay-context';
import type { Tutor } from '@/domain/tutor';
import { normalizeHours } from '@/domain/weekly-hours';
import { useOwnCard, useProfileEditor } from '@/hooks/teaching/use-profile-editor';
import { useToday } from '@/hooks/use-today';

import { CardTimeZoneNotice } from './availability-summary';
import { DaysOffEditor } from './days-off-editor';
import { Hint } from './hint';
import { LoadingScreen } from './loading-screen';
import { WeeklyHoursEditor } from './weekly-hours-editor';

const SECTIONS = ['weeklyHours', 'daysOff'] as const;
const MONDAY = 1;

/** Where the editor opens. */
type AvailabilityParams = { section?: (typeof SECTIONS)[number]; weekday?: number };

export function AvailabilityScreen({ route }: StaticScreenProps<AvailabilityParams>): ReactElement {
  const { t } = useTranslation();
  const query = useOwnCard();
  if (!query.data) return <LoadingScreen title={t('teaching.availability.title')} query={query} />;
  return <AvailabilityEditor tutor={query.data} {...route.params} />;
}

function AvailabilityEditor({
  tutor,
  section: initialSection = 'weeklyHours',
  weekday: initialWeekday = MONDAY,
}: AvailabilityParams & { tutor: Tutor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const [section, setSection] = useState(initialSection);
  const [weekday, setWeekday] = useState(initialWeekday);
  const { fields, hasChanges, isSaving, changeFields, saveFields } = useProfileEditor({
    profile: tutor,
    initialFields: normalizeHours(tutor, useToday()),
    onSaved(openSlotCount) {
      showToast({ text: t('teaching.availability.saved', { count: openSlotCount }) });
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<BackHeader title={t('teaching.availability.title')} />}
      footer={
        <Button
          label={t('teaching.availability.save')}
          isDisabled={!hasChanges}
          isBusy={isSaving}
          onPress={saveFields}
        />
      }
    >
      <SegmentedControl
        choices={SECTIONS.map((value) => ({ value, label: t(`teaching.availability.${value}`) }))}
        value={section}
        tone="tutor"
        onChange={setSection}
      />
      <CardTimeZoneNotice timeZone={tutor.timeZone} />
      {section === 'weeklyHours' ? (
        <WeeklyHoursEditor
          weeklySlots={fields.weeklySlots}
          weekday={weekday}
          onSelectWeekday={setWeekday}
          onChange={(weeklySlots) => changeFields({ weeklySlots })}
        />
      ) : (
        <DaysOffEditor daysOff={fields.daysOff} onChange={(daysOff) => changeFields({ daysOff })} />
      )}
      <Hint text={t('teaching.availability.bookedNote')} />
    </Screen>
  );
}
