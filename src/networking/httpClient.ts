import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError } from '../domain/ApiError';
import type { ErrorResponse } from './generated/server';
import type { Transport } from './Transport';

const REQUEST_TIMEOUT_MS = 10_000;

/** Creates a client whose failures are `ApiError`s. `onFailure` sees the HTTP error first. */
export function createHttpClient(
  baseUrl: string,
  transport: Transport,
  onFailure?: (error: AxiosError) => void,
): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    adapter: transport.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Android caches responses unless a request forbids it.
    headers: { 'Cache-Control': 'no-store' },
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!axios.isAxiosError<Partial<ErrorResponse> | null>(error)) {
      throw error;
    }
    onFailure?.(error);
    throw convertError(error);
  });
  return client;
}

function convertError({
  code,
  response,
}: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  if (!response) {
    return new ApiError(
      code === 'ETIMEDOUT' ? 'timeout' : 'network_unreachable',
    );
  }
  // A proxy or a captive portal answers without the API's error body.
  const fallbackCode =
    response.status >= 500 ? 'service_unavailable' : 'response_invalid';
  return new ApiError(
    response.data?.code ?? fallbackCode,
    Number(response.headers['retry-after']) || null,
  );
}
