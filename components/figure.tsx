import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

import { AppText } from './app-text';
import { Column } from './layout';

interface FigureProps {
  value: string | number;
  label: string;
  color?: string;
}

/** A large number above its caption. Figures in a row share its width. */
export function Figure({ value, label, color }: FigureProps): ReactElement {
  return (
    <Column
      gap="xs"
      isFlexible
      accessible
      aria-label={`${label} ${value}`}
      style={{ alignSelf: 'flex-start' }}
    >
      <AppText variant="display" color={color} isCentered>
        {value}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {label}
      </AppText>
    </Column>
  );
}
