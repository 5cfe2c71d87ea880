import { ApiError, type ApiErrorCode } from './errors';
import type { Schemas } from './types';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  offline: "You're offline",
  cancelled: 'The transfer was cancelled.',
  network: "Can't reach the server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Please try again.',
  unavailable: 'The server is unavailable right now. Try again in a moment.',
  file_missing: 'The file is no longer on this phone. Choose it again.',
  validation_failed: 'Some details were not accepted. Check them and retry.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  invalid_credentials: 'The e-mail or password is incorrect.',
  invalid_code: 'That code is incorrect or has expired.',
  unauthenticated: 'Your session has ended. Please sign in again.',
  disabled: 'Account disabled, contact your manager',
  forbidden: "You don't have permission to do this.",
  not_found: 'This no longer exists.',
  deleted: 'This was deleted on another device.',
  stale_revision: 'This was changed on another device.',
  last_manager: 'Your team needs at least one active manager.',
  not_draft: 'This quotation is no longer a draft, so it cannot be changed.',
  not_sent: 'This quotation has not been sent yet.',
  send_in_progress: 'This quotation is being sent. Try again in a moment.',
  withdrawn: 'This quotation has been withdrawn.',
  mail_failed: 'The e-mail could not be sent. Please try again.',
  unsupported_file_type:
    "This file can't be uploaded: its type isn't allowed, or its content doesn't match its name.",
  empty_file: 'This file is empty. Choose another one.',
  storage_unavailable: 'The server cannot store files right now. Try later.',
  already_attached: 'This file is already in use. Choose it again.',
  invalid_price_list: "This file can't be imported.",
  stale_preview: 'The catalogue changed after this preview. Check it again.',
  export_too_large:
    'Too much to export at once. Narrow the filter to 10,000 rows or fewer.',
  already_joined: 'This member has already joined.',
};

const FIELD_ERROR_MESSAGES: Record<Schemas['FieldErrorCode'], string> = {
  required: 'is required',
  too_long: 'is too long',
  too_short: 'is too short',
  invalid: 'is not valid',
  out_of_range: 'is out of range',
  duplicate: 'is already in use',
  incorrect: 'is incorrect',
};

export function getErrorCodeMessage(code: ApiErrorCode): string {
  return ERROR_MESSAGES[code] ?? DEFAULT_MESSAGE;
}

/** Returns the sentence that the user reads for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? getErrorCodeMessage(error.code)
    : DEFAULT_MESSAGE;
}

export function getFieldErrorMessage(
  fieldLabel: string,
  code: Schemas['FieldErrorCode'],
): string {
  return `${fieldLabel} ${FIELD_ERROR_MESSAGES[code]}`;
}
