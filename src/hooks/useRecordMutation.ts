import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from 'src/networking/transport';
import { storeRecord } from 'src/offline/recordCache';
import type { Identified, Resource } from 'src/offline/resource';

import { useSession } from './services';

export type RecordMutation<Item, Input> = UseMutationResult<Item, Error, Input>;

/** An online write whose resulting record goes into every cached query. */
export function useRecordMutation<
  Item extends Identified,
  Filters extends object,
  Input = void,
>(
  resource: Resource<Item, Filters>,
  sendWrite: (client: ApiClient, input: Input) => Promise<Item>,
): RecordMutation<Item, Input> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: (input: Input) => sendWrite(client, input),
    onSuccess: record => storeRecord(queryClient, resource, record),
  });
}
