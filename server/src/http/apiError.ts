import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum([
        'invalid_request',
        'invalid_code',
        'unauthorized',
        'forbidden',
        'not_found',
        'payload_too_large',
        'rate_limited',
        'internal_error',
        'mail_unavailable',
        'database_unavailable',
      ]),
      message: z.string().meta({ description: 'For developers; not meant to be shown to users.' }),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['error']['code'];

export const ERROR_DEFINITIONS: Record<ErrorCode, { status: number; message: string }> = {
  invalid_request: { status: 400, message: 'The request is malformed' },
  invalid_code: { status: 401, message: 'The code is wrong, expired or already used' },
  unauthorized: { status: 401, message: 'The bearer token is missing, unknown or expired' },
  forbidden: { status: 403, message: 'The share belongs to another account' },
  not_found: { status: 404, message: 'The resource does not exist' },
  payload_too_large: { status: 413, message: 'The request body exceeds the size limit' },
  rate_limited: { status: 429, message: 'The rate limit is exceeded' },
  internal_error: { status: 500, message: 'The server failed to handle the request' },
  mail_unavailable: { status: 503, message: 'The mail server did not accept the message' },
  database_unavailable: { status: 503, message: 'The database is unreachable' },
};

interface ApiErrorOptions extends ErrorOptions {
  message?: string;
  headers?: Record<string, string>;
}

/** An error whose code and message are safe to send to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly headers: Record<string, string>;

  constructor(
    readonly code: ErrorCode,
    options: ApiErrorOptions = {},
  ) {
    super(options.message ?? ERROR_DEFINITIONS[code].message, options);
    this.status = ERROR_DEFINITIONS[code].status;
    this.headers = options.headers ?? {};
  }
}
