import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useIsOnline } from '@/contexts/dependencies-context';
import { useChat } from '@/hooks/live/use-chat';
import { useHangUp } from '@/hooks/live/use-hang-up';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-now';
import { useStudyTimer } from '@/hooks/use-study-timer';

import { CallControls } from './call-controls';
import { CallHeader } from './call-header';
import { ChatPanel } from './chat-panel';
import { getRoomPhase, type ParticipantCall, type Room } from './room';
import { TopicCards } from './topic-cards';
import { VideoStage } from './video-stage';

const TIMER_TICK_MS = 1000;

export function CallRoom(participantCall: ParticipantCall): ReactElement {
  const { session, party, state } = participantCall;
  const phoneNow = useNow(TIMER_TICK_MS);
  const room: Room = {
    ...participantCall,
    phase: getRoomPhase(participantCall, useIsOnline()),
    serverNow: state.clockOffsetMs === null ? null : phoneNow + state.clockOffsetMs,
  };
  const chat = useChat(session.id);
  const confirmHangUp = useHangUp(room);

  return (
    <Screen
      isScrollable={false}
      header={<CallHeader room={room} />}
      footer={<CallControls room={room} chat={chat} onHangUp={confirmHangUp} />}
    >
      {state.isCameraDenied && <AudioOnlyNotice />}
      <VideoStage room={room} chat={chat} />
      <TopicCards topic={session.topic} startAt={session.startAt} />
      {chat.isOpen && <ChatPanel chat={chat} />}
      {party === 'learner' && room.phase === 'connected' && <CallStudyTimer />}
    </Screen>
  );
}

function AudioOnlyNotice(): ReactElement {
  const { t } = useTranslation();
  const openSettings = useAction(({ permissions }) => permissions.openSystemSettings());
  return (
    <Notice
      icon="videocam-off"
      text={t('live.audioOnly')}
      action={
        <Button variant="text" label={t('live.settings')} onPress={() => openSettings.mutate()} />
      }
    />
  );
}

/** Logs study minutes while it is mounted, so waiting for the tutor does not count. */
function CallStudyTimer(): null {
  useStudyTimer(true);
  return null;
}
