import type {
  FetchBlobResponse,
  ReactNativeBlobUtil,
  StatefulPromise,
} from 'react-native-blob-util';

import {
  type FileTransfer,
  TransferError,
  type TransferRequest,
} from 'src/platform';

import { sanitizeFileName } from './fileName';
import type { NativeFileSystem } from './fileSystem';

/**
 * Longest interval without progress. It includes the time that the server
 * takes to process an upload. Android has no read timeout for a download.
 */
const STALL_TIMEOUT_MS = 30_000;

type Task = StatefulPromise<FetchBlobResponse>;

export function createFileTransfer(
  blobUtil: ReactNativeBlobUtil,
  fileSystem: NativeFileSystem,
): FileTransfer {
  return {
    async uploadFile({ file, ...request }) {
      // Android would send a missing file as an empty part.
      if (!(await fileSystem.hasFile(file.path))) {
        throw new TransferError('file_missing');
      }
      const headers = {
        ...request.headers,
        'Content-Type': 'multipart/form-data',
      };
      const filePart = {
        name: 'file',
        filename: sanitizeFileName(file.name),
        type: file.mimeType,
        data: blobUtil.wrap(fileSystem.getAbsolutePath(file.path)),
      };
      const response = await runTask(request, 'uploadProgress', () =>
        blobUtil.fetch('POST', request.url, headers, [filePart]),
      );
      return { status: response.info().status, body: await response.text() };
    },

    downloadFile({ destination, ...request }) {
      return fileSystem
        .runWithTemporaryPath(async temporaryPath => {
          const path = fileSystem.getAbsolutePath(temporaryPath);
          const response = await runTask(request, 'progress', () =>
            blobUtil
              .config({ path })
              .fetch('GET', request.url, request.headers),
          );
          const { status } = response.info();
          if (status < 200 || status >= 300) {
            const body: string = await blobUtil.fs.readFile(path, 'utf8');
            return { status, body, sizeBytes: 0 };
          }
          await fileSystem.moveFile(temporaryPath, destination);
          const sizeBytes = await fileSystem.getSizeBytes(destination);
          return { status, body: '', sizeBytes };
        })
        .catch(error => {
          // Any other error comes from the file system, such as a full disk.
          throw error instanceof TransferError
            ? error
            : new TransferError('file_missing');
        });
    },
  };
}

/** Reports the task's progress, and cancels it on an abort or a stall. */
async function runTask(
  { signal, onProgress }: TransferRequest,
  progressEvent: 'progress' | 'uploadProgress',
  startTask: () => Task,
): Promise<FetchBlobResponse> {
  if (signal?.aborted) {
    throw new TransferError('cancelled');
  }

  const task = startTask();
  let failureCode: TransferError['code'] = 'network';

  function cancelTask(code: TransferError['code']): void {
    failureCode = code;
    task.cancel();
  }
  const handleAbort = () => cancelTask('cancelled');
  const handleStall = () => cancelTask('timeout');

  let stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', handleAbort);
  task[progressEvent]((transferredBytes, totalBytes) => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
    // `totalBytes` is -1 when the response has no Content-Length.
    if (totalBytes > 0) {
      onProgress?.(Math.min(transferredBytes / totalBytes, 1));
    }
  });

  try {
    return await task;
  } catch {
    throw new TransferError(failureCode);
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', handleAbort);
  }
}
