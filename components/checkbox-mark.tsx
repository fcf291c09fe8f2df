import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

import { Icon } from './icon';

/** The box of a control with the role `checkbox`. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={24}
      color={isChecked ? colors.accent : colors.textSecondary}
    />
  );
}
