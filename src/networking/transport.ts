import axios, { type AxiosRequestConfig } from 'axios';

import {
  type FilePath,
  type FileTransfer,
  type LocalFile,
  TransferError,
  type TransferRequest,
  type TransferResponse,
} from 'src/platform';

import { ApiError, createResponseError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export type TransferOptions = Pick<TransferRequest, 'signal' | 'onProgress'>;

interface TransferConfig extends TransferOptions {
  url: string;
  headers?: Record<string, string>;
}

/** Every `url` is relative to the API. Every failure is an `ApiError`. */
export interface ApiClient {
  sendRequest<Result>(config: AxiosRequestConfig): Promise<Result>;
  uploadFile<Result>(
    config: TransferConfig & { file: LocalFile },
  ): Promise<Result>;
  downloadFile(
    config: TransferConfig & { destination: FilePath },
  ): Promise<{ sizeBytes: number }>;
}

interface TransportOptions {
  apiUrl: string;
  fileTransfer: FileTransfer;
  isOnline(): boolean;
}

function convertToApiError(error: unknown): unknown {
  if (error instanceof TransferError) {
    return new ApiError(error.code);
  }
  if (!axios.isAxiosError(error)) {
    return error;
  }
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  if (error.code === 'ERR_CANCELED') {
    return new ApiError('cancelled');
  }
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function checkTransferStatus({ status, body }: TransferResponse): void {
  if (status >= 300) {
    throw createResponseError(status, parseJson(body));
  }
}

/** A captive portal answers 200 with HTML, which must not count as a result. */
function checkJsonResult<Result>(status: number, result: unknown): Result {
  if (status !== 204 && (typeof result !== 'object' || result === null)) {
    throw new ApiError('network', status);
  }
  return result as Result;
}

/** Creates the client for routes that need no access token. */
export function createTransport({
  apiUrl,
  fileTransfer,
  isOnline,
}: TransportOptions): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function runOnline<Result>(
    send: () => Promise<Result>,
  ): Promise<Result> {
    if (!isOnline()) {
      throw new ApiError('offline');
    }
    try {
      return await send();
    } catch (error) {
      throw convertToApiError(error);
    }
  }

  return {
    sendRequest: config =>
      runOnline(async () => {
        const { status, data } = await http.request(config);
        return checkJsonResult(status, data);
      }),
    uploadFile: ({ url, headers = {}, ...config }) =>
      runOnline(async () => {
        const response = await fileTransfer.uploadFile({
          ...config,
          headers,
          url: apiUrl + url,
        });
        checkTransferStatus(response);
        return checkJsonResult(response.status, parseJson(response.body));
      }),
    downloadFile: ({ url, headers = {}, ...config }) =>
      runOnline(async () => {
        const response = await fileTransfer.downloadFile({
          ...config,
          headers,
          url: apiUrl + url,
        });
        checkTransferStatus(response);
        return { sizeBytes: response.sizeBytes };
      }),
  };
}
