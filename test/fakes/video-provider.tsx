import { View } from 'react-native';

import type { VideoCredentials } from '@/domain/callables/tutoring';
import type {
  CallListener,
  MediaState,
  VideoCall,
  VideoProvider,
} from '@/services/video/video-provider';

/** The joined calls of every fake phone in the test file. */
const joinedCalls = new Set<FakeVideoCall>();

function notifyRemoteChanges() {
  for (const call of joinedCalls) {
    const remote = [...joinedCalls].find(
      (other) => other !== call && other.roomName === call.roomName,
    );
    call.listener.onRemoteChange(remote?.media ?? null);
  }
}

class FakeVideoCall implements VideoCall {
  roomName: string | null = null;
  /** What the call is sending, or null outside the room. */
  media: MediaState | null = null;

  constructor(
    readonly listener: CallListener,
    private readonly connect: () => Promise<void>,
  ) {}

  LocalView = () => <View testID="local-video" />;
  RemoteView = () => <View testID="remote-video" />;

  async join({ roomName }: VideoCredentials, media: MediaState) {
    await this.connect();
    this.roomName = roomName;
    this.media = media;
    joinedCalls.add(this);
    notifyRemoteChanges();
  }

  async leave() {
    this.media = null;
    joinedCalls.delete(this);
    notifyRemoteChanges();
  }

  setMicrophoneEnabled = async (isMicrophoneOn: boolean) => this.changeMedia({ isMicrophoneOn });
  setCameraEnabled = async (isCameraOn: boolean) => this.changeMedia({ isCameraOn });

  private changeMedia(changes: Partial<MediaState>) {
    if (!this.media) throw new Error('A device was toggled on a call that is not joined');
    this.media = { ...this.media, ...changes };
    notifyRemoteChanges();
  }
}

/** Phones that join the same room see each other. A test raises events on `lastCall.listener`. */
export class FakeVideoProvider implements VideoProvider {
  /** Runs at the start of each join, so a test can fail or delay it. */
  readonly connect = jest.fn<Promise<void>, []>().mockResolvedValue(undefined);
  lastCall: FakeVideoCall | null = null;

  createCall(listener: CallListener) {
    this.lastCall = new FakeVideoCall(listener, this.connect);
    return this.lastCall;
  }
}
