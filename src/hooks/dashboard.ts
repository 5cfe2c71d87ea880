import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Dashboard, fetchDashboard } from 'src/networking/dashboard';
import { formatIsoDay, getTimeZone } from 'src/utils/dates';

import { useSession } from './services';
import { useNow } from './useNow';

export function useDashboard(): UseQueryResult<Dashboard> {
  const { client } = useSession();
  const timeZone = getTimeZone();
  // The day is in the key, so yesterday's figures never show as today's.
  const today = formatIsoDay(useNow());
  return useQuery({
    queryKey: ['dashboard', timeZone, today],
    queryFn: () => fetchDashboard(client, { timeZone }),
  });
}
