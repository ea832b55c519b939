import { Router } from 'express';
import type { AppConfig } from '../config.js';

/** Serves the association files that let iOS and Android open share links in the app. */
export function createAppLinkRouter(config: AppConfig): Router {
  const router = Router();

  if (config.APPLE_APP_ID) {
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({
        applinks: { details: [{ appIDs: [config.APPLE_APP_ID], components: [{ '/': '/s/*' }] }] },
      });
    });
  }

  if (config.ANDROID_PACKAGE_NAME) {
    router.get('/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: config.ANDROID_PACKAGE_NAME,
            sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
          },
        },
      ]);
    });
  }

  return router;
}
