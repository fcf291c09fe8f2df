import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { useRefreshControl } from './use-refresh-control';

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list for a `Screen` with `isScrollable={false}`. */
export function List<Item>({ onRefresh, ...listProps }: ListProps<Item>): ReactElement {
  return (
    <View style={styles.frame}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -spacing.gutter },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
  },
});
