import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  applyImport,
  createProduct,
  deleteProduct,
  type ImportPreview,
  type ImportResult,
  previewImport,
  type Product,
  type ProductFilters,
  type ProductWrite,
  updateProduct,
} from 'src/networking/products';
import type { TransferOptions } from 'src/networking/transport';
import { filterProducts } from 'src/offline/catalog';
import {
  CATALOG_KEY,
  createCatalogQuery,
  storeCatalogChanges,
} from 'src/offline/referenceData';
import type { LocalFile } from 'src/platform';
import type { ListState } from 'src/utils/listState';
import type { RecordState } from 'src/utils/recordState';
import { createStaticList } from 'src/utils/staticList';

import { useSession } from './services';
import { useLoadStatus } from './useLoadStatus';
import { useQueryRecord } from './useQueryRecord';

/** Lists products by name from the phone's copy of the catalog. */
export function useProductList({
  searchText,
  active,
}: ProductFilters = {}): ListState<Product> {
  const query = useQuery(createCatalogQuery(useSession()));
  const { data } = query;
  const items = useMemo(
    () => filterProducts(data?.products ?? [], { searchText, active }),
    [data?.products, searchText, active],
  );
  return { ...createStaticList(items), ...useLoadStatus(query) };
}

export function useProduct(productId: string): RecordState<Product> {
  const state = useQueryRecord(useQuery(createCatalogQuery(useSession())));
  const catalog = state.record;
  const record = catalog?.products.find(({ id }) => id === productId);
  return { ...state, record, isMissing: catalog !== undefined && !record };
}

/** Creates a product, or updates the one with `id`. */
export function useSaveProduct(): UseMutationResult<
  Product,
  Error,
  ProductWrite & { id?: string }
> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ id, ...values }) =>
      id ? updateProduct(client, id, values) : createProduct(client, values),
    onSuccess: product =>
      storeCatalogChanges(queryClient, { products: [product], deletedIds: [] }),
  });
}

/** The mutation's input is the product id. */
export function useDeleteProduct(): UseMutationResult<void, Error, string> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: productId => deleteProduct(client, productId),
    onSuccess: (_, productId) =>
      storeCatalogChanges(queryClient, {
        products: [],
        deletedIds: [productId],
      }),
  });
}

export function usePreviewImport(): UseMutationResult<
  ImportPreview,
  Error,
  TransferOptions & { file: LocalFile }
> {
  const { client } = useSession();
  return useMutation({
    mutationFn: ({ file, ...options }) => previewImport(client, file, options),
  });
}

/** Settles once the phone's catalog has the imported products. */
export function useApplyImport(): UseMutationResult<
  ImportResult,
  Error,
  { file: LocalFile; digest: string }
> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ file, digest }) => applyImport(client, file, digest),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CATALOG_KEY }),
  });
}
