import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';

interface TabDesign {
  icon: 'home' | 'videocam' | 'albums' | 'stats-chart' | 'person' | 'calendar' | 'time';
  labelKey: ParseKeys;
  isRaised?: boolean;
}

/** Keyed by route name. */
export type TabDesigns = Record<string, TabDesign>;

export function TabBar({
  state,
  navigation,
  insets,
  designs,
}: BottomTabBarProps & { designs: TabDesigns }): ReactElement {
  return (
    <View style={styles.corners}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {state.routes.map(({ name, params }, index) => {
          const design = designs[name];
          return (
            design && (
              <Tab
                key={name}
                {...design}
                isSelected={index === state.index}
                onPress={() => navigation.navigate(name, params)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

function Tab({
  icon,
  labelKey,
  isRaised,
  isSelected,
  onPress,
}: TabDesign & { isSelected: boolean; onPress(): void }): ReactElement {
  const label = useTranslation().t(labelKey);
  const color = isSelected ? colors.textOnBright : colors.tabInactive;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isRaised ? (
        <View style={styles.raised}>
          <IconBadge icon={icon} tone="words" size={52} isRound />
        </View>
      ) : (
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      )}
      <AppText
        variant="tag"
        face={isSelected ? 'bold' : 'regular'}
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corners: { backgroundColor: colors.backgroundBottom },
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  raised: {
    marginTop: -26,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
  },
});
