import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Gradient } from '@/components/gradient';
import { Column } from '@/components/layout';
import { Tag } from '@/components/tag';
import { colors, spacing } from '@/constants/theme';
import type { WritingTask } from '@/domain/content/writing-task';

import { TaskTags } from './task-tags';

interface TaskCardProps {
  task: WritingTask;
  /** Undefined until a draft is started. */
  draftWordCount: number | undefined;
}

export function TaskCard({ task, draftWordCount }: TaskCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TouchableCard
      onPress={() => navigation.navigate('WritingTask', { taskId: task.id })}
      style={styles.card}
    >
      <Gradient tone="writing" style={styles.edge} />
      <Column gap="sm">
        <AppText variant="subheading">{task.title}</AppText>
        <TaskTags task={task}>
          {draftWordCount !== undefined && (
            <Tag
              icon="create"
              label={t('writing.written', { count: draftWordCount })}
              color={colors.success}
            />
          )}
        </TaskTags>
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
          {task.prompt}
        </AppText>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingVertical: spacing.md },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.xs },
});
