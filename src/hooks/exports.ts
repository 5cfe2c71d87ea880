import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type ExportRequest, requestExport } from 'src/networking/exports';
import { getTimeZone } from 'src/utils/dates';

import { useSession } from './services';

/** The mutation's result is the number of exported rows. */
export function useExport(): UseMutationResult<number, Error, ExportRequest> {
  const { client } = useSession();
  return useMutation({
    mutationFn: async (request: ExportRequest) =>
      (await requestExport(client, request, getTimeZone())).rowCount,
  });
}
