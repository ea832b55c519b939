import { Router, type NextFunction, type Request } from 'express';
import { requireSession, type AuthenticatedResponse } from '../auth/requireSession.js';
import type { SessionService } from '../auth/session.service.js';
import type { RateLimiters } from '../http/rateLimiters.js';
import { createJsonParser, validateBody } from '../http/requestBody.js';
import { shareRequestSchema, type ShareResponse } from './share.schemas.js';
import type { PublicShare, ShareService } from './share.service.js';
import { createShareLink } from './shareLink.js';
import { validateShareId } from './validateShareId.js';

const SHARE_BODY_LIMIT = '10mb';

type ShareIdRequest = Request<{ id: string }>;

interface ShareRouterDependencies {
  shares: ShareService;
  sessions: SessionService;
  rateLimiters: RateLimiters;
  publicUrl: string;
}

/** Builds a `ShareResponse` around the stored JSON text, which avoids parsing and re-serializing it. */
function serializeShare(shareId: string, { payloadJson, updatedAt }: PublicShare): string {
  if (payloadJson === null) return JSON.stringify({ revoked: true } satisfies ShareResponse);
  return `{"revoked":false,"shareId":${JSON.stringify(shareId)},"payload":${payloadJson},"updatedAt":${JSON.stringify(updatedAt)}}`;
}

export function createShareRouter(dependencies: ShareRouterDependencies): Router {
  const { shares, sessions, rateLimiters, publicUrl } = dependencies;

  async function limitWrites(
    _request: unknown,
    response: AuthenticatedResponse,
    next: NextFunction,
  ) {
    await rateLimiters.shareWritesByAccount.consumePoint(response.locals.session.accountId);
    next();
  }

  // The parser comes last, so that only an accepted request can make the server buffer a large body.
  const uploadMiddleware = [
    requireSession(sessions),
    limitWrites,
    createJsonParser(SHARE_BODY_LIMIT),
  ];
  const router = Router().param('id', validateShareId);

  router.get('/shares/:id', async (request, response) => {
    const share = await shares.getPublicShare(request.params.id);
    // Without an explicit ETag, Express hashes the whole body on every request.
    response.set({
      'Content-Type': 'application/json; charset=utf-8',
      ETag: `W/"${share.version}"`,
    });
    response.send(Buffer.from(serializeShare(request.params.id, share)));
  });

  router.post('/shares', ...uploadMiddleware, async (request, response) => {
    const { payload } = validateBody(shareRequestSchema, request);
    const shareId = await shares.createShare(response.locals.session.accountId, payload);
    response.status(201).json(createShareLink(publicUrl, shareId));
  });

  router.put(
    '/shares/:id',
    ...uploadMiddleware,
    async (request: ShareIdRequest, response: AuthenticatedResponse) => {
      const { payload } = validateBody(shareRequestSchema, request);
      await shares.updateShare(request.params.id, response.locals.session.accountId, payload);
      response.json(createShareLink(publicUrl, request.params.id));
    },
  );

  router.delete(
    '/shares/:id',
    requireSession(sessions),
    async (request: ShareIdRequest, response: AuthenticatedResponse) => {
      await shares.revokeShare(request.params.id, response.locals.session.accountId);
      response.status(204).end();
    },
  );

  return router;
}
