import { adminFirestore } from './admin';

/** Returns the text of the session's stored messages, oldest first. */
export async function listMessageBodies(sessionId: string) {
  const { docs } = await adminFirestore
    .collection(`sessions/${sessionId}/messages`)
    .orderBy('sentAt')
    .get();
  return docs.map((message) => message.get('body'));
}
