import axios, {
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

interface SentRequest {
  /** The method and the path, as in `POST /outbox`. */
  route: string;
  /** The parsed JSON body, or null. */
  body: ReturnType<typeof JSON.parse>;
  config: InternalAxiosRequestConfig;
}

/** Produces the response that the phone gets. `sendRequest` calls the real server. */
export type Interceptor = (
  sendRequest: () => Promise<AxiosResponse>,
  request: SentRequest,
) => Promise<AxiosResponse>;

const httpAdapter = axios.getAdapter('http');

export const forwardRequest: Interceptor = (sendRequest) => sendRequest();

export const dropRequest: Interceptor = () => Promise.reject(new Error('The request was dropped'));

export const dropResponse: Interceptor = async (sendRequest) => {
  await sendRequest();
  throw new Error('The response was dropped');
};

/** Answers in place of the server. */
export function respondWith(status: number, data: unknown): Interceptor {
  return async (_sendRequest, { config }) => ({
    status,
    statusText: '',
    data,
    headers: {},
    config,
  });
}

export function respondWithError(status: number, code: string): Interceptor {
  return respondWith(status, { error: { code, message: 'injected by a test' } });
}

export function replaceAccessToken(accessToken: string): Interceptor {
  return (sendRequest, { config }) => {
    config.headers.Authorization = `Bearer ${accessToken}`;
    return sendRequest();
  };
}

/** Runs `action` after the server has answered and before the phone gets that response. */
export function runBeforeResponse(action: () => Promise<unknown>): Interceptor {
  return async (sendRequest) => {
    const response = await sendRequest();
    await action();
    return response;
  };
}

/** Records the requests of `instance`, and lets a test intercept them. */
export function createNetwork(instance: AxiosInstance) {
  const queuedInterceptors = new Map<string, Interceptor[]>();
  const network = {
    requests: [] as SentRequest[],
    /** Handles each request for which no interceptor is queued. */
    defaultInterceptor: forwardRequest,
    /** Handles the next requests to `route`, one with each of `interceptors`. */
    interceptNext: (route: string, ...interceptors: Interceptor[]) => {
      queuedInterceptors.set(route, interceptors);
    },
    listRequests: (route: string) => network.requests.filter((request) => request.route === route),
  };

  instance.defaults.adapter = (config) => {
    const route = `${config.method!.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : null;
    const request = { route, body, config };
    network.requests.push(request);
    const interceptor = queuedInterceptors.get(route)?.shift() ?? network.defaultInterceptor;
    return interceptor(() => httpAdapter(config), request);
  };
  return network;
}

/** Marks the server's page as incomplete, so the phone requests a second, empty one. */
export const announceNextPage: Interceptor = async (sendRequest) => {
  const response = await sendRequest();
  return { ...response, data: { ...JSON.parse(response.data), hasMore: true } };
};
