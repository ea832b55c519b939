import type { AxiosRequestConfig } from 'axios';

import type { Adapters } from '@/adapters/adapter.types';

import { UnsentRequestError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiRequest extends Pick<
  AxiosRequestConfig<unknown>,
  'method' | 'url' | 'data' | 'signal'
> {
  /** Any other status rejects, so that a Wi-Fi login page's 200 never counts as a revocation. */
  expectedStatus: number;
  token?: string;
}

export type ApiService = ReturnType<typeof createApiService>;

export function createApiService({ httpClient, isOffline }: Adapters) {
  async function assertOnline() {
    if (await isOffline()) throw new UnsentRequestError('connection');
  }

  /** Resolves to the response body. Pass a rejection to `classifyApiError`. */
  async function sendRequest({ expectedStatus, token, ...config }: ApiRequest): Promise<unknown> {
    await assertOnline();
    const response = await httpClient.request<unknown>({
      ...config,
      headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: (status) => status === expectedStatus,
    });
    return response.data;
  }

  return { assertOnline, sendRequest };
}
