import { getPage, listRecords } from 'dev/testing/api/lists';
import {
  defineRoute,
  getRecord,
  HttpError,
  type Schemas,
} from 'dev/testing/api/route';
import { sendMail, type ApiState } from 'dev/testing/api/state';
import { buildUser } from 'dev/testing/factories';
import { userResource } from 'src/offline/resources/users';

import { getPassword } from './auth';

type User = Schemas['User'];

function saveUser(state: ApiState, user: User): User {
  const change = state.records.users.has(user.id) ? 'updated' : 'created';
  state.emitEvent(`user.${change}`, user.id);
  return state.records.users.save(user);
}

function inviteUser(state: ApiState, user: User): User {
  const isDelivered = sendMail(state, user.email, 'Invite');
  return saveUser(state, {
    ...user,
    inviteStatus: isDelivered ? 'invited' : 'invite_failed',
  });
}

export const userRoutes = [
  defineRoute('GET /users/me', ({ user }) => user),

  defineRoute('PUT /users/me/password', ({ state, user, body }) => {
    if (body.currentPassword !== getPassword(state, user.id)) {
      throw new HttpError(422, 'validation_failed', {
        currentPassword: 'incorrect',
      });
    }
    state.passwords.set(user.id, body.newPassword);
  }),

  defineRoute('PUT /users/me/location', ({ state, user, body }) => {
    saveUser(state, { ...user, lastLocation: body });
  }),

  defineRoute('DELETE /users/me/location', ({ state, user }) => {
    saveUser(state, { ...user, lastLocation: null });
  }),

  defineRoute('GET /users', ({ state, query }) =>
    getPage(
      listRecords(userResource, state.records.users.list(), query),
      query,
    ),
  ),

  defineRoute('POST /users', ({ state, body }) =>
    inviteUser(state, buildUser(body)),
  ),

  defineRoute('GET /users/{id}', ({ state, id }) =>
    getRecord(state.records.users, id),
  ),

  defineRoute('PATCH /users/{id}', ({ state, id, body }) =>
    saveUser(
      state,
      Object.assign({}, getRecord(state.records.users, id), body),
    ),
  ),

  defineRoute('POST /users/{id}/invite', ({ state, id }) =>
    inviteUser(state, getRecord(state.records.users, id)),
  ),
];
