import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Touchable } from '@/components/touchable';
import { colors, spacing } from '@/constants/theme';
import type { BookProgress } from '@/services/words/word-book-service';

import { BookCover } from './book-cover';

interface BookCardProps {
  progress: BookProgress;
  onPress(): void;
  isHighlighted?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  footer?: ReactNode;
}

function describeProgress(
  t: TFunction,
  { book, coveredCount, isDownloaded }: BookProgress,
): string {
  return isDownloaded
    ? t('words.coveredOf', { covered: coveredCount, total: book.wordCount })
    : t('words.wordCount', { count: book.wordCount });
}

export function BookCard({
  progress,
  onPress,
  isHighlighted,
  trailing,
  footer,
}: BookCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card isHighlighted={isHighlighted} style={[styles.card, !!footer && styles.cardWithFooter]}>
      <Touchable
        aria-label={`${progress.book.title}, ${describeProgress(t, progress)}`}
        aria-selected={isHighlighted}
        onPress={onPress}
      >
        <Row>
          <BookSummary progress={progress} />
          {trailing ?? <Icon name="chevron-forward" color={colors.textSecondary} />}
        </Row>
      </Touchable>
      {footer}
    </Card>
  );
}

/** The cover, title and progress of a book, for a `Row`. */
export function BookSummary({ progress }: { progress: BookProgress }): ReactElement {
  const { t } = useTranslation();
  const { book, coveredCount } = progress;
  const caption = describeProgress(t, progress);
  return (
    <>
      <BookCover book={book} />
      <Column gap="xs" isFlexible>
        <AppText variant="subheading">{book.title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {caption}
        </AppText>
        <ProgressBar tone="words" value={coveredCount} max={book.wordCount} label={caption} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  cardWithFooter: { paddingBottom: spacing.xs },
});
