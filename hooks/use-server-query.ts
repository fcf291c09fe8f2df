import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import { useIsOnline } from '@/contexts/dependencies-context';
import { AppError } from '@/domain/app-error';
import type { QueryState } from '@/domain/query-state';
import type { Account } from '@/services/account';
import type { Page, PageCursor } from '@/services/firebase/pages';

const OFFLINE_STATE = { data: undefined, error: new AppError('offline') };
const FIRST_PAGE_CURSOR: PageCursor = null;

export interface ServerQuery<Data> extends QueryState<Data> {
  refetch(): Promise<unknown>;
}

export interface PagedQuery<Item> extends ServerQuery<Item[]> {
  /** Does nothing on the last page, or while the next page is loading. */
  loadMore(): void;
  isLoadingMore: boolean;
}

/** Loads from the server, and again on each return to the screen. Offline there is only an error. */
export function useServerQuery<Data>(
  key: unknown[],
  loadData: (account: Account) => Promise<Data>,
): ServerQuery<Data> {
  const account = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['server', account.uid, ...key],
    queryFn: () => loadData(account),
    subscribed: useIsFocused(),
  });
  return { ...(useIsOnline() ? { data, error } : OFFLINE_STATE), refetch: () => refetch() };
}

/** Like `useServerQuery`, a page at a time. When a later page fails, `error` accompanies `data`. */
export function usePagedQuery<Item extends { id: string }>(
  key: unknown[],
  loadPage: (account: Account, cursor: PageCursor) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const account = useAccount();
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchingNextPage } = useInfiniteQuery(
    {
      queryKey: ['server', account.uid, ...key],
      queryFn: ({ pageParam }) => loadPage(account, pageParam),
      initialPageParam: FIRST_PAGE_CURSOR,
      getNextPageParam: (page: Page<Item>) => page.nextCursor,
      select: ({ pages }) => mergePages(pages),
      subscribed: useIsFocused(),
    },
  );
  return {
    ...(useIsOnline() ? { data, error } : OFFLINE_STATE),
    refetch: () => refetch(),
    loadMore() {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
    isLoadingMore: isFetchingNextPage,
  };
}

/** A document whose sort key changed between two requests can be on two pages; it is kept once. */
function mergePages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
