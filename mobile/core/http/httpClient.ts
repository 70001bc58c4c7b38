import { ERROR_STATUSES, type ErrorBody } from '@bargemark/domain';
import type { AxiosInstance } from 'axios';

import type { Clock } from '../device/system';

import { ApiError, NetworkError } from './errors';
import { isJsonObject, type HttpResponse, type ResponseCheck } from './responseChecks';

const TIMEOUTS_MS = {
  /** The user waits for the answer. */
  interactive: 20_000,
  push: 30_000,
  pull: 120_000,
  photo: 180_000,
} as const;

export interface HttpRequest {
  kind: keyof typeof TIMEOUTS_MS;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | null>;
  headers?: Record<string, string>;
  body?: unknown;
  responseType?: 'arraybuffer';
  signal?: AbortSignal;
  /** Tells the API's success from another host's, such as a captive portal's 200. */
  isValidResponse: ResponseCheck;
}

export interface HttpClient {
  /** Resolves to the response body. Rejects with an `ApiError` or a `NetworkError`. */
  sendRequest: <Body>(request: HttpRequest) => Promise<Body>;
}

function isErrorResponseBody(body: unknown): body is { error: ErrorBody } {
  return isJsonObject(body) && isJsonObject(body.error) && typeof body.error.code === 'string';
}

function parseBinaryJson(data: unknown): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
  } catch {
    return null;
  }
}

function createResponseError(request: HttpRequest, { status, data }: HttpResponse): Error {
  const body = request.responseType === 'arraybuffer' ? parseBinaryJson(data) : data;
  if (status >= 400 && isErrorResponseBody(body)) return new ApiError(status, body);

  const message = `${request.kind} request got an invalid response with status ${status}`;
  // A reverse proxy answers 413 in its own format, and a retry cannot succeed.
  return status === ERROR_STATUSES.payload_too_large
    ? new ApiError(status, { error: { code: 'payload_too_large', message } })
    : new NetworkError(message);
}

export function createHttpClient(axios: AxiosInstance, clock: Clock): HttpClient {
  async function fetchResponse(request: HttpRequest): Promise<HttpResponse> {
    // axios's own timeout may not fire on Android.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const cancelDeadline = clock.startTimer(abortRequest, TIMEOUTS_MS[request.kind]);
    if (request.signal?.aborted) abortRequest();
    request.signal?.addEventListener('abort', abortRequest);

    try {
      return await axios.request({
        method: request.method,
        url: request.path,
        params: request.query,
        headers: request.headers,
        data: request.body,
        responseType: request.responseType,
        signal: controller.signal,
        validateStatus: null,
      });
    } catch (error) {
      throw new NetworkError(`${request.kind} request got no response: ${String(error)}`);
    } finally {
      cancelDeadline();
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    sendRequest: async <Body>(request: HttpRequest) => {
      const response = await fetchResponse(request);
      if (response.status < 300 && request.isValidResponse(response)) return response.data as Body;
      throw createResponseError(request, response);
    },
  };
}
