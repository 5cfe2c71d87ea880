import { randomUUID } from 'node:crypto';

import type { Schemas } from './api/route';

type User = Schemas['User'];
type Entry = Schemas['Entry'];

/** The API stand-in accepts this password for every user. */
export const TEST_PASSWORD = 'correct horse battery';

/** The API stand-in accepts this reset or invite code for every user. */
export const TEST_CODE = '12345678';

export function buildUser(overrides: Partial<User> = {}): User {
  const name = overrides.name ?? 'Sam Rivera';
  return {
    id: randomUUID(),
    name,
    email: `${name.toLowerCase().replaceAll(' ', '.')}@company.example`,
    role: 'sales',
    active: true,
    region: null,
    createdAt: '2024-01-15T09:00:00.000Z',
    lastLocation: null,
    inviteStatus: 'joined',
    ...overrides,
  };
}

export function buildManager(overrides: Partial<User> = {}): User {
  return buildUser({ name: 'Maya Chen', role: 'manager', ...overrides });
}

export function buildEntry(owner: User, overrides: Partial<Entry> = {}): Entry {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    ownerId: owner.id,
    ownerName: owner.name,
    type: 'meeting',
    contactName: 'Dana Whitfield',
    company: 'Harbour Foods',
    occurredAt: now,
    notes: '',
    followUpAt: null,
    followUpDoneAt: null,
    location: null,
    revision: 1,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}
