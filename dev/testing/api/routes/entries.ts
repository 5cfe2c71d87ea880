import { getPage, listRecords, listVisible } from 'dev/testing/api/lists';
import type { Schemas } from 'dev/testing/api/route';
import { defineRoute, getRecord } from 'dev/testing/api/route';
import type { ApiState } from 'dev/testing/api/state';
import { buildEntry } from 'dev/testing/factories';
import type { EntryFilters } from 'src/networking/entries';
import { entryResource } from 'src/offline/resources/entries';

export function listEntries(
  state: ApiState,
  user: Schemas['User'],
  filters: EntryFilters,
): Schemas['Entry'][] {
  const entries = listVisible(state.records.entries, user);
  return listRecords(entryResource, entries, filters);
}

export const entryRoutes = [
  defineRoute('GET /entries', ({ state, user, query }) =>
    getPage(listEntries(state, user, query), query),
  ),

  defineRoute('GET /entries/{id}', ({ state, id }) =>
    getRecord(state.records.entries, id),
  ),

  defineRoute('PUT /entries/{id}', ({ state, user, id, body }) => {
    const stored = state.records.entries.get(id);
    const { location } = body;
    state.emitEvent(stored ? 'entry.updated' : 'entry.created', id);
    return state.records.entries.save(
      buildEntry(user, {
        ...stored,
        ...body,
        id,
        location: location ? { lat: location.lat, lng: location.lng } : null,
        revision: body.revision ?? 1,
        updatedAt: new Date().toISOString(),
      }),
    );
  }),

  defineRoute('DELETE /entries/{id}', ({ state, id }) => {
    state.records.entries.delete(id);
    state.emitEvent('entry.deleted', id);
  }),
];
