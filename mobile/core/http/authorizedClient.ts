import { hasErrorCode } from './errors';
import type { HttpClient, HttpRequest } from './httpClient';

interface AuthorizedClientOptions {
  http: HttpClient;
  initialAccessToken: string;
  refreshAccessToken: () => Promise<string>;
  /** Aborts every request when the session ends. */
  signal: AbortSignal;
}

/** Returns a client that sends the access token, and refreshes it once when it is refused. */
export function createAuthorizedClient({
  http,
  initialAccessToken,
  refreshAccessToken,
  signal,
}: AuthorizedClientOptions): HttpClient {
  let accessToken = initialAccessToken;
  let activeRefresh: Promise<void> | null = null;

  function sendWithToken<Body>(request: HttpRequest): Promise<Body> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return http.sendRequest({ ...request, headers, signal });
  }

  async function replaceAccessToken(): Promise<void> {
    try {
      accessToken = await refreshAccessToken();
    } finally {
      activeRefresh = null;
    }
  }

  return {
    sendRequest: async <Body>(request: HttpRequest) => {
      const sentToken = accessToken;
      try {
        return await sendWithToken<Body>(request);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_access_token')) throw error;
      }

      // A different token means that a concurrent request has already refreshed it.
      if (accessToken === sentToken) {
        activeRefresh ??= replaceAccessToken();
        await activeRefresh;
      }
      return sendWithToken<Body>(request);
    },
  };
}
