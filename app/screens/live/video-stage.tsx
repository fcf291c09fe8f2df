import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/animations';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { useIsShortScreen } from '@/components/use-screen-size';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Chat } from '@/hooks/live/use-chat';

import type { Room } from './room';
import { StageStatus } from './stage-status';

const PREVIEW_SIZE = { width: 88, height: 118 };
const SHORT_PREVIEW_SIZE = { width: 60, height: 80 };

/** The other participant's video, with the self-preview and the latest unread message over it. */
export function VideoStage({ room, chat }: { room: Room; chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const { videoCall } = room.state;
  const remote = room.phase === 'connected' ? room.state.remote : null;
  const unreadMessage = chat.unreadMessages.at(-1);

  return (
    <View style={styles.stage}>
      {videoCall && remote?.isCameraOn ? (
        <videoCall.RemoteView />
      ) : (
        <ScrollView contentContainerStyle={[styles.status, isShort && styles.statusBesidePreview]}>
          {!isShort && <Avatar name={room.otherName} size={104} />}
          <StageStatus room={room} />
        </ScrollView>
      )}
      <SelfPreview room={room} size={isShort ? SHORT_PREVIEW_SIZE : PREVIEW_SIZE} />
      <Column gap="sm" style={styles.overlay}>
        {remote?.isMicrophoneOn === false && (
          <Tag
            icon="mic-off"
            color={colors.text}
            label={t('live.remoteMuted', { name: room.otherName })}
          />
        )}
        {remote && unreadMessage && (
          <FadeIn key={unreadMessage.id}>
            <Touchable onPress={() => chat.setOpen(true)} style={styles.message}>
              <AppText aria-live="polite" numberOfLines={2}>
                {unreadMessage.body}
              </AppText>
            </Touchable>
          </FadeIn>
        )}
      </Column>
    </View>
  );
}

function SelfPreview({ room, size }: { room: Room; size: typeof PREVIEW_SIZE }): ReactElement {
  const { t } = useTranslation();
  const { videoCall, media } = room.state;
  return (
    <Column gap="xs" isCentered style={[styles.preview, size]}>
      {videoCall && media.isCameraOn ? (
        <View style={StyleSheet.absoluteFill}>
          <videoCall.LocalView />
        </View>
      ) : (
        <>
          <Icon name="person" size={size.width / 2.5} color={colors.textSecondary} />
          <AppText variant="tag">{t('live.me')}</AppText>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.video },
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  statusBesidePreview: { paddingRight: SHORT_PREVIEW_SIZE.width + spacing.xl },
  preview: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.backgroundBottom,
  },
  overlay: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.md,
    maxWidth: '72%',
    alignItems: 'flex-start',
  },
  message: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.solid,
  },
});
