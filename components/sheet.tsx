import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';
import { useOverlays } from '@/contexts/overlay-context';

import { FadeIn } from './animations';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { ModalWindow } from './modal-window';
import { OverlayHost } from './overlay-host';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Leaves the screen behind undimmed, for a sheet about something on it. */
  isBackdropClear?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  footer,
  isBackdropClear,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { registerSheet, store } = useOverlays();
  useEffect(() => registerSheet(), [registerSheet]);

  const closeFrontmost = (): void => {
    const { dialog } = store.getState();
    if (dialog) dialog.onAnswer(false);
    else onClose();
  };

  return (
    <ModalWindow onRequestClose={closeFrontmost}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, !isBackdropClear && styles.scrim]}
      >
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <FadeIn style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Row style={styles.gutters}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.gutters, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && <Column style={styles.gutters}>{footer}</Column>}
        </FadeIn>
      </KeyboardAvoidingView>
      <OverlayHost isInSheet />
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 -8px 32px ${colors.scrim}`,
  },
  title: { flex: 1 },
  gutters: { paddingHorizontal: spacing.gutter },
  content: { gap: spacing.md },
});
