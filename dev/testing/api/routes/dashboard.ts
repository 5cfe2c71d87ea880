import dayjs from 'dayjs';

import { defineRoute } from 'dev/testing/api/route';

export const dashboardRoutes = [
  defineRoute('GET /dashboard', ({ state: { records } }) => {
    const entries = records.entries
      .list()
      .filter(entry => dayjs().isSame(entry.occurredAt, 'day'));
    return {
      today: {
        entryCount: entries.length,
        activeMemberCount: records.users.list().filter(user => user.active)
          .length,
        loggingMemberCount: new Set(entries.map(entry => entry.ownerId)).size,
      },
    };
  }),
];
