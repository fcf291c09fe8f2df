import { countDrafts, listDraftSummaries } from '@/services/writing/draft-service';

import { useLocalQuery } from '../use-local-query';

/** Returns the word count of each started draft, by task id. */
export function useDraftWordCounts(): Map<string, number> {
  const { data = [] } = useLocalQuery(['draftSummaries'], listDraftSummaries);
  return new Map(data.map(({ taskId, wordCount }) => [taskId, wordCount]));
}

export function useDraftCount(): number {
  return useLocalQuery(['draftCount'], countDrafts).data ?? 0;
}
