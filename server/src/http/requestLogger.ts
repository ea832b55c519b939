import type { IRoute, Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs each request by its route pattern, because URLs hold share ids and headers hold tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method }: Request) => ({ method }),
      // The request is serialized before routing, so the route is read from the response.
      res: ({ req, statusCode }: Response) => ({
        route: (req.route as IRoute | undefined)?.path,
        statusCode,
      }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
