import type { IRoute, Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Describes a request by its route pattern: URLs hold share ids and headers hold tokens. */
function describeRequest(request: Request, logEntry: object): object {
  const route = request.route as IRoute | undefined;
  return { method: request.method, route: route?.path, ...logEntry };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: {
      req: () => undefined,
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (request, _response, logEntry: object) =>
      describeRequest(request, logEntry),
    customErrorObject: (request, _response, _error, logEntry: object) =>
      describeRequest(request, logEntry),
  });
}
