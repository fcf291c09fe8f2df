import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { useRefreshControl } from './use-refresh-control';

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list for a `Screen` with `isScrollable={false}`. */
export function List<Item>({ onRefresh, ...listProps }: ListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(onRefresh)}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
  },
});
