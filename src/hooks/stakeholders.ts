import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  createStakeholder,
  deleteStakeholder,
  type Stakeholder,
  type StakeholderFilters,
  type StakeholderWrite,
  updateStakeholder,
} from 'src/networking/stakeholders';
import { removeRecord, storeRecord } from 'src/offline/recordCache';
import { feedbackResource } from 'src/offline/resources/feedback';
import { stakeholderResource } from 'src/offline/resources/stakeholders';
import type { ListState } from 'src/utils/listState';
import type { RecordState } from 'src/utils/recordState';

import { useSession } from './services';
import { type ListOptions, useResourceList } from './useResourceList';
import { useResourceRecord } from './useResourceRecord';

/** Memoize `filters`. */
export function useStakeholderList(
  filters: StakeholderFilters,
  options?: ListOptions,
): ListState<Stakeholder> {
  return useResourceList(stakeholderResource, filters, options);
}

export function useStakeholder(
  stakeholderId: string,
): RecordState<Stakeholder> {
  return useResourceRecord(stakeholderResource, stakeholderId);
}

/** Creates a stakeholder, or updates the one with `id`. */
export function useSaveStakeholder(): UseMutationResult<
  Stakeholder,
  Error,
  StakeholderWrite & { id?: string }
> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ id, ...values }) =>
      id
        ? updateStakeholder(client, id, values)
        : createStakeholder(client, values),
    onSuccess(stakeholder) {
      storeRecord(queryClient, stakeholderResource, stakeholder);
      queryClient.invalidateQueries({ queryKey: [feedbackResource.name] });
    },
  });
}

/** The mutation's input is the stakeholder id. */
export function useDeleteStakeholder(): UseMutationResult<void, Error, string> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: stakeholderId => deleteStakeholder(client, stakeholderId),
    onSuccess: (_, stakeholderId) =>
      removeRecord(queryClient, stakeholderResource.name, stakeholderId),
  });
}
