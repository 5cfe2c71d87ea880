import type { LocalFile } from 'src/platform';

import type { ApiClient } from './transport';
import type { Schemas } from './types';

export type Organization = Schemas['Organization'];
export type RegionalOptions = Schemas['RegionalOptions'];

type OrganizationWrite = Schemas['OrganizationWrite'];

/** An omitted field is left unchanged. */
export type OrganizationChanges = Partial<OrganizationWrite> &
  Pick<OrganizationWrite, 'name' | 'currency' | 'timeZone'>;

export function fetchOrganization(client: ApiClient): Promise<Organization> {
  return client.sendRequest({ url: '/organization' });
}

export function updateOrganization(
  client: ApiClient,
  data: OrganizationChanges,
): Promise<Organization> {
  return client.sendRequest({ method: 'PUT', url: '/organization', data });
}

export function fetchRegionalOptions(
  client: ApiClient,
): Promise<RegionalOptions> {
  return client.sendRequest({ url: '/organization/options' });
}

export function uploadLogo(
  client: ApiClient,
  file: LocalFile,
): Promise<Organization> {
  return client.uploadFile({ url: '/organization/logo', file });
}

export function deleteLogo(client: ApiClient): Promise<Organization> {
  return client.sendRequest({ method: 'DELETE', url: '/organization/logo' });
}
