import type { LocalFile } from 'src/platform';

import type { ApiClient, TransferOptions } from './transport';
import type { Schemas } from './types';

export type StoredFile = Schemas['StoredFile'];

/** A file that the API serves. */
export interface RemoteFile extends Pick<LocalFile, 'name' | 'mimeType'> {
  /** Relative to the API. */
  url: string;
  /**
   * Identifies content that never changes, in letters, digits and hyphens.
   * Without it, the file is downloaded every time.
   */
  cacheKey?: string;
}

export function uploadFile(
  client: ApiClient,
  file: LocalFile,
  options?: TransferOptions,
): Promise<StoredFile> {
  return client.uploadFile({ url: '/files', file, ...options });
}

export function describeStoredFile({
  storageId,
  name,
  mimeType,
}: Pick<StoredFile, 'storageId' | 'name' | 'mimeType'>): RemoteFile {
  return { url: `/files/${storageId}`, name, mimeType, cacheKey: storageId };
}
