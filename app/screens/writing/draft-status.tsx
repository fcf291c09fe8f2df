import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { colors } from '@/constants/theme';
import type { WritingTask } from '@/domain/content/writing-task';
import { countWords } from '@/domain/text';
import { MAX_DRAFT_LENGTH } from '@/domain/user-collections';
import { assessLength, countExcessCharacters } from '@/domain/writing';
import type { DraftEditor, SaveStatus } from '@/services/writing/draft-editor';

interface Appearance {
  icon: IconName;
  color: string;
}

const WITHIN_RANGE: Appearance = { icon: 'checkmark-circle', color: colors.success };
const OUTSIDE_RANGE: Appearance = { icon: 'alert-circle', color: colors.warning };
const SAVE_APPEARANCES: Record<SaveStatus, Appearance> = {
  saving: { icon: 'ellipsis-horizontal', color: colors.textSecondary },
  saved: { icon: 'checkmark-done', color: colors.textSecondary },
  synced: { icon: 'sync', color: colors.accent },
  failed: { icon: 'warning', color: colors.error },
};

interface DraftStatusProps {
  task: WritingTask;
  editor: DraftEditor;
}

/** The word count against the task's range, the character limit and the save status. */
export function DraftStatus({ task, editor }: DraftStatusProps): ReactElement {
  const { t } = useTranslation();
  const { text, saveStatus } = useStore(editor.store);
  const wordCount = countWords(text);
  const excessCount = countExcessCharacters(text);
  const { verdict, difference } = assessLength(wordCount, task);
  const isUntouched = text === '' && saveStatus === 'saved';

  return (
    <>
      {excessCount > 0 && (
        <AppText role="alert" variant="caption" color={colors.error}>
          {t('writing.overLimit', { count: excessCount, limit: MAX_DRAFT_LENGTH })}
        </AppText>
      )}
      <Row gap="xs" isWrapping style={styles.row}>
        <StatusLabel
          text={t(`writing.length.${verdict}`, { count: wordCount, difference })}
          {...(verdict === 'within' ? WITHIN_RANGE : OUTSIDE_RANGE)}
        />
        {!isUntouched && (
          <StatusLabel
            text={t(`writing.saveStatus.${saveStatus}`)}
            {...SAVE_APPEARANCES[saveStatus]}
          />
        )}
      </Row>
      {saveStatus === 'failed' && (
        <Button variant="text" label={t('common.retry')} onPress={() => void editor.saveText()} />
      )}
    </>
  );
}

function StatusLabel({ icon, color, text }: Appearance & { text: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <AppText variant="tag" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
