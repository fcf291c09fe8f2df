import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { colors } from '@/constants/theme';

interface ChartCardProps {
  title: string;
  hint: string;
  children: ReactNode;
}

export function ChartCard({ title, hint, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="label" face="bold">
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {hint}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
