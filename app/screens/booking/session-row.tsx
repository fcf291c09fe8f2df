import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { colors, spacing } from '@/constants/theme';

interface SessionRowProps {
  /** The other participant's name, or null for a deleted account. */
  name: string | null;
  title: string;
  detail: string;
  status?: ReactNode;
  hasChevron?: boolean;
}

/** The layout of a session in both participants' lists. */
export function SessionRow({
  name,
  title,
  detail,
  status,
  hasChevron,
}: SessionRowProps): ReactElement {
  return (
    <Row>
      <Avatar name={name} size={46} />
      <Column gap="xs" isFlexible>
        <AppText variant="label" face="bold" numberOfLines={2}>
          {title}
        </AppText>
        <Row gap="sm" isWrapping style={styles.details}>
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
          {status}
        </Row>
      </Column>
      {hasChevron && <Icon name="chevron-forward" color={colors.textSecondary} />}
    </Row>
  );
}

const styles = StyleSheet.create({ details: { rowGap: spacing.xs } });
