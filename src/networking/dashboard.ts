import type { ApiClient } from './transport';
import type { Schemas } from './types';

export type Dashboard = Schemas['Dashboard'];

export function fetchDashboard(
  client: ApiClient,
  params: { timeZone: string },
): Promise<Dashboard> {
  return client.sendRequest({ url: '/dashboard', params });
}
