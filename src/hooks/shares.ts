import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  createShare,
  revokeShare,
  type Share,
  type ShareRequest,
} from 'src/networking/shares';
import { storeRecord } from 'src/offline/recordCache';
import { shareResource } from 'src/offline/resources/shares';
import type { ListState } from 'src/utils/listState';

import { useSession } from './services';
import { type RecordMutation, useRecordMutation } from './useRecordMutation';
import { useResourceList } from './useResourceList';

export function useShareList(storageId: string): ListState<Share> {
  const filters = useMemo(() => ({ fileId: storageId }), [storageId]);
  return useResourceList(shareResource, filters);
}

/** The mutation's result is the URL of the link, which is never cached. */
export function useCreateShare(
  storageId: string,
): UseMutationResult<string, Error, ShareRequest> {
  const { client, queryClient } = useSession();
  return useMutation({
    async mutationFn(request: ShareRequest) {
      const { url, ...share } = await createShare(client, storageId, request);
      storeRecord(queryClient, shareResource, share);
      return url;
    },
  });
}

export function useRevokeShare(shareId: string): RecordMutation<Share, void> {
  return useRecordMutation(shareResource, client =>
    revokeShare(client, shareId),
  );
}
