import { useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import {
  type ChatDraft,
  type ChatMessage,
  messageBodySchema,
  type OutgoingMessage,
} from '@/domain/chat';
import type { QueryState } from '@/domain/query-state';
import { sendMessage } from '@/services/tutoring/chat-service';
import { CHAT_DRAFT } from '@/services/tutoring/draft-service';

import { useLastData } from '../use-last-data';
import { useDraftSaver, useStoredDraft } from '../use-stored-draft';
import { useMessages } from './use-messages';

export interface PendingMessage extends OutgoingMessage {
  hasFailed: boolean;
}

export interface Chat {
  messages: QueryState<ChatMessage[]>;
  /** The user's messages that the server has not confirmed, oldest first. */
  pendingMessages: PendingMessage[];
  unreadMessages: ChatMessage[];
  isOpen: boolean;
  setOpen(isOpen: boolean): void;
  /** The text in the message field. */
  text: string;
  setText(text: string): void;
  canSend: boolean;
  sendText(): void;
  resendMessage(message: OutgoingMessage): void;
}

/** Stores every change on the phone, so that leaving the room or a restart loses nothing. */
function useChatDraft(sessionId: string): [ChatDraft, (draft: ChatDraft) => void] {
  const storedDraft = useStoredDraft(CHAT_DRAFT).data;
  const saveDraft = useDraftSaver(CHAT_DRAFT);
  const [editedDraft, setEditedDraft] = useState<ChatDraft | null>(null);
  const initialDraft =
    storedDraft?.sessionId === sessionId
      ? storedDraft
      : { sessionId, text: '', outbox: [], readCount: 0 };

  function replaceDraft(draft: ChatDraft): void {
    setEditedDraft(draft);
    saveDraft(draft);
  }
  return [editedDraft ?? initialDraft, replaceDraft];
}

export function useChat(sessionId: string): Chat {
  const account = useAccount();
  const messages = useLastData(useMessages(sessionId));
  const [draft, replaceDraft] = useChatDraft(sessionId);
  // A message that is restored after a restart is not in this list, so it offers a resend.
  const [sendingIds, setSendingIds] = useState<string[]>([]);
  const [isOpen, setIsOpen] = useState(false);

  const delivered = messages.data ?? [];
  const deliveredIds = new Set(delivered.map(({ id }) => id));
  const received = delivered.filter(({ senderId }) => senderId !== account.uid);
  const outbox = draft.outbox.filter(({ id }) => !deliveredIds.has(id));
  const { data: body } = messageBodySchema.safeParse(draft.text);

  function changeDraft(changes: Partial<ChatDraft>): void {
    replaceDraft({ ...draft, outbox, ...changes });
  }

  function deliverMessage(message: OutgoingMessage): void {
    setSendingIds((ids) => [...ids, message.id]);
    sendMessage(account, sessionId, message).catch(() =>
      setSendingIds((ids) => ids.filter((id) => id !== message.id)),
    );
  }

  return {
    messages,
    pendingMessages: outbox.map((item) => ({ ...item, hasFailed: !sendingIds.includes(item.id) })),
    unreadMessages: isOpen ? [] : received.slice(draft.readCount),
    isOpen,
    setOpen(shouldOpen) {
      setIsOpen(shouldOpen);
      changeDraft({ readCount: Math.max(draft.readCount, received.length) });
    },
    text: draft.text,
    setText: (text) => changeDraft({ text }),
    canSend: body !== undefined,
    sendText() {
      if (body === undefined) return;
      const message = { id: account.createUuid(), body };
      changeDraft({ text: '', outbox: [...outbox, message] });
      deliverMessage(message);
    },
    resendMessage: deliverMessage,
  };
}
