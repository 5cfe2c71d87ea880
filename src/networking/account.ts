import type { ApiClient } from './transport';
import type { Schemas } from './types';

export function fetchCurrentUser(client: ApiClient): Promise<Schemas['User']> {
  return client.sendRequest({ url: '/users/me' });
}

export function changePassword(
  client: ApiClient,
  data: { currentPassword: string; newPassword: string },
): Promise<void> {
  return client.sendRequest({ method: 'PUT', url: '/users/me/password', data });
}

export function putLastLocation(
  client: ApiClient,
  data: Schemas['LocationFix'],
): Promise<void> {
  return client.sendRequest({ method: 'PUT', url: '/users/me/location', data });
}

export function deleteLastLocation(client: ApiClient): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: '/users/me/location' });
}
