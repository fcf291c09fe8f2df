import type { IconName } from '@/components/icon';
import { colors, type Tone } from '@/constants/theme';
import type { OrderState } from '@/domain/purchase';

export const ORDER_APPEARANCES: Record<OrderState, { icon: IconName; tone: Tone; color: string }> =
  {
    confirming: { icon: 'shield-checkmark', tone: 'listening', color: colors.accent },
    unconfirmed: { icon: 'cloud-offline', tone: 'words', color: colors.warning },
    pending: { icon: 'hourglass', tone: 'words', color: colors.warning },
    paid: { icon: 'checkmark', tone: 'primary', color: colors.success },
    failed: { icon: 'close', tone: 'writing', color: colors.error },
    closed: { icon: 'time', tone: 'stats', color: colors.textSecondary },
    refunded: { icon: 'arrow-undo', tone: 'stats', color: colors.textSecondary },
  };
