import { type ReactElement, useContext } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { ScrollOverhangContext } from './screen';
import { useRefreshControl } from './use-refresh-control';

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list, as the last child of a `Screen` with `isScrollable={false}`. */
export function List<Item>({ onRefresh, ...listProps }: ListProps<Item>): ReactElement {
  const overhang = useContext(ScrollOverhangContext);
  return (
    <View style={[styles.frame, { marginBottom: -overhang }]}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, { paddingBottom: overhang + spacing.xxl }]}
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
  },
});
