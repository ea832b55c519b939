import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ApiSchemas } from '@/types/share.types';

import type { MemoryApi, MemoryResponse } from './memoryApi';

type RequestConfig = InternalAxiosRequestConfig<string>;

const getRequestLine = ({ method = '', url = '' }: RequestConfig) =>
  `${method.toUpperCase()} ${url}`;

function routeRequest({ handlers }: MemoryApi, config: RequestConfig): MemoryResponse {
  const requestLine = getRequestLine(config);
  const [, shareId = ''] = requestLine.split('/shares/');
  const [, token = ''] = String(config.headers.get('Authorization')).split('Bearer ');
  const body: unknown = JSON.parse(config.data ?? 'null');

  switch (requestLine) {
    case 'POST /auth/request-code':
      return handlers.requestCode(body as ApiSchemas['CodeRequest']);
    case 'POST /auth/verify':
      return handlers.verifyCode(body as ApiSchemas['VerifyRequest']);
    case 'POST /auth/sign-out':
      return handlers.signOut(token);
    case 'DELETE /account':
      return handlers.deleteAccount(token);
    case 'POST /shares':
      return handlers.createShare(token, body as ApiSchemas['ShareRequest']);
    case `PUT /shares/${shareId}`:
      return handlers.updateShare(token, shareId, body as ApiSchemas['ShareRequest']);
    case `DELETE /shares/${shareId}`:
      return handlers.revokeShare(token, shareId);
    case `GET /shares/${shareId}`:
      return handlers.getShare(shareId);
    default:
      return { status: 404 };
  }
}

/** Connects axios to `api`. axios leaves `timeout` and `validateStatus` to its adapter. */
export function createMemoryApiAdapter(api: MemoryApi): AxiosAdapter {
  return async (config: RequestConfig) => {
    const { latencyMs, fault } = api;
    // A timeout of 0 means no timeout.
    const timeoutMs = config.timeout || Infinity;
    api.requestLines.push(getRequestLine(config));

    if (latencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, Math.min(latencyMs, timeoutMs)));
    if (latencyMs >= timeoutMs) {
      throw new AxiosError(
        `latencyMs ${latencyMs} reached timeout ${timeoutMs}`,
        AxiosError.ECONNABORTED,
        config,
      );
    }
    if (fault === 'networkError')
      throw new AxiosError('fault is networkError', AxiosError.ERR_NETWORK, config);

    const { status, body, headers = {} } = fault ?? routeRequest(api, config);
    const response = { status, statusText: '', headers, data: JSON.stringify(body), config };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(
      `validateStatus rejected status ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  };
}
