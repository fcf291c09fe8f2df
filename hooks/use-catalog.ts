import type { UseQueryResult } from '@tanstack/react-query';

import type { CatalogName } from '@/domain/content/manifest';
import { type CatalogItem, loadCatalog } from '@/services/content/content-service';

import { useContentQuery } from './use-local-query';

/** Lists a content collection. Only its first use on a phone needs the network. */
export function useCatalog<Name extends CatalogName>(
  name: Name,
): UseQueryResult<CatalogItem<Name>[]> {
  return useContentQuery(['catalog', name], (account) => loadCatalog(account, name));
}
