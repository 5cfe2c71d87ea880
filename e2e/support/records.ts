import { randomUUID } from 'node:crypto';

import type { Schemas } from 'src/networking/types';

import type { Member } from './apiClient';

export async function createEntry(
  { api }: Member,
  overrides: Partial<Schemas['EntryWrite']> = {},
): Promise<Schemas['Entry']> {
  const { data } = await api.put(`/entries/${randomUUID()}`, {
    type: 'meeting',
    contactName: 'Dana Whitfield',
    company: 'Harbour Foods',
    occurredAt: new Date().toISOString(),
    notes: '',
    ...overrides,
  });
  return data;
}

export async function createProduct({
  api,
}: Member): Promise<Schemas['Product']> {
  const { data } = await api.post('/products', {
    name: 'Bilge pump',
    sku: 'BP-200',
    unitPrice: '100.00',
    currency: 'USD',
  });
  return data;
}

/** `path` is a list route, such as `/entries`. */
export async function listRecords(
  { api }: Member,
  path: string,
): Promise<{ id: string }[]> {
  return (await api.get(path, { params: { limit: 500 } })).data.items;
}
