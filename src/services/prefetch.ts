import dayjs from 'dayjs';

import type { User } from 'src/networking/users';
import { prefetchList } from 'src/offline/prefetchList';
import type { QueryContext } from 'src/offline/recordQueries';
import { entryResource } from 'src/offline/resources/entries';
import { feedbackResource } from 'src/offline/resources/feedback';
import { lockerResource } from 'src/offline/resources/locker';
import { quotationResource } from 'src/offline/resources/quotations';
import { stakeholderResource } from 'src/offline/resources/stakeholders';
import { userResource } from 'src/offline/resources/users';

const OFFLINE_DAY_COUNT = 90;

/** Loads what the user needs offline, whether or not a screen has shown it. */
export async function prefetchOfflineData(
  context: QueryContext,
  { id: userId, role }: User,
): Promise<void> {
  const ownRecentRecords = {
    ownerId: userId,
    startAt: dayjs().subtract(OFFLINE_DAY_COUNT, 'day').toISOString(),
  };
  await Promise.all([
    prefetchList(context, feedbackResource, ownRecentRecords),
    prefetchList(context, lockerResource, {}),
    prefetchList(context, entryResource, { ownerId: userId, followUp: 'open' }),
    prefetchList(context, quotationResource, ownRecentRecords),
    prefetchList(context, entryResource, ownRecentRecords),
    role === 'manager' && prefetchList(context, userResource, {}),
    role === 'manager' && prefetchList(context, stakeholderResource, {}),
  ]);
}
