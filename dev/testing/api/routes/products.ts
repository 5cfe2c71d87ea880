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

/** The stand-in parses no file: every price list holds these rows. */
const IMPORTED_BOLT = {
  name: 'Bolt',
  sku: 'B1',
  unitPrice: '12.50',
  currency: 'USD',
  active: true,
};
const IMPORT_PREVIEW: Schemas['ImportPreview'] = {
  digest: 'digest',
  acceptedRows: [
    { rowNumber: 2, action: 'create', values: IMPORTED_BOLT, previous: null },
  ],
  refusedRows: [
    {
      rowNumber: 3,
      name: 'Nut',
      sku: 'N1',
      reason: 'ambiguous_price',
      value: '1,250',
    },
  ],
};

export const productRoutes = [
  defineRoute('POST /products/import/preview', () => IMPORT_PREVIEW),

  defineRoute('POST /products/import', ({ state }) => {
    saveProduct(state, buildProduct(IMPORTED_BOLT));
    return { createdCount: 1, updatedCount: 0 };
  }),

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
