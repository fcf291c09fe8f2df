import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Shake } from './animations';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

interface NoticeProps {
  icon: IconName;
  text: string;
  iconColor?: string;
  textColor?: string;
  action?: ReactNode;
}

/** A one-line note inside a screen. */
export function Notice({
  icon,
  text,
  iconColor = colors.warning,
  textColor,
  action,
}: NoticeProps): ReactElement {
  return (
    <Row gap="sm" style={styles.notice}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText role="alert" variant="caption" color={textColor} style={styles.text}>
        {text}
      </AppText>
      {action}
    </Row>
  );
}

export function ErrorNotice({ text }: { text: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Shake key={text}>
      <Notice icon="alert-circle" text={text} iconColor={colors.error} textColor={colors.error} />
    </Shake>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.solid,
  },
  text: { flex: 1, paddingVertical: spacing.md },
});
