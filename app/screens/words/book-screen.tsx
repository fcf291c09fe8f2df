import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { TouchableCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { List } from '@/components/list';
import { ProgressBar } from '@/components/progress-bar';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import { useStudyPlan } from '@/contexts/account-context';
import type { WordBook } from '@/domain/content/word';
import { usePremiumLock } from '@/hooks/use-premium-lock';
import { useBookActivation } from '@/hooks/use-study-plan-actions';
import { useBookUnits } from '@/hooks/words/use-word-books';
import type { BookUnit } from '@/services/words/word-book-service';

export function BookScreen({ route }: StaticScreenProps<{ book: WordBook }>): ReactElement {
  const { book } = route.params;
  return usePremiumLock()(book) ? <LockedBook book={book} /> : <BookUnits book={book} />;
}

function LockedBook({ book }: { book: WordBook }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<BackHeader title={book.title} />}>
      <EmptyState
        icon="lock-closed"
        tone="words"
        title={t('words.lockedTitle')}
        hint={t('words.lockedHint')}
        action={{ label: t('common.unlock'), onPress: () => navigation.navigate('Store') }}
      />
    </Screen>
  );
}

function BookUnits({ book }: { book: WordBook }): ReactElement {
  const { t } = useTranslation();
  const query = useBookUnits(book);
  const activation = useBookActivation();
  const isActive = useStudyPlan().wordBookId === book.id;
  return (
    <Screen
      header={<BackHeader title={book.title} />}
      isScrollable={false}
      footer={
        query.data &&
        !isActive && (
          <Button
            label={t('words.useBook')}
            isBusy={activation.isPending}
            onPress={() => activation.mutate(book)}
          />
        )
      }
    >
      <QueryView query={query} skeletonHeights={[76, 76, 76, 76, 76]}>
        {(units) => (
          <List
            data={units}
            keyExtractor={({ index }) => String(index)}
            renderItem={({ item }) => <UnitCard bookId={book.id} unit={item} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function UnitCard({ bookId, unit }: { bookId: string; unit: BookUnit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { index, title, coveredCount, wordCount } = unit;
  const caption = t('words.coveredOf', { covered: coveredCount, total: wordCount });

  return (
    <TouchableCard
      aria-label={`${title}, ${caption}`}
      onPress={() => navigation.navigate('Unit', { bookId, unitIndex: index, title })}
    >
      <Row>
        <AppText variant="figure" color={colors.warning}>
          {String(index + 1).padStart(2, '0')}
        </AppText>
        <Column gap="sm" isFlexible>
          <Row>
            <Column isFlexible>
              <AppText variant="label">{title}</AppText>
            </Column>
            <AppText variant="caption" color={colors.textSecondary}>
              {coveredCount} / {wordCount}
            </AppText>
          </Row>
          <ProgressBar tone="words" value={coveredCount} max={wordCount} label={caption} />
        </Column>
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </Row>
    </TouchableCard>
  );
}
