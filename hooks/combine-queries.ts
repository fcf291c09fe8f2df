import type { QueryState } from '@/domain/query-state';

/** Has data once both queries do. Its `refetch` retries only those that failed. */
export function combineQueries<First, Second, Data>(
  first: QueryState<First>,
  second: QueryState<Second>,
  combineData: (firstData: First, secondData: Second) => Data,
): QueryState<Data> {
  return {
    data:
      first.data !== undefined && second.data !== undefined
        ? combineData(first.data, second.data)
        : undefined,
    error: first.error ?? second.error,
    refetch() {
      for (const query of [first, second]) if (query.error) query.refetch();
    },
  };
}
