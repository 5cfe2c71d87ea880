import type { ApiClient } from './transport';
import type { ListFilters, Page, PageRequest, Schemas } from './types';

export type FileKind = Schemas['FileKind'];
export type LockerFile = Schemas['LockerFile'];
export type LockerFileFilters = ListFilters<'/locker-files'>;
export type LockerFileDetails = Schemas['LockerFileUpdate'];

export function fetchLockerFilePage(
  client: ApiClient,
  params: LockerFileFilters & PageRequest,
): Promise<Page<LockerFile>> {
  return client.sendRequest({ url: '/locker-files', params });
}

export function fetchLockerFile(
  client: ApiClient,
  fileId: string,
): Promise<LockerFile> {
  return client.sendRequest({ url: `/locker-files/${fileId}` });
}

export function createLockerFile(
  client: ApiClient,
  data: Schemas['LockerFileCreate'],
): Promise<LockerFile> {
  return client.sendRequest({ method: 'POST', url: '/locker-files', data });
}

export function updateLockerFile(
  client: ApiClient,
  fileId: string,
  data: LockerFileDetails,
): Promise<LockerFile> {
  const url = `/locker-files/${fileId}`;
  return client.sendRequest({ method: 'PUT', url, data });
}

export function deleteLockerFile(
  client: ApiClient,
  fileId: string,
): Promise<void> {
  const url = `/locker-files/${fileId}`;
  return client.sendRequest({ method: 'DELETE', url });
}
