import type { KeyValueStorage } from 'src/platform';

/** Pass `values` to inspect what was stored. */
export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}
