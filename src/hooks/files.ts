import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { RemoteFile, StoredFile } from 'src/networking/files';
import { type LocalFile, usePlatform } from 'src/platform';

import { useSession } from './services';

export type FileLoadState =
  | { status: 'loading'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; file: LocalFile; uri: string };

const INITIAL_STATE: FileLoadState = { status: 'loading', fraction: 0 };

/**
 * Provides `source` as a file on the phone. Unmounting cancels a download.
 * `source` needs a stable reference.
 */
export function useLoadedFile(source: LocalFile | RemoteFile): {
  state: FileLoadState;
  retry(): void;
} {
  const { fileSystem } = usePlatform();
  const { downloads } = useSession().fileCaches;
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function updateState(nextState: FileLoadState): void {
      if (!signal.aborted) {
        setState(nextState);
      }
    }

    async function loadFile(): Promise<FileLoadState> {
      const onProgress = (fraction: number): void =>
        updateState({ status: 'loading', fraction });
      const file =
        'path' in source
          ? source
          : await downloads.loadFile(source, { signal, onProgress });
      return {
        status: 'loaded',
        file,
        uri: await fileSystem.getUri(file.path),
      };
    }

    updateState(INITIAL_STATE);
    loadFile().then(updateState, error =>
      updateState({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [source, downloads, fileSystem, attemptCount]);

  return { state, retry: () => setAttemptCount(count => count + 1) };
}

/** Returns `undefined` while loading, and for a file without a thumbnail. */
export function useThumbnailUri({
  storageId,
  thumbUrl,
}: Pick<StoredFile, 'storageId' | 'thumbUrl'>): string | undefined {
  const { fileSystem } = usePlatform();
  const { thumbnails } = useSession().fileCaches;

  async function loadUri(url: string, signal: AbortSignal): Promise<string> {
    const { path } = await thumbnails.loadFile(
      { url, name: 'thumb.jpg', mimeType: 'image/jpeg', cacheKey: storageId },
      { signal },
    );
    return fileSystem.getUri(path);
  }

  return useQuery({
    queryKey: ['thumbnails', storageId],
    queryFn: thumbUrl ? ({ signal }) => loadUri(thumbUrl, signal) : skipToken,
    // The file cache answers offline, and may evict a thumbnail not in use.
    networkMode: 'offlineFirst',
    gcTime: 0,
  }).data;
}
