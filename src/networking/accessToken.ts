/**
 * Resolves to the current access token. Passing the token that the server just
 * rejected resolves to a newer one.
 */
export type GetAccessToken = (rejectedToken?: string) => Promise<string>;

/** Concurrent callers share one call of `refreshAccessToken`. */
export function createAccessTokenSource(
  initialToken: string | null,
  refreshAccessToken: () => Promise<string>,
): GetAccessToken {
  let currentToken = initialToken;
  let pendingRefresh: Promise<string> | null = null;

  async function replaceToken(): Promise<string> {
    currentToken = null;
    try {
      currentToken = await refreshAccessToken();
      return currentToken;
    } finally {
      pendingRefresh = null;
    }
  }

  return async rejectedToken => {
    if (currentToken !== null && currentToken !== rejectedToken) {
      return currentToken;
    }
    pendingRefresh ??= replaceToken();
    return pendingRefresh;
  };
}
