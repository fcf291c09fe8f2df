import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { useStarredWords } from '@/hooks/words/use-starred-words';

import { OfflineNotice } from '../offline-notice';
import { ExportButton } from './export-button';
import { WordList } from './word-list';

export function MyWordsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { query, loadMore, matchListing } = useStarredWords(searchText);
  const { matchCount = 0, totalCount = 0 } = query.data ?? {};

  const reviewMatches = (): void =>
    matchListing.mutate(undefined, {
      onSuccess: (wordIds) => navigation.navigate('WordStudy', { wordIds }),
    });

  const emptyState =
    totalCount === 0 ? (
      <EmptyState
        icon="star"
        tone="words"
        title={t('words.noStarsTitle')}
        hint={t('words.noStarsHint')}
        action={{ label: t('words.goStudy'), onPress: () => navigation.navigate('WordStudy') }}
      />
    ) : (
      <EmptyState
        icon="search"
        tone="words"
        title={t('words.noMatchTitle')}
        hint={t('words.noMatchHint')}
        action={{
          label: t('vocabulary.add.searchDictionary'),
          onPress: () => navigation.navigate('AddWords', { searchText }),
        }}
      />
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={t('words.myWords')}
          action={
            <IconButton
              icon="add"
              label={t('vocabulary.add.title')}
              onPress={() => navigation.navigate('AddWords')}
            />
          }
        />
      }
      footer={
        matchCount > 0 && (
          <Button label={t('words.reviewThese', { count: matchCount })} onPress={reviewMatches} />
        )
      }
    >
      <OfflineNotice />
      {totalCount > 0 && (
        <Row>
          <Column isFlexible>
            <SearchField
              label={t('words.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </Column>
          <ExportButton searchText={searchText} wordCount={matchCount} />
        </Row>
      )}
      <QueryView query={query}>
        {({ cards }) => <WordList cards={cards} onEndReached={loadMore} emptyState={emptyState} />}
      </QueryView>
    </Screen>
  );
}
