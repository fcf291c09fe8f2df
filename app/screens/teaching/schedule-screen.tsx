import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { BadgeHeader } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useDependencies } from '@/contexts/dependencies-context';
import { getTimeZoneLabel } from '@/domain/time-zones';
import type { Tutor } from '@/domain/tutor';
import { useOwnCard } from '@/hooks/teaching/use-profile-editor';
import { useSchedule } from '@/hooks/teaching/use-tutor-sessions';

import { CancellationNotice } from '../booking/cancellation-notice';
import { AvailabilitySummary } from './availability-summary';
import { ScheduleList } from './schedule-list';

const SECTIONS = ['sessions', 'availability'] as const;

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnCard();
  if (query.data) return <ScheduleSections tutor={query.data} />;
  return (
    <Screen header={<ScheduleHeader />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="id-card"
            tone="tutor"
            title={t('teaching.welcome.title')}
            hint={t('teaching.welcome.hint')}
            action={{
              label: t('teaching.welcome.start'),
              onPress: () => navigation.navigate('CardEditor'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** `timeZone` is that of the times below the header, and defaults to the phone's. */
function ScheduleHeader({
  timeZone,
  action,
}: {
  timeZone?: string;
  action?: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const zone = getTimeZoneLabel(timeZone ?? clock.getTimeZone());
  return (
    <BadgeHeader
      icon="calendar"
      tone="tutor"
      title={t('teaching.tabs.schedule')}
      subtitle={t('teaching.schedule.timeZone', { zone })}
      action={action}
    />
  );
}

function ScheduleSections({ tutor }: { tutor: Tutor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSchedule();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('sessions');
  const isAvailabilityShown = section === 'availability';

  return (
    <Screen
      isScrollable={isAvailabilityShown}
      header={
        <>
          <ScheduleHeader
            timeZone={isAvailabilityShown ? tutor.timeZone : undefined}
            action={
              <IconButton
                icon="create-outline"
                label={t('teaching.card.edit')}
                onPress={() => navigation.navigate('CardEditor')}
              />
            }
          />
          <SegmentedControl
            choices={SECTIONS.map((value) => ({ value, label: t(`teaching.schedule.${value}`) }))}
            value={section}
            tone="tutor"
            onChange={setSection}
          />
        </>
      }
    >
      {!isAvailabilityShown && <CancellationNotice />}
      {isAvailabilityShown ? (
        <AvailabilitySummary tutor={tutor} />
      ) : (
        <ScheduleList query={query} hasWeeklyHours={tutor.weeklySlots.length > 0} />
      )}
    </Screen>
  );
}
