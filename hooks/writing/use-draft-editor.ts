import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';
import type { QueryState } from '@/domain/query-state';
import { DraftEditor } from '@/services/writing/draft-editor';

/** Opens a task's draft. Typing does not re-render the caller; select from `editor.store`. */
export function useDraftEditor(taskId: string): QueryState<DraftEditor> {
  const account = useAccount();
  const editor = useMemo(() => new DraftEditor(account, taskId), [account, taskId]);
  const isLoaded = useStore(editor.store, (state) => state.isLoaded);
  const error = useStore(editor.store, (state) => state.error);

  useEffect(() => {
    const stopWatching = editor.startWatching();
    return () => {
      stopWatching();
      void editor.saveText();
    };
  }, [editor]);

  return { data: isLoaded ? editor : undefined, error, refetch: () => editor.reloadDraft() };
}
