import type { LocalFile } from 'src/platform';

import type { ApiClient, TransferOptions } from './transport';
import type { ListFilters, Schemas } from './types';

export type Product = Schemas['Product'];
export type ProductWrite = Schemas['ProductWrite'];
export type ProductFilters = ListFilters<'/products'>;
export type CatalogChanges = Schemas['CatalogChanges'];
export type ImportPreview = Schemas['ImportPreview'];
export type ImportResult = Schemas['ImportResult'];

export function fetchCatalogChanges(
  client: ApiClient,
  afterVersion: number,
): Promise<CatalogChanges> {
  return client.sendRequest({
    url: '/products/changes',
    params: { afterVersion },
  });
}

export function createProduct(
  client: ApiClient,
  data: ProductWrite,
): Promise<Product> {
  return client.sendRequest({ method: 'POST', url: '/products', data });
}

export function updateProduct(
  client: ApiClient,
  productId: string,
  data: ProductWrite,
): Promise<Product> {
  return client.sendRequest({
    method: 'PUT',
    url: `/products/${productId}`,
    data,
  });
}

export function deleteProduct(
  client: ApiClient,
  productId: string,
): Promise<void> {
  return client.sendRequest({
    method: 'DELETE',
    url: `/products/${productId}`,
  });
}

export function previewImport(
  client: ApiClient,
  file: LocalFile,
  options: TransferOptions,
): Promise<ImportPreview> {
  return client.uploadFile({
    url: '/products/import/preview',
    file,
    ...options,
  });
}

/** `digest` comes from the preview of the same `file`. */
export function applyImport(
  client: ApiClient,
  file: LocalFile,
  digest: string,
): Promise<ImportResult> {
  return client.uploadFile({ url: `/products/import?digest=${digest}`, file });
}
