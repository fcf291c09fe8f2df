import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { BackHeader } from '@/components/headers';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useOverlays } from '@/contexts/overlay-context';
import type { Tutor, TutorHours } from '@/domain/tutor';
import { normalizeHours } from '@/domain/weekly-hours';
import { useProfileEditor, useProfileSource } from '@/hooks/teaching/use-profile-editor';
import { useToday } from '@/hooks/use-today';
import { HOURS_DRAFT } from '@/services/tutoring/draft-service';

import { DaysOffEditor } from './days-off-editor';
import { Hint } from './hint';
import { LoadingScreen } from './loading-screen';
import { TimeZoneNotice } from './time-zone-notice';
import { WeeklyHoursEditor } from './weekly-hours-editor';

const SECTIONS = ['weeklyHours', 'daysOff'] as const;
const MONDAY = 1;

/** Where the editor opens. */
type AvailabilityParams = { section?: (typeof SECTIONS)[number]; weekday?: number };

export function AvailabilityScreen({ route }: StaticScreenProps<AvailabilityParams>): ReactElement {
  const { t } = useTranslation();
  const query = useProfileSource(HOURS_DRAFT);
  if (!query.data?.tutor) {
    return <LoadingScreen title={t('teaching.availability.title')} query={query} />;
  }
  const { tutor, storedDraft } = query.data;
  return <AvailabilityEditor tutor={tutor} storedDraft={storedDraft} {...route.params} />;
}

function AvailabilityEditor({
  tutor,
  storedDraft,
  section: initialSection = 'weeklyHours',
  weekday: initialWeekday = MONDAY,
}: AvailabilityParams & { tutor: Tutor; storedDraft: TutorHours | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const [section, setSection] = useState(initialSection);
  const [weekday, setWeekday] = useState(initialWeekday);
  const { fields, hasChanges, isRestored, isSaving, changeFields, saveFields } = useProfileEditor({
    profile: tutor,
    initialFields: normalizeHours(tutor, useToday()),
    draftValue: HOURS_DRAFT,
    storedDraft,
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
      {isRestored && <Notice icon="create" text={t('teaching.unsaved.restored')} />}
      <SegmentedControl
        choices={SECTIONS.map((value) => ({ value, label: t(`teaching.availability.${value}`) }))}
        value={section}
        tone="tutor"
        onChange={setSection}
      />
      <TimeZoneNotice timeZone={tutor.timeZone} />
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
