import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  type Dashboard,
  fetchDashboard,
  type PeriodName,
} from 'src/networking/dashboard';
import { getTimeZone } from 'src/utils/dates';

import { useToday } from './clock';
import { useIsOnline, useSession } from './services';

/** While a new `period` loads, the previous one's figures are a placeholder. */
export function useDashboard(period: PeriodName): UseQueryResult<Dashboard> {
  const { client, queryClient } = useSession();
  const isOnline = useIsOnline();
  const timeZone = getTimeZone();
  // The day is in the key, so yesterday's figures never show as today's.
  const today = useToday();

  useEffect(() => {
    queryClient.removeQueries({
      queryKey: ['dashboard'],
      predicate: query => query.queryKey[1] !== today,
    });
  }, [queryClient, today]);

  return useQuery({
    queryKey: ['dashboard', today, timeZone, period],
    queryFn: () => fetchDashboard(client, { timeZone, period }),
    placeholderData: (data, query) =>
      isOnline && query?.queryKey[1] === today ? data : undefined,
    // The tab stays mounted, and every change of the team outdates the query.
    subscribed: useIsFocused(),
  });
}
