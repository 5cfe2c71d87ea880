import { randomUUID } from 'node:crypto';

import { defineRoute, type Schemas } from 'dev/testing/api/route';
import type { ApiState } from 'dev/testing/api/state';
import { buildOrganization } from 'dev/testing/catalogFactories';

export function getOrganization(state: ApiState): Schemas['Organization'] {
  return state.records.organizations.list()[0] ?? buildOrganization();
}

export const organizationRoutes = [
  defineRoute('GET /organization', ({ state }) => getOrganization(state)),

  defineRoute('PUT /organization', ({ state, body }) => {
    const organization = { ...getOrganization(state), ...body };
    state.emitEvent('organization.updated', organization.id);
    return state.records.organizations.save(organization);
  }),

  defineRoute('POST /organization/logo', ({ state }) =>
    state.records.organizations.save({
      ...getOrganization(state),
      logoStorageId: randomUUID(),
    }),
  ),

  defineRoute('DELETE /organization/logo', ({ state }) =>
    state.records.organizations.save({
      ...getOrganization(state),
      logoStorageId: null,
    }),
  ),

  defineRoute('GET /organization/options', () => ({
    currencies: [
      { code: 'EUR', name: 'Euro' },
      { code: 'NOK', name: 'Norwegian Krone' },
      { code: 'USD', name: 'US Dollar' },
    ],
    timeZones: [
      { name: 'UTC', country: null },
      { name: 'America/New_York', country: 'United States' },
      { name: 'Europe/Oslo', country: 'Norway' },
    ],
  })),
];
