import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import {
  deleteLogo,
  fetchRegionalOptions,
  type Organization,
  type OrganizationChanges,
  type RegionalOptions,
  updateOrganization,
  uploadLogo,
} from 'src/networking/organization';
import type { ApiClient } from 'src/networking/transport';
import { createOrganizationQuery } from 'src/offline/referenceData';
import type { LocalFile } from 'src/platform';
import type { RecordState } from 'src/utils/recordState';

import { useSession } from './services';
import { useQueryRecord } from './useQueryRecord';

type OrganizationMutation<Input> = UseMutationResult<
  Organization,
  Error,
  Input
>;

/** Returns `undefined` only until the first sync after a sign-in. */
export function useOrganization(): Organization | undefined {
  return useQuery(createOrganizationQuery(useSession())).data;
}

export function useOrganizationRecord(): RecordState<Organization> {
  return useQueryRecord(useQuery(createOrganizationQuery(useSession())));
}

function useOrganizationMutation<Input>(
  sendWrite: (client: ApiClient, input: Input) => Promise<Organization>,
): OrganizationMutation<Input> {
  const session = useSession();
  const { queryKey } = createOrganizationQuery(session);
  return useMutation({
    mutationFn: (input: Input) => sendWrite(session.client, input),
    onSuccess(organization) {
      session.queryClient.setQueryData(queryKey, organization);
    },
  });
}

export function useUpdateOrganization(): OrganizationMutation<OrganizationChanges> {
  return useOrganizationMutation(updateOrganization);
}

/** An input of `null` removes the logo. */
export function useReplaceLogo(): OrganizationMutation<LocalFile | null> {
  return useOrganizationMutation((client, file) =>
    file ? uploadLogo(client, file) : deleteLogo(client),
  );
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
