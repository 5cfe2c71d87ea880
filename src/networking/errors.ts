import type { Schemas } from './types';

/** Failures that have no response from the API. */
type ClientErrorCode =
  | 'offline'
  | 'network'
  | 'timeout'
  | 'cancelled'
  | 'file_missing';

export type ApiErrorCode = Schemas['ErrorCode'] | ClientErrorCode;
export type FieldErrors = Record<string, Schemas['FieldErrorCode']>;

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null = null,
    readonly fields: FieldErrors = {},
  ) {
    super(`API request failed with code=${code} status=${status}`);
  }
}

function isErrorBody(body: unknown): body is Schemas['ErrorBody'] {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** A body that is not the API's comes from a proxy or a captive portal. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) {
    return new ApiError(body.code, status, body.fields ?? {});
  }
  return new ApiError(status === 413 ? 'payload_too_large' : 'network', status);
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the same request can succeed later without any change. */
export function isRetryableError(error: unknown): boolean {
  // A gateway can answer with JSON whose `code` the API does not have.
  const status = error instanceof ApiError ? error.status ?? 0 : 0;
  return (
    status === 429 ||
    status >= 500 ||
    hasErrorCode(
      error,
      'offline',
      'network',
      'timeout',
      'unauthenticated',
      'disabled',
    )
  );
}
