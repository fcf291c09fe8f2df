import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { BackHeader } from '@/components/headers';
import { Column, Row } from '@/components/layout';
import { List } from '@/components/list';
import { Screen } from '@/components/screen';
import { Tag } from '@/components/tag';
import { colors, spacing } from '@/constants/theme';
import { formatMeaning } from '@/domain/meaning';
import { normalizeSearchText } from '@/domain/text';
import type { PastedList } from '@/hooks/words/use-pasted-list';
import type { ListMatch, ListPreview } from '@/services/words/pasted-list-service';

interface PastePreviewProps {
  list: PastedList;
  preview: ListPreview;
}

export function PastePreview({ list, preview }: PastePreviewProps): ReactElement {
  const { t } = useTranslation();
  const newWordCount = list.newWordIds.length;
  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={t('vocabulary.paste.previewTitle')} />}
      footer={
        newWordCount > 0 ? (
          <Button
            label={t('vocabulary.paste.confirm', { count: newWordCount })}
            isBusy={list.addition.isPending}
            onPress={() => list.acceptTap() && list.addition.mutate()}
          />
        ) : (
          <Button
            label={t('vocabulary.paste.edit')}
            onPress={() => list.acceptTap() && list.changeText(list.text)}
          />
        )
      }
    >
      <List
        data={preview.matches}
        keyExtractor={({ word }) => word.id}
        renderItem={({ item }) => <MatchRow match={item} />}
        ListHeaderComponent={<MatchSummary preview={preview} newWordCount={newWordCount} />}
      />
    </Screen>
  );
}

interface MatchSummaryProps {
  preview: ListPreview;
  newWordCount: number;
}

function MatchSummary({ preview, newWordCount }: MatchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { matches, unmatchedEntries } = preview;
  return (
    <Column>
      <Card>
        <Row gap="xs">
          <Figure
            value={newWordCount}
            label={t('vocabulary.paste.newWords')}
            color={colors.accent}
          />
          <Figure value={matches.length - newWordCount} label={t('vocabulary.paste.starred')} />
          <Figure
            value={unmatchedEntries.length}
            label={t('vocabulary.paste.unmatched')}
            color={colors.warning}
          />
        </Row>
      </Card>
      {unmatchedEntries.length > 0 && (
        <Card isSolid style={styles.row}>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('vocabulary.paste.unmatchedHint')}
          </AppText>
          <AppText variant="label" color={colors.warning} selectable>
            {unmatchedEntries.join(', ')}
          </AppText>
        </Card>
      )}
    </Column>
  );
}

function MatchRow({ match: { entry, word, isStarred } }: { match: ListMatch }): ReactElement {
  const { t } = useTranslation();
  const isRespelled = normalizeSearchText(entry) !== normalizeSearchText(word.headword);
  return (
    <Card accessible style={styles.row}>
      <Row gap="sm" isWrapping>
        <AppText variant="subheading">{word.headword}</AppText>
        {isRespelled && <Tag label={t('vocabulary.paste.pastedAs', { entry })} />}
        {isStarred && (
          <Tag icon="star" label={t('vocabulary.paste.starred')} color={colors.warning} />
        )}
      </Row>
      <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
        {formatMeaning(word)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingVertical: spacing.md } });
