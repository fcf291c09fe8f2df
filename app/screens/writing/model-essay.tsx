import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { SectionHeading } from '@/components/headers';
import { colors } from '@/constants/theme';
import type { WritingTask } from '@/domain/content/writing-task';

import { LookupText } from '../words/lookup-text';
import { NumberedList } from './numbered-list';

interface ModelEssayProps {
  task: WritingTask;
  isRevealed: boolean;
  onReveal(): void;
}

export function ModelEssay({ task, isRevealed, onReveal }: ModelEssayProps): ReactElement {
  const { t } = useTranslation();
  if (!isRevealed) {
    return (
      <EmptyState
        icon="eye-off"
        tone="writing"
        title={t('writing.modelEssayCoverTitle')}
        hint={t('writing.modelEssayCoverHint')}
        action={{ label: t('writing.showModelEssay'), onPress: onReveal }}
      />
    );
  }
  return (
    <>
      <Card isSolid>
        <LookupText text={task.modelEssay.trim()} />
        <AppText variant="caption" color={colors.textSecondary}>
          {t('exercises.lookupHint')}
        </AppText>
      </Card>
      {task.modelEssayNotes.length > 0 && (
        <>
          <SectionHeading title={t('writing.modelEssayNotes')} />
          <NumberedList items={task.modelEssayNotes} />
        </>
      )}
    </>
  );
}
