import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import {
  fetchRegionalOptions,
  type Organization,
  type OrganizationChanges,
  type RegionalOptions,
  updateOrganization,
} from 'src/networking/organization';
import { createOrganizationQuery } from 'src/offline/referenceData';
import type { RecordState } from 'src/utils/recordState';

import { useSession } from './services';
import { useQueryRecord } from './useQueryRecord';

/** Returns `undefined` only until the first sync after a sign-in. */
export function useOrganization(): Organization | undefined {
  return useQuery(createOrganizationQuery(useSession())).data;
}

export function useOrganizationRecord(): RecordState<Organization> {
  return useQueryRecord(useQuery(createOrganizationQuery(useSession())));
}

export function useUpdateOrganization(): UseMutationResult<
  Organization,
  Error,
  OrganizationChanges
> {
  const session = useSession();
  const { queryKey } = createOrganizationQuery(session);
  return useMutation({
    mutationFn: changes => updateOrganization(session.client, changes),
    onSuccess(organization) {
      session.queryClient.setQueryData(queryKey, organization);
    },
  });
}

export function useRegionalOptions(): RecordState<RegionalOptions> {
  const { client } = useSession();
  return useQueryRecord(
    useQuery({
      queryKey: ['regionalOptions'],
      queryFn: () => fetchRegionalOptions(client),
      // The lists change only with a release, so live updates skip them.
      staleTime: 'static',
      gcTime: 0,
    }),
  );
}
