import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  FlatList,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceProgress } from '@/components/animations';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { ModalWindow } from '@/components/modal-window';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';
import { Touchable } from '@/components/touchable';
import { colors, motion, radii, shadows, sizes, spacing } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH } from '@/domain/chat';
import type { Chat, PendingMessage } from '@/hooks/live/use-chat';

import { RetryNotice } from '../booking/retry-notice';
import { DeliveredMessage, MessageBubble, MessageCaption } from './message-bubble';

/** Slides in from the right, over a call that goes on behind it. */
export function ChatPanel({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const translateX = useEntranceProgress(motion.fadeInMs).interpolate({
    inputRange: [0, 1],
    outputRange: [width, 0],
  });
  const safeArea = { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom };
  const closePanel = (): void => chat.setOpen(false);

  return (
    <ModalWindow onRequestClose={closePanel}>
      {/* The keyboard covers the bottom inset, which the panel already pads. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.frame}
      >
        <Pressable aria-hidden onPress={closePanel} style={styles.fill} />
        <Animated.View style={[styles.panel, safeArea, { transform: [{ translateX }] }]}>
          <Row>
            <AppText role="heading" variant="heading" style={styles.fill}>
              {t('live.chat.title')}
            </AppText>
            <IconButton icon="close" label={t('live.chat.close')} onPress={closePanel} />
          </Row>
          <RetryNotice query={chat.messages} />
          <MessageList chat={chat} />
          <Composer chat={chat} />
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

function MessageList({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const newestFirst = [...(chat.messages.data ?? []), ...chat.pendingMessages].reverse();

  if (newestFirst.length === 0) {
    return (
      <Column isFlexible isCentered>
        <Icon name="chatbubbles" size={40} color={colors.textSecondary} />
        <AppText color={colors.textSecondary} isCentered>
          {t('live.chat.empty')}
        </AppText>
      </Column>
    );
  }
  return (
    <FlatList
      inverted
      data={newestFirst}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
      renderItem={({ item }) =>
        'sentAt' in item ? (
          <DeliveredMessage message={item} />
        ) : (
          <UndeliveredMessage message={item} onResend={() => chat.resendMessage(item)} />
        )
      }
    />
  );
}

interface UndeliveredMessageProps {
  message: PendingMessage;
  onResend(): void;
}

function UndeliveredMessage({ message, onResend }: UndeliveredMessageProps): ReactElement {
  const { t } = useTranslation();
  const footer = message.hasFailed ? (
    <Touchable aria-label={t('live.chat.resend')} onPress={onResend} style={styles.resend}>
      <Icon name="refresh-circle" color={colors.error} />
      <AppText variant="tag" color={colors.error}>
        {t('live.chat.resend')}
      </AppText>
    </Touchable>
  ) : (
    <MessageCaption text={t('live.chat.sending')} />
  );
  return <MessageBubble isOwn body={message.body} footer={footer} />;
}

/** The field has no `maxLength`, which would cut off pinyin that is still being composed. */
function Composer({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const excessCount = chat.text.trim().length - MAX_MESSAGE_LENGTH;
  return (
    <Column gap="sm" style={styles.composer}>
      {excessCount > 0 && (
        <Notice
          icon="alert-circle"
          text={t('live.chat.tooLong', { max: MAX_MESSAGE_LENGTH, count: excessCount })}
        />
      )}
      <TextField
        multiline
        label={t('live.chat.field')}
        value={chat.text}
        onChangeText={chat.setText}
        style={styles.input}
        trailing={
          <View style={styles.send}>
            <IconButton
              isPlain
              icon="send"
              color={colors.accent}
              label={t('live.chat.send')}
              isDisabled={!chat.canSend}
              onPress={chat.sendText}
            />
          </View>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.scrim },
  panel: {
    width: '84%',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderBottomLeftRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadows.raised,
  },
  messages: { gap: spacing.sm },
  resend: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  composer: { paddingBottom: spacing.md },
  input: { maxHeight: 112 },
  send: { marginRight: -spacing.md },
});
