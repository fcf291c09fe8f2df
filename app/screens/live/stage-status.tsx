import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/contexts/dependencies-context';
import { HARD_STOP_MS, NO_SHOW_DELAY_MS } from '@/domain/session';
import { useDateFormat } from '@/hooks/use-date-format';
import { getErrorMessage } from '@/locales/error-message';

import type { Room } from './room';

/** Says why the stage shows no video of the other participant. */
export function StageStatus({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const isOnline = useIsOnline();
  const { session, otherName, call, state } = room;
  const spinner = <ActivityIndicator color={colors.accent} />;

  switch (room.phase) {
    case 'connecting':
      return <Status hint={t('live.connectingHint')}>{spinner}</Status>;
    case 'leaving':
      return spinner;
    case 'waiting':
      return <WaitingStatus room={room} />;
    case 'connected':
      return <Status hint={t('live.remoteCameraOff', { name: otherName })} />;
    case 'reconnecting':
      return (
        <Status hint={t(isOnline ? 'live.reconnectingHint' : 'live.offlineHint')}>{spinner}</Status>
      );
    case 'disconnected': {
      const time = formatDate(session.startAt + HARD_STOP_MS, 'time');
      const hint = state.error
        ? getErrorMessage(t, state.error)
        : t('live.disconnectedHint', { time });
      return (
        <Status hint={hint}>
          <Button isCompact icon="refresh" label={t('live.rejoin')} onPress={() => call.join()} />
        </Status>
      );
    }
  }
}

function WaitingStatus({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { session, party, otherName: name, serverNow } = room;
  if (session.status === 'live') return <Status title={t('live.waitingForReturn', { name })} />;

  const noShowAt = session.startAt + NO_SHOW_DELAY_MS;
  const isOverdue = serverNow !== null && serverNow >= noShowAt;
  const hintForTutor = isOverdue ? 'live.learnerAbsentHint' : 'live.learnerLateHint';
  return (
    <Status
      title={t('live.waitingFor', { name })}
      hint={t(party === 'tutor' ? hintForTutor : 'live.tutorLateHint', {
        time: formatDate(noShowAt, 'time'),
      })}
    />
  );
}

interface StatusProps {
  title?: string;
  hint?: string;
  children?: ReactNode;
}

function Status({ title, hint, children }: StatusProps): ReactElement {
  return (
    <Column gap="sm" isCentered>
      {title && (
        <AppText variant="label" isCentered>
          {title}
        </AppText>
      )}
      {hint && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {hint}
        </AppText>
      )}
      {children}
    </Column>
  );
}
