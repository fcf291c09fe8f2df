import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { Chat } from '@/hooks/live/use-chat';
import { useMediaToggles } from '@/hooks/live/use-media-toggles';

import type { Room } from './room';

interface CallControlsProps {
  room: Room;
  chat: Chat;
  onHangUp(): void;
}

export function CallControls({ room, chat, onHangUp }: CallControlsProps): ReactElement {
  const { t } = useTranslation();
  const { microphone, camera } = useMediaToggles(room.call, room.otherName);
  const { isMicrophoneOn, isCameraOn } = room.state.media;
  const isLeaving = room.phase === 'leaving';
  // A pending join has already taken the toggles' values.
  const canToggle = room.state.status !== 'connecting' && !isLeaving;
  const unreadCount = chat.unreadMessages.length;

  return (
    <Row gap="xs" style={styles.controls}>
      <Control
        icon={isMicrophoneOn ? 'mic' : 'mic-off'}
        caption={t(isMicrophoneOn ? 'live.controls.mute' : 'live.controls.unmute')}
        variant={isMicrophoneOn ? 'normal' : 'off'}
        isDisabled={!canToggle}
        onPress={() => microphone.mutate(!isMicrophoneOn)}
      />
      <Control
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        caption={t('live.controls.camera')}
        label={t(isCameraOn ? 'live.controls.turnCameraOff' : 'live.controls.turnCameraOn')}
        variant={isCameraOn ? 'normal' : 'off'}
        isDisabled={!canToggle}
        onPress={() => camera.mutate(!isCameraOn)}
      />
      <Control
        icon="chatbubble-ellipses"
        caption={t('live.controls.chat')}
        label={unreadCount > 0 ? t('live.controls.chatUnread', { count: unreadCount }) : undefined}
        badgeCount={unreadCount}
        onPress={() => chat.setOpen(true)}
      />
      <Control
        icon="call"
        caption={t('live.controls.hangUp')}
        variant="hangUp"
        isDisabled={isLeaving}
        onPress={onHangUp}
      />
    </Row>
  );
}

interface ControlProps {
  icon: IconName;
  caption: string;
  /** What a screen reader says, if that differs from `caption`. */
  label?: string;
  variant?: 'normal' | 'off' | 'hangUp';
  badgeCount?: number;
  isDisabled?: boolean;
  onPress(): void;
}

function Control({
  icon,
  caption,
  label = caption,
  variant = 'normal',
  badgeCount = 0,
  isDisabled,
  onPress,
}: ControlProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.control}>
      <View style={[styles.disc, styles[variant]]}>
        <Icon name={icon} size={26} color={variant === 'off' ? colors.textOnBright : colors.text} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="tag" face="bold" color={colors.textOnBright} isCentered>
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start' },
  control: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  normal: { backgroundColor: colors.control },
  off: { backgroundColor: colors.text },
  // Ionicons has no hang-up icon, so the receiver is turned face down.
  hangUp: { backgroundColor: colors.destructive, transform: [{ rotate: '135deg' }] },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
});
