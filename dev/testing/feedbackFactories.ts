import { randomUUID } from 'node:crypto';

import type { Schemas } from './api/route';

type Feedback = Schemas['Feedback'];
type Stakeholder = Schemas['Stakeholder'];

export function buildFeedback(
  owner: Schemas['User'],
  product: Schemas['ProductReference'],
  overrides: Partial<Feedback> = {},
): Feedback {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    ownerId: owner.id,
    ownerName: owner.name,
    kind: 'complaint',
    customerName: 'Harbour Foods',
    productId: product.id,
    productName: product.name,
    priority: 'normal',
    description: 'The seal leaks.',
    attachmentId: null,
    attachment: null,
    status: 'open',
    notifiedCount: 1,
    pendingNoticeCount: 0,
    unnotifiedCount: 0,
    revision: 0,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}

export function buildStakeholder(
  products: Schemas['ProductReference'][],
  overrides: Partial<Stakeholder> = {},
): Stakeholder {
  return {
    id: randomUUID(),
    name: 'Ines Duarte',
    email: 'ines@product.example',
    productIds: products.map(({ id }) => id),
    products: products.map(({ id, name }) => ({ id, name })),
    ...overrides,
  };
}
