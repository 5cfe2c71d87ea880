import type { ApiClient } from './transport';
import type { ListFilters, Page, PageRequest, Schemas } from './types';

export type Stakeholder = Schemas['Stakeholder'];
export type StakeholderWrite = Schemas['StakeholderWrite'];
export type StakeholderFilters = ListFilters<'/stakeholders'>;
export type ProductReference = Schemas['ProductReference'];

export function fetchStakeholderPage(
  client: ApiClient,
  params: StakeholderFilters & PageRequest,
): Promise<Page<Stakeholder>> {
  return client.sendRequest({ url: '/stakeholders', params });
}

export function fetchStakeholder(
  client: ApiClient,
  stakeholderId: string,
): Promise<Stakeholder> {
  return client.sendRequest({ url: `/stakeholders/${stakeholderId}` });
}

export function createStakeholder(
  client: ApiClient,
  data: StakeholderWrite,
): Promise<Stakeholder> {
  return client.sendRequest({ method: 'POST', url: '/stakeholders', data });
}

export function updateStakeholder(
  client: ApiClient,
  stakeholderId: string,
  data: StakeholderWrite,
): Promise<Stakeholder> {
  const url = `/stakeholders/${stakeholderId}`;
  return client.sendRequest({ method: 'PUT', url, data });
}

export function deleteStakeholder(
  client: ApiClient,
  stakeholderId: string,
): Promise<void> {
  const url = `/stakeholders/${stakeholderId}`;
  return client.sendRequest({ method: 'DELETE', url });
}
