import type { Schemas } from 'src/networking/types';
import {
  createUser,
  resendInvite,
  updateUser,
  type User,
  type UserFilters,
} from 'src/networking/users';
import { userResource } from 'src/offline/resources/users';
import type { ListState } from 'src/utils/listState';
import type { RecordState } from 'src/utils/recordState';

import { type RecordMutation, useRecordMutation } from './useRecordMutation';
import { type ListOptions, useResourceList } from './useResourceList';
import { useResourceRecord } from './useResourceRecord';

/** Memoize `filters`. */
export function useUserList(
  filters: UserFilters,
  options?: ListOptions,
): ListState<User> {
  return useResourceList(userResource, filters, options);
}

export function useUser(userId: string): RecordState<User> {
  return useResourceRecord(userResource, userId);
}

export function useCreateUser(): RecordMutation<User, Schemas['UserCreate']> {
  return useRecordMutation(userResource, createUser);
}

export function useUpdateUser(): RecordMutation<
  User,
  Schemas['UserUpdate'] & { id: string }
> {
  return useRecordMutation(userResource, (client, { id, ...changes }) =>
    updateUser(client, id, changes),
  );
}

/** The mutation's input is the user id. */
export function useResendInvite(): RecordMutation<User, string> {
  return useRecordMutation(userResource, resendInvite);
}
