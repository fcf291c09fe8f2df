import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { colors } from '@/constants/theme';
import { useOverlays } from '@/contexts/overlay-context';
import { countExcessCharacters } from '@/domain/writing';
import type { DraftEditor } from '@/services/writing/draft-editor';

/** Offers the text that lost a sync conflict, while there is one. */
export function ConflictNotice({ editor }: { editor: DraftEditor }): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const conflictText = useStore(editor.store, (state) => state.conflictText);
  if (conflictText === null) return null;

  return (
    <>
      <Notice
        icon="copy"
        text={t('writing.conflict.notice')}
        action={
          <Button
            variant="text"
            label={t('writing.conflict.view')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <ConflictSheet editor={editor} text={conflictText} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

interface ConflictSheetProps {
  editor: DraftEditor;
  text: string;
  onClose(): void;
}

function ConflictSheet({ editor, text, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  // A restore stores the current text as `conflictText`, which has the same length limit.
  const isOverLimit = useStore(editor.store, (state) => countExcessCharacters(state.text) > 0);

  const handleRestore = (): void => {
    onClose();
    void editor.restoreConflictText();
  };
  const handleDiscard = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: t('writing.conflict.discardTitle'),
      message: t('writing.conflict.discardHint'),
      confirmLabel: t('writing.conflict.confirmDiscard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await editor.discardConflictText();
  };
  const actions = (
    <>
      <Button
        label={t('writing.conflict.restore')}
        isDisabled={isOverLimit}
        onPress={handleRestore}
      />
      <Button variant="text" label={t('writing.conflict.discard')} onPress={handleDiscard} />
    </>
  );

  return (
    <Sheet title={t('writing.conflict.title')} onClose={onClose} footer={actions}>
      <AppText color={colors.textSecondary}>
        {t(isOverLimit ? 'writing.conflict.overLimitHint' : 'writing.conflict.hint')}
      </AppText>
      <Card isSolid>
        <AppText variant="reading" selectable>
          {text}
        </AppText>
      </Card>
    </Sheet>
  );
}
