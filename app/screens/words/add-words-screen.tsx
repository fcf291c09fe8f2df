import { type StaticScreenProps, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { ErrorNotice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';
import { TextField } from '@/components/text-field';
import { colors } from '@/constants/theme';
import { useOverlays } from '@/contexts/overlay-context';
import { useDictionarySearch } from '@/hooks/words/use-dictionary-search';
import { type PastedList, usePastedList } from '@/hooks/words/use-pasted-list';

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

function PasteForm({ header, list }: { header: ReactElement; list: PastedList }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={header}
      footer={
        <>
          {list.errorText !== null && <ErrorNotice text={list.errorText} />}
          <Button
            label={t('vocabulary.paste.preview')}
            isDisabled={list.text.trim() === ''}
            isBusy={list.matching.isPending}
            onPress={() => list.matching.mutate()}
          />
        </>
      }
    >
      <TextField
        multiline
        label={t('vocabulary.paste.field')}
        placeholder={t('vocabulary.paste.example')}
        value={list.text}
        onChangeText={list.changeText}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.field}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('vocabulary.paste.hint')}
      </AppText>
    </Screen>
  );
}

// A fixed height makes a long list scroll inside the field.
const styles = StyleSheet.create({ field: { height: 220 } });
