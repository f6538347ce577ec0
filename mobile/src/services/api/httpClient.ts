import {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  create,
  isAxiosError,
  isCancel,
} from 'axios';

import type { ConnectivityStore } from '../../stores/connectivityStore';
import { ApiError, getErrorCode, NetworkError } from '../errors';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClient = AxiosInstance;

interface Authentication {
  token: string;
  /** Cancels every request when the session closes. */
  signal: AbortSignal;
  onUnauthorized: () => void;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** A captive portal answers any request with status 200 and its own page. */
function isApiResponse({ status, data }: AxiosResponse<unknown>): boolean {
  return status === 204 || (typeof data === 'object' && data !== null);
}

/** Creates a client that rejects with `NetworkError` or `ApiError`. */
export function createHttpClient(
  apiUrl: string,
  connectivityStore: ConnectivityStore,
  authentication?: Authentication
): HttpClient {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authentication && getAuthorizationHeaders(authentication.token),
    signal: authentication?.signal,
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use((request) => {
    assertConnected(connectivityStore);
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      const hasNetworkError = !isApiResponse(response);
      connectivityStore.setState({ hasNetworkError });
      if (hasNetworkError) throw new NetworkError(`The ${response.status} response is not JSON`);
      return response;
    },
    (error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      const { response } = error;
      connectivityStore.setState({ hasNetworkError: !response });
      if (!response) throw new NetworkError(error.message, error.code === AxiosError.ETIMEDOUT);
      const apiError = new ApiError(response.status, response.data);
      if (getErrorCode(apiError) === 'unauthorized') authentication?.onUnauthorized();
      throw apiError;
    }
  );

  return client;
}

export function assertConnected(connectivityStore: ConnectivityStore): void {
  if (!connectivityStore.getState().isConnected) throw new NetworkError('isConnected is false');
}
