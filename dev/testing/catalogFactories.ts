import { randomUUID } from 'node:crypto';

import type { Schemas } from './api/route';

type Product = Schemas['Product'];
type Organization = Schemas['Organization'];

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: randomUUID(),
    name: 'Bilge pump',
    sku: 'BP-200',
    unitPrice: '100.00',
    currency: 'USD',
    active: true,
    ...overrides,
  };
}

/** The id is constant, so saving the result replaces the organization. */
export function buildOrganization(
  overrides: Partial<Organization> = {},
): Organization {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Clearwater Systems',
    address: '',
    taxNumber: '',
    logoStorageId: null,
    currency: 'USD',
    timeZone: 'UTC',
    defaultTaxPct: '0.000',
    defaultValidityDays: 30,
    defaultTerms: '',
    ...overrides,
  };
}
