import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../http/apiError.js';
import type { Session } from './session.entity.js';
import type { SessionService } from './session.service.js';

export type AuthenticatedResponse = Response<unknown, { session: Session }>;

/** Puts the bearer token's session in `response.locals`, or answers 401. */
export function requireSession(sessions: SessionService) {
  return async (request: Request<unknown>, response: AuthenticatedResponse, next: NextFunction) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token ? await sessions.findSession(token) : null;
    if (!session) throw new ApiError('unauthorized', { headers: { 'WWW-Authenticate': 'Bearer' } });

    response.locals.session = session;
    next();
  };
}
