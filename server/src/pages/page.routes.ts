import { Router } from 'express';
import { createErrorHandler, rejectUnknownRoute } from '../http/errorHandler.js';
import type { SharePayload } from '../shares/share.schemas.js';
import type { ShareService } from '../shares/share.service.js';
import { validateShareId } from '../shares/validateShareId.js';
import { renderEstimatePage } from './estimatePage.js';
import { renderNoticePage } from './noticePage.js';

interface PageRouterDependencies {
  shares: ShareService;
  publicUrl: string;
}

export function createPageRouter({ shares, publicUrl }: PageRouterDependencies): Router {
  const router = Router().param('shareId', validateShareId);

  router.get('/s/:shareId', async (request, response) => {
    const { shareId } = request.params;
    const { payloadJson } = await shares.getPublicShare(shareId);
    if (payloadJson === null) {
      response.status(410).send(renderNoticePage('revoked', publicUrl));
      return;
    }
    // The payload was validated when it was stored.
    const payload = JSON.parse(payloadJson) as SharePayload;
    response.send(renderEstimatePage(payload, shareId, publicUrl));
  });

  const sendErrorPage = createErrorHandler((error, response) => {
    response.send(renderNoticePage(error.status >= 500 ? 'unavailable' : 'notFound', publicUrl));
  });
  return router.use('/s', rejectUnknownRoute, sendErrorPage);
}
