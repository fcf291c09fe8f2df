import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import type { OpenDialog } from '@/contexts/overlay-context';

import { AppText } from './app-text';
import { Button } from './button';
import { IconBadge } from './icon-badge';
import { Column } from './layout';

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: OpenDialog): ReactElement {
  const { t } = useTranslation();
  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ScrollView aria-modal style={styles.scrim} contentContainerStyle={styles.frame}>
      <Column role="alertdialog" aria-label={title} style={styles.dialog}>
        <Column isCentered style={styles.text}>
          <IconBadge
            icon={isDestructive ? 'warning' : 'information'}
            tone={isDestructive ? 'writing' : 'primary'}
            size={80}
            isRound
          />
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText color={colors.textSecondary} isCentered>
            {message}
          </AppText>
        </Column>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        {cancelLabel !== null && (
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: {
    padding: spacing.xl,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.sheet,
  },
  text: { marginBottom: spacing.sm },
});
