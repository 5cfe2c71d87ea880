import {
  TransferError,
  type FileTransfer,
  type TransferRequest,
} from 'src/platform';

import { fileSystem, readFile, writeFile } from './fileSystem';

/** Posts `formData` when it is given; otherwise sends a GET request. */
function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  formData?: FormData,
): Promise<{ status: number; content: Blob }> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      throw new TransferError('cancelled');
    }
    const request = new XMLHttpRequest();
    request.open(formData ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    (formData ? request.upload : request).onprogress = event => {
      if (event.lengthComputable) {
        onProgress?.(event.loaded / event.total);
      }
    };
    request.onload = () =>
      resolve({ status: request.status, content: request.response });
    request.onerror = () => reject(new TransferError('network'));
    request.onabort = () => reject(new TransferError('cancelled'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(formData);
  });
}

export const fileTransfer: FileTransfer = {
  async uploadFile({ file, ...request }) {
    if (!(await fileSystem.hasFile(file.path))) {
      throw new TransferError('file_missing');
    }
    const formData = new FormData();
    formData.append('file', await readFile(file.path), file.name);
    const { status, content } = await sendRequest(request, formData);
    return { status, body: await content.text() };
  },
  async downloadFile({ destination, ...request }) {
    const { status, content } = await sendRequest(request);
    if (status >= 300) {
      return { status, body: await content.text(), sizeBytes: 0 };
    }
    await writeFile(destination, content);
    return { status, body: '', sizeBytes: content.size };
  },
};
