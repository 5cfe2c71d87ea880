import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from 'src/networking/transport';
import type { Schemas } from 'src/networking/types';
import {
  createUser,
  resendInvite,
  updateUser,
  type User,
  type UserFilters,
} from 'src/networking/users';
import { storeRecord } from 'src/offline/recordCache';
import { userResource } from 'src/offline/resources/users';
import type { ListState } from 'src/utils/listState';
import type { RecordState } from 'src/utils/recordState';

import { useSession } from './services';
import { type ListOptions, useResourceList } from './useResourceList';
import { useResourceRecord } from './useResourceRecord';

type UserMutation<Input> = UseMutationResult<User, Error, Input>;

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

function useUserMutation<Input>(
  sendWrite: (client: ApiClient, input: Input) => Promise<User>,
): UserMutation<Input> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: (input: Input) => sendWrite(client, input),
    onSuccess: user => storeRecord(queryClient, userResource, user),
  });
}

export function useCreateUser(): UserMutation<Schemas['UserCreate']> {
  return useUserMutation(createUser);
}

export function useUpdateUser(): UserMutation<
  Schemas['UserUpdate'] & { id: string }
> {
  return useUserMutation((client, { id, ...changes }) =>
    updateUser(client, id, changes),
  );
}

/** The mutation's input is the user id. */
export function useResendInvite(): UserMutation<string> {
  return useUserMutation(resendInvite);
}
