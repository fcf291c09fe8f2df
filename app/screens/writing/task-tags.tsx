import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { gradients } from '@/constants/theme';
import type { WritingTask } from '@/domain/content/writing-task';

import { OriginTag } from '../exercises/exercise-labels';

interface TaskTagsProps {
  task: WritingTask;
  /** Further tags. */
  children?: ReactNode;
}

export function TaskTags({ task, children }: TaskTagsProps): ReactElement {
  const { t } = useTranslation();
  const { examType, minWords, maxWords } = task;
  return (
    <Row gap="xs" isWrapping>
      <Tag label={examType} color={gradients.writing[0]} />
      <OriginTag item={task} />
      <Tag label={t('writing.wordRange', { minWords, maxWords })} />
      {children}
    </Row>
  );
}
