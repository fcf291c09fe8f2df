import type { VideoServer } from '@/functions/src/tutoring/video-server';

/** The app's fake provider shows the local camera and connects to nothing, so no room exists. */
export const fakeVideoServer: VideoServer = {
  createCredentials: async ({ roomName, uid }) => ({
    roomName,
    participantId: uid,
    token: `fake-room-token:${roomName}:${uid}`,
    settings: {},
  }),
  closeRoom: async () => undefined,
};
