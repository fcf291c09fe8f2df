import type { ReactElement } from 'react';

import { BackHeader } from '@/components/headers';
import { ErrorState, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { AppError } from '@/domain/app-error';
import type { CatalogName } from '@/domain/content/manifest';
import { useCatalog } from '@/hooks/use-catalog';
import { useRefreshBySync } from '@/hooks/use-sync-status';
import type { CatalogItem } from '@/services/content/content-service';

interface CatalogItemViewProps<Name extends CatalogName> {
  catalogName: Name;
  itemId: string;
  /** The screen's title until the item has loaded. */
  title: string;
  children(item: CatalogItem<Name>): ReactElement;
}

/** Shows the screen of one catalog item, or else a screen that says why it is missing. */
export function CatalogItemView<Name extends CatalogName>({
  catalogName,
  itemId,
  title,
  children,
}: CatalogItemViewProps<Name>): ReactElement {
  const catalog = useCatalog(catalogName);
  const refreshBySync = useRefreshBySync();
  const item = catalog.data?.find(({ id }) => id === itemId);
  if (item) return children(item);
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryView query={catalog}>
        {() => <ErrorState error={new AppError('not-found')} onRetry={refreshBySync} />}
      </QueryView>
    </Screen>
  );
}
