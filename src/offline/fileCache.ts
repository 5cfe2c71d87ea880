import { v4 as createUuid } from 'uuid';

import { ApiError } from 'src/networking/errors';
import type { RemoteFile } from 'src/networking/files';
import type { ApiClient, TransferOptions } from 'src/networking/transport';
import type { FilePath, LocalFile, Platform } from 'src/platform';
import { createPersistedStore } from 'src/store/persistedStore';
import { MEGABYTE, splitFileName } from 'src/utils/files';

const CACHE_DIRECTORY = 'cache/files';

/** Separate limits, so that thumbnails and opened files never evict each other. */
const MAX_BYTES_BY_CACHE = {
  downloads: 500 * MEGABYTE,
  thumbnails: 20 * MEGABYTE,
};

type CacheName = keyof typeof MAX_BYTES_BY_CACHE;
type CachePlatform = Pick<Platform, 'storage' | 'fileSystem'>;
type CacheEntry = Pick<LocalFile, 'path' | 'sizeBytes'>;

interface FileCache {
  /** Returns the cached copy of `file`, after downloading it if necessary. */
  loadFile(file: RemoteFile, options?: TransferOptions): Promise<LocalFile>;
  removeFile(file: RemoteFile): Promise<void>;
  /** A download that finishes afterwards is discarded. */
  closeCache(): void;
}

export type FileCaches = Record<CacheName, FileCache>;

function getIndexKey(cacheName: string): string {
  return `fileCache.${cacheName}`;
}

/** `entries` are most recently used first. The first one always stays. */
function countRetainedEntries(entries: CacheEntry[], maxBytes: number): number {
  let totalBytes = 0;
  const fittingEntries = entries.filter(({ sizeBytes }) => {
    totalBytes += sizeBytes;
    return totalBytes <= maxBytes;
  });
  return Math.max(fittingEntries.length, 1);
}

function createFileCache(
  { storage, fileSystem }: CachePlatform,
  client: ApiClient,
  cacheName: CacheName,
): FileCache {
  const index = createPersistedStore<{ entries: CacheEntry[] }>(
    storage,
    getIndexKey(cacheName),
    { entries: [] },
  );
  let isClosed = false;

  function getPath({ name, cacheKey = createUuid() }: RemoteFile): FilePath {
    // The iOS viewers detect the type from the extension.
    const { extension } = splitFileName(name);
    return `${CACHE_DIRECTORY}/${cacheName}/${cacheKey}.${extension}`;
  }

  function listOtherEntries(path: FilePath): CacheEntry[] {
    return index.getState().entries.filter(entry => entry.path !== path);
  }

  /** Makes `usedEntry` the most recently used, and evicts the least. */
  async function recordUse(usedEntry: CacheEntry): Promise<void> {
    const entries = [usedEntry, ...listOtherEntries(usedEntry.path)];
    const evictedEntries = entries.splice(
      countRetainedEntries(entries, MAX_BYTES_BY_CACHE[cacheName]),
    );
    index.setState({ entries });
    await Promise.all(
      evictedEntries.map(({ path }) => fileSystem.removePath(path)),
    );
  }

  async function findEntry(path: FilePath): Promise<CacheEntry | undefined> {
    const entry = index.getState().entries.find(item => item.path === path);
    // The system may purge the cache directory at any time.
    return entry && (await fileSystem.hasFile(path)) ? entry : undefined;
  }

  return {
    async loadFile(file, options) {
      const { url, name, mimeType } = file;
      const path = getPath(file);
      const cachedEntry = await findEntry(path);
      const { sizeBytes } =
        cachedEntry ??
        (await client.downloadFile({ url, destination: path, ...options }));
      if (isClosed) {
        await fileSystem.removePath(path);
        throw new ApiError('cancelled');
      }
      await recordUse({ path, sizeBytes });
      return { path, name, mimeType, sizeBytes };
    },
    async removeFile(file) {
      const path = getPath(file);
      if (!isClosed) {
        index.setState({ entries: listOtherEntries(path) });
        await fileSystem.removePath(path);
      }
    },
    closeCache() {
      isClosed = true;
    },
  };
}

export function createFileCaches(
  platform: CachePlatform,
  client: ApiClient,
): FileCaches {
  return {
    downloads: createFileCache(platform, client, 'downloads'),
    thumbnails: createFileCache(platform, client, 'thumbnails'),
  };
}

/** Also erases the copies that pickers and the share sheet left in `cache/`. */
export function eraseFileCaches({
  storage,
  fileSystem,
}: CachePlatform): Promise<void> {
  for (const cacheName of Object.keys(MAX_BYTES_BY_CACHE)) {
    storage.removeItem(getIndexKey(cacheName));
  }
  return fileSystem.removePath('cache/');
}
