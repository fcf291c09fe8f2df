import type { VideoCredentials } from '@/domain/callables/tutoring';

export interface RoomGrant {
  roomName: string;
  uid: string;
  /** When the credentials stop admitting `uid`, in epoch milliseconds. */
  expiresAt: number;
}

/** The server half of the operator's video provider. */
export interface VideoServer {
  /** Returns what the app's `VideoProvider` joins the room with. It runs for each join. */
  createCredentials(grant: RoomGrant): Promise<VideoCredentials>;
  /** Disconnects everyone. It must resolve for a room that is closed or was never created. */
  closeRoom(roomName: string): Promise<void>;
}
