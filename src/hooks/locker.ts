import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { describeStoredFile, uploadFile } from 'src/networking/files';
import {
  createLockerFile,
  deleteLockerFile,
  type LockerFile,
  type LockerFileDetails,
  type LockerFileFilters,
  updateLockerFile,
} from 'src/networking/locker';
import { removeRecord, storeRecord } from 'src/offline/recordCache';
import { lockerResource } from 'src/offline/resources/locker';
import { type LocalFile, usePlatform } from 'src/platform';
import type { Preferences } from 'src/store/preferences';
import type { ListState } from 'src/utils/listState';
import type { RecordState } from 'src/utils/recordState';

import { useServices, useSession } from './services';
import { type RecordMutation, useRecordMutation } from './useRecordMutation';
import { useResourceList } from './useResourceList';
import { useResourceRecord } from './useResourceRecord';

/** Memoize `filters`. */
export function useLockerFileList(
  filters: LockerFileFilters,
): ListState<LockerFile> {
  return useResourceList(lockerResource, filters);
}

export function useLockerFile(fileId: string): RecordState<LockerFile> {
  return useResourceRecord(lockerResource, fileId);
}

export function useLockerLayout(): {
  layout: Preferences['lockerLayout'];
  toggleLayout(): void;
} {
  const { preferencesStore } = useServices();
  const layout = useStore(preferencesStore, state => state.lockerLayout);
  const otherLayout = layout === 'grid' ? 'rows' : 'grid';
  return {
    layout,
    toggleLayout: () =>
      preferencesStore.setState({ lockerLayout: otherLayout }),
  };
}

export function useUpdateLockerFile(
  fileId: string,
): RecordMutation<LockerFile, LockerFileDetails> {
  return useRecordMutation(lockerResource, (client, details) =>
    updateLockerFile(client, fileId, details),
  );
}

export function useDeleteLockerFile(
  file: LockerFile,
): UseMutationResult<void, Error, void> {
  const { client, queryClient, fileCaches } = useSession();
  return useMutation({
    mutationFn: () => deleteLockerFile(client, file.id),
    onSuccess() {
      removeRecord(queryClient, lockerResource.name, file.id);
      return fileCaches.downloads.removeFile(describeStoredFile(file));
    },
  });
}

interface LockerUpload {
  /** Rejects with the code `cancelled` after `cancelUpload`. */
  addToLocker(details: LockerFileDetails): Promise<void>;
  cancelUpload(): void;
  /** `null` while no content is being transferred. */
  uploadFraction: number | null;
}

/** Owns the picked `file`: unmounting cancels its upload and removes it. */
export function useLockerUpload(file: LocalFile): LockerUpload {
  const { client, queryClient } = useSession();
  const { fileSystem, crashReporter } = usePlatform();
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  // A retry does not transfer content that the server already has.
  const storageId = useRef<string>(null);

  useEffect(
    () => () => {
      controller.current?.abort();
      fileSystem.removePath(file.path).catch(crashReporter.reportError);
    },
    [file.path, fileSystem, crashReporter],
  );

  async function uploadContent(): Promise<string> {
    controller.current = new AbortController();
    setUploadFraction(0);
    try {
      const storedFile = await uploadFile(client, file, {
        signal: controller.current.signal,
        onProgress: fraction =>
          setUploadFraction(current => (current === null ? null : fraction)),
      });
      return storedFile.storageId;
    } finally {
      setUploadFraction(null);
    }
  }

  return {
    uploadFraction,
    cancelUpload: () => controller.current?.abort(),
    async addToLocker(details) {
      storageId.current ??= await uploadContent();
      const lockerFile = await createLockerFile(client, {
        ...details,
        storageId: storageId.current,
      });
      storeRecord(queryClient, lockerResource, lockerFile);
    },
  };
}
