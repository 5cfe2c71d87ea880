import {
  defineRoute,
  getRecord,
  HttpError,
  type Schemas,
} from 'dev/testing/api/route';
import type { ApiState } from 'dev/testing/api/state';
import { buildProduct } from 'dev/testing/catalogFactories';

type Product = Schemas['Product'];

function saveProduct(state: ApiState, product: Product): Product {
  const { products } = state.records;
  if (
    products
      .list()
      .some(({ id, sku }) => sku === product.sku && id !== product.id)
  ) {
    throw new HttpError(422, 'validation_failed', { sku: 'duplicate' });
  }
  const change = products.has(product.id) ? 'updated' : 'created';
  state.emitEvent(`product.${change}`, product.id);
  return products.save(product);
}

export const productRoutes = [
  // The stand-in keeps no history, so every answer is the complete catalog.
  defineRoute('GET /products/changes', ({ state }) => ({
    version: 1,
    isComplete: true,
    products: state.records.products.list(),
    deletedIds: [],
  })),

  defineRoute('POST /products', ({ state, body }) =>
    saveProduct(state, buildProduct(body)),
  ),

  defineRoute('PUT /products/{id}', ({ state, id, body }) =>
    saveProduct(state, { ...getRecord(state.records.products, id), ...body }),
  ),

  defineRoute('DELETE /products/{id}', ({ state, id }) => {
    state.records.products.delete(id);
    state.emitEvent('product.deleted', id);
  }),
];
