import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '@/constants/theme';
import type { ToastMessage } from '@/contexts/overlay-context';

import { FadeIn } from './animations';
import { Button } from './button';
import { Notice } from './notice';

const VISIBLE_MS = 4000;

export function Toast({
  text,
  isError,
  action,
  onHide,
}: ToastMessage & { onHide(): void }): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onHide, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [text, onHide]);

  const handleAction = (): void => {
    onHide();
    action?.onPress();
  };

  return (
    <FadeIn
      style={[
        styles.toast,
        { top: insets.top + spacing.sm, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Notice
        text={text}
        icon={isError ? 'alert-circle' : 'checkmark-circle'}
        iconColor={isError ? colors.error : colors.success}
        action={action && <Button label={action.label} variant="text" onPress={handleAction} />}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    borderRadius: radii.control,
    boxShadow: shadows.raised,
  },
});
