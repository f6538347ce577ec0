import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serialiseError } from '../logger';

/** Logs the route pattern and never the URL or the headers, which contain tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const addRoute = (request: Request, entry: object) => ({ ...entry, route: request.route?.path });
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serialiseError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (request, _response, entry) => addRoute(request, entry),
    customErrorObject: (request, _response, _error, entry) => addRoute(request, entry),
  });
}
