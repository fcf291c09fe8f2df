import { useState } from 'react';

import type { QueryState } from '@/domain/query-state';

/** Keeps the last data of `query` while it is offline or failing, so that its screen stays. */
export function useLastData<Data>(query: QueryState<Data>): QueryState<Data> {
  const [lastData, setLastData] = useState(query.data);
  if (query.data !== undefined && query.data !== lastData) setLastData(query.data);
  return { ...query, data: query.data ?? lastData };
}
