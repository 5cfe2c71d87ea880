import type { ApiClient } from './transport';
import type { Schemas } from './types';

export type SignInResult = Schemas['SignInResult'];

export function logIn(
  client: ApiClient,
  data: { email: string; password: string },
): Promise<SignInResult> {
  return client.sendRequest({ method: 'POST', url: '/auth/login', data });
}

export function refreshSession(
  client: ApiClient,
  refreshToken: string,
): Promise<SignInResult> {
  const data = { refreshToken };
  return client.sendRequest({ method: 'POST', url: '/auth/refresh', data });
}

export function logOut(client: ApiClient, refreshToken: string): Promise<void> {
  const data = { refreshToken };
  return client.sendRequest({ method: 'POST', url: '/auth/logout', data });
}

export function requestResetCode(
  client: ApiClient,
  email: string,
): Promise<void> {
  const data = { email };
  return client.sendRequest({ method: 'POST', url: '/auth/reset', data });
}

/** Accepts a reset code or an invite code. */
export function confirmCode(
  client: ApiClient,
  data: { email: string; code: string; password: string },
): Promise<SignInResult> {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/reset/confirm',
    data,
  });
}
