import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, type Choice } from '@/components/chip';
import { ChoiceSheet } from '@/components/choice-sheet';
import { Row } from '@/components/layout';
import type { Exercise, ExerciseKind } from '@/domain/content/exercise';
import {
  type ExerciseFilter,
  type FilterField,
  type FilterValue,
  listFilterValues,
} from '@/domain/exercise-list';

import { getLevelLabel } from './exercise-labels';

interface FilterProps {
  kind: ExerciseKind;
  exercises: Exercise[];
  filter: ExerciseFilter;
  onChange(filter: ExerciseFilter): void;
}

/** Returns "All", followed by each value that `field` has in `exercises`. */
function useFilterChoices(
  { kind, exercises }: FilterProps,
  field: FilterField,
): Choice<FilterValue | undefined>[] {
  const { t } = useTranslation();
  const values = useMemo(() => listFilterValues(exercises, field), [exercises, field]);
  const getLabel = (value: FilterValue): string =>
    field === 'level' ? getLevelLabel(t, kind, Number(value)) : String(value);
  return [
    { value: undefined, label: t('common.all') },
    ...values.map((value) => ({ value, label: getLabel(value) })),
  ];
}

export function ExerciseFilters(props: FilterProps): ReactElement {
  const { kind, filter, onChange } = props;
  return (
    <View>
      <ChipGroup
        tone={kind}
        choices={useFilterChoices(props, 'level')}
        value={filter.level}
        onChange={(level) => onChange({ ...filter, level })}
      />
      <Row gap="sm" isWrapping>
        <FilterMenu {...props} field="edition" />
        <FilterMenu {...props} field="examType" />
        <FilterMenu {...props} field="year" />
      </Row>
    </View>
  );
}

/** Renders nothing when no exercise has a value for `field`. */
function FilterMenu({
  field,
  ...props
}: FilterProps & { field: Exclude<FilterField, 'level'> }): ReactElement | null {
  const { t } = useTranslation();
  const { kind, filter, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const choices = useFilterChoices(props, field);
  const title = t(`exercises.filters.${field}`);
  const value = filter[field];
  if (choices.length === 1) return null;

  return (
    <>
      <Chip
        tone={kind}
        icon="chevron-down"
        label={String(value ?? title)}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={title}
          choices={choices}
          value={value}
          onChange={(chosenValue) => onChange({ ...filter, [field]: chosenValue })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
