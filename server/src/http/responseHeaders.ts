import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  // Browsers ignore, and warn about, the headers that depend on this over plain HTTP.
  const isHttps = publicUrl.startsWith('https:');

  return helmet({
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks assets on an http:// LAN address.
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    strictTransportSecurity: isHttps,
    xFrameOptions: { action: 'deny' },
  });
}

/** Keeps shares out of search indexes, and out of caches that could outlive a revocation. */
export const setPrivacyHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'private, no-cache');
  response.setHeader('X-Robots-Tag', 'noindex, nofollow');
  next();
};
