import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { ErrorDetail, Schemas } from '../../domain/records';
import type { ApiTransport } from '../platform/types';

const REQUEST_TIMEOUT_MS = 60_000;

export type ApiClient = AxiosInstance;
export type ApiErrorCode =
  ErrorDetail['code'] | 'insecure_address' | 'unreachable' | 'unexpected_response';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** Null when no response arrived. */
    readonly status: number | null = null,
    readonly field: string | null = null,
  ) {
    super(`Request failed with code=${code} status=${status}`);
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500 || [408, 429].includes(this.status);
  }
}

function convertError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError('unreachable');
  }
  const { status, data } = error.response;
  // A body-size limit or a proxy answers without the API's error shape.
  const fallbackCode = status === 413 ? 'limit_exceeded' : 'unexpected_response';
  return new ApiError(data?.error?.code ?? fallbackCode, status, data?.error?.field);
}

export function createApiClient(
  transport: ApiTransport,
  serverUrl: string,
  token?: string,
): ApiClient {
  const client = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    adapter: transport.sendRequest,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(
    response => {
      // A captive portal answers any request with 200 and its own page.
      if (String(response.headers['content-type']).startsWith('text/html')) {
        throw new ApiError('unexpected_response');
      }
      return response;
    },
    error => Promise.reject(convertError(error)),
  );
  return client;
}
