import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { hasReason } from '@/domain/app-error';
import type { QueryState } from '@/domain/query-state';
import { getErrorMessage } from '@/locales/error-message';

import { FadeIn } from './animations';
import { EmptyState } from './empty-state';
import { Column } from './layout';

/** Loads from the phone finish within this many stagger steps, so their skeleton never flashes. */
const SKELETON_DELAY_STEPS = 3;

export function Skeleton({ heights = [96, 96, 96, 96] }: { heights?: number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <FadeIn
      order={SKELETON_DELAY_STEPS}
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      <Column>
        {heights.map((height, index) => (
          <View key={index} style={[styles.block, { height }]} />
        ))}
      </Column>
    </FadeIn>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  children?: ReactNode;
}

export function ErrorState({ error, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = hasReason(error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'tutor' : 'writing'}
      title={isOffline ? t('common.offlineTitle') : t('common.errorTitle')}
      hint={isOffline ? t('common.offlineHint') : getErrorMessage(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeletonHeights?: number[];
  children(data: Data): ReactNode;
}

/** Shows a query's data, or else its error with a retry, or else a skeleton. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton heights={skeletonHeights} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card, backgroundColor: colors.card },
});
