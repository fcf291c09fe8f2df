import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

import { AppText } from './app-text';
import type { ChoiceGroupProps } from './chip';
import { OptionCard } from './option-card';
import { Sheet } from './sheet';

interface ChoiceSheetProps<Value> extends Omit<ChoiceGroupProps<Value>, 'tone'> {
  title: string;
  hint?: string;
  onClose(): void;
}

/** Asks for one of `choices`, and closes once one is chosen. */
export function ChoiceSheet<Value>({
  title,
  hint,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {hint !== undefined && <AppText color={colors.textSecondary}>{hint}</AppText>}
      {choices.map((choice) => (
        <OptionCard
          key={choice.label}
          title={choice.label}
          isSelected={choice.value === value}
          onPress={() => {
            onClose();
            onChange(choice.value);
          }}
        />
      ))}
    </Sheet>
  );
}
