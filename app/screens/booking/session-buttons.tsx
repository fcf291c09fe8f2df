import { useNavigation } from '@react-navigation/native';
import { millisecondsToMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { colors } from '@/constants/theme';
import { getJoinWindow, JOIN_LEAD_MS, type Session } from '@/domain/session';
import { useSessionCancellation } from '@/hooks/booking/use-session-cancellation';

import type { SessionProps } from './session-card';

export function JoinButton({ session, now }: SessionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joinWindow = getJoinWindow(session, now);
  return (
    <>
      {joinWindow === 'early' && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('booking.detail.joinHint', { count: millisecondsToMinutes(JOIN_LEAD_MS) })}
        </AppText>
      )}
      <Button
        label={t('booking.detail.join')}
        icon="videocam"
        isDisabled={joinWindow !== 'open'}
        onPress={() => navigation.navigate('LiveSession', { sessionId: session.id })}
      />
    </>
  );
}

export function CancelButton({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const cancellation = useSessionCancellation();
  return (
    <Button
      label={t('booking.cancellation.action')}
      variant="secondary"
      isCompact
      isBusy={cancellation.isPending}
      onPress={() => cancellation.mutate(session)}
    />
  );
}
