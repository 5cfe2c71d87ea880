/**
 * Returns the `code` that native modules, axios and the adapters put on their
 * errors. On iOS, a native rejection is not always an instance of `Error`.
 */
export function getErrorCode(error: unknown): string | null {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : null;
}
