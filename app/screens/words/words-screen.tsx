import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeHeader } from '@/components/headers';
import { Menu, MenuItem } from '@/components/menu';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useRefreshBySync } from '@/hooks/use-sync-status';
import { useDailyStatus } from '@/hooks/words/use-daily-status';

import { OfflineNotice } from '../offline-notice';
import { BookCard } from './book-card';
import { StreakPill } from './streak-pill';
import { TodayCard } from './today-card';

export function WordsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDailyStatus();

  return (
    <Screen
      onRefresh={useRefreshBySync()}
      header={
        <BadgeHeader
          icon="albums"
          tone="words"
          title={t('words.title')}
          subtitle={t('words.subtitle')}
          action={query.data && <StreakPill streak={query.data.streak} />}
        />
      }
    >
      <OfflineNotice />
      <QueryView query={query} skeletonHeights={[184, 130]}>
        {(status) => (
          <>
            <TodayCard status={status} />
            <BookCard
              progress={status}
              onPress={() => navigation.navigate('Book', { book: status.book })}
            />
          </>
        )}
      </QueryView>
      <Menu>
        <MenuItem
          icon="star"
          tone="words"
          title={t('words.myWords')}
          detail={t('words.myWordsHint')}
          onPress={() => navigation.navigate('MyWords')}
        />
        <MenuItem
          icon="barbell"
          tone="scenarios"
          title={t('vocabulary.drills.title')}
          detail={t('vocabulary.drills.hint')}
          onPress={() => navigation.navigate('DrillList')}
        />
        <MenuItem
          icon="refresh"
          tone="writing"
          title={t('vocabulary.mistakes')}
          detail={t('vocabulary.mistakesHint')}
          onPress={() => navigation.navigate('Mistakes')}
        />
      </Menu>
      <Menu>
        <MenuItem
          icon="library"
          tone="listening"
          title={t('words.books')}
          detail={t('words.booksHint')}
          onPress={() => navigation.navigate('BookList')}
        />
        <MenuItem
          icon="checkmark-done"
          tone="reading"
          title={t('vocabulary.known.title')}
          detail={t('vocabulary.known.hint')}
          onPress={() => navigation.navigate('KnownWords')}
        />
      </Menu>
    </Screen>
  );
}
