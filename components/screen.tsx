import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { useRefreshControl } from './use-refresh-control';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Set to false when a child scrolls by itself, as a `List` does. */
  isScrollable?: boolean;
  /** The content scrolls back to its top when this changes. */
  scrollKey?: string;
  onRefresh?(): Promise<unknown>;
  onTouchStart?(): void;
  children: ReactNode;
}

const BACKGROUND = [colors.backgroundTop, colors.backgroundBottom] as const;

/** How far a scrolling child may extend below the screen's content, under the home indicator. */
export const ScrollOverhangContext = createContext(0);

/** The frame of every screen: background, safe areas, gutters and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollKey,
  onRefresh,
  onTouchStart,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const safeArea = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  const overhang = footer ? 0 : safeArea.paddingBottom;
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (scrollKey !== undefined) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  return (
    <LinearGradient colors={BACKGROUND} style={[styles.fill, safeArea]} onTouchStart={onTouchStart}>
      {/* Android draws edge to edge and no longer resizes the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={{ marginBottom: -overhang }}
            contentContainerStyle={[
              styles.content,
              styles.scrollContent,
              !footer && { paddingBottom: overhang + spacing.xxl },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>
            <ScrollOverhangContext value={overhang}>{children}</ScrollOverhangContext>
          </View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  scrollContent: { flexGrow: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
