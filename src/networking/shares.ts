import type { ApiClient } from './transport';
import type { ListFilters, Page, PageRequest, Schemas } from './types';

export type Share = Schemas['Share'];
export type ShareFilters = ListFilters<'/shares'>;
export type ShareRequest = Partial<Schemas['ShareCreate']>;

export function fetchSharePage(
  client: ApiClient,
  params: ShareFilters & PageRequest,
): Promise<Page<Share>> {
  return client.sendRequest({ url: '/shares', params });
}

export function fetchShare(client: ApiClient, shareId: string): Promise<Share> {
  return client.sendRequest({ url: `/shares/${shareId}` });
}

export function createShare(
  client: ApiClient,
  storageId: string,
  data: ShareRequest,
): Promise<Schemas['ShareWithUrl']> {
  const url = `/files/${storageId}/share`;
  return client.sendRequest({ method: 'POST', url, data });
}

export function revokeShare(
  client: ApiClient,
  shareId: string,
): Promise<Share> {
  const url = `/shares/${shareId}/revoke`;
  return client.sendRequest({ method: 'POST', url });
}
