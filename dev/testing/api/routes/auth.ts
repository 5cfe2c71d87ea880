import { randomUUID } from 'node:crypto';

import {
  definePublicRoute,
  getActiveUser,
  HttpError,
  type Schemas,
} from 'dev/testing/api/route';
import { sendMail, type ApiState } from 'dev/testing/api/state';
import { TEST_CODE, TEST_PASSWORD } from 'dev/testing/factories';

export function issueTokens(
  state: ApiState,
  userId: string | undefined,
  refreshToken: string = randomUUID(),
): Schemas['SignInResult'] {
  const user = getActiveUser(state, userId);
  const accessToken = randomUUID();
  state.accessTokens.set(accessToken, user.id);
  state.refreshTokens.set(refreshToken, user.id);
  return { accessToken, refreshToken, user };
}

export function getPassword(state: ApiState, userId: string): string {
  return state.passwords.get(userId) ?? TEST_PASSWORD;
}

function findUser(state: ApiState, email: string) {
  const address = email.trim().toLowerCase();
  return state.records.users.list().find(user => user.email === address);
}

export const authRoutes = [
  definePublicRoute('POST /auth/login', ({ state, body }) => {
    const user = findUser(state, body.email);
    if (!user || getPassword(state, user.id) !== body.password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return issueTokens(state, user.id);
  }),

  definePublicRoute('POST /auth/refresh', ({ state, body: { refreshToken } }) =>
    issueTokens(state, state.refreshTokens.get(refreshToken), refreshToken),
  ),

  definePublicRoute('POST /auth/logout', ({ state, body }) => {
    state.refreshTokens.delete(body.refreshToken);
  }),

  definePublicRoute('POST /auth/reset', ({ state, body }) => {
    sendMail(state, body.email, 'Reset code');
  }),

  definePublicRoute('POST /auth/reset/confirm', ({ state, body }) => {
    const user = findUser(state, body.email);
    if (!user || body.code !== TEST_CODE) {
      throw new HttpError(400, 'invalid_code');
    }
    state.passwords.set(user.id, body.password);
    state.records.users.save({ ...user, inviteStatus: 'joined' });
    return issueTokens(state, user.id);
  }),
];
