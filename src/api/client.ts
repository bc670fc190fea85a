import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

import { ApiError, createReplyError, isConnectionError, isSessionEnd } from '@/api/errors';
import type { ApiConnection } from '@/device/api-connection';

export interface ClientOptions {
  /** Fixed for the client's life, so one user's request can never carry the next user's token. */
  token?: string;
  /** Cancels every request of this client. */
  signal?: AbortSignal;
  /** Called after each request, with whether the server itself replied. */
  onReachability?: (isReachable: boolean) => void;
  onSessionEnd?: (error: ApiError) => void;
}

const REQUEST_TIMEOUT_MS = 15_000;

export function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function isSuccess({ status, data }: AxiosResponse<unknown>): boolean {
  const isJsonObject = typeof data === 'object' && data !== null;
  return status === 204 || (status >= 200 && status < 300 && isJsonObject);
}

/** Repeats a read once: a kept-alive connection is dead after a move between Wi-Fi and mobile. */
function addReadRetry(adapter: ApiConnection['adapter']): AxiosAdapter {
  return (config) => {
    const sendRequest = axios.getAdapter(adapter);
    return sendRequest(config).catch((error: unknown) => {
      const isDropped = axios.isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
      if (isDropped && config.method === 'get') return sendRequest(config);
      throw error;
    });
  };
}

/** Creates an axios instance whose failed requests all reject with `ApiError`. */
export function createHttpClient(
  connection: Pick<ApiConnection, 'baseUrl' | 'adapter'>,
  { token, signal, onReachability, onSessionEnd }: ClientOptions,
): AxiosInstance {
  const http = axios.create({
    baseURL: connection.baseUrl,
    adapter: addReadRetry(connection.adapter),
    headers: token === undefined ? {} : createAuthHeaders(token),
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  function reportError(error: ApiError): never {
    if (signal?.aborted) throw error;
    onReachability?.(!isConnectionError(error));
    if (isSessionEnd(error)) onSessionEnd?.(error);
    throw error;
  }

  http.interceptors.request.use((config) => {
    // The server corrects each `occurred_at` by this clock's difference from its own.
    config.headers.set('X-Device-Time', new Date().toISOString());
    return config;
  });

  http.interceptors.response.use(
    (response) => {
      if (!isSuccess(response)) reportError(createReplyError(response.status, response.data));
      onReachability?.(true);
      return response;
    },
    (error: unknown) => {
      if (!axios.isAxiosError(error)) throw error;
      reportError(new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error'));
    },
  );

  return http;
}

export function getResponseData<Data>(response: AxiosResponse<Data>): Data {
  return response.data;
}
