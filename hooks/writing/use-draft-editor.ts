import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';
import { useOverlays } from '@/contexts/overlay-context';
import type { QueryState } from '@/domain/query-state';
import { DraftEditor } from '@/services/writing/draft-editor';

/** Opens a task's draft. Typing does not re-render the caller; select from `editor.store`. */
export function useDraftEditor(taskId: string): QueryState<DraftEditor> {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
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

  usePreventRemove(isLoaded && error !== null, async ({ data }) => {
    const canLeave =
      (await editor.saveText()) ||
      (await showDialog({
        title: t('writing.unsavedTitle'),
        message: t('writing.unsavedHint'),
        confirmLabel: t('writing.leave'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return { data: isLoaded ? editor : undefined, error, refetch: () => editor.reloadDraft() };
}
