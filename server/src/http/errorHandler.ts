import type { ErrorRequestHandler, Response } from 'express';
import { ApiError, type ErrorResponse } from './apiError.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser mark client errors with a status. Their messages quote the input.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('payload_too_large');
  if (status >= 400 && status < 500) return new ApiError('invalid_request');
  return new ApiError('internal_error', { cause: error });
}

/** Sets the status and headers of an error response, and leaves its body to `sendBody`. */
export function createErrorHandler(
  sendBody: (error: ApiError, response: Response) => void,
): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = convertToApiError(error);
    // pino-http adds `response.err` to the request's log entry.
    if (apiError.status >= 500) response.err = apiError;
    sendBody(apiError, response.status(apiError.status).set(apiError.headers));
  };
}

export const sendJsonError = createErrorHandler(({ code, message }, response) => {
  response.json({ error: { code, message } } satisfies ErrorResponse);
});

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found');
}
