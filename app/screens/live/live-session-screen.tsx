import type { StaticScreenProps } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { Spacer } from '@/components/layout';
import { ErrorState, QueryView, Skeleton } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useAccount } from '@/contexts/account-context';
import { isActive, JOIN_LEAD_MS } from '@/domain/session';
import { useSession } from '@/hooks/booking/use-sessions';
import { useLiveCall } from '@/hooks/live/use-live-call';
import { useDateFormat } from '@/hooks/use-date-format';
import { useLastData } from '@/hooks/use-last-data';
import type { CallStatus } from '@/services/tutoring/live-call';
import type { VideoProvider } from '@/services/video/video-provider';

import { PermissionDenied } from '../permission-denied';
import { CallRoom } from './call-room';
import type { ParticipantCall, Participation } from './room';
import { SessionEnded } from './session-ended';

const SKELETON_HEIGHTS = [360, 120];
const LOBBY_STATUSES: CallStatus[] = ['asking-permissions', 'microphone-denied', 'early'];

export function LiveSessionScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  const { t } = useTranslation();
  const { uid, videoProvider } = useAccount();
  const query = useLastData(useSession(route.params.sessionId));
  const session = query.data;

  if (!session) {
    return (
      <Lobby>
        <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {() => null}
        </QueryView>
      </Lobby>
    );
  }

  const participation: Participation =
    session.tutorId === uid
      ? { session, party: 'tutor', otherName: session.learnerName ?? t('live.names.learner') }
      : { session, party: 'learner', otherName: session.tutorName ?? t('live.names.tutor') };

  if (!isActive(session)) return <SessionEnded {...participation} />;
  if (videoProvider) return <ActiveSession provider={videoProvider} {...participation} />;
  return (
    <Lobby>
      <EmptyState
        icon="videocam-off"
        tone="tutor"
        title={t('live.unavailableTitle')}
        hint={t('live.unavailableHint')}
      />
    </Lobby>
  );
}

/** The frame of the states outside the room, which the user leaves without a question. */
function Lobby({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<BackHeader title={t('live.title')} />}>{children}</Screen>;
}

function ActiveSession({
  provider,
  ...participation
}: Participation & { provider: VideoProvider }): ReactElement {
  const { session, party } = participation;
  const { call, state } = useLiveCall(provider, session.id);
  // Android may have destroyed the activity by the time the screen releases the lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (state.status === 'ended') return <SessionEnded {...participation} />;
  const isPresent = state.clockOffsetMs !== null || session.hasJoined[party];
  const isInRoom =
    state.status === 'disconnected' ? isPresent : !LOBBY_STATUSES.includes(state.status);
  if (isInRoom) return <CallRoom {...participation} call={call} state={state} />;
  return (
    <Lobby>
      <LobbyContent {...participation} call={call} state={state} />
    </Lobby>
  );
}

function LobbyContent({ session, otherName, call, state }: ParticipantCall): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const opensAt = session.startAt - JOIN_LEAD_MS;

  switch (state.status) {
    case 'microphone-denied':
      return (
        <>
          <Spacer />
          <PermissionDenied
            kind="microphone"
            hint={t('live.microphoneHint', { name: otherName })}
            onRetry={() => call.start()}
          />
          <Spacer />
        </>
      );
    case 'early':
      return (
        <EmptyState
          icon="time"
          tone="tutor"
          title={t('live.earlyTitle')}
          hint={t('live.earlyHint', {
            day: formatDate(opensAt, 'day'),
            time: formatDate(opensAt, 'time'),
          })}
        />
      );
    case 'disconnected':
      return <ErrorState error={state.error} onRetry={() => call.start()} />;
    default:
      return <Skeleton heights={SKELETON_HEIGHTS} />;
  }
}
