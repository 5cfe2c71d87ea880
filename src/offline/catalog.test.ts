import { buildProduct } from 'dev/testing/catalogFactories';

import { applyChanges, EMPTY_CATALOG, filterProducts } from './catalog';

const bolt = buildProduct({ name: 'Bolt', sku: 'AB1' });
const filter = buildProduct({ name: 'Café filter', sku: 'A_1' });
const washer = buildProduct({ name: 'washer', sku: 'W1', active: false });
const NO_CHANGES = {
  version: 2,
  isComplete: false,
  products: [],
  deletedIds: [],
};
const catalog = applyChanges(EMPTY_CATALOG, {
  ...NO_CHANGES,
  version: 1,
  isComplete: true,
  products: [washer, filter, bolt],
});

describe('applyChanges', () => {
  it('sorts by name without case or accents', () => {
    expect(catalog.products).toEqual([bolt, filter, washer]);
  });

  it('moves a renamed product to its new position', () => {
    const renamed = { ...bolt, name: 'Screw' };

    expect(
      applyChanges(catalog, { ...NO_CHANGES, products: [renamed] }),
    ).toEqual({
      version: 2,
      products: [filter, renamed, washer],
    });
  });

  it('removes a deleted product', () => {
    const changes = { ...NO_CHANGES, deletedIds: [filter.id] };

    expect(applyChanges(catalog, changes).products).toEqual([bolt, washer]);
  });

  it('replaces the copy with a complete catalog', () => {
    const changes = { ...NO_CHANGES, isComplete: true, products: [bolt] };

    expect(applyChanges(catalog, changes).products).toEqual([bolt]);
  });

  it('returns the same object when nothing changed', () => {
    expect(applyChanges(catalog, NO_CHANGES)).toBe(catalog);
  });
});

describe('filterProducts', () => {
  it.each(['cafe', 'a_1', 'FILTER  caf'])('searches for "%s"', searchText => {
    expect(filterProducts(catalog.products, { searchText })).toEqual([filter]);
  });

  it('filters by the active flag', () => {
    expect(filterProducts(catalog.products, { active: false })).toEqual([
      washer,
    ]);
  });
});
