import axios, { type AxiosInstance } from 'axios';

import type { Schemas } from 'src/networking/types';

import type { MailServer } from './MailServer';
import { PASSWORD } from './run';

export interface Member {
  user: Schemas['User'];
  /** Sends requests to the real API as `user`. */
  api: AxiosInstance;
}

export type MemberDetails = Pick<Schemas['UserCreate'], 'name' | 'email'> &
  Partial<Schemas['UserCreate']>;

async function startSession(
  baseURL: string | undefined,
  url: string,
  credentials: object,
): Promise<Member> {
  const api = axios.create({ baseURL, proxy: false });
  const { data } = await api.post<Schemas['SignInResult']>(url, credentials);
  api.defaults.headers.Authorization = `Bearer ${data.accessToken}`;
  return { user: data.user, api };
}

export function logIn(apiUrl: string, email: string): Promise<Member> {
  return startSession(apiUrl, '/auth/login', { email, password: PASSWORD });
}

/** Invites a member and redeems the e-mailed code with `PASSWORD`. */
export async function addMember(
  manager: Member,
  mailServer: MailServer,
  details: MemberDetails,
): Promise<Member> {
  await manager.api.post('/users', { role: 'sales', ...details });
  return startSession(manager.api.defaults.baseURL, '/auth/reset/confirm', {
    email: details.email,
    code: await mailServer.takeCode(details.email),
    password: PASSWORD,
  });
}
