import { type ReactElement, useState } from 'react';

import type { ChoiceGroupProps } from '@/components/chip';
import { ChoiceSheet } from '@/components/choice-sheet';
import type { IconName } from '@/components/icon';
import { MenuItem } from '@/components/menu';
import type { Tone } from '@/constants/theme';

interface ChoiceItemProps<Value> extends ChoiceGroupProps<Value> {
  icon: IconName;
  tone: Tone;
  title: string;
}

/** A menu row that shows its current choice and opens a sheet of the others. */
export function ChoiceItem<Value>({
  icon,
  tone,
  ...sheetProps
}: ChoiceItemProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, choices, value } = sheetProps;
  const detail = choices.find((choice) => choice.value === value)?.label;
  return (
    <>
      <MenuItem
        icon={icon}
        tone={tone}
        title={title}
        detail={detail}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
