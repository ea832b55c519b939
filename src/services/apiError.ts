import { isAxiosError } from 'axios';

import type { ApiErrorKind, ApiFailure } from '@/types/share.types';

const ERROR_KINDS_BY_STATUS: Partial<Record<number, ApiErrorKind>> = {
  400: 'invalidRequest',
  401: 'unauthorized',
  413: 'tooLarge',
  429: 'rateLimited',
};

/** From a route without a share id, these statuses mean that the server is misconfigured. */
const SHARE_ERROR_KINDS_BY_STATUS: typeof ERROR_KINDS_BY_STATUS = {
  ...ERROR_KINDS_BY_STATUS,
  403: 'forbidden',
  404: 'notFound',
};

/** A request that was not sent, because the device is offline or has no session. */
export class UnsentRequestError extends Error {
  override readonly name = 'UnsentRequestError';
  readonly kind: ApiErrorKind;

  constructor(kind: 'connection' | 'unauthorized') {
    super(`The request was not sent, kind is ${kind}`);
    this.kind = kind;
  }
}

/** An unexpected status and a malformed response body are both of kind `server`. */
export function classifyApiError(error: unknown): ApiFailure {
  if (error instanceof UnsentRequestError) return { kind: error.kind };
  if (!isAxiosError(error)) return { kind: 'server' };
  if (!error.response) return { kind: 'connection' };
  const { status, headers, config } = error.response;
  const kindsByStatus = config.url?.startsWith('/shares/')
    ? SHARE_ERROR_KINDS_BY_STATUS
    : ERROR_KINDS_BY_STATUS;
  const retryAfterSeconds = Number(headers['retry-after']);
  return {
    kind: kindsByStatus[status] ?? 'server',
    ...(retryAfterSeconds > 0 && { retryAfterSeconds }),
  };
}
