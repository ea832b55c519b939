import type { RequestParamHandler } from 'express';
import { ApiError } from '../http/apiError.js';
import { isShareId } from './shareLink.js';

/** Answers 404 for a malformed id before it reaches PostgreSQL, which raises an error on NUL. */
export const validateShareId: RequestParamHandler = (_request, _response, next, value: string) => {
  if (!isShareId(value)) throw new ApiError('not_found');
  next();
};
