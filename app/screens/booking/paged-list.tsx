import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ListRenderItem } from 'react-native';

import { List } from '@/components/list';
import { QueryView } from '@/components/query-view';
import { colors } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/use-server-query';

import { RetryNotice } from './retry-notice';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: ListRenderItem<Item>;
  emptyState: ReactElement;
  /** The height of a typical item, for the skeleton. */
  itemHeight: number;
}

/** A list that loads its next page at its end, with every state of `query`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  itemHeight,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  // The states without data are the list's empty component, so that they scroll on a small phone.
  return (
    <List
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onRefresh={query.refetch}
      onEndReached={query.error ? undefined : query.loadMore}
      ListEmptyComponent={
        <QueryView query={query} skeletonHeights={[itemHeight, itemHeight, itemHeight]}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={
        query.isLoadingMore ? (
          <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
        ) : (
          query.data && <RetryNotice query={query} />
        )
      }
    />
  );
}
