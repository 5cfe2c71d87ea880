import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import { uploadFile } from 'src/networking/files';
import type { ApiClient } from 'src/networking/transport';
import type { CollectionContext } from 'src/offline/collection';
import type { FilePath, FileSystem, LocalFile } from 'src/platform';
import { createPersistedStore } from 'src/store/persistedStore';
import { splitFileName } from 'src/utils/files';

export interface ActiveUpload {
  path: FilePath;
  /** Between 0 and 1. */
  fraction: number;
  cancelUpload(): void;
}

/** The phone's durable copies of attachments, and their uploads. */
export interface AttachmentStore {
  uploadStore: StoreApi<{ upload: ActiveUpload | null }>;
  /** Moves a picked file to `documents/`, which the system never purges. */
  importAttachment(pickedFile: LocalFile): Promise<LocalFile>;
  removeAttachment(path: FilePath): Promise<void>;
  /** Resolves to the storage id. */
  uploadAttachment(file: LocalFile): Promise<string>;
  /** Returns the storage id of an earlier upload, also after a restart. */
  findStorageId(path: FilePath): string | undefined;
}

export function createAttachmentStore(
  { userId, storage }: CollectionContext,
  client: ApiClient,
  fileSystem: FileSystem,
): AttachmentStore {
  const uploadStore = createStore<{ upload: ActiveUpload | null }>(() => ({
    upload: null,
  }));
  const storageIds = createPersistedStore<Partial<Record<FilePath, string>>>(
    storage,
    `uploads.feedback.${userId}`,
    {},
  );

  async function importAttachment(pickedFile: LocalFile): Promise<LocalFile> {
    const { extension } = splitFileName(pickedFile.name);
    const path: FilePath = `documents/feedback/${createUuid()}.${extension}`;
    try {
      await fileSystem.copyFile(pickedFile.path, path);
    } catch (error) {
      await fileSystem.removePath(path);
      throw error;
    } finally {
      await fileSystem.removePath(pickedFile.path);
    }
    return { ...pickedFile, path };
  }

  async function uploadAttachment(file: LocalFile): Promise<string> {
    const controller = new AbortController();
    const cancelUpload = () => controller.abort();
    const setProgress = (fraction: number) =>
      uploadStore.setState({
        upload: { path: file.path, fraction, cancelUpload },
      });
    setProgress(0);
    try {
      const { storageId } = await uploadFile(client, file, {
        signal: controller.signal,
        onProgress: setProgress,
      });
      storageIds.setState({ [file.path]: storageId });
      return storageId;
    } finally {
      uploadStore.setState({ upload: null });
    }
  }

  return {
    uploadStore,
    importAttachment,
    uploadAttachment,
    findStorageId: path => storageIds.getState()[path],
    removeAttachment(path) {
      storageIds.setState({ [path]: undefined });
      return fileSystem.removePath(path);
    },
  };
}
