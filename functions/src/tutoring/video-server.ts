export interface RoomGrant {
  roomName: string;
  uid: string;
  /** When the token stops admitting `uid`, in epoch milliseconds. */
  expiresAt: number;
}

/** The server half of the operator's video provider. */
export interface VideoServer {
  /** Returns the token with which the app's `VideoProvider` joins the room. */
  createRoomToken(grant: RoomGrant): Promise<string>;
}
