import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/button';
import { BackHeader } from '@/components/headers';
import { Row } from '@/components/layout';
import { List } from '@/components/list';
import { SelectionMark } from '@/components/option-card';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Tag } from '@/components/tag';
import { colors, spacing } from '@/constants/theme';
import { useStudyPlan } from '@/contexts/account-context';
import { usePremiumLock } from '@/hooks/use-premium-lock';
import { useBookActivation } from '@/hooks/use-study-plan-actions';
import { useRefreshBySync } from '@/hooks/use-sync-status';
import { useBookProgressList } from '@/hooks/words/use-word-books';
import type { BookProgress } from '@/services/words/word-book-service';

import { OfflineNotice } from '../offline-notice';
import { BookCard } from './book-card';

export function BookListScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshBySync = useRefreshBySync();
  return (
    <Screen header={<BackHeader title={t('words.books')} />} isScrollable={false}>
      <OfflineNotice />
      <QueryView query={useBookProgressList()} skeletonHeights={[134, 134, 134, 134]}>
        {(books) => (
          <List
            data={books}
            keyExtractor={({ book }) => book.id}
            renderItem={({ item }) => <BookChoice progress={item} />}
            onRefresh={refreshBySync}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function BookChoice({ progress }: { progress: BookProgress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activation = useBookActivation();
  const { book, isDownloaded } = progress;
  const isActive = useStudyPlan().wordBookId === book.id;
  const isLocked = usePremiumLock()(book);

  return (
    <BookCard
      progress={progress}
      isHighlighted={isActive}
      onPress={() => (isLocked ? navigation.navigate('Store') : activation.mutate(book))}
      trailing={
        activation.isPending ? (
          <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
        ) : (
          <SelectionMark isSelected={isActive} isLocked={isLocked} />
        )
      }
      footer={
        <Row gap="xs">
          <Row gap="xs" isFlexible isWrapping style={{ paddingVertical: spacing.sm }}>
            {isActive && <Tag label={t('words.activeBook')} color={colors.accent} />}
            {book.premium && (
              <Tag icon="diamond" label={t('common.member')} color={colors.warning} />
            )}
            {!isLocked && !isActive && (
              <Tag
                icon={isDownloaded ? 'cloud-done' : 'cloud-download-outline'}
                label={t(isDownloaded ? 'words.downloaded' : 'words.notDownloaded')}
              />
            )}
          </Row>
          <Button
            variant="text"
            label={t('words.wordList')}
            onPress={() => navigation.navigate('Book', { book })}
          />
        </Row>
      }
    />
  );
}
