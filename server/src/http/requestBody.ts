import express, { type Request } from 'express';
import type { z } from 'zod';
import { ApiError } from './apiError.js';

// Collecting every issue of a multi-megabyte invalid body takes gigabytes of memory.
const MAX_DIAGNOSED_BODY_BYTES = 50_000;

// Unknown keys can hold any JSON, and JSON.stringify overflows the stack on very deep values.
const MAX_NESTING_DEPTH = 32;

type RequestWithBody = Pick<Request, 'body' | 'headers'>;

export function createJsonParser(limit: string) {
  return express.json({ limit, inflate: false });
}

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

function createValidationError(error: z.ZodError | undefined): ApiError {
  const issue = error?.issues[0];
  const message = issue
    ? `${['body', ...issue.path].join('.')}: ${issue.message}`
    : 'body: Does not match the request schema';
  return new ApiError('invalid_request', { message });
}

/** Returns the body with the schema's transformations applied, or throws `invalid_request`. */
export function parseBody<Body>(schema: z.ZodType<Body>, request: RequestWithBody): Body {
  const result = schema.safeParse(request.body);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

/** Returns the body unchanged, unknown keys included, or throws `invalid_request`. */
export function validateBody<Schema extends z.ZodType>(
  schema: Schema,
  request: RequestWithBody,
): z.input<Schema> {
  const body: unknown = request.body;
  if (!isWithinDepth(body, MAX_NESTING_DEPTH)) {
    const message = `body: Expected at most ${MAX_NESTING_DEPTH} levels of nesting`;
    throw new ApiError('invalid_request', { message });
  }
  if (schema.validate(body)) return body;

  const isDiagnosable = Number(request.headers['content-length']) <= MAX_DIAGNOSED_BODY_BYTES;
  throw createValidationError(isDiagnosable ? schema.safeParse(body).error : undefined);
}
