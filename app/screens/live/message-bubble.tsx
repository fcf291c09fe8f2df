import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/layout';
import { colors, radii, spacing } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import type { ChatMessage } from '@/domain/chat';
import { useDateFormat } from '@/hooks/use-date-format';

interface MessageBubbleProps {
  body: string;
  isOwn: boolean;
  /** The time or the delivery status. */
  footer: ReactNode;
}

export function MessageBubble({ body, isOwn, footer }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={isOwn ? styles.ownMessage : styles.otherMessage}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <AppText selectable aria-label={isOwn ? t('live.chat.ownMessage', { body }) : body}>
          {body}
        </AppText>
      </View>
      {footer}
    </Column>
  );
}

export function MessageCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="tag" face="regular" color={colors.textSecondary}>
      {text}
    </AppText>
  );
}

export function DeliveredMessage({ message }: { message: ChatMessage }): ReactElement {
  const { uid } = useAccount();
  const formatDate = useDateFormat();
  return (
    <MessageBubble
      body={message.body}
      isOwn={message.senderId === uid}
      footer={<MessageCaption text={formatDate(message.sentAt, 'time')} />}
    />
  );
}

const styles = StyleSheet.create({
  ownMessage: { alignItems: 'flex-end' },
  otherMessage: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.ownBubble },
  otherBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.control },
});
