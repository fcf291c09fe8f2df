import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, ChipGroup, type Choice } from '@/components/chip';
import { ChoiceSheet } from '@/components/choice-sheet';
import { EmptyState } from '@/components/empty-state';
import { spacing, type Tone } from '@/constants/theme';
import type { ExerciseKind } from '@/domain/content/exercise';
import {
  type ExerciseFilter,
  type Filterable,
  type FilterField,
  type FilterValue,
  listFilterValues,
} from '@/domain/exercise-list';

import { getLevelLabel } from './exercise-labels';

interface FilterProps {
  tone: Tone;
  /** The unfiltered list. */
  items: Filterable[];
  filter: ExerciseFilter;
  onChange(filter: ExerciseFilter): void;
}

/** Returns "All", followed by each value that `field` has in `items`. */
function useFilterChoices(
  items: Filterable[],
  field: FilterField,
  getLabel: (value: FilterValue) => string = String,
): Choice<FilterValue | undefined>[] {
  const { t } = useTranslation();
  const values = useMemo(() => listFilterValues(items, field), [items, field]);
  return [
    { value: undefined, label: t('common.all') },
    ...values.map((value) => ({ value, label: getLabel(value) })),
  ];
}

export function LevelFilter({
  tone,
  items,
  filter,
  onChange,
}: FilterProps & { tone: ExerciseKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup
      tone={tone}
      choices={useFilterChoices(items, 'level', (level) => getLevelLabel(t, tone, Number(level)))}
      value={filter.level}
      onChange={(level) => onChange({ ...filter, level })}
    />
  );
}

/** A menu for each of edition, exam type and year that some item has. */
export function FilterMenus(props: FilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.menus}
      contentContainerStyle={styles.menusContent}
    >
      <FilterMenu {...props} field="edition" />
      <FilterMenu {...props} field="examType" />
      <FilterMenu {...props} field="year" />
    </ScrollView>
  );
}

function FilterMenu({
  field,
  tone,
  items,
  filter,
  onChange,
}: FilterProps & { field: Exclude<FilterField, 'level'> }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const choices = useFilterChoices(items, field);
  const title = t(`exercises.filters.${field}`);
  const value = filter[field];
  if (choices.length === 1) return null;

  return (
    <>
      <Chip
        tone={tone}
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

export function NoMatchState({
  tone,
  onChange,
}: Pick<FilterProps, 'tone' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone={tone}
      title={t('exercises.noMatchTitle')}
      hint={t('exercises.noMatchHint')}
      action={{ label: t('exercises.clearFilters'), onPress: () => onChange({}) }}
    />
  );
}

const styles = StyleSheet.create({
  menus: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  menusContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
