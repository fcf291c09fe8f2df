import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Gradient } from '@/components/gradient';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { colors, radii, spacing } from '@/constants/theme';
import { containsPhrase } from '@/domain/writing';
import type { DraftEditor } from '@/services/writing/draft-editor';

interface PhraseListProps {
  phrases: string[];
  editor: DraftEditor;
  /** One scrolling row, for the space above the keyboard. */
  isCompact?: boolean;
}

/** The task's useful phrases, each ticked once the draft contains it. */
export function PhraseList({ phrases, editor, isCompact }: PhraseListProps): ReactElement | null {
  const { t } = useTranslation();
  if (phrases.length === 0) return null;
  const pills = phrases.map((phrase) => (
    <PhrasePill key={phrase} phrase={phrase} editor={editor} />
  ));

  return isCompact ? (
    <ScrollView horizontal keyboardShouldPersistTaps="always" style={styles.scrollView}>
      <Row gap="sm">{pills}</Row>
    </ScrollView>
  ) : (
    <Column gap="sm">
      <AppText role="heading" variant="caption" color={colors.textSecondary}>
        {t('writing.phrases')}
      </AppText>
      <Row gap="sm" isWrapping>
        {pills}
      </Row>
    </Column>
  );
}

function PhrasePill({ phrase, editor }: { phrase: string; editor: DraftEditor }): ReactElement {
  const { t } = useTranslation();
  const isUsed = useStore(editor.store, ({ text }) => containsPhrase(text, phrase));
  const color = isUsed ? colors.textOnBright : colors.text;
  return (
    <Row
      gap="xs"
      accessible
      aria-label={isUsed ? t('writing.phraseUsed', { phrase }) : phrase}
      style={styles.pill}
    >
      {isUsed && <Gradient tone="writing" style={StyleSheet.absoluteFill} />}
      {isUsed && <Icon name="checkmark" size={14} color={color} />}
      <AppText variant="caption" face="semibold" color={color} style={styles.phrase}>
        {phrase}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  pill: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  phrase: { flexShrink: 1 },
});
