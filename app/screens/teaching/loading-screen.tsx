import type { ReactElement } from 'react';

import { BackHeader } from '@/components/headers';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import type { QueryState } from '@/domain/query-state';

interface LoadingScreenProps {
  title: string;
  query: QueryState<unknown>;
}

/** Stands in for a pushed screen, with a skeleton or an error, until `query` has data. */
export function LoadingScreen({ title, query }: LoadingScreenProps): ReactElement {
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
