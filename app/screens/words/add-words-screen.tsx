import { type StaticScreenProps, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';
import { useOverlays } from '@/contexts/overlay-context';
import { useDictionarySearch } from '@/hooks/words/use-dictionary-search';
import { type PastedList, usePastedList } from '@/hooks/words/use-pasted-list';

import { PasteForm } from './paste-form';
import { PastePreview } from './paste-preview';
import { WordList } from './word-list';

const TABS = ['search', 'paste'] as const;

export function AddWordsScreen({
  route,
}: StaticScreenProps<{ searchText: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('search');
  const [searchText, setSearchText] = useState(route.params?.searchText ?? '');
  const list = usePastedList();
  usePastedListExit(list);

  if (list.preview) return <PastePreview list={list} preview={list.preview} />;
  const header = (
    <>
      <BackHeader title={t('vocabulary.add.title')} />
      <SegmentedControl
        tone="words"
        choices={TABS.map((value) => ({ value, label: t(`vocabulary.add.${value}Tab`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  if (tab === 'paste') return <PasteForm header={header} list={list} />;
  return (
    <Screen header={header} isScrollable={false}>
      <SearchField
        label={t('vocabulary.add.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SearchResults searchText={searchText} />
    </Screen>
  );
}

/** Leaves once the words are added. Before that, back closes the preview, or asks first. */
function usePastedListExit({ text, preview, changeText, addition }: PastedList): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();

  usePreventRemove(text.trim() !== '' && !addition.isSuccess, async ({ data }) => {
    if (preview) return changeText(text);
    const isConfirmed = await showDialog({
      title: t('vocabulary.paste.discardTitle'),
      message: t('vocabulary.paste.discardMessage'),
      confirmLabel: t('vocabulary.paste.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (addition.isSuccess) navigation.goBack();
  }, [addition.isSuccess, navigation]);
}

function SearchResults({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useDictionarySearch(searchText.trim())}>
      {({ cards, searchText: searchedText }) => (
        <WordList
          cards={cards}
          emptyState={
            <EmptyState
              icon="search"
              tone="words"
              title={t(searchedText ? 'words.noMatchTitle' : 'vocabulary.add.searchTitle')}
              hint={t(searchedText ? 'words.noMatchHint' : 'vocabulary.add.searchHint')}
            />
          }
        />
      )}
    </QueryView>
  );
}
