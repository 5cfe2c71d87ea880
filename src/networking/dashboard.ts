import type { ApiClient } from './transport';
import type { Schemas } from './types';

export type Dashboard = Schemas['Dashboard'];
export type PeriodName = Schemas['PeriodName'];

export function fetchDashboard(
  client: ApiClient,
  params: { timeZone: string; period: PeriodName },
): Promise<Dashboard> {
  return client.sendRequest({ url: '/dashboard', params });
}
