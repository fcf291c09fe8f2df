import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { BackHeader } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useKnownChange, useKnownWords } from '@/hooks/words/use-known-words';

import { WordList } from './word-list';

export function KnownWordsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, loadMore } = useKnownWords();
  const knownChange = useKnownChange();
  const acceptTap = useTapGuard();

  return (
    <Screen isScrollable={false} header={<BackHeader title={t('vocabulary.known.title')} />}>
      <QueryView query={query}>
        {(cards) => (
          <WordList
            cards={cards}
            onEndReached={loadMore}
            header={
              cards.length > 0 ? (
                <Notice icon="information-circle" text={t('vocabulary.known.explanation')} />
              ) : undefined
            }
            renderAction={({ word }) => (
              <IconButton
                isPlain
                icon="arrow-undo"
                color={colors.accent}
                label={t('vocabulary.known.restore', { headword: word.headword })}
                onPress={() =>
                  acceptTap() && knownChange.mutate({ wordIds: [word.id], isKnown: false })
                }
              />
            )}
            emptyState={
              <EmptyState
                icon="checkmark-done"
                tone="reading"
                title={t('vocabulary.known.emptyTitle')}
                hint={t('vocabulary.known.emptyHint')}
                action={{
                  label: t('words.goStudy'),
                  onPress: () => navigation.navigate('WordStudy'),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
