import type { ApiClient } from './transport';
import type { ListFilters, Schemas } from './types';

export type Product = Schemas['Product'];
export type ProductWrite = Schemas['ProductWrite'];
export type ProductFilters = ListFilters<'/products'>;
export type CatalogChanges = Schemas['CatalogChanges'];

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
