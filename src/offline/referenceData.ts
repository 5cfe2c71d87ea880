import {
  type QueryClient,
  QueryObserver,
  queryOptions,
} from '@tanstack/react-query';

import { fetchOrganization } from 'src/networking/organization';
import {
  type CatalogChanges,
  fetchCatalogChanges,
} from 'src/networking/products';
import type { Unsubscribe } from 'src/platform';

import { applyChanges, type Catalog, EMPTY_CATALOG } from './catalog';
import type { QueryContext } from './recordQueries';

export const CATALOG_KEY = ['catalog'];

export function createOrganizationQuery({ client }: QueryContext) {
  return queryOptions({
    queryKey: ['organization'],
    queryFn: () => fetchOrganization(client),
  });
}

function readCatalog(queryClient: QueryClient): Catalog {
  return queryClient.getQueryData<Catalog>(CATALOG_KEY) ?? EMPTY_CATALOG;
}

/** A refetch downloads only the products that changed since the last one. */
export function createCatalogQuery({ client, queryClient }: QueryContext) {
  return queryOptions({
    queryKey: CATALOG_KEY,
    async queryFn() {
      const { version } = readCatalog(queryClient);
      const changes = await fetchCatalogChanges(client, version);
      return applyChanges(readCatalog(queryClient), changes);
    },
    // `applyChanges` keeps unchanged products, without a deep comparison.
    structuralSharing: false,
  });
}

/** Shows the user's own write at once. The next refetch confirms it. */
export function storeCatalogChanges(
  queryClient: QueryClient,
  changes: Pick<CatalogChanges, 'products' | 'deletedIds'>,
): void {
  queryClient.setQueryData<Catalog>(
    CATALOG_KEY,
    catalog =>
      catalog &&
      applyChanges(catalog, {
        ...changes,
        version: catalog.version,
        isComplete: false,
      }),
  );
  queryClient.invalidateQueries({ queryKey: CATALOG_KEY });
}

/**
 * Keeps the organization and the catalog current while no screen shows them,
 * since live updates refetch only observed queries.
 */
export function observeReferenceData(context: QueryContext): Unsubscribe {
  const { queryClient } = context;
  const unsubscribers = [
    new QueryObserver(queryClient, createOrganizationQuery(context)),
    new QueryObserver(queryClient, createCatalogQuery(context)),
  ].map(observer => observer.subscribe(() => {}));
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
