import { useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import { type ChatMessage, messageBodySchema } from '@/domain/chat';
import type { QueryState } from '@/domain/query-state';
import { type OutgoingMessage, sendMessage } from '@/services/tutoring/chat-service';

import { useLastData } from '../use-last-data';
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
  /** Outlives the panel, so closing it loses nothing. */
  draft: string;
  setDraft(draft: string): void;
  canSend: boolean;
  sendDraft(): void;
  resendMessage(message: OutgoingMessage): void;
}

export function useChat(sessionId: string): Chat {
  const account = useAccount();
  const messages = useLastData(useMessages(sessionId));
  const [outbox, setOutbox] = useState<PendingMessage[]>([]);
  const [draft, setDraft] = useState('');
  const [isOpen, setIsOpen] = useState(false);
  const [readCount, setReadCount] = useState(0);

  const delivered = messages.data ?? [];
  const deliveredIds = new Set(delivered.map(({ id }) => id));
  const received = delivered.filter(({ senderId }) => senderId !== account.uid);
  const { data: draftBody } = messageBodySchema.safeParse(draft);

  function deliverMessage(message: OutgoingMessage): void {
    const setFailed = (hasFailed: boolean): void =>
      setOutbox((items) =>
        items.map((item) => (item.id === message.id ? { ...item, hasFailed } : item)),
      );
    setFailed(false);
    sendMessage(account, sessionId, message).catch(() => setFailed(true));
  }

  return {
    messages,
    pendingMessages: outbox.filter(({ id }) => !deliveredIds.has(id)),
    unreadMessages: isOpen ? [] : received.slice(readCount),
    isOpen,
    setOpen(shouldOpen) {
      setIsOpen(shouldOpen);
      setReadCount(received.length);
    },
    draft,
    setDraft,
    canSend: draftBody !== undefined,
    sendDraft() {
      if (draftBody === undefined) return;
      const message = { id: account.createUuid(), body: draftBody, hasFailed: false };
      setDraft('');
      setOutbox((items) => [...items, message]);
      deliverMessage(message);
    },
    resendMessage: deliverMessage,
  };
}
