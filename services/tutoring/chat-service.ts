import {
  collection,
  type CollectionReference,
  doc,
  getDocFromServer,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';

import { hasReason } from '@/domain/app-error';
import { type ChatMessage, chatMessageSchema, type OutgoingMessage } from '@/domain/chat';

import { type Observer, type Unsubscribe, watchQuery } from '../firebase/listeners';
import { requestServer, type ServerAccess } from '../firebase/requests';

/** An `Account` is one. */
export type ChatAccess = ServerAccess & { uid: string };

function getMessageCollection({ firebase }: ChatAccess, sessionId: string): CollectionReference {
  return collection(firebase.firestore, 'sessions', sessionId, 'messages');
}

/** Resolves once the server has the message. Repeating the call with the same `id` adds nothing. */
export async function sendMessage(
  access: ChatAccess,
  sessionId: string,
  { id, body }: OutgoingMessage,
): Promise<void> {
  const reference = doc(getMessageCollection(access, sessionId), id);
  try {
    await requestServer(access, () =>
      setDoc(reference, { senderId: access.uid, body, sentAt: serverTimestamp() }),
    );
  } catch (error) {
    if (!hasReason(error, 'forbidden')) throw error;
    // Messages are immutable, so the rules also deny a resend of one that did arrive.
    const snapshot = await requestServer(access, () => getDocFromServer(reference));
    if (!snapshot.exists()) throw error;
  }
}

/** Reports the messages that the server has, oldest first. */
export function watchMessages(
  access: ChatAccess,
  sessionId: string,
  observer: Observer<ChatMessage[]>,
): Unsubscribe {
  const messages = query(
    getMessageCollection(access, sessionId),
    // A pending server timestamp matches no range, which leaves out unacknowledged local writes.
    where('sentAt', '>', Timestamp.fromMillis(0)),
    orderBy('sentAt'),
  );
  return watchQuery(messages, chatMessageSchema, observer);
}
