import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { AccountService } from './auth/account.service.js';
import { createAuthRouter } from './auth/auth.routes.js';
import { SessionService } from './auth/session.service.js';
import { SignInCodeService } from './auth/signInCode.service.js';
import type { AppConfig } from './config.js';
import { createAppLinkRouter } from './http/appLink.routes.js';
import { rejectUnknownRoute, sendJsonError } from './http/errorHandler.js';
import { createHealthRouter } from './http/health.routes.js';
import { createRateLimiters } from './http/rateLimiters.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createSecurityHeaders, setPrivacyHeaders } from './http/responseHeaders.js';
import type { Mailer } from './mail/mailer.js';
import { createAssetRouter } from './pages/asset.routes.js';
import { createPageRouter } from './pages/page.routes.js';
import { createShareRouter } from './shares/share.routes.js';
import { ShareService } from './shares/share.service.js';

export interface AppDependencies {
  config: AppConfig;
  dataSource: DataSource;
  logger: Logger;
  mailer: Mailer;
}

export function createApp({ config, dataSource, logger, mailer }: AppDependencies): Express {
  const publicUrl = config.PUBLIC_URL;
  const accounts = new AccountService(dataSource);
  const sessions = new SessionService(dataSource);
  const signInCodes = new SignInCodeService(dataSource, mailer, config.AUTH_SECRET);
  const shares = new ShareService(dataSource);
  const rateLimiters = createRateLimiters(dataSource, config.AUTH_SECRET);

  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);

  app.use(createRequestLogger(logger), createSecurityHeaders(publicUrl), compression());
  if (config.CORS_ORIGINS.length > 0) {
    app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders: ['Retry-After'] }));
  }
  app.use('/assets', createAssetRouter());
  app.use('/.well-known', createAppLinkRouter(config));

  app.use(setPrivacyHeaders);
  app.use(createShareRouter({ shares, sessions, rateLimiters, publicUrl }));
  app.use(createAuthRouter({ accounts, sessions, signInCodes, rateLimiters }));
  app.use(createPageRouter({ shares, publicUrl }));
  app.use(createHealthRouter(dataSource));

  app.use(rejectUnknownRoute, sendJsonError);
  return app;
}
