import type { ApiClient } from './transport';
import type { ListFilters, Page, PageRequest, Schemas } from './types';

export type User = Schemas['User'];
export type UserFilters = ListFilters<'/users'>;

export function fetchUserPage(
  client: ApiClient,
  params: UserFilters & PageRequest,
): Promise<Page<User>> {
  return client.sendRequest({ url: '/users', params });
}

export function fetchUser(client: ApiClient, userId: string): Promise<User> {
  return client.sendRequest({ url: `/users/${userId}` });
}

export function createUser(
  client: ApiClient,
  data: Schemas['UserCreate'],
): Promise<User> {
  return client.sendRequest({ method: 'POST', url: '/users', data });
}

export function updateUser(
  client: ApiClient,
  userId: string,
  data: Schemas['UserUpdate'],
): Promise<User> {
  return client.sendRequest({ method: 'PATCH', url: `/users/${userId}`, data });
}

export function resendInvite(client: ApiClient, userId: string): Promise<User> {
  return client.sendRequest({ method: 'POST', url: `/users/${userId}/invite` });
}
