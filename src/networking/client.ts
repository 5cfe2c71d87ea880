import type { GetAccessToken } from './accessToken';
import { hasErrorCode } from './errors';
import type { ApiClient } from './transport';

export type SessionEndReason = 'disabled' | 'unauthenticated';

interface ClientOptions {
  transport: ApiClient;
  getAccessToken: GetAccessToken;
  onSessionExpired(reason: SessionEndReason): void;
}

type Send<Result> = (headers: Record<string, string>) => Promise<Result>;

/** Creates the client of one session. A 401 is retried once after a refresh. */
export function createApiClient({
  transport,
  getAccessToken,
  onSessionExpired,
}: ClientOptions): ApiClient {
  async function sendWithRefresh<Result>(send: Send<Result>): Promise<Result> {
    const accessToken = await getAccessToken();
    try {
      return await send({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      const refreshedToken = await getAccessToken(accessToken);
      return send({ Authorization: `Bearer ${refreshedToken}` });
    }
  }

  async function sendAuthorized<Result>(send: Send<Result>): Promise<Result> {
    try {
      return await sendWithRefresh(send);
    } catch (error) {
      if (hasErrorCode(error, 'disabled', 'unauthenticated')) {
        onSessionExpired(
          error.code === 'disabled' ? 'disabled' : 'unauthenticated',
        );
      }
      throw error;
    }
  }

  return {
    sendRequest: config =>
      sendAuthorized(headers => transport.sendRequest({ ...config, headers })),
    uploadFile: config =>
      sendAuthorized(headers => transport.uploadFile({ ...config, headers })),
    downloadFile: config =>
      sendAuthorized(headers => transport.downloadFile({ ...config, headers })),
  };
}
