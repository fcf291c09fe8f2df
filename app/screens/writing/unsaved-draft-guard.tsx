import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOverlays } from '@/contexts/overlay-context';
import type { DraftEditor } from '@/services/writing/draft-editor';

/**
 * Saves unsaved text before the screen closes, and asks if that fails.
 * It is a component, not a hook, so that typing does not re-render the screen.
 */
export function UnsavedDraftGuard({ editor }: { editor: DraftEditor }): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const isUnsaved = useStore(
    editor.store,
    ({ saveStatus }) => saveStatus === 'saving' || saveStatus === 'failed',
  );

  usePreventRemove(isUnsaved, async ({ data }) => {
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

  return null;
}
