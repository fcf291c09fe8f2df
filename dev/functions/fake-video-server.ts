import type { VideoServer } from '@/functions/src/tutoring/video-server';

export const fakeVideoServer: VideoServer = {
  createRoomToken: async ({ roomName, uid }) => `fake-room-token:${roomName}:${uid}`,
};
