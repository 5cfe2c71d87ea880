import { randomUUID } from 'node:crypto';

import { getPage, listRecords } from 'dev/testing/api/lists';
import { defineRoute, getRecord, type Schemas } from 'dev/testing/api/route';
import type { ApiState } from 'dev/testing/api/state';
import { buildStakeholder } from 'dev/testing/feedbackFactories';
import { stakeholderResource } from 'src/offline/resources/stakeholders';

function saveStakeholder(
  { records }: ApiState,
  id: string,
  body: Schemas['StakeholderWrite'],
): Schemas['Stakeholder'] {
  const products = body.productIds.map(productId =>
    getRecord(records.products, productId),
  );
  return records.stakeholders.save(buildStakeholder(products, { ...body, id }));
}

export const stakeholderRoutes = [
  defineRoute('GET /stakeholders', ({ state, query }) => {
    const stakeholders = state.records.stakeholders.list();
    return getPage(
      listRecords(stakeholderResource, stakeholders, query),
      query,
    );
  }),

  defineRoute('GET /stakeholders/{id}', ({ state, id }) =>
    getRecord(state.records.stakeholders, id),
  ),

  defineRoute('POST /stakeholders', ({ state, body }) => {
    const id = randomUUID();
    state.emitEvent('stakeholder.created', id);
    return saveStakeholder(state, id, body);
  }),

  defineRoute('PUT /stakeholders/{id}', ({ state, id, body }) => {
    state.emitEvent('stakeholder.updated', id);
    return saveStakeholder(state, id, body);
  }),

  defineRoute('DELETE /stakeholders/{id}', ({ state, id }) => {
    state.records.stakeholders.delete(id);
    state.emitEvent('stakeholder.deleted', id);
  }),
];
