import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { BackHeader } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { colors } from '@/constants/theme';
import type { WritingTask } from '@/domain/content/writing-task';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useStudyTimer } from '@/hooks/use-study-timer';
import { useDraftEditor } from '@/hooks/writing/use-draft-editor';

import { CatalogItemView } from '../catalog-item-view';
import { ConflictNotice } from './conflict-notice';
import { DraftInput, type DraftInputProps } from './draft-input';
import { ModelEssay } from './model-essay';
import { NumberedList } from './numbered-list';
import { PhraseList } from './phrase-list';
import { TaskTags } from './task-tags';
import { UnsavedDraftGuard } from './unsaved-draft-guard';

const TABS = ['draft', 'outline', 'modelEssay'] as const;

export function WritingTaskScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
  const { t } = useTranslation();
  const { taskId } = route.params;
  return (
    <CatalogItemView catalogName="writingTasks" itemId={taskId} title={t('writing.title')}>
      {(task) => <TaskScreen key={task.id} task={task} />}
    </CatalogItemView>
  );
}

function TaskScreen({ task }: { task: WritingTask }): ReactElement {
  const { t } = useTranslation();
  const recordActivity = useStudyTimer();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hideKeyboardButton = isKeyboardVisible && (
    <IconButton icon="checkmark" label={t('writing.hideKeyboard')} onPress={Keyboard.dismiss} />
  );

  return (
    <Screen
      onTouchStart={recordActivity}
      header={<BackHeader title={task.title} action={hideKeyboardButton} />}
    >
      {!isKeyboardVisible && <PromptCard task={task} />}
      <QueryView query={useDraftEditor(task.id)} skeletonHeights={[48, 320]}>
        {(editor) => (
          <TaskTabs
            task={task}
            editor={editor}
            isKeyboardVisible={isKeyboardVisible}
            onType={recordActivity}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function PromptCard({ task }: { task: WritingTask }): ReactElement {
  return (
    <Card>
      <TaskTags task={task} />
      <AppText>{task.prompt.trim()}</AppText>
      {task.source !== null && (
        <AppText variant="caption" color={colors.textSecondary}>
          {task.source}
        </AppText>
      )}
    </Card>
  );
}

/** While the keyboard is open, only the input and the phrases share the space above it. */
function TaskTabs(props: DraftInputProps): ReactElement {
  const { task, editor, isKeyboardVisible } = props;
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('draft');
  const [isEssayRevealed, setIsEssayRevealed] = useState(false);
  const choices = TABS.map((value) => ({ value, label: t(`writing.tabs.${value}`) }));

  return (
    <>
      <UnsavedDraftGuard editor={editor} />
      {!isKeyboardVisible && (
        <SegmentedControl tone="writing" choices={choices} value={tab} onChange={setTab} />
      )}
      {tab === 'draft' && <ConflictNotice editor={editor} />}
      {tab === 'draft' && <DraftInput {...props} />}
      {tab === 'outline' && <NumberedList items={task.outline} />}
      {tab === 'modelEssay' ? (
        <ModelEssay
          task={task}
          isRevealed={isEssayRevealed}
          onReveal={() => setIsEssayRevealed(true)}
        />
      ) : (
        <PhraseList phrases={task.phrases} editor={editor} isCompact={isKeyboardVisible} />
      )}
    </>
  );
}
