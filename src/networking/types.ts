import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Query parameters of the list route `Path`, without the paging ones. */
export type ListFilters<Path extends keyof paths> = paths[Path] extends {
  get: { parameters: { query?: infer Query } };
}
  ? Omit<NonNullable<Query>, keyof PageRequest>
  : never;
