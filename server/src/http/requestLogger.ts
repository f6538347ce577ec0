import type { IRoute, Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serialiseError } from '../logger';

function addRoute({ route }: { route?: IRoute }, entry: object) {
  return { ...entry, route: route?.path };
}

/** Logs the route pattern and never the URL or the headers, which contain tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serialiseError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (request, _response, entry: object) => addRoute(request, entry),
    customErrorObject: (request, _response, _error, entry: object) => addRoute(request, entry),
  });
}
