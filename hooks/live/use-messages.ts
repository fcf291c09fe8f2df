import type { ChatMessage } from '@/domain/chat';
import type { QueryState } from '@/domain/query-state';
import { watchMessages } from '@/services/tutoring/chat-service';

import { useLiveQuery } from '../use-live-query';

export function useMessages(sessionId: string): QueryState<ChatMessage[]> {
  return useLiveQuery(`messages/${sessionId}`, (account, observer) =>
    watchMessages(account, sessionId, observer),
  );
}
