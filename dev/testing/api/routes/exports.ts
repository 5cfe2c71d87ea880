import { defineRoute } from 'dev/testing/api/route';

import { listEntries } from './entries';

export const exportRoutes = [
  defineRoute('POST /entries/export', ({ state, user, body }) => ({
    rowCount: listEntries(state, user, body).length,
  })),
];
