import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { colors } from '@/constants/theme';

export function Hint({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color={colors.textSecondary}>
      {text}
    </AppText>
  );
}
