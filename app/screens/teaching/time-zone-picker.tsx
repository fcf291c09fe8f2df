import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '@/components/option-card';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { useDependencies } from '@/contexts/dependencies-context';
import { describeTimeZone, getTimeZoneLabel, searchTimeZones } from '@/domain/time-zones';

import { Hint } from './hint';

/** A sheet does not virtualize its content, so it lists only the first matches. */
const MAX_RESULT_COUNT = 30;
/** Offered before a search. */
const COMMON_TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Australia/Sydney',
  'Asia/Shanghai',
];

interface TimeZonePickerProps {
  value: string;
  onChange(timeZone: string): void;
  onClose(): void;
}

export function TimeZonePicker({ value, onChange, onClose }: TimeZonePickerProps): ReactElement {
  const { t } = useTranslation();
  const phoneTimeZone = useDependencies().clock.getTimeZone();
  const [searchText, setSearchText] = useState('');
  const suggestions = [...new Set([phoneTimeZone, value, ...COMMON_TIME_ZONES])].map(
    (timeZone) => ({
      timeZone,
      description:
        timeZone === phoneTimeZone ? t('teaching.card.phoneTimeZone') : describeTimeZone(timeZone),
    }),
  );
  const choices = searchText.trim() === '' ? suggestions : searchTimeZones(searchText);

  return (
    <Sheet title={t('teaching.card.timeZone')} onClose={onClose}>
      <SearchField
        label={t('teaching.card.searchTimeZones')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {choices.length === 0 && <Hint text={t('teaching.card.noTimeZone')} />}
      {choices.slice(0, MAX_RESULT_COUNT).map(({ timeZone, description }) => (
        <OptionCard
          key={timeZone}
          title={getTimeZoneLabel(timeZone)}
          subtitle={description}
          isSelected={timeZone === value}
          onPress={() => {
            onClose();
            onChange(timeZone);
          }}
        />
      ))}
    </Sheet>
  );
}
