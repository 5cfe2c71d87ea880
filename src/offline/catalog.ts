import type {
  CatalogChanges,
  Product,
  ProductFilters,
} from 'src/networking/products';
import { matchesValue } from 'src/utils/filters';
import { normalizeSearchText } from 'src/utils/search';

/** The phone's copy of every product, sorted by name. */
export interface Catalog {
  version: number;
  products: readonly Product[];
}

export const EMPTY_CATALOG: Catalog = { version: 0, products: [] };

// An unchanged product keeps its object, so its text is normalized only once.
const searchTexts = new WeakMap<Product, string>();

function getSearchText(product: Product): string {
  let searchText = searchTexts.get(product);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${product.name}\n${product.sku}`);
    searchTexts.set(product, searchText);
  }
  return searchText;
}

/** Avoids `localeCompare`, which is a native call per comparison on Hermes. */
function compareProducts(first: Product, second: Product): number {
  return getSearchText(first) < getSearchText(second) ? -1 : 1;
}

/** Merges two sorted lists in one pass. */
function mergeSorted(kept: readonly Product[], added: Product[]): Product[] {
  const merged: Product[] = [];
  let addedIndex = 0;
  for (const product of kept) {
    let next = added[addedIndex];
    while (next && compareProducts(next, product) < 0) {
      merged.push(next);
      next = added[++addedIndex];
    }
    merged.push(product);
  }
  return merged.concat(added.slice(addedIndex));
}

/** Returns `catalog` itself when `changes` holds nothing new. */
export function applyChanges(
  catalog: Catalog,
  { version, isComplete, products, deletedIds }: CatalogChanges,
): Catalog {
  if (!isComplete && products.length + deletedIds.length === 0) {
    return catalog;
  }
  const replacedIds = new Set([...deletedIds, ...products.map(({ id }) => id)]);
  const keptProducts = isComplete
    ? []
    : catalog.products.filter(({ id }) => !replacedIds.has(id));
  return {
    version,
    products: mergeSorted(keptProducts, [...products].sort(compareProducts)),
  };
}

export function filterProducts(
  products: readonly Product[],
  { searchText = '', active }: ProductFilters,
): Product[] {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  return products.filter(
    product =>
      matchesValue(active, product.active) &&
      words.every(word => getSearchText(product).includes(word)),
  );
}
