import type { EntryFilters } from './entries';
import type { QuotationFilters } from './quotations';
import type { ApiClient } from './transport';
import type { Schemas } from './types';

export type ExportRequest =
  | { resource: 'entries'; filters: EntryFilters }
  | { resource: 'quotations'; filters: QuotationFilters };

export function requestExport(
  client: ApiClient,
  { resource, filters }: ExportRequest,
  timeZone: string,
): Promise<Schemas['ExportResult']> {
  const data = { ...filters, timeZone };
  return client.sendRequest({
    method: 'POST',
    url: `/${resource}/export`,
    data,
  });
}
