import {
  getPage,
  matchesOwner,
  matchesPeriod,
  matchesSearch,
} from 'dev/testing/api/lists';
import { defineRoute, getRecord } from 'dev/testing/api/route';
import { buildEntry } from 'dev/testing/factories';

export const entryRoutes = [
  defineRoute('GET /entries', ({ state, user, query }) => {
    const entries = state.records.entries
      .list()
      .filter(
        entry =>
          matchesOwner(entry.ownerId, user, query) &&
          matchesPeriod(entry.occurredAt, query) &&
          matchesSearch(
            [entry.contactName, entry.company, entry.notes],
            query,
          ) &&
          (!query.type || entry.type === query.type) &&
          (!query.followUp || (entry.followUpAt && !entry.followUpDoneAt)),
      )
      .sort(
        (first, second) =>
          Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
      );
    return getPage(entries, query);
  }),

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
