import { type ReactElement, useContext } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { ScrollOverhangContext } from './screen';
import { useRefreshControl } from './use-refresh-control';

/** The default of 21 screens keeps the JavaScript thread busy for seconds after a list opens. */
const RENDERED_SCREEN_COUNT = 7;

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
        windowSize={RENDERED_SCREEN_COUNT}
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
